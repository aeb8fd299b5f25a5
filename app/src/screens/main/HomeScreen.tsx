import { useState } from 'react';
import { RefreshControl, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { IconRow } from '../../components/common/IconRow';
import { LoadStatus } from '../../components/common/LoadStatus';
import { PermissionNotice } from '../../components/common/PermissionNotice';
import { TextButton } from '../../components/common/TextButton';
import { ScreenLayout } from '../../components/navigation/ScreenLayout';
import { ScrollPage } from '../../components/navigation/ScrollPage';
import { EarlySignalNotice } from '../../components/risk/EarlySignalNotice';
import { FreshnessNotices } from '../../components/risk/FreshnessNotices';
import { PlacesModal } from '../../components/risk/PlacesModal';
import { RiskCard } from '../../components/risk/RiskCard';
import { useRuntime } from '../../contexts/RuntimeContext';
import { pickTopRecommendations } from '../../domain/recommendations';
import { useHasUnreadAlerts } from '../../hooks/useAlertHistory';
import { useLocale } from '../../contexts/LocaleContext';
import { usePlaceRisks } from '../../hooks/usePlaceRisks';
import { useActivePlace } from '../../hooks/usePlaces';
import { useRefresh } from '../../hooks/useRefresh';
import { useShareRisks } from '../../hooks/useShareRisks';
import { formatHeadline, formatPlaceName } from '../../text/riskText';
import { layout } from '../../theme/layout';
import type { MainScreenProps } from '../../types/navigation.types';

export const HomeScreen = ({ navigation }: MainScreenProps<'Home'>) => {
  const locale = useLocale();
  const { t } = locale;
  const { sync } = useRuntime();
  const place = useActivePlace();
  const { risks, recommendations, isError, freshness } = usePlaceRisks(place);
  const hasUnreadAlerts = useHasUnreadAlerts();
  const shareRisks = useShareRisks();
  const refreshProps = useRefresh(sync);
  const [isPlacesOpen, setIsPlacesOpen] = useState(false);

  return (
    <ScreenLayout
      tab="Home"
      title={formatPlaceName(place, locale)}
      titleAction={{
        hint: t('places.switchHint'),
        onPress: () => setIsPlacesOpen(true),
      }}
      leading={
        risks && (
          <IconButton
            icon="share"
            label={t('common.share')}
            onPress={() => shareRisks(place.region, risks)}
          />
        )
      }
      trailing={
        <IconButton
          icon="notifications-none"
          label={t(hasUnreadAlerts ? 'alerts.unread' : 'alerts.title')}
          hasBadge={hasUnreadAlerts}
          onPress={() => navigation.navigate('AlertHistory')}
        />
      }
    >
      <ScrollPage refreshControl={<RefreshControl {...refreshProps} />}>
        <FreshnessNotices {...freshness} />
        {risks ? (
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
                  navigation.navigate('PathogenDetail', {
                    pathogen: risk.pathogen,
                  })
                }
              />
            ))}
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
          </>
        ) : (
          <LoadStatus isError={isError} onRetry={sync} />
        )}
      </ScrollPage>
      <PlacesModal
        isVisible={isPlacesOpen}
        onClose={() => setIsPlacesOpen(false)}
        onAddPlace={() => navigation.navigate('EditPlace', {})}
      />
    </ScreenLayout>
  );
};
