import { getCountryCode } from '@tidemark/core';
import { canInheritFromCountry } from '../regions/inheritance';
import { scoreCandidates, type SeriesByRegion } from '../scoring/candidates';

/** `regionId`, then its country if that country's series may stand in. */
export const listSupplyingRegionIds = (regionId: string): string[] => {
  const country = getCountryCode(regionId);
  return regionId !== country && canInheritFromCountry(regionId)
    ? [regionId, country]
    : [regionId];
};

export const scoreRegion = (
  seriesByRegion: SeriesByRegion,
  regionId: string,
) => {
  const [ownSeries = [], countrySeries = []] = listSupplyingRegionIds(
    regionId,
  ).map(id => seriesByRegion.get(id));
  return scoreCandidates(ownSeries, countrySeries);
};
