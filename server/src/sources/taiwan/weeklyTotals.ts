import { addWeeks, type CalendarDate } from '@tidemark/core';
import { sumBy, uniqBy } from 'es-toolkit';
import { HISTORY_START } from '../defineSource';
import { computePercent, listGroups } from '../parsing/readings';
import { InvalidRowError, type Row } from '../parsing/row';
import { readTable } from '../parsing/table';
import { parseMmwrWeek } from '../parsing/weeks';
import type { ReadContext } from '../source.types';

interface VisitFile {
  name: string;
  visitColumn: string;
  /** When set, the value is visits as a percentage of this column. */
  totalColumn?: string;
  where?: Record<string, string>;
}

interface VisitRow {
  periodEnd: CalendarDate;
  /** A county and age band. */
  stratum: string;
  visitCount: number;
  totalCount: number;
}

const COLUMNS = { year: '年', week: '週', ageBand: '年齡別', county: '縣市' };
const FIRST_YEAR = new Date(HISTORY_START).getUTCFullYear();
const MAX_ABSENT_VISIT_SHARE = 0.05;
/** A stratum with no visits has no row, which a small one has by chance. */
const MIN_STRATUM_VISIT_COUNT = 10;

const getCount = (row: Row, column: string): number => {
  const count = row.getNumber(column);
  if (count === null) {
    throw new InvalidRowError(`column "${column}" is empty`);
  }
  return count;
};

const sumVisits = (rows: VisitRow[]) => sumBy(rows, row => row.visitCount);

/** A file that is cut between two rows would understate its newest week. */
const removeIncompleteWeek = (context: ReadContext, rows: VisitRow[]) => {
  const periodEnd = rows
    .map(row => row.periodEnd)
    .sort()
    .at(-1);
  if (!periodEnd) {
    return rows;
  }
  const listWeekRows = (date: CalendarDate) =>
    rows.filter(row => row.periodEnd === date);
  const strata = new Set(listWeekRows(periodEnd).map(row => row.stratum));
  const previousRows = listWeekRows(addWeeks(periodEnd, -1));
  const absentRows = previousRows.filter(
    row =>
      row.visitCount >= MIN_STRATUM_VISIT_COUNT && !strata.has(row.stratum),
  );
  if (
    sumVisits(absentRows) <=
    sumVisits(previousRows) * MAX_ABSENT_VISIT_SHARE
  ) {
    return rows;
  }
  context.reportDroppedRow(
    `Week ending ${periodEnd} lacks ${absentRows.length} rows of the week before`,
  );
  return rows.filter(row => row.periodEnd !== periodEnd);
};

// The files have a row per week, county and age band, and no total.
export const readWeeklyTotals = async (
  context: ReadContext,
  metric: string,
  { name, visitColumn, totalColumn, where }: VisitFile,
) => {
  const rows = await readTable(
    context,
    `https://od.cdc.gov.tw/eic/${name}.csv`,
    {
      columns: [...Object.values(COLUMNS), visitColumn].concat(
        totalColumn ?? [],
      ),
      where,
      parseRow: row => {
        const year = getCount(row, COLUMNS.year);
        // Early years number their weeks by another rule.
        if (year < FIRST_YEAR) {
          return [];
        }
        return [
          {
            periodEnd: parseMmwrWeek(`${year}-${getCount(row, COLUMNS.week)}`),
            stratum: `${row.getText(COLUMNS.county)} ${row.getText(
              COLUMNS.ageBand,
            )}`,
            visitCount: getCount(row, visitColumn),
            totalCount: totalColumn ? getCount(row, totalColumn) : 0,
          },
        ];
      },
    },
  );
  const distinctRows = uniqBy(rows, row => JSON.stringify(row));
  const completeRows = removeIncompleteWeek(context, distinctRows);
  return listGroups(completeRows, row => row.periodEnd).map(weekRows => {
    const visitCount = sumVisits(weekRows);
    const totalCount = sumBy(weekRows, row => row.totalCount);
    const value = totalColumn
      ? computePercent(visitCount, totalCount)
      : visitCount;
    return { regionId: 'TW', metric, periodEnd: weekRows[0].periodEnd, value };
  });
};
