import { PATHOGENS, type Pathogen } from '@tidemark/core';
import { defineSource, describeSeries } from '../defineSource';
import { computePositivity, joinParts } from '../parsing/readings';
import { createLookup } from '../parsing/row';
import { readTable } from '../parsing/table';
import { parseIsoWeek } from '../parsing/weeks';
import { FOPH, getExportUrl } from './publisher';

const KEY_COLUMNS = ['valueCategory', 'pathogen', 'testResult'];

// Every sample is tested for all three pathogens.
const PATHOGENS_BY_KEY = createLookup<readonly Pathogen[]>({
  'detections influenza positive': ['flu'],
  'detections respiratory_syncytial_virus positive': ['rsv'],
  'detections sars-cov-2 positive': ['covid'],
  'samples all all': PATHOGENS,
});

export const fophSwabs = defineSource({
  ...FOPH,
  id: 'foph-idd-swabs',
  name: 'Sentinella primary care swabs',
  verification: 'recording',
  series: (['official', 'sentinelPositivity'] as const).flatMap(role =>
    describeSeries(['CH'], PATHOGENS, { role, unit: 'positivityPercent' }),
  ),
  read: async context => {
    const parts = await readTable(
      context,
      getExportUrl('RESPVIRUSES_sentinella'),
      {
        columns: [...KEY_COLUMNS, 'temporal', 'value'],
        where: {
          georegion: 'CH',
          temporal_type: 'week',
          type: 'all',
          subtype: 'all',
          testResult_type: 'pcr',
        },
        parseRow: row => {
          const pathogens =
            PATHOGENS_BY_KEY.get(KEY_COLUMNS.map(row.getText).join(' ')) ?? [];
          return pathogens.map(metric => ({
            regionId: 'CH',
            metric,
            periodEnd: parseIsoWeek(row.getText('temporal')),
            partName: row.getText('valueCategory'),
            value: row.getNumber('value'),
          }));
        },
      },
    );
    return joinParts(context, parts, ({ detections = null, samples = null }) =>
      computePositivity(detections, samples),
    );
  },
});
