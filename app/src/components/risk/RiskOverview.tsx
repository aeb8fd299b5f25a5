import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import type { Recommendation } from '../../content/recommendations';
import { useLocale } from '../../contexts/LocaleContext';
import type { PersonalRisk } from '../../domain/personalRisk';
import type { Place } from '../../domain/place';
import { pickTopRecommendations } from '../../domain/recommendations';
import { formatHeadline } from '../../text/riskText';
import { layout } from '../../theme/layout';
import type { MainNavigation } from '../../types/navigation.types';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Deferred } from '../common/Deferred';
import { IconRow } from '../common/IconRow';
import { PermissionNotice } from '../common/PermissionNotice';
import { TextButton } from '../common/TextButton';
import { EarlySignalNotice } from './EarlySignalNotice';
import { RiskCard } from './RiskCard';

interface RiskOverviewProps {
  place: Place;
  risks: PersonalRisk[];
  recommendations: Recommendation[];
}

export const RiskOverview = memo(
  ({ place, risks, recommendations }: RiskOverviewProps) => {
    const locale = useLocale();
    const { t } = locale;
    const navigation = useNavigation<MainNavigation>();
    return (
      <>
        <View>
          {place.label !== '' && (
            <AppText color="textMuted">
              {locale.formatName(place.region.name)}
            </AppText>
          )}
          <AppText role="heading" variant="headline">
            {formatHeadline(risks, place, locale)}
          </AppText>
        </View>
        {risks.map(risk => (
          <RiskCard
            key={risk.pathogen}
            risk={risk}
            place={place}
            onPress={() =>
              navigation.navigate('PathogenDetail', { pathogen: risk.pathogen })
            }
          />
        ))}
        <Deferred>
          <PermissionNotice />
          <EarlySignalNotice risks={risks} />
          <Card>
            <View style={[layout.wrapRow, layout.spread]}>
              <AppText role="heading" variant="heading">
                {t('recommendations.title')}
              </AppText>
              <TextButton
                label={t('recommendations.seeAll')}
                onPress={() => navigation.navigate('Recommendations')}
              />
            </View>
            {pickTopRecommendations(recommendations).map(({ id, icon }) => (
              <IconRow key={id} icon={icon} text={t(`advice.${id}`)} />
            ))}
          </Card>
          <AppText variant="caption" color="textMuted" isCentered>
            {t('home.footnote')}
          </AppText>
        </Deferred>
      </>
    );
  },
);
