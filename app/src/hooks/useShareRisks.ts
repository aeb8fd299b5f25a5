import { useRuntime } from '../contexts/RuntimeContext';
import type { PersonalRisk } from '../domain/personalRisk';
import type { PlaceRegion } from '../domain/place';
import { formatShareText } from '../text/shareText';

export const useShareRisks = () => {
  const { device, getLocale, queries, queryClient } = useRuntime();
  return (region: PlaceRegion, risks: PersonalRisk[]) => {
    const sources =
      queryClient.getQueryData(queries.sources.queryKey)?.value ?? [];
    return device
      .shareText(formatShareText(region, risks, sources, getLocale()))
      .catch(error => device.logError('shareText', error));
  };
};
