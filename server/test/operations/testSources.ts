import { addDays, addWeeks, type InputKind } from '@tidemark/core';
import { defineSource, describeSeries } from '../../src/sources/defineSource';
import { readTable } from '../../src/sources/parsing/table';
import type { Source } from '../../src/sources/source.types';

const REGION_IDS = ['AT', 'BE', 'DE', 'FR', 'IT'];
export const CSV_HEADER = 'region,week,value\n';
const LAG_DAYS = 4;
const HISTORY_WEEKS = 110;

/** Week 0 is the newest of the base release, a Sunday. */
export const getPeriodEnd = (week: number) => addWeeks('2026-01-25', week);

/** Noon on the day that `week` is usually published, plus `extraDays`. */
export const getReleaseTime = (week: number, extraDays = 0) =>
  Date.parse(`${addDays(getPeriodEnd(week), LAG_DAYS + extraDays)}T12:00:00Z`);

/** 60 in the 12 weeks of each winter, which reads High, and 5 otherwise. */
const BASE_VALUES = Array.from({ length: HISTORY_WEEKS }, (_, weeksBack) =>
  weeksBack % 52 < 12 ? 60 : 5,
).reverse();

/** The base release, then one week per entry of `newValues`, in every region. */
export const buildCsv = (...newValues: (number | string)[]): string =>
  CSV_HEADER +
  [...BASE_VALUES, ...newValues]
    .flatMap((value, index) =>
      REGION_IDS.map(
        id => `${id},${getPeriodEnd(index + 1 - HISTORY_WEEKS)},${value}\n`,
      ),
    )
    .join('');

export const replaceValue = (
  csv: string,
  regionId: string,
  week: number,
  value: number | string,
): string =>
  csv.replace(
    new RegExp(`^(${regionId},${getPeriodEnd(week)}),.*`, 'm'),
    `$1,${value}`,
  );

/** A flu source that reads `buildCsv` output from the path named by `role`. */
export const createCsvSource = (
  publisherUrl: string,
  role: InputKind,
): Source =>
  defineSource({
    id: role,
    name: role,
    publisher: 'Test publisher',
    link: null,
    licence: 'Invented figures',
    licenceLink: null,
    credit: 'Test publisher',
    lagDays: LAG_DAYS,
    scope: 'national',
    verification: 'description',
    series: describeSeries(REGION_IDS, ['flu'], {
      role,
      unit: role === 'official' ? 'casesPer100k' : 'wastewaterIndex',
    }),
    read: context =>
      readTable(context, `${publisherUrl}/${role}`, {
        columns: ['region', 'week', 'value'],
        parseRow: row => [
          {
            regionId: row.getText('region').toUpperCase(),
            metric: 'flu',
            periodEnd: row.getText('week'),
            value: row.getNumber('value'),
          },
        ],
      }),
  });
