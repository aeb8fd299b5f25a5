import { useRuntime } from '../contexts/RuntimeContext';
import type { PersonalRisk } from '../domain/personalRisk';
import type { PlaceRegion } from '../domain/place';
import { formatShareText } from '../text/shareText';
import { useSources } from './useFeedQueries';

export const useShareRisks = () => {
  const { device, getLocale } = useRuntime();
  const { data: sources = [] } = useSources();
  return (region: PlaceRegion, risks: PersonalRisk[]) =>
    device
      .shareText(formatShareText(region, risks, sources, getLocale()))
      .catch(error => device.logError('shareText', error));
};
