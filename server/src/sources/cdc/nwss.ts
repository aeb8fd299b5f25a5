import { PATHOGENS, type Pathogen } from '@tidemark/core';
import { US_STATES } from '../../regions/subregions';
import { defineSource, describeSeries } from '../defineSource';
import { createLookup, type Row } from '../parsing/row';
import { describeDataset, parseWeekEnd, REGION_BY_NAME } from './publisher';
import { readSocrata } from './socrata';

const DATASET_ID = 'atcp-73re';

// Single sites reach 1e21, and a median needs three values to resist one.
const MIN_SITE_COUNT = 3;

const PATHOGEN_BY_TARGET = createLookup<Pathogen>({
  'Influenza A virus': 'flu',
  RSV: 'rsv',
  'SARS-CoV-2': 'covid',
});

const GROUP_COLUMNS = ['state_territory', 'week_end', 'pathogen_target'];

const CLAUSES = {
  $select: [
    ...GROUP_COLUMNS,
    'median(site_wval) as wval',
    'count(site) as n_sites',
  ].join(),
  // WastewaterSCAN licenses its data for non-commercial use only.
  $where: "source not like '%WastewaterSCAN%'",
  $group: GROUP_COLUMNS.join(),
  $order: GROUP_COLUMNS.join(),
};

const parseRow = (row: Row) => {
  const regionId = REGION_BY_NAME.get(row.getText('state_territory'));
  const metric = PATHOGEN_BY_TARGET.get(row.getText('pathogen_target'));
  const siteCount = row.getNumber('n_sites');
  if (
    !regionId ||
    !metric ||
    (siteCount !== null && siteCount < MIN_SITE_COUNT)
  ) {
    return [];
  }
  const periodEnd = parseWeekEnd(row.getText('week_end'));
  return [{ regionId, metric, periodEnd, value: row.getNumber('wval') }];
};

export const cdcNwss = defineSource({
  ...describeDataset(DATASET_ID, 'NWSS'),
  id: 'cdc-nwss',
  name: 'CDC NWSS wastewater viral activity (median of sites)',
  lagDays: 6,
  restatesHistory: true,
  series: describeSeries(US_STATES, PATHOGENS, {
    role: 'wastewater',
    unit: 'wastewaterIndex',
  }),
  read: context =>
    readSocrata(
      context,
      { datasetId: DATASET_ID, clauses: CLAUSES },
      { columns: [...GROUP_COLUMNS, 'wval'], parseRow },
    ),
});
