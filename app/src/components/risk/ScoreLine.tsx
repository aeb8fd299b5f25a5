import { StyleSheet, View } from 'react-native';
import type { CurrentRisk } from '../../domain/personalRisk';
import { useLocale } from '../../contexts/LocaleContext';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

interface ScoreLineProps {
  risk: CurrentRisk;
  suffix?: string;
}

const TREND_ICONS = {
  up: 'trending-up',
  steady: 'trending-flat',
  down: 'trending-down',
} as const;

export const ScoreLine = ({
  risk: { score, trend },
  suffix = '/100',
}: ScoreLineProps) => {
  const { t } = useLocale();
  return (
    <View style={[layout.wrapRow, styles.line]}>
      <View style={[layout.shrink, styles.score]}>
        <AppText variant="score">{score}</AppText>
        <AppText variant="secondary" color="textMuted">
          {suffix}
        </AppText>
      </View>
      {trend && (
        <View style={layout.tightRow}>
          <Icon name={TREND_ICONS[trend]} size={20} />
          <AppText variant="bodyStrong">{t(`trend.${trend}`)}</AppText>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // Not flexBasis: Yoga zeroes that of a row's only flexible child, so the row would never wrap.
  line: { flex: 1, minWidth: 140 },
  score: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
});
