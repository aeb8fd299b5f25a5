import { getRegionNames } from '../../regions/regionNames';
import type { ReadContext } from '../source.types';
import { createLookup, normalizeText, quoteText } from './row';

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

/**
 * Looks up region ids in a file whose every name should be known. An unknown
 * name is reported once, so a renamed region shows without holding the rest.
 */
export const createRegionFinder = (
  context: ReadContext,
  lookup: ReadonlyMap<string, string>,
  ignoredNames: string[] = [],
) => {
  const reportedNames = new Set(ignoredNames.map(normalizeText));
  return (name: string): string | undefined => {
    if (!lookup.has(name) && !reportedNames.has(name)) {
      reportedNames.add(name);
      context.reportDroppedRow(`Unknown region ${quoteText(name)}`);
    }
    return lookup.get(name);
  };
};
