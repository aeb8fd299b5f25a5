import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import { useLocale } from '../../contexts/LocaleContext';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/metrics';
import type { ChartData } from '../../types/chart.types';
import { AppText } from '../common/AppText';

/** Each cell names its series, so rows can wrap under large text and read well aloud. */
export const ScoreTable = ({
  chartData: { weekEnds, main, comparison },
}: {
  chartData: ChartData;
}) => {
  const { t, formatFullDate, formatPair } = useLocale();
  const palette = usePalette();
  const rows = weekEnds.map((weekEnd, index) => (
    <View
      key={weekEnd}
      accessible
      role="listitem"
      style={[
        layout.wrapRow,
        layout.spread,
        styles.row,
        { borderColor: palette.border },
      ]}
    >
      <AppText variant="secondaryStrong" style={styles.date}>
        {formatFullDate(weekEnd)}
      </AppText>
      {(comparison ? [main, comparison] : [main]).map(({ label, scores }) => (
        <AppText key={label} variant="secondary" style={styles.score}>
          {formatPair(label, scores[index] ?? t('level.noData'))}
        </AppText>
      ))}
    </View>
  ));
  return (
    <View style={layout.tightStack}>
      <AppText variant="secondary" color="textMuted">
        {t('chart.weekEnding')}
      </AppText>
      <View role="list">{rows.reverse()}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm, borderTopWidth: 1 },
  date: { minWidth: 96 },
  score: { minWidth: 56 },
});
