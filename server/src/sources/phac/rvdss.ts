import { PATHOGENS, type Pathogen } from '@tidemark/core';
import { defineSource, describeSeries } from '../defineSource';
import { computePositivity } from '../parsing/readings';
import { readTable } from '../parsing/table';
import { createWeekEndParser, SATURDAY } from '../parsing/weeks';
import { CANADIAN_REGIONS, PHAC, REGION_BY_NAME, SITE_URL } from './publisher';

// Despite its name, the file holds every week of the current season.
const FILE_URL = `${SITE_URL}/src/data/respiratory-virus-detections/RVD_CurrentWeekTable.csv`;

const COLUMN_SUFFIXES: Record<Pathogen, string> = {
  flu: 'flu',
  rsv: 'rsv',
  covid: 'sarscov2',
};
const COUNT_COLUMNS = Object.values(COLUMN_SUFFIXES).flatMap(suffix => [
  `pos_${suffix}`,
  `test_${suffix}`,
]);

const parseWeekEnd = createWeekEndParser(SATURDAY);

export const phacRvdss = defineSource({
  ...PHAC,
  id: 'phac-rvdss',
  name: 'PHAC respiratory virus detections',
  link: `${SITE_URL}/respiratory-virus-surveillance/`,
  lagDays: 6,
  series: describeSeries(CANADIAN_REGIONS, PATHOGENS, {
    role: 'official',
    unit: 'positivityPercent',
  }),
  read: context =>
    readTable(context, FILE_URL, {
      columns: ['date', 'ReportingLaboratory', ...COUNT_COLUMNS],
      parseRow: row => {
        const regionId = REGION_BY_NAME.get(row.getText('ReportingLaboratory'));
        if (!regionId) {
          return [];
        }
        const periodEnd = parseWeekEnd(row.getText('date'));
        return Object.entries(COLUMN_SUFFIXES).map(([metric, suffix]) => ({
          regionId,
          metric,
          periodEnd,
          ...computePositivity(
            row.getNumber(`pos_${suffix}`),
            row.getNumber(`test_${suffix}`),
          ),
        }));
      },
    }),
});
