import { PATHOGENS, type Pathogen } from '@tidemark/core';
import { defineSource, describeSeries } from '../defineSource';
import { joinParts, sumViralTargets } from '../parsing/readings';
import { createLookup } from '../parsing/row';
import { readTable } from '../parsing/table';
import { createWeekStartParser, SUNDAY } from '../parsing/weeks';
import { CANADIAN_REGIONS, PHAC, REGION_BY_NAME, SITE_URL } from './publisher';

const FILE_URL = `${SITE_URL}/src/data/wastewater/wastewater_aggregate.csv`;

const PATHOGEN_BY_MEASURE = createLookup<Pathogen>({
  fluA: 'flu',
  fluB: 'flu',
  rsv: 'rsv',
  covN2: 'covid',
});

// New Brunswick measures COVID only, and two territories have no rows.
const FULLY_MEASURED_REGIONS = CANADIAN_REGIONS.filter(
  regionId => !['CA-NB', 'CA-NT', 'CA-NU'].includes(regionId),
);
const TEMPLATE = { role: 'wastewater', unit: 'wastewaterIndex' } as const;

const parseWeekStart = createWeekStartParser(SUNDAY);

export const phacWastewater = defineSource({
  ...PHAC,
  id: 'phac-wastewater',
  name: 'PHAC wastewater monitoring',
  link: `${SITE_URL}/wastewater/`,
  lagDays: 11,
  restatesHistory: true,
  series: [
    ...describeSeries(FULLY_MEASURED_REGIONS, PATHOGENS, TEMPLATE),
    ...describeSeries(['CA-NB'], ['covid'], TEMPLATE),
  ],
  read: async context => {
    const parts = await readTable(context, FILE_URL, {
      columns: ['Location', 'weekstart', 'measureid', 'w_avg'],
      where: { site: '', city: '' },
      parseRow: row => {
        const regionId = REGION_BY_NAME.get(row.getText('Location'));
        const partName = row.getText('measureid');
        const metric = PATHOGEN_BY_MEASURE.get(partName);
        if (!regionId || !metric) {
          return [];
        }
        const periodEnd = parseWeekStart(row.getText('weekstart'));
        return [
          {
            regionId,
            metric,
            periodEnd,
            partName,
            value: row.getNumber('w_avg'),
          },
        ];
      },
    });
    return joinParts(context, parts, sumViralTargets);
  },
});
