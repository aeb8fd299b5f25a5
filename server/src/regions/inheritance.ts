import { getCountryCode } from '@tidemark/core';
import {
  FRENCH_OVERSEAS_REGIONS,
  UK_NATIONS,
  US_TERRITORIES,
} from './subregions';

// Distant regions have their own seasons, and each UK nation runs its own
// surveillance.
const STANDALONE_SUBREGIONS = new Set([
  'US-HI',
  ...US_TERRITORIES,
  ...FRENCH_OVERSEAS_REGIONS,
  ...UK_NATIONS,
]);

/** Whether `regionId` is a subregion that may use its country's series. */
export const canInheritFromCountry = (regionId: string): boolean =>
  regionId !== getCountryCode(regionId) && !STANDALONE_SUBREGIONS.has(regionId);
