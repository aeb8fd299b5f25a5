import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../contexts/LocaleContext';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/metrics';
import type { ChartData, ChartSeries } from '../../types/chart.types';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

interface WeekReadoutProps {
  chartData: ChartData;
  selectedIndex: number;
}

/** The chart's legend, with each line's score in the selected week. */
export const WeekReadout = ({
  chartData: { weekEnds, main, comparison },
  selectedIndex,
}: WeekReadoutProps) => {
  const { t, formatFullDate, formatPair } = useLocale();
  const weekEnd = weekEnds[selectedIndex];
  const formatSeries = ({ label, scores }: ChartSeries) =>
    formatPair(label, scores[selectedIndex] ?? t('level.noData'));
  return (
    <View accessible aria-live="polite">
      {weekEnd && (
        <AppText variant="secondaryStrong">
          {t('chart.selectedWeek', { date: formatFullDate(weekEnd) })}
        </AppText>
      )}
      <View style={[layout.wrapRow, styles.legend]}>
        <View style={layout.tightRow}>
          <Icon name="horizontal-rule" color="primary" />
          <AppText variant="secondary">{formatSeries(main)}</AppText>
        </View>
        {comparison && (
          <View style={layout.tightRow}>
            <Icon name="more-horiz" color="controlBorder" />
            <AppText variant="secondary">{formatSeries(comparison)}</AppText>
          </View>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  legend: { columnGap: SPACING.lg },
});
