import { getWeekday } from '@tidemark/core';
import { GERMAN_STATES } from '../../regions/subregions';
import { defineSource, describeSeries } from '../defineSource';
import { readTable } from '../parsing/table';
import { parseIsoDate, SUNDAY } from '../parsing/weeks';
import type { ReadContext } from '../source.types';
import { describeDataset, getFileUrl, parseRegionNumber } from './publisher';

const REPOSITORY = 'COVID-19_7-Tage-Inzidenz_in_Deutschland';

const DATASET = {
  ...describeDataset(
    REPOSITORY,
    '7-Tage-Inzidenz der COVID-19-Fälle in Deutschland',
  ),
  lagDays: 1,
};

const describeIncidence = (regionIds: string[]) =>
  describeSeries(regionIds, ['covid'], {
    role: 'official',
    unit: 'casesPer100k',
  });

const readIncidence = (
  context: ReadContext,
  fileSuffix: string,
  stateColumn?: string,
) =>
  readTable(
    context,
    getFileUrl(REPOSITORY, `COVID-19-Faelle_7-Tage-Inzidenz_${fileSuffix}.csv`),
    {
      columns: ['Meldedatum', 'Bevoelkerung', 'Faelle_7-Tage'].concat(
        stateColumn ?? [],
      ),
      where: { Altersgruppe: '00+' },
      parseRow: row => {
        const periodEnd = parseIsoDate(row.getText('Meldedatum'));
        if (getWeekday(periodEnd) !== SUNDAY) {
          return [];
        }
        const regionId = stateColumn
          ? parseRegionNumber(row.getText(stateColumn))
          : 'DE';
        // The published incidence has one decimal, which is too coarse in summer.
        const caseCount = row.getNumber('Faelle_7-Tage');
        const population = row.getNumber('Bevoelkerung');
        const value =
          caseCount === null || !population
            ? null
            : (100_000 * caseCount) / population;
        return [{ regionId, metric: 'covid', periodEnd, value }];
      },
    },
  );

export const rkiCovid = defineSource({
  ...DATASET,
  id: 'rki-covid',
  name: 'RKI COVID-19 incidence',
  verification: 'recording',
  series: describeIncidence(['DE']),
  read: context => readIncidence(context, 'Deutschland'),
});

export const rkiCovidStates = defineSource({
  ...DATASET,
  id: 'rki-covid-states',
  name: 'RKI COVID-19 incidence by state',
  verification: 'excerpt',
  series: describeIncidence(GERMAN_STATES),
  read: context => readIncidence(context, 'Bundeslaender', 'Bundesland_id'),
});
