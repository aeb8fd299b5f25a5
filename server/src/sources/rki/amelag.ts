import { PATHOGENS, type Pathogen } from '@tidemark/core';
import { defineSource, describeSeries } from '../defineSource';
import { InvalidReleaseError } from '../errors';
import { createLookup } from '../parsing/row';
import { readTable } from '../parsing/table';
import { createWeekEndParser, WEDNESDAY } from '../parsing/weeks';
import { describeDataset, getFileUrl } from './publisher';

const REPOSITORY = 'Abwassersurveillance_AMELAG';

// "RSV A+B" is another assay on another scale, and few plants still use it.
const PATHOGEN_BY_TYPE = createLookup<Pathogen>({
  'Influenza A+B': 'flu',
  'RSV A/B': 'rsv',
  'SARS-CoV-2': 'covid',
});

const parseWeekEnd = createWeekEndParser(WEDNESDAY);

export const rkiAmelag = defineSource({
  ...describeDataset(
    REPOSITORY,
    'Abwassersurveillance AMELAG',
    'Robert Koch-Institut and Umweltbundesamt',
  ),
  id: 'rki-amelag',
  name: 'AMELAG wastewater surveillance',
  lagDays: 7,
  restatesHistory: true,
  verification: 'recording',
  series: describeSeries(['DE'], PATHOGENS, {
    role: 'wastewater',
    unit: 'geneCopiesPerLitre',
  }),
  read: context =>
    readTable(context, getFileUrl(REPOSITORY, 'amelag_aggregierte_kurve.tsv'), {
      delimiter: '\t',
      columns: ['datum', 'typ', 'viruslast'],
      optionalColumns: ['normalisierung'],
      parseRow: row => {
        if (row.getText('normalisierung')) {
          throw new InvalidReleaseError(
            'Unsupported former layout: with column "normalisierung", "viruslast" mixes two scales',
          );
        }
        const metric = PATHOGEN_BY_TYPE.get(row.getText('typ'));
        const value = row.getNumber('viruslast');
        if (!metric || value === null) {
          return [];
        }
        return [
          {
            regionId: 'DE',
            metric,
            periodEnd: parseWeekEnd(row.getText('datum')),
            value,
          },
        ];
      },
    }),
});
