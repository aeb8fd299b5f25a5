import type { LocalizedName } from '@tidemark/core';
// Generated from Unicode CLDR (see LICENSE-CLDR) by scripts/buildRegionNames.ts.
import regionNames from './regionNames.json';

export interface RegionNames {
  /** A language whose name equals the English one is omitted. */
  name: LocalizedName;
  localName: string;
}

const namesByRegionId = new Map<string, RegionNames>(
  Object.entries(regionNames),
);

export const getRegionNames = (regionId: string): RegionNames | undefined =>
  namesByRegionId.get(regionId);

/** Every ISO 3166-1 country, Kosovo, and each subregion that a source serves. */
export const REGION_IDS = [...namesByRegionId.keys()];
