import { useNavigation } from '@react-navigation/native';
import { lazy, memo, useCallback, useDeferredValue, useState } from 'react';
import { RefreshControl } from 'react-native';
import { Deferred } from '../../components/common/Deferred';
import { IconButton } from '../../components/common/IconButton';
import { LoadStatus } from '../../components/common/LoadStatus';
import { ScreenLayout } from '../../components/navigation/ScreenLayout';
import { ScrollPage } from '../../components/navigation/ScrollPage';
import { FreshnessNotices } from '../../components/risk/FreshnessNotices';
import { RiskOverview } from '../../components/risk/RiskOverview';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { Place } from '../../domain/place';
import { useHasUnreadAlerts } from '../../hooks/useAlertHistory';
import { useLocale } from '../../contexts/LocaleContext';
import { usePlaceRisks } from '../../hooks/usePlaceRisks';
import { useActivePlace } from '../../hooks/usePlaces';
import { useRefresh } from '../../hooks/useRefresh';
import { useShareRisks } from '../../hooks/useShareRisks';
import { formatPlaceName } from '../../text/riskText';
import type {
  MainNavigation,
  MainScreenProps,
} from '../../types/navigation.types';

const PlacesModal = lazy(async () => ({
  default: (await import('../../components/risk/PlacesModal')).PlacesModal,
}));

interface HomeContentProps {
  place: Place;
  onOpenPlaces(): void;
}

const HomeContent = memo(({ place, onOpenPlaces }: HomeContentProps) => {
  const navigation = useNavigation<MainNavigation>();
  const locale = useLocale();
  const { t } = locale;
  const { sync } = useRuntime();
  const { overview, isError, freshness } = usePlaceRisks(place);
  const deferredOverview = useDeferredValue(overview);
  const hasUnreadAlerts = useHasUnreadAlerts();
  const shareRisks = useShareRisks();
  const refreshProps = useRefresh(sync);

  return (
    <ScreenLayout
      tab="Home"
      title={formatPlaceName(place, locale)}
      titleAction={{
        hint: t('places.switchHint'),
        onPress: onOpenPlaces,
      }}
      leading={
        overview && (
          <IconButton
            icon="share"
            label={t('common.share')}
            onPress={() => shareRisks(place.region, overview.risks)}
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
        {deferredOverview ? (
          <RiskOverview {...deferredOverview} />
        ) : (
          <LoadStatus isError={isError} onRetry={sync} />
        )}
      </ScrollPage>
    </ScreenLayout>
  );
});

export const HomeScreen = ({ navigation }: MainScreenProps<'Home'>) => {
  // Deferred, so that the tap that switches place only closes the sheet.
  const place = useDeferredValue(useActivePlace());
  const [isPlacesOpen, setIsPlacesOpen] = useState(false);
  const openPlaces = useCallback(() => setIsPlacesOpen(true), []);
  return (
    <>
      <HomeContent place={place} onOpenPlaces={openPlaces} />
      <Deferred>
        <PlacesModal
          isVisible={isPlacesOpen}
          onClose={() => setIsPlacesOpen(false)}
          onAddPlace={() => navigation.navigate('EditPlace', {})}
        />
      </Deferred>
    </>
  );
};
