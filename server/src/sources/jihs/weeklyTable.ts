import { Readable } from 'node:stream';
import {
  getIsoWeek,
  PATHOGENS,
  type CalendarDate,
  type Pathogen,
} from '@tidemark/core';
import { JAPANESE_PREFECTURES } from '../../regions/subregions';
import { InvalidReleaseError } from '../errors';
import { bufferBody } from '../parsing/body';
import type { Reading } from '../parsing/readings';
import { scanRecords } from '../parsing/records';
import { createRegionLookup } from '../parsing/regionLookup';
import {
  normalizeText,
  parseNumber,
  parseOrDrop,
  quoteText,
} from '../parsing/row';
import { findColumnIndex } from '../parsing/table';
import type { ReadContext } from '../source.types';

export const JAPANESE_REGIONS = ['JP', ...JAPANESE_PREFECTURES];

const REGION_BY_NAME = createRegionLookup(JAPANESE_PREFECTURES, { 総数: 'JP' });

const DISEASE_NAMES: Record<Pathogen, string> = {
  flu: 'インフルエンザ',
  rsv: 'RSウイルス感染症',
  covid: 'COVID-19',
};
const PER_CLINIC_LABEL = '定当';
const NO_CASES = '-';
const FIRST_COVID_WEEK_END = '2023-05-14';

const readRecords = async (body: Readable): Promise<string[][]> => {
  const text = new TextDecoder('shift_jis').decode(await bufferBody(body));
  const records: string[][] = [];
  await scanRecords(Readable.from([text]), ',', ({ cells, isUnterminated }) => {
    if (!isUnterminated) {
      records.push(cells.map(normalizeText));
    }
  });
  return records;
};

const checkWeekLabel = (label: string, periodEnd: CalendarDate) => {
  const { year, week } = getIsoWeek(periodEnd);
  const match = /^(\d{4})年(\d{1,2})週/.exec(label);
  if (Number(match?.[1]) !== year || Number(match?.[2]) !== week) {
    throw new InvalidReleaseError(
      `Week label is ${quoteText(
        label,
      )}, expected ${year}年${week}週 in Shift_JIS`,
    );
  }
};

// A disease name spans two columns: cases, then cases per clinic.
const findRateIndex = (
  diseases: string[],
  labels: string[],
  pathogen: Pathogen,
): number => {
  const diseaseIndex = findColumnIndex(diseases, DISEASE_NAMES[pathogen]);
  if (diseaseIndex < 0 || labels[diseaseIndex + 1] !== PER_CLINIC_LABEL) {
    throw new InvalidReleaseError(
      `Missing column "${DISEASE_NAMES[pathogen]} ${PER_CLINIC_LABEL}"`,
    );
  }
  return diseaseIndex + 1;
};

/** Parses one "teiten" file: a title, the week, two header rows, 48 regions. */
export const parseWeeklyTable = async (
  context: ReadContext,
  body: Readable,
  periodEnd: CalendarDate,
): Promise<Reading[]> => {
  const [, weekCells = [], diseases = [], labels = [], ...rows] =
    await readRecords(body);
  checkWeekLabel(weekCells[0] ?? '', periodEnd);
  const columns = PATHOGENS.filter(
    pathogen => pathogen !== 'covid' || periodEnd >= FIRST_COVID_WEEK_END,
  ).map(pathogen => ({
    pathogen,
    index: findRateIndex(diseases, labels, pathogen),
  }));

  const parseRegion = (regionId: string): Reading[] => {
    const cells = rows.find(
      ([name = '']) => REGION_BY_NAME.get(name) === regionId,
    );
    if (cells?.length !== labels.length) {
      throw new InvalidReleaseError(
        `File for ${periodEnd} is cut off: no complete row for ${regionId}`,
      );
    }
    // No case of any disease means that the prefecture did not report.
    if (cells.slice(1).every(cell => cell === NO_CASES)) {
      return [];
    }
    return columns.map(({ pathogen, index }) => {
      const text = cells[index] ?? '';
      const value =
        text === NO_CASES ? 0 : parseNumber(text, DISEASE_NAMES[pathogen]);
      return { regionId, metric: pathogen, periodEnd, value };
    });
  };

  return JAPANESE_REGIONS.flatMap(regionId =>
    parseOrDrop(
      () => parseRegion(regionId),
      reason => context.reportDroppedRow(`${regionId} ${periodEnd}: ${reason}`),
    ),
  );
};
