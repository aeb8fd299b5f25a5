import { getRegionNames } from '../../regions/regionNames';
import { createLookup } from './row';

/**
 * Maps each region's English and local name, and the publisher's own spellings
 * in `aliases`, to its region id.
 */
export const createRegionLookup = (
  regionIds: readonly string[],
  aliases: Record<string, string> = {},
): ReadonlyMap<string, string> => {
  const entries = regionIds.flatMap(regionId => {
    const names = getRegionNames(regionId);
    if (!names) {
      throw new Error(`Region ${regionId} is not in regionNames.json`);
    }
    return [names.name.en, names.localName].map(name => [name, regionId]);
  });
  return createLookup({ ...Object.fromEntries(entries), ...aliases });
};
