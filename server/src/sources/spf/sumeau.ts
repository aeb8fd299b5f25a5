import { defineSource, describeSeries } from '../defineSource';
import { parseNumber } from '../parsing/row';
import { readTable } from '../parsing/table';
import { parseIsoWeek } from '../parsing/weeks';
import { getDatasetLink, SPF } from './publisher';

const FILE_URL =
  'https://www.data.gouv.fr/api/1/datasets/r/2963ccb5-344d-4978-bdd3-08aaf9efe514';
// "National_12" reaches further back, but on another scale.
const VALUE_COLUMN = 'National_54';

export const spfSumeau = defineSource({
  ...SPF,
  id: 'spf-sumeau',
  name: "SUM'Eau wastewater surveillance",
  link: getDatasetLink('sum-eau-indicateurs'),
  lagDays: 10,
  restatesHistory: true,
  verification: 'recording',
  series: describeSeries(['FR'], ['covid'], {
    role: 'wastewater',
    unit: 'wastewaterIndex',
  }),
  read: context =>
    readTable(context, FILE_URL, {
      delimiter: ';',
      columns: ['semaine', VALUE_COLUMN],
      parseRow: row => [
        {
          regionId: 'FR',
          metric: 'covid',
          periodEnd: parseIsoWeek(row.getText('semaine')),
          value: parseNumber(
            row.getText(VALUE_COLUMN).replace(',', '.'),
            VALUE_COLUMN,
          ),
        },
      ],
    }),
});
