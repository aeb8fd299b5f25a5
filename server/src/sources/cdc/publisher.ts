import { US_STATES } from '../../regions/subregions';
import { createRegionLookup } from '../parsing/regionLookup';
import { createWeekEndParser, SATURDAY } from '../parsing/weeks';

export const NATION_AND_STATES = ['US', ...US_STATES];

export const REGION_BY_NAME = createRegionLookup(NATION_AND_STATES, {
  'District of Columbia': 'US-DC',
});

export const parseWeekEnd = createWeekEndParser(SATURDAY);

export const describeDataset = (datasetId: string, programme: string) => ({
  publisher: 'US Centers for Disease Control and Prevention',
  link: `https://data.cdc.gov/d/${datasetId}`,
  licence: 'US Government public domain',
  licenceLink: 'https://www.usa.gov/government-works',
  credit: `CDC ${programme}. Figures processed by Tidemark, which CDC does not endorse.`,
  scope: 'national' as const,
  verification: 'recording' as const,
});
