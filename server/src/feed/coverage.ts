import { getIsoWeek, type CalendarDate, type Coverage } from '@tidemark/core';
import { listFreshInputs } from '../scoring/snapshotHistory';
import type { SnapshotHistory } from '../scoring/week.types';
import type { SeriesDescription } from '../sources/source.types';

const FIRST_PAUSED_WEEK = 21;
/** Reporting resumes with week 40, which is published during week 41. */
const LAST_PAUSED_WEEK = 41;

/** A series that ended before this year has stopped rather than paused. */
const isSummerGap = (
  history: SnapshotHistory,
  today: CalendarDate,
): boolean => {
  const { year, week } = getIsoWeek(today);
  return (
    week >= FIRST_PAUSED_WEEK &&
    week <= LAST_PAUSED_WEEK &&
    getIsoWeek(history.weeks.at(-1)!.blend.date).year === year
  );
};

/** `descriptions` are all that could supply the history's region and pathogen. */
export const getCoverage = (
  history: SnapshotHistory | undefined,
  descriptions: readonly SeriesDescription[],
  today: CalendarDate,
): Coverage => {
  const inputs = history ? listFreshInputs(history, today) : [];
  if (inputs.length > 0) {
    return { status: 'current', inputs };
  }
  if (descriptions.length === 0) {
    return { status: 'notReported', inputs };
  }
  const isPaused =
    history &&
    descriptions.some(description => description.pausesInSummer) &&
    isSummerGap(history, today);
  return { status: isPaused ? 'seasonalPause' : 'noRecentData', inputs };
};
