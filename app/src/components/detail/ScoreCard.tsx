import { View } from 'react-native';
import { findCaveat } from '../../domain/caveat';
import type { PersonalRisk } from '../../domain/personalRisk';
import { getSubject, type Place } from '../../domain/place';
import { useLocale } from '../../contexts/LocaleContext';
import { layout } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { LevelBadge } from '../risk/LevelBadge';
import { RiskCaption } from '../risk/RiskCaption';
import { ScoreLine } from '../risk/ScoreLine';

export const ScoreCard = ({
  risk,
  place,
}: {
  risk: PersonalRisk;
  place: Place;
}) => {
  const { t } = useLocale();
  const { current, modifiers } = risk;
  const caveat = findCaveat(risk);
  return (
    <Card>
      <View accessible style={[layout.wrapRow, layout.spread]}>
        {current && (
          <ScoreLine
            risk={current}
            suffix={
              modifiers.length > 0
                ? t(`detail.${getSubject(place)}.scoreSuffix`)
                : undefined
            }
          />
        )}
        <LevelBadge level={current?.level ?? null} />
      </View>
      {!current && <AppText>{t('detail.noDataText')}</AppText>}
      <RiskCaption risk={risk} place={place} />
      {caveat && (
        <View style={layout.row}>
          <Icon name="info-outline" size={20} color="textMuted" />
          <AppText variant="secondary" color="textMuted">
            {t(`caveat.${caveat}`)}
          </AppText>
        </View>
      )}
    </Card>
  );
};
