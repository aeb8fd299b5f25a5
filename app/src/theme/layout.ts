import { StyleSheet } from 'react-native';
import { SPACING } from './metrics';

/** Flexbox arrangements that many components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  noShrink: { flexShrink: 0 },
  shrink: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centeredText: { textAlign: 'center' },
  stack: { gap: SPACING.sm },
  tightStack: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  tightRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    flexShrink: 1,
  },
  /** A row whose items move to the next line under large text. */
  wrapRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  spread: { justifyContent: 'space-between' },
  listRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  page: { flexGrow: 1, padding: SPACING.lg, gap: SPACING.md },
});
