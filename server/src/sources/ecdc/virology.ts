import { PATHOGENS, type Pathogen } from '@tidemark/core';
import { defineSource, describeSeries } from '../defineSource';
import { computePositivity, joinParts } from '../parsing/readings';
import { createLookup } from '../parsing/row';
import { readTable } from '../parsing/table';
import { parseIsoWeek } from '../parsing/weeks';
import type { ReadContext, SeriesDescription } from '../source.types';
import { COUNTRIES, type Stream } from './countries';
import { createCountryFinder, DATA_URL, ERVISS } from './publisher';

// Subtype rows have another `pathogentype`, such as "Influenza A".
const PATHOGEN_BY_TYPE = createLookup<Pathogen>({
  Influenza: 'flu',
  RSV: 'rsv',
  'SARS-CoV-2': 'covid',
});
const INDICATORS = ['detections', 'tests'];

const getCountMetric = (pathogen: string) => `${pathogen}Detections`;

const describeOfficialSeries = (stream: Stream): SeriesDescription[] =>
  Object.entries(COUNTRIES).flatMap(([regionId, { official, summerPause }]) =>
    PATHOGENS.filter(pathogen => official[pathogen] === stream).map(
      pathogen => ({
        regionId,
        pathogen,
        role: 'official',
        pausesInSummer: summerPause?.includes(pathogen),
        ...(stream === 'laboratoryCounts'
          ? { metric: getCountMetric(pathogen), unit: 'cases' }
          : { metric: pathogen, unit: 'positivityPercent' }),
      }),
    ),
  );

const describeSentinelPositivity = (): SeriesDescription[] =>
  Object.entries(COUNTRIES)
    .filter(([, { rates }]) => rates)
    .flatMap(([regionId, { swabbedPathogens = PATHOGENS }]) =>
      describeSeries([regionId], swabbedPathogens, {
        role: 'sentinelPositivity',
        unit: 'positivityPercent',
      }),
    );

/** Swabs stand in while a laboratory series is too young or has stopped. */
const describeBackupSeries = (): SeriesDescription[] =>
  describeSentinelPositivity()
    .filter(({ regionId, pathogen }) => {
      const stream = COUNTRIES[regionId]?.official[pathogen];
      return stream === 'laboratories' || stream === 'laboratoryCounts';
    })
    .map(description => ({ ...description, role: 'official' }));

const readVirology = async (context: ReadContext, fileName: string) => {
  const findCountry = createCountryFinder(context);
  const parts = await readTable(context, `${DATA_URL}/${fileName}`, {
    columns: ['countryname', 'yearweek', 'pathogentype', 'indicator', 'value'],
    where: { age: 'total' },
    parseRow: row => {
      const metric = PATHOGEN_BY_TYPE.get(row.getText('pathogentype'));
      const regionId = findCountry(row.getText('countryname'));
      const partName = row.getText('indicator');
      if (!metric || !regionId || !INDICATORS.includes(partName)) {
        return [];
      }
      const periodEnd = parseIsoWeek(row.getText('yearweek'));
      return [
        {
          regionId,
          metric,
          periodEnd,
          partName,
          value: row.getNumber('value'),
        },
      ];
    },
  });
  const positivities = joinParts(
    context,
    parts,
    ({ detections = null, tests = null }) =>
      computePositivity(detections, tests),
  );
  const counts = parts
    .filter(part => part.partName === 'detections')
    .map(({ regionId, metric, periodEnd, value }) => ({
      regionId,
      metric: getCountMetric(metric),
      periodEnd,
      value,
    }));
  return [...counts, ...positivities];
};

export const ervissLaboratories = defineSource({
  ...ERVISS,
  id: 'ecdc-erviss-laboratories',
  name: 'ERVISS laboratory reports',
  series: [
    ...describeOfficialSeries('laboratories'),
    ...describeOfficialSeries('laboratoryCounts'),
  ],
  read: context => readVirology(context, 'nonSentinelTestsDetections.csv'),
});

export const ervissSentinel = defineSource({
  ...ERVISS,
  id: 'ecdc-erviss-sentinel',
  name: 'ERVISS primary care swabs',
  series: [
    ...describeOfficialSeries('sentinel'),
    ...describeBackupSeries(),
    ...describeSentinelPositivity(),
  ],
  read: context =>
    readVirology(context, 'sentinelTestsDetectionsPositivity.csv'),
});

export const ervissHospitals = defineSource({
  ...ERVISS,
  id: 'ecdc-erviss-hospitals',
  name: 'ERVISS hospital swabs',
  series: describeOfficialSeries('hospitals'),
  read: context => readVirology(context, 'SARITestsDetectionsPositivity.csv'),
});
