import type { Pathogen, Syndrome } from '@tidemark/core';
import {
  COVID_CASE_HISTORY_START,
  defineSource,
  describeSeries,
  HISTORY_START,
} from '../defineSource';
import { computePercent, listGroups, sumBy } from '../parsing/readings';
import { InvalidRowError, type Row } from '../parsing/row';
import { readTable } from '../parsing/table';
import { parseMmwrWeek } from '../parsing/weeks';
import type { ReadContext, Source } from '../source.types';

interface Disease {
  pathogen: Pathogen;
  name: string;
  fileSuffix: string;
  columnPrefix: string;
  syndrome?: Syndrome;
  historyStart?: string;
}

interface VisitFile {
  name: string;
  visitColumn: string;
  /** When set, the value is visits as a percentage of this column. */
  totalColumn?: string;
  where?: Record<string, string>;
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

const COLUMNS = { year: '年', week: '週', ageBand: '年齡別', county: '縣市' };
const FIRST_YEAR = new Date(HISTORY_START).getUTCFullYear();

const getCount = (row: Row, column: string): number => {
  const count = row.getNumber(column);
  if (count === null) {
    throw new InvalidRowError(`column "${column}" is empty`);
  }
  return count;
};

// The files have a row per week, county and age band, and no total.
const readWeeklyTotals = async (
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
  const distinctRows = listGroups(rows, row => JSON.stringify(row)).map(
    ([row]) => row,
  );
  return listGroups(distinctRows, row => row.periodEnd).map(weekRows => {
    const visitCount = sumBy(weekRows, row => row.visitCount);
    const totalCount = sumBy(weekRows, row => row.totalCount);
    const value = totalColumn
      ? computePercent(visitCount, totalCount)
      : visitCount;
    return { regionId: 'TW', metric, periodEnd: weekRows[0].periodEnd, value };
  });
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
