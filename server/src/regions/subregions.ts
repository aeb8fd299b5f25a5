const listRegionIds = (countryCode: string, suffixes: string): string[] =>
  suffixes.split(/\s+/).map(suffix => `${countryCode}-${suffix}`);

/** In the order of the official state numbers, 01 to 16. */
export const GERMAN_STATES = listRegionIds(
  'DE',
  'SH HH NI HB NW HE RP BW BY SL BE BB MV SN ST TH',
);

/** The 50 states and the District of Columbia. */
export const US_STATES = listRegionIds(
  'US',
  `AK AL AR AZ CA CO CT DC DE FL GA HI IA ID IL IN KS KY LA MA MD ME MI MN MO MS
   MT NC ND NE NH NJ NM NV NY OH OK OR PA RI SC SD TN TX UT VA VT WA WI WV WY`,
);

export const US_TERRITORIES = listRegionIds('US', 'GU PR VI');

export const CANADIAN_SUBREGIONS = listRegionIds(
  'CA',
  'AB BC MB NB NL NS NT NU ON PE QC SK YT',
);

export const JAPANESE_PREFECTURES = Array.from(
  { length: 47 },
  (_, index) => `JP-${String(index + 1).padStart(2, '0')}`,
);

export const FRENCH_OVERSEAS_REGIONS = listRegionIds(
  'FR',
  '971 972 973 974 976',
);

const FRENCH_EUROPEAN_REGIONS = listRegionIds(
  'FR',
  '20R ARA BFC BRE CVL GES HDF IDF NAQ NOR OCC PAC PDL',
);

export const UK_NATIONS = listRegionIds('GB', 'ENG NIR SCT WLS');

export const SUBREGION_IDS = [
  ...CANADIAN_SUBREGIONS,
  ...GERMAN_STATES,
  ...FRENCH_EUROPEAN_REGIONS,
  ...FRENCH_OVERSEAS_REGIONS,
  ...UK_NATIONS,
  ...JAPANESE_PREFECTURES,
  ...US_STATES,
  ...US_TERRITORIES,
];
