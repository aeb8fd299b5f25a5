export const REGION_ID_PATTERN = /^[A-Z]{2}(-[A-Z0-9]{1,3})?$/;

/** The ISO 3166-1 part of a region id: `DE` for `DE-BY`. */
export const getCountryCode = (regionId: string): string =>
  regionId.slice(0, 2);
