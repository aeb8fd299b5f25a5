import { defineSource, describeSeries } from '../defineSource';
import { readTable } from '../parsing/table';
import { parseIsoWeek } from '../parsing/weeks';
import type { ReadContext } from '../source.types';
import { FOPH, getExportUrl } from './publisher';

// Months and years share each file with the weeks.
const WEEK_TYPES = ['week', 'iso_week', 'iso_week_sentinella'];

const createIncidenceReader =
  (exportId: string, metric: string, where: Record<string, string>) =>
  (context: ReadContext) =>
    readTable(context, getExportUrl(exportId), {
      columns: ['temporal', 'temporal_type', 'incValue'],
      where: { georegion: 'CH', agegroup: 'all', sex: 'all', ...where },
      parseRow: row => {
        if (!WEEK_TYPES.includes(row.getText('temporal_type'))) {
          return [];
        }
        const periodEnd = parseIsoWeek(row.getText('temporal'));
        return [
          {
            regionId: 'CH',
            metric,
            periodEnd,
            value: row.getNumber('incValue'),
          },
        ];
      },
    });

export const fophFluCases = defineSource({
  ...FOPH,
  id: 'foph-idd-flu',
  name: 'FOPH notified flu cases',
  verification: 'recording',
  series: describeSeries(['CH'], ['flu'], {
    role: 'official',
    unit: 'casesPer100k',
  }),
  read: createIncidenceReader('INFLUENZA_oblig', 'flu', {
    valueCategory: 'cases',
    type: 'all',
  }),
});

export const fophCovidCases = defineSource({
  ...FOPH,
  id: 'foph-idd-covid',
  name: 'FOPH notified COVID-19 cases',
  verification: 'excerpt',
  series: describeSeries(['CH'], ['covid'], {
    role: 'official',
    unit: 'casesPer100k',
  }),
  read: createIncidenceReader('COVID19_oblig', 'covid', {
    valueCategory: 'cases',
  }),
});

export const fophConsultations = defineSource({
  ...FOPH,
  id: 'foph-idd-consultations',
  name: 'Sentinella consultations for flu-like illness',
  verification: 'recording',
  series: describeSeries(['CH'], ['flu', 'rsv', 'covid'], {
    metric: 'ili',
    role: 'symptomRate',
    unit: 'consultationsPer100k',
    syndrome: 'fluLikeIllness',
  }),
  read: createIncidenceReader('INFLUENZA_sentinella', 'ili', {
    valueCategory: 'consultations',
  }),
});
