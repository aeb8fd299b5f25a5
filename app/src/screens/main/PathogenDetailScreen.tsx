import { HistoryCard } from '../../components/chart/HistoryCard';
import { Deferred } from '../../components/common/Deferred';
import { IconButton } from '../../components/common/IconButton';
import { LoadStatus } from '../../components/common/LoadStatus';
import { InputsCard } from '../../components/detail/InputsCard';
import { ProfileEffectCard } from '../../components/detail/ProfileEffectCard';
import { ScoreCard } from '../../components/detail/ScoreCard';
import { SourcesCard } from '../../components/detail/SourcesCard';
import { ScreenLayout } from '../../components/navigation/ScreenLayout';
import { ScrollPage } from '../../components/navigation/ScrollPage';
import { EarlySignalNotice } from '../../components/risk/EarlySignalNotice';
import { FreshnessNotices } from '../../components/risk/FreshnessNotices';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useLocale } from '../../contexts/LocaleContext';
import { usePlaceRisks } from '../../hooks/usePlaceRisks';
import { useActivePlace } from '../../hooks/usePlaces';
import { useShareRisks } from '../../hooks/useShareRisks';
import type { MainScreenProps } from '../../types/navigation.types';

export const PathogenDetailScreen = ({
  navigation,
  route,
}: MainScreenProps<'PathogenDetail'>) => {
  const { pathogen } = route.params;
  const { t, formatName } = useLocale();
  const { sync } = useRuntime();
  const place = useActivePlace();
  const { overview, isError, freshness } = usePlaceRisks(place);
  const shareRisks = useShareRisks();
  const risk = overview?.risks.find(
    candidate => candidate.pathogen === pathogen,
  );

  return (
    <ScreenLayout
      title={t(`pathogenInRegion.${pathogen}`, {
        region: formatName(place.region.name),
      })}
      trailing={
        risk && (
          <IconButton
            icon="share"
            label={t('common.share')}
            onPress={() => shareRisks(place.region, [risk])}
          />
        )
      }
    >
      <ScrollPage>
        <FreshnessNotices {...freshness} />
        {risk ? (
          <Deferred>
            <ScoreCard risk={risk} place={place} />
            <EarlySignalNotice risks={[risk]} />
            {risk.confirmed && <HistoryCard risk={risk} place={place} />}
            <InputsCard risk={risk} />
            {risk.current && (
              <ProfileEffectCard
                place={place}
                risk={risk.current}
                modifiers={risk.modifiers}
                onEditProfile={() => navigation.navigate('EditProfile')}
              />
            )}
            {risk.confirmed && (
              <SourcesCard
                risk={risk}
                onOpenMethod={() =>
                  navigation.navigate('Article', { article: 'method' })
                }
              />
            )}
          </Deferred>
        ) : (
          <LoadStatus isError={isError} onRetry={sync} />
        )}
      </ScrollPage>
    </ScreenLayout>
  );
};
