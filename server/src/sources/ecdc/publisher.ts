import {
  createRegionFinder,
  createRegionLookup,
} from '../parsing/regionLookup';
import type { ReadContext } from '../source.types';
import { COUNTRIES } from './countries';

export const DATA_URL =
  'https://raw.githubusercontent.com/EU-ECDC/Respiratory_viruses_weekly_data/main/data';

const REGION_BY_NAME = createRegionLookup(Object.keys(COUNTRIES));

export const createCountryFinder = (context: ReadContext) =>
  createRegionFinder(context, REGION_BY_NAME, ['EU/EEA']);

export const ERVISS = {
  publisher: 'European Centre for Disease Prevention and Control',
  link: 'https://erviss.org/',
  licence: 'EUPL 1.2',
  licenceLink: 'https://eupl.eu/1.2/en/',
  credit: 'ECDC, ERVISS (erviss.org). Figures processed by Tidemark.',
  lagDays: 5,
  scope: 'continental',
  verification: 'recording',
} as const;
