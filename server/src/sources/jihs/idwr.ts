import {
  addDays,
  addWeeks,
  countDaysBetween,
  getIsoWeek,
  getWeekEnd,
  type CalendarDate,
} from '@tidemark/core';
import {
  COVID_CASE_HISTORY_START,
  defineSource,
  describeSeries,
  HISTORY_START,
} from '../defineSource';
import { ignoreNotFound, NotFoundError, NotModifiedError } from '../errors';
import type { Reading } from '../parsing/readings';
import type { ReadContext, Source } from '../source.types';
import { JAPANESE_REGIONS, parseWeeklyTable } from './weeklyTable';

const SITE_URL = 'https://id-info.jihs.go.jp/surveillance/idwr/';
const LAG_DAYS = 9;
/** A gap older than this, counted from the newest stored week, is not retried. */
const RETRY_WEEK_COUNT = 8;
/** After this many 404s in a row, older files are taken to be gone. */
const MAX_MISSING_WEEK_COUNT = 4;
/** Longer than any pause, so the files have probably moved. */
const MAX_SILENCE_DAYS = 35;

const getNewestStoredWeek = ({ storedPeriodEnds }: ReadContext) =>
  [...storedPeriodEnds].sort().at(-1);

/** Newest first. */
const listWeeksToFetch = (context: ReadContext): CalendarDate[] => {
  const newestStored = getNewestStoredWeek(context);
  const oldest = newestStored
    ? addWeeks(newestStored, -RETRY_WEEK_COUNT)
    : HISTORY_START;
  const newestDue = getWeekEnd(addDays(context.today, -LAG_DAYS - 6));
  const periodEnds = [];
  for (let date = newestDue; date >= oldest; date = addWeeks(date, -1)) {
    periodEnds.push(date);
  }
  return periodEnds.filter(date => !context.storedPeriodEnds.has(date));
};

/** Null when the week is not published. */
const downloadWeek = async (
  context: ReadContext,
  baseUrl: string,
  periodEnd: CalendarDate,
) => {
  const { year, week } = getIsoWeek(periodEnd);
  const paddedWeek = String(week).padStart(2, '0');
  // The directory name is zero-padded in some years only.
  for (const directory of new Set([paddedWeek, String(week)])) {
    const url = `${baseUrl}/${year}/${directory}/${year}-${paddedWeek}-teiten.csv`;
    const body = await context
      .download(url, { unconditional: true })
      .catch(ignoreNotFound);
    if (body) {
      return body;
    }
  }
  return null;
};

const readNewWeeks = async (context: ReadContext, baseUrl: string) => {
  const readings: Reading[] = [];
  let missingWeekCount = 0;
  for (const periodEnd of listWeeksToFetch(context)) {
    const body = await downloadWeek(context, baseUrl, periodEnd);
    missingWeekCount = body ? 0 : missingWeekCount + 1;
    if (body) {
      readings.push(...(await parseWeeklyTable(context, body, periodEnd)));
    } else if (
      readings.length > 0 &&
      missingWeekCount >= MAX_MISSING_WEEK_COUNT
    ) {
      break;
    }
  }
  if (readings.length > 0) {
    return readings;
  }
  const silenceDays = countDaysBetween(
    getNewestStoredWeek(context) ?? HISTORY_START,
    context.today,
  );
  throw silenceDays > MAX_SILENCE_DAYS
    ? new NotFoundError(baseUrl)
    : new NotModifiedError(baseUrl);
};

const TEMPLATE = { role: 'official', unit: 'casesPerClinic' } as const;

export const createJihsIdwr = (baseUrl = `${SITE_URL}provisional`): Source =>
  defineSource({
    id: 'jihs-idwr',
    name: 'IDWR sentinel clinic reports',
    publisher: 'Japan Institute for Health Security',
    link: SITE_URL,
    licence: 'JIHS website terms of use',
    licenceLink: 'https://id-info.jihs.go.jp/usage-contract.html',
    credit: `国立健康危機管理研究機構 感染症情報提供サイト (${SITE_URL}) を加工して作成`,
    lagDays: LAG_DAYS,
    scope: 'national',
    isIncremental: true,
    verification: 'recording',
    series: [
      ...describeSeries(JAPANESE_REGIONS, ['flu', 'rsv'], TEMPLATE),
      ...describeSeries(JAPANESE_REGIONS, ['covid'], {
        ...TEMPLATE,
        historyStart: COVID_CASE_HISTORY_START,
      }),
    ],
    read: context => readNewWeeks(context, baseUrl.replace(/\/$/, '')),
  });
