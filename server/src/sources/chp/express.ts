import { defineSource, describeSeries } from '../defineSource';
import { readTable } from '../parsing/table';
import {
  createWeekStartParser,
  parseDayFirstDate,
  SUNDAY,
} from '../parsing/weeks';
import type { ReadContext } from '../source.types';

const CHP = {
  publisher: 'Centre for Health Protection, Hong Kong',
  licence: 'DATA.GOV.HK Terms of Use (unconfirmed)',
  licenceLink: 'https://data.gov.hk/en/terms-and-conditions',
  credit:
    'Department of Health, Hong Kong SAR Government, and DATA.GOV.HK. Figures processed by Tidemark.',
  lagDays: 5,
  scope: 'national',
} as const;

const POSITIVITY = { metric: 'positivity', unit: 'positivityPercent' } as const;

// The "To" column has had wrong dates.
const parseWeekStart = createWeekStartParser(SUNDAY, parseDayFirstDate);

const readExpress = (
  context: ReadContext,
  fileName: string,
  columnByMetric: Record<string, string>,
) =>
  readTable(context, `https://www.chp.gov.hk/files/misc/${fileName}`, {
    columns: ['From', ...Object.values(columnByMetric)],
    parseRow: row => {
      const periodEnd = parseWeekStart(row.getText('From'));
      return Object.entries(columnByMetric).map(([metric, column]) => {
        const value = row.getNumber(column);
        // Positivity is published as a fraction.
        const factor = metric === POSITIVITY.metric ? 100 : 1;
        return {
          regionId: 'HK',
          metric,
          periodEnd,
          value: value === null ? null : factor * value,
        };
      });
    },
  });

export const chpFluExpress = defineSource({
  ...CHP,
  id: 'chp-flu-express',
  name: 'CHP Flu Express',
  link: 'https://data.gov.hk/en-data/dataset/hk-dh-chpsebcddr-flu-express',
  verification: 'recording',
  series: (
    [
      { ...POSITIVITY, role: 'official' },
      { ...POSITIVITY, role: 'sentinelPositivity' },
      {
        metric: 'ili',
        role: 'symptomRate',
        unit: 'per1kConsultations',
        syndrome: 'fluLikeIllness',
      },
    ] as const
  ).flatMap(template => describeSeries(['HK'], ['flu'], template)),
  read: context =>
    readExpress(context, 'flux_data.csv', {
      positivity: 'AandB_proportion',
      ili: 'ILI_FMC',
    }),
});

export const chpCovidExpress = defineSource({
  ...CHP,
  id: 'chp-covid-express',
  name: 'CHP COVID-19 Express',
  link: 'https://data.gov.hk/en-data/dataset/hk-dh-chpsebcddr-covid-express',
  verification: 'description',
  series: (
    [
      { ...POSITIVITY, role: 'official' },
      { metric: 'sewage', role: 'wastewater', unit: 'wastewaterIndex' },
      {
        metric: 'consultations',
        role: 'underreport',
        unit: 'per1kConsultations',
      },
    ] as const
  ).flatMap(template => describeSeries(['HK'], ['covid'], template)),
  read: context =>
    readExpress(context, 'covidx_data.csv', {
      positivity: 'SARSCoV2_proportion',
      sewage: 'Sewage_viralload',
      consultations: 'COVID19_FMC',
    }),
});
