import type { Pathogen, Syndrome } from '@tidemark/core';
import {
  COVID_CASE_HISTORY_START,
  defineSource,
  describeSeries,
} from '../defineSource';
import type { Source } from '../source.types';
import { readWeeklyTotals } from './weeklyTotals';

interface Disease {
  pathogen: Pathogen;
  name: string;
  fileSuffix: string;
  columnPrefix: string;
  syndrome?: Syndrome;
  historyStart?: string;
}

const TAIWAN_CDC = {
  publisher: 'Taiwan Centers for Disease Control',
  link: 'https://data.cdc.gov.tw/',
  licence: 'Open Government Data License 1.0 (unconfirmed)',
  licenceLink: 'https://data.gov.tw/license',
  credit:
    '衛生福利部疾病管制署 (Taiwan CDC). Weekly totals computed by Tidemark.',
  lagDays: 5,
  scope: 'national',
} as const;

const FLU: Disease = {
  pathogen: 'flu',
  name: 'flu-like illness',
  fileSuffix: 'Influenza_like_illness',
  columnPrefix: '類流感',
  syndrome: 'fluLikeIllness',
};

const COVID: Disease = {
  pathogen: 'covid',
  name: 'COVID-19',
  fileSuffix: 'COVID-19',
  columnPrefix: 'COVID-19',
  historyStart: COVID_CASE_HISTORY_START,
};

const createEmergencySource = (
  { pathogen, name, fileSuffix, columnPrefix, ...template }: Disease,
  verification: Source['verification'],
) =>
  defineSource({
    ...TAIWAN_CDC,
    id: `taiwan-cdc-emergency-${pathogen}`,
    name: `Taiwan CDC emergency visits for ${name}`,
    verification,
    series: describeSeries(['TW'], [pathogen], {
      ...template,
      role: 'official',
      unit: 'emergencyVisits',
    }),
    read: context =>
      readWeeklyTotals(context, pathogen, {
        name: `RODS_${fileSuffix}`,
        visitColumn: `${columnPrefix}急診就診人次`,
      }),
  });

const createOutpatientSource = ({
  pathogen,
  name,
  fileSuffix,
  columnPrefix,
  ...template
}: Disease) =>
  defineSource({
    ...TAIWAN_CDC,
    id: `taiwan-cdc-outpatient-${pathogen}`,
    name: `Taiwan CDC outpatient visits for ${name}`,
    verification: 'description',
    series: describeSeries(['TW'], [pathogen], {
      ...template,
      role: 'underreport',
      unit: 'consultationPercent',
    }),
    read: context =>
      readWeeklyTotals(context, pathogen, {
        name: `NHI_${fileSuffix}`,
        visitColumn: `${columnPrefix}健保就診人次`,
        totalColumn: '健保就診總人次',
        where: { 就診類別: '門診' },
      }),
  });

export const TAIWAN_SOURCES = [
  createEmergencySource(FLU, 'recording'),
  createEmergencySource(COVID, 'description'),
  createOutpatientSource(FLU),
  createOutpatientSource(COVID),
];
