import type { Pathogen, Syndrome } from '@tidemark/core';
import { defineSource, describeSeries } from '../defineSource';
import type { Row } from '../parsing/row';
import { readTable } from '../parsing/table';
import { parseIsoWeek } from '../parsing/weeks';
import type { Source } from '../source.types';
import { getDatasetLink, ODISSE_URL, SPF } from './publisher';

type Geography = 'nation' | 'regions';

interface Diagnosis {
  pathogen: Pathogen;
  /** As written in the column labels. */
  label: string;
  ageGroup: string;
  syndrome?: Syndrome;
  datasetIds: Record<Geography, string>;
  verification: Source['verification'];
}

const DATASET_STEM = 'passages-aux-urgences-et-actes-sos-medecins';
const EXPORT_QUERY =
  'lang=fr&timezone=Europe%2FBerlin&use_labels=true&delimiter=%2C';
const REGION_COLUMN = 'Région Code';

const REGION_BY_INSEE_CODE: Record<number, string> = {
  1: 'FR-971',
  2: 'FR-972',
  3: 'FR-973',
  4: 'FR-974',
  6: 'FR-976',
  11: 'FR-IDF',
  24: 'FR-CVL',
  27: 'FR-BFC',
  28: 'FR-NOR',
  32: 'FR-HDF',
  44: 'FR-GES',
  52: 'FR-PDL',
  53: 'FR-BRE',
  75: 'FR-NAQ',
  76: 'FR-OCC',
  84: 'FR-ARA',
  93: 'FR-PAC',
  94: 'FR-20R',
};

const REGIONS_WITHOUT_SOS = ['FR-971', 'FR-973', 'FR-974', 'FR-976'];

const DIAGNOSES: Diagnosis[] = [
  {
    pathogen: 'flu',
    label: 'grippe',
    ageGroup: 'Tous âges',
    syndrome: 'fluLikeIllness',
    datasetIds: {
      nation: `grippe-${DATASET_STEM}-france`,
      regions: 'grippe-passages-urgences-et-actes-sos-medecin_reg',
    },
    verification: 'recording',
  },
  {
    pathogen: 'rsv',
    label: 'bronchiolite',
    ageGroup: '0 an',
    syndrome: 'infantBronchiolitis',
    datasetIds: {
      nation: `bronchiolite-${DATASET_STEM}-france`,
      regions: `bronchiolite-${DATASET_STEM}-region`,
    },
    verification: 'excerpt',
  },
  {
    pathogen: 'covid',
    label: 'COVID-19',
    ageGroup: 'Tous âges',
    datasetIds: {
      nation: `covid-19-${DATASET_STEM}-france`,
      regions: `covid-19-${DATASET_STEM}-region`,
    },
    verification: 'recording',
  },
];

const describeVisitRates = (
  regionIds: string[],
  pathogen: Pathogen,
  syndrome?: Syndrome,
) => [
  ...describeSeries(regionIds, [pathogen], {
    metric: 'emergencyVisits',
    role: 'official',
    unit: 'per100kEmergencyVisits',
    syndrome,
  }),
  ...describeSeries(
    regionIds.filter(regionId => !REGIONS_WITHOUT_SOS.includes(regionId)),
    [pathogen],
    {
      metric: 'sosConsultations',
      role: 'underreport',
      unit: 'per100kConsultations',
      syndrome,
    },
  ),
];

const createOdisseSource = (
  { pathogen, label, ageGroup, syndrome, datasetIds, verification }: Diagnosis,
  geography: Geography,
): Source => {
  const isRegional = geography === 'regions';
  const datasetId = datasetIds[geography];
  const regionIds = isRegional ? Object.values(REGION_BY_INSEE_CODE) : ['FR'];
  const columnByMetric = {
    emergencyVisits: `Taux de passages aux urgences pour ${label}`,
    sosConsultations: `Taux d'actes médicaux SOS médecins pour ${label}`,
  };

  const parseRow = (row: Row) => {
    const regionId = isRegional
      ? REGION_BY_INSEE_CODE[row.getNumber(REGION_COLUMN) ?? NaN]
      : 'FR';
    if (!regionId) {
      return [];
    }
    const periodEnd = parseIsoWeek(row.getText('Semaine'));
    return Object.entries(columnByMetric).map(([metric, column]) => ({
      regionId,
      metric,
      periodEnd,
      value: row.getNumber(column),
    }));
  };

  return defineSource({
    ...SPF,
    id: `spf-odisse-${pathogen}${isRegional ? '-regions' : ''}`,
    name: `Odissé, urgences et SOS Médecins : ${label}${
      isRegional ? ' par région' : ''
    }`,
    link: getDatasetLink(datasetId),
    lagDays: 3,
    verification,
    series: describeVisitRates(regionIds, pathogen, syndrome),
    read: context =>
      readTable(
        context,
        `${ODISSE_URL}/api/explore/v2.1/catalog/datasets/${datasetId}/exports/csv?${EXPORT_QUERY}`,
        {
          columns: [
            'Semaine',
            ...Object.values(columnByMetric),
            ...(isRegional ? [REGION_COLUMN] : []),
          ],
          where: { "Classe d'âge": ageGroup },
          parseRow,
        },
      ),
  });
};

export const ODISSE_SOURCES = DIAGNOSES.flatMap(diagnosis => [
  createOdisseSource(diagnosis, 'nation'),
  createOdisseSource(diagnosis, 'regions'),
]);
