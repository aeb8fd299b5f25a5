import { LEVELS, type Level } from '@tidemark/core';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import { useLocale } from '../../contexts/LocaleContext';
import { countFilledBars } from '../../domain/levelBars';
import { RADIUS, SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';

/** A word and filled bars, so that a level never depends on colour. Null is "No data". */
export const LevelBadge = ({ level }: { level: Level | null }) => {
  const { formatLevel } = useLocale();
  const colors = usePalette().levels[level ?? 'noData'];
  const filledBarCount = countFilledBars(level);
  return (
    <View style={[styles.badge, { backgroundColor: colors.fill }]}>
      <View style={styles.bars}>
        {LEVELS.map((barLevel, index) => (
          <View
            key={barLevel}
            testID={index < filledBarCount ? 'filled-bar' : undefined}
            style={[
              styles.bar,
              index >= filledBarCount && styles.emptyBar,
              { height: 5 + 3 * index, backgroundColor: colors.text },
            ]}
          />
        ))}
      </View>
      <AppText variant="secondaryStrong" style={{ color: colors.text }}>
        {formatLevel(level)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 5,
    borderRadius: RADIUS.pill,
  },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 3, borderRadius: 1 },
  emptyBar: { opacity: 0.28 },
});
