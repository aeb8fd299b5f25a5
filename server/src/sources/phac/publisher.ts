import { CANADIAN_SUBREGIONS } from '../../regions/subregions';
import { createRegionLookup } from '../parsing/regionLookup';

export const SITE_URL = 'https://health-infobase.canada.ca';

export const CANADIAN_REGIONS = ['CA', ...CANADIAN_SUBREGIONS];

export const REGION_BY_NAME = createRegionLookup(CANADIAN_REGIONS);

export const PHAC = {
  publisher: 'Public Health Agency of Canada',
  licence: 'Open Government Licence - Canada (unconfirmed)',
  licenceLink: 'https://open.canada.ca/en/open-government-licence-canada',
  credit: 'Public Health Agency of Canada. Figures processed by Tidemark.',
  scope: 'national',
  verification: 'recording',
} as const;
