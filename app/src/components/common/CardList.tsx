import { memo } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { SPACING } from '../../theme/metrics';

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg },
  spacer: { marginBottom: SPACING.md },
  footer: { marginTop: SPACING.md },
});

const Separator = memo(() => <View style={styles.spacer} />);

/**
 * Separators and not `gap`: a scroll offset inside a gap matches no cell, and
 * FlatList then renders every row from the first.
 */
export const CARD_LIST_PROPS = {
  ItemSeparatorComponent: Separator,
  contentContainerStyle: styles.content,
  ListHeaderComponentStyle: styles.spacer,
  ListFooterComponentStyle: styles.footer,
  windowSize: 5,
  // One card a frame: a batch renders in one task, which blocks taps.
  maxToRenderPerBatch: 1,
  updateCellsBatchingPeriod: 16,
  // Keeps the rendered rows when a page is appended.
  strictMode: true,
};

export const CardList = <Item,>(props: FlatListProps<Item>) => (
  <FlatList
    tabIndex={0}
    initialNumToRender={5}
    {...CARD_LIST_PROPS}
    {...props}
  />
);
