import { countDaysBetween } from '@tidemark/core';
import { groupBy } from '../groupBy';
import type { HistoryPoint } from '../scoring/history.types';
import { COUNT_UNITS } from '../scoring/scale';
import { getSeriesKey } from '../sources/defineSource';
import type { Observation } from '../sources/source.types';
import type { ReleaseSeries } from './releaseSeries';

type Point = Pick<Observation, 'periodEnd' | 'value' | 'testCount'>;

/** Consecutive zeros that directly follow an active level: "not reported". */
export interface ZeroRun {
  zeros: [Observation, ...Observation[]];
  /** No later value follows the zeros. */
  isOngoing: boolean;
}

const PEAK_WINDOW_WEEKS = 104;
/** A shorter history may hold no wave, so its peak says little. */
const MIN_WINDOW_WEEKS = 26;
const MIN_ACTIVE_SHARE_OF_PEAK = 0.15;
/** Fewer expected cases than this can be none by chance. */
const MIN_EXPECTED_CASE_COUNT = 10;
/** After a longer pause, such as a summer break, the earlier value says little. */
const MAX_GAP_DAYS = 28;
/** Fewer series point to a fault of those regions, and not of the release. */
const MIN_COLLAPSED_SERIES = 3;

/** The cases that the week of `zero` would have at the level of `previous`. */
const getExpectedCaseCount = (
  { unit }: ReleaseSeries,
  previous: Point,
  zero: Point,
): number => {
  if (zero.testCount !== undefined) {
    return (previous.value / 100) * zero.testCount;
  }
  return COUNT_UNITS.includes(unit) ? previous.value : Infinity;
};

const getPeak = ({ fallbackScale }: ReleaseSeries, history: Point[]): number =>
  history.length >= MIN_WINDOW_WEEKS
    ? Math.max(...history.slice(-PEAK_WINDOW_WEEKS).map(({ value }) => value))
    : fallbackScale?.hi ?? Infinity;

/** A quiet summer's zeros follow small values or a lone spike, and never match. */
const isSuddenZero = (series: ReleaseSeries, history: Point[], zero: Point) => {
  const [beforePrevious, previous] = history.slice(-2);
  if (!beforePrevious?.value || !previous?.value) {
    return false;
  }
  return (
    previous.value > getPeak(series, history) * MIN_ACTIVE_SHARE_OF_PEAK &&
    getExpectedCaseCount(series, previous, zero) >= MIN_EXPECTED_CASE_COUNT &&
    countDaysBetween(previous.periodEnd, zero.periodEnd) <= MAX_GAP_DAYS
  );
};

const findSeriesZeroRuns = (series: ReleaseSeries, stored: HistoryPoint[]) => {
  const firstPeriodEnd = series.observations[0]?.periodEnd ?? '';
  const history: Point[] = stored.filter(
    point => point.periodEnd < firstPeriodEnd,
  );
  // A stored zero has passed this check, or the operator has accepted it.
  const isStored = (zero: Point) =>
    stored.some(point => point.periodEnd === zero.periodEnd && !point.value);

  const runs: ZeroRun[] = [];
  for (const observation of series.observations) {
    const isZero = observation.value === 0;
    const lastRun = runs.at(-1);
    if (isZero && lastRun?.isOngoing) {
      lastRun.zeros.push(observation);
    } else if (
      isZero &&
      isSuddenZero(series, history, observation) &&
      !isStored(observation)
    ) {
      runs.push({ zeros: [observation], isOngoing: true });
    } else {
      history.push(observation);
      if (lastRun) {
        lastRun.isOngoing = false;
      }
    }
  }
  return runs;
};

export const findZeroRuns = (
  release: ReleaseSeries[],
  storedPointsByKey: Map<string, HistoryPoint[]>,
): ZeroRun[] =>
  release.flatMap(series =>
    findSeriesZeroRuns(
      series,
      storedPointsByKey.get(getSeriesKey(series)) ?? [],
    ),
  );

/**
 * The groups of runs that start in the same week and metric and are enough to
 * discredit the release. A collapse ends once most of its series report again.
 */
export const findCollapses = (
  release: ReleaseSeries[],
  zeroRuns: ZeroRun[],
): ZeroRun[][] => {
  const groups = groupBy(
    zeroRuns,
    ({ zeros: [first] }) => `${first.metric} ${first.periodEnd}`,
  );
  return [...groups.values()].filter(runs => {
    const seriesCount = release.filter(
      ({ metric, observations }) =>
        metric === runs[0]?.zeros[0].metric && observations.length > 0,
    ).length;
    return (
      runs.length >= Math.min(MIN_COLLAPSED_SERIES, seriesCount) &&
      runs.filter(run => run.isOngoing).length >= runs.length / 2
    );
  });
};
