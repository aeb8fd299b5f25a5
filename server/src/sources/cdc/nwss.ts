import { PATHOGENS, type Pathogen } from '@tidemark/core';
import { medianBy } from 'es-toolkit';
import { defineSource, describeSeries } from '../defineSource';
import { listGroups } from '../parsing/readings';
import { createLookup, type Row } from '../parsing/row';
import {
  describeDataset,
  NATION_AND_STATES,
  parseWeekEnd,
  REGION_BY_NAME,
} from './publisher';
import { readSocrata } from './socrata';

const DATASET_ID = 'atcp-73re';

// Single sites reach 1e21, and a median needs three values to resist one.
const MIN_SITE_COUNT = 3;
// The dataset has no national figure, so we take the median of the states.
const MIN_STATE_COUNT = 25;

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
  const value = row.getNumber('wval');
  return value === null ? [] : [{ regionId, metric, periodEnd, value }];
};

export const cdcNwss = defineSource({
  ...describeDataset(DATASET_ID, 'NWSS'),
  id: 'cdc-nwss',
  name: 'CDC NWSS wastewater viral activity (medians)',
  lagDays: 6,
  restatesHistory: true,
  series: describeSeries(NATION_AND_STATES, PATHOGENS, {
    role: 'wastewater',
    unit: 'wastewaterIndex',
  }),
  read: async context => {
    const states = await readSocrata(
      context,
      { datasetId: DATASET_ID, clauses: CLAUSES },
      { columns: [...GROUP_COLUMNS, 'wval'], parseRow },
    );
    const nation = listGroups(
      states,
      ({ metric, periodEnd }) => `${metric} ${periodEnd}`,
    )
      .filter(group => group.length >= MIN_STATE_COUNT)
      .map(group => ({
        ...group[0],
        regionId: 'US',
        value: medianBy(group, ({ value }) => value),
      }));
    return [...nation, ...states];
  },
});
