import { getWeekEnd, PATHOGENS, type Pathogen } from '@tidemark/core';
import { meanBy, sumBy } from 'es-toolkit';
import { defineSource, describeSeries } from '../defineSource';
import {
  listGroups,
  joinParts,
  sumViralTargets,
  type ReadingPart,
} from '../parsing/readings';
import { createLookup, type Row } from '../parsing/row';
import { readTable } from '../parsing/table';
import { parseIsoDate } from '../parsing/weeks';
import { FOPH, getExportUrl } from './publisher';

interface Sample {
  pathogen: Pathogen;
  target: string;
  periodEnd: string;
  plant: string;
  population: number;
  /** Gene copies per day and 100,000 people. */
  load: number;
}

const PATHOGEN_BY_TARGET = createLookup<Pathogen>({
  influenza_a: 'flu',
  influenza_b: 'flu',
  respiratory_syncytial_virus: 'rsv',
  'sars-cov-2': 'covid',
});

const LIECHTENSTEIN = 'fl';
/** Half of the ten Swiss plants. */
const MIN_PLANT_COUNT = 5;
const LOAD_PER_INDEX_POINT = 1e9;

const parseSample = (row: Row): Sample[] => {
  const target = row.getText('valueCategory');
  const pathogen = PATHOGEN_BY_TARGET.get(target);
  if (!pathogen || row.getText('georegion1') === LIECHTENSTEIN) {
    return [];
  }
  const load = row.getNumber('value');
  const population = row.getNumber('pop');
  if (load === null || !population) {
    return [];
  }
  const periodEnd = getWeekEnd(parseIsoDate(row.getText('temporal')));
  return [
    {
      pathogen,
      target,
      periodEnd,
      plant: row.getText('georegion2'),
      population,
      load,
    },
  ];
};

/** The population-weighted mean of each plant's mean, for one target and week. */
const averagePlants = (samples: [Sample, ...Sample[]]): ReadingPart => {
  const plants = listGroups(samples, sample => sample.plant).map(
    plantSamples => ({
      population: meanBy(plantSamples, sample => sample.population),
      load: meanBy(plantSamples, sample => sample.load),
    }),
  );
  const meanLoad =
    sumBy(plants, plant => plant.load * plant.population) /
    sumBy(plants, plant => plant.population);
  const { pathogen, target, periodEnd } = samples[0];
  return {
    regionId: 'CH',
    metric: pathogen,
    periodEnd,
    partName: target,
    // Rounding keeps the result independent of the order of summation.
    value:
      plants.length < MIN_PLANT_COUNT
        ? null
        : Math.round(meanLoad) / LOAD_PER_INDEX_POINT,
  };
};

export const fophWastewater = defineSource({
  ...FOPH,
  id: 'foph-idd-wastewater',
  name: 'FOPH and Eawag wastewater monitoring (mean of plants)',
  lagDays: 10,
  restatesHistory: true,
  verification: 'excerpt',
  series: describeSeries(['CH'], PATHOGENS, {
    role: 'wastewater',
    unit: 'wastewaterIndex',
  }),
  read: async context => {
    const samples = await readTable(
      context,
      getExportUrl('RESPVIRUSES_wastewater'),
      {
        columns: [
          'valueCategory',
          'temporal',
          'georegion1',
          'georegion2',
          'pop',
          'value',
        ],
        where: { temporal_type: 'date' },
        parseRow: parseSample,
      },
    );
    const parts = listGroups(
      samples,
      sample => `${sample.target} ${sample.periodEnd}`,
    ).map(averagePlants);
    return joinParts(context, parts, sumViralTargets);
  },
});
