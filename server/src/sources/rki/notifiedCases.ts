import type { Pathogen } from '@tidemark/core';
import { sumBy } from 'es-toolkit';
import { GERMAN_STATES } from '../../regions/subregions';
import { defineSource, describeSeries } from '../defineSource';
import { listGroups, type Reading } from '../parsing/readings';
import { readTable } from '../parsing/table';
import { parseIsoWeek } from '../parsing/weeks';
import type { ReadContext } from '../source.types';
import {
  describeDataset,
  GERMAN_REGIONS,
  getFileUrl,
  parseRegionNumber,
} from './publisher';
import { readReleaseDate } from './releaseDate';

interface CaseRow {
  reading: Reading;
  caseCount: number;
}

const FLU_REPOSITORY = 'Influenzafaelle_in_Deutschland';
const RSV_REPOSITORY = 'Respiratorische_Synzytialvirusfaelle_in_Deutschland';
const LAG_DAYS = 4;

const readCaseRows = (
  context: ReadContext,
  url: string,
  pathogen: Pathogen,
): Promise<CaseRow[]> =>
  readTable(context, url, {
    delimiter: '\t',
    columns: ['Meldewoche', 'Region_Id', 'Fallzahl', 'Inzidenz'],
    where: { Altersgruppe: '00+' },
    parseRow: row => {
      const reading = {
        regionId: parseRegionNumber(row.getText('Region_Id')),
        metric: pathogen,
        periodEnd: parseIsoWeek(row.getText('Meldewoche')),
        value: row.getNumber('Inzidenz'),
      };
      return [{ reading, caseCount: row.getNumber('Fallzahl') ?? NaN }];
    },
  });

/**
 * The flu file omits a state that has no cases. A cut-off file or a dropped row
 * also leaves states out, so after either the listed states must add up to the
 * national count.
 */
const listOmittedZeros = (
  weekRows: CaseRow[],
  hasDroppedRows: boolean,
): Reading[] => {
  const national = weekRows.find(({ reading }) => reading.regionId === 'DE');
  if (!national) {
    return [];
  }
  const stateRows = weekRows.filter(({ reading }) => reading.regionId !== 'DE');
  const omittedStates = GERMAN_STATES.filter(
    regionId => !stateRows.some(({ reading }) => reading.regionId === regionId),
  );
  const mayBeIncomplete = hasDroppedRows || omittedStates.length > 1;
  const areAllCasesListed =
    sumBy(stateRows, row => row.caseCount) >= national.caseCount;
  return mayBeIncomplete && !areAllCasesListed
    ? []
    : omittedStates.map(regionId => ({
        ...national.reading,
        regionId,
        value: 0,
      }));
};

export const rkiInfluenza = defineSource({
  ...describeDataset(
    FLU_REPOSITORY,
    'Laborbestätigte Influenzafälle in Deutschland',
  ),
  id: 'rki-influenza',
  name: 'RKI laboratory-confirmed flu cases',
  lagDays: LAG_DAYS,
  verification: 'recording',
  series: describeSeries(GERMAN_REGIONS, ['flu'], {
    role: 'official',
    unit: 'casesPer100k',
  }),
  read: async context => {
    let hasDroppedRows = false;
    const reportDroppedRow = (reason: string) => {
      hasDroppedRows = true;
      context.reportDroppedRow(reason);
    };
    const rows = await readCaseRows(
      { ...context, reportDroppedRow },
      getFileUrl(FLU_REPOSITORY, 'IfSG_Influenzafaelle.tsv'),
      'flu',
    );
    const zeros = listGroups(rows, row => row.reading.periodEnd).flatMap(
      weekRows => listOmittedZeros(weekRows, hasDroppedRows),
    );
    return [...zeros, ...rows.map(row => row.reading)];
  },
  readReleaseDate: context => readReleaseDate(context, FLU_REPOSITORY),
});

export const rkiRsv = defineSource({
  ...describeDataset(
    RSV_REPOSITORY,
    'Respiratorische Synzytialvirusfälle in Deutschland',
  ),
  id: 'rki-rsv',
  name: 'RKI notified RSV cases',
  lagDays: LAG_DAYS,
  verification: 'recording',
  series: describeSeries(GERMAN_REGIONS, ['rsv'], {
    role: 'official',
    unit: 'casesPer100k',
  }),
  read: async context => {
    const rows = await readCaseRows(
      context,
      getFileUrl(RSV_REPOSITORY, 'IfSG_RSVfaelle.tsv'),
      'rsv',
    );
    return rows.map(row => row.reading);
  },
  readReleaseDate: context => readReleaseDate(context, RSV_REPOSITORY),
});
