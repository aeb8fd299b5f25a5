import { PATHOGENS, type Pathogen } from '@tidemark/core';
import { defineSource, describeSeries } from '../defineSource';
import { createRegionFinder } from '../parsing/regionLookup';
import type { Row } from '../parsing/row';
import {
  describeDataset,
  NATION_AND_STATES,
  parseWeekEnd,
  REGION_BY_NAME,
} from './publisher';
import { readSocrata } from './socrata';

const DATASET_ID = 'rdmq-nq56';

const COLUMN_SUFFIXES: Record<Pathogen, string> = {
  flu: 'influenza',
  rsv: 'rsv',
  covid: 'covid',
};

const getShareColumn = (pathogen: Pathogen) =>
  `percent_visits_${COLUMN_SUFFIXES[pathogen]}`;
const getTrendColumn = (pathogen: Pathogen) =>
  `ed_trends_${COLUMN_SUFFIXES[pathogen]}`;

const COLUMNS = ['week_end', 'geography', ...PATHOGENS.map(getShareColumn)];

const CLAUSES = {
  $select: [...COLUMNS, 'county', ...PATHOGENS.map(getTrendColumn)].join(),
  $where: "county='All'",
  $order: 'week_end,geography',
};

const parseShares = (row: Row, regionId: string) => {
  // A state that sends no data appears with three zeros.
  if (PATHOGENS.every(pathogen => !row.getNumber(getShareColumn(pathogen)))) {
    return [];
  }
  const periodEnd = parseWeekEnd(row.getText('week_end'));
  return PATHOGENS.filter(
    pathogen => row.getText(getTrendColumn(pathogen)) !== 'data unavailable',
  ).map(pathogen => ({
    regionId,
    metric: pathogen,
    periodEnd,
    value: row.getNumber(getShareColumn(pathogen)),
  }));
};

export const cdcNssp = defineSource({
  ...describeDataset(DATASET_ID, 'NSSP'),
  id: 'cdc-nssp',
  name: 'CDC NSSP emergency department visits',
  lagDays: 4,
  // Also the official input where admissions are too few or too recent to score.
  series: (['underreport', 'official'] as const).flatMap(role =>
    describeSeries(NATION_AND_STATES, PATHOGENS, {
      role,
      unit: 'emergencyVisitPercent',
    }),
  ),
  read: context => {
    const findRegion = createRegionFinder(context, REGION_BY_NAME);
    const parseRow = (row: Row) => {
      const regionId = findRegion(row.getText('geography'));
      return regionId ? parseShares(row, regionId) : [];
    };
    return readSocrata(
      context,
      { datasetId: DATASET_ID, clauses: CLAUSES },
      { columns: COLUMNS, where: { county: 'All' }, parseRow },
    );
  },
});
