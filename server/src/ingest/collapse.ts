import { countDaysBetween, type CalendarDate, type Unit } from '@tidemark/core';
import type { HistoryPoint } from '../scoring/history.types';
import { COUNT_UNITS } from '../scoring/scale';
import { getSeriesKey } from '../sources/defineSource';
import type { Observation } from '../sources/source.types';
import { filterObservations, type ReleaseSeries } from './releaseSeries';

type Point = Pick<Observation, 'periodEnd' | 'value' | 'testCount'>;

/** Consecutive zeros that directly follow an active value. */
interface ZeroRun {
  points: Point[];
  /** No later value follows the zeros. */
  isOngoing: boolean;
}

/** A week in which a metric fell from an active level to exactly 0. */
export interface Collapse {
  metric: string;
  periodEnd: CalendarDate;
  /** One per collapsed series. */
  zeroRuns: ZeroRun[];
}

const PEAK_WINDOW_WEEKS = 104;
/** A shorter history may hold no wave, so its peak says little. */
const MIN_WINDOW_WEEKS = 26;
const MIN_ACTIVE_SHARE_OF_PEAK = 0.15;
/** Fewer cases than this can fall to none by chance. */
const MIN_ACTIVE_CASE_COUNT = 20;
/** After a longer pause, such as a summer break, the earlier value says little. */
const MAX_GAP_DAYS = 28;
/** One or two small regions can fall to 0 by chance. */
const MIN_COLLAPSED_SERIES = 3;

const estimateCaseCount = (point: Point, unit: Unit): number => {
  if (point.testCount !== undefined) {
    return (point.value / 100) * point.testCount;
  }
  return COUNT_UNITS.includes(unit) ? point.value : Infinity;
};

/** The zeros of a quiet summer follow small values, so they never match. */
const isSuddenZero = (points: Point[], index: number, unit: Unit): boolean => {
  const [previous, point] = [points[index - 1], points[index]];
  if (!previous?.value || point?.value !== 0) {
    return false;
  }
  const window = points.slice(0, index).slice(-PEAK_WINDOW_WEEKS);
  const peak = Math.max(...window.map(({ value }) => value));
  return (
    window.length >= MIN_WINDOW_WEEKS &&
    previous.value > peak * MIN_ACTIVE_SHARE_OF_PEAK &&
    estimateCaseCount(previous, unit) >= MIN_ACTIVE_CASE_COUNT &&
    countDaysBetween(previous.periodEnd, point.periodEnd) <= MAX_GAP_DAYS
  );
};

const getZeroRun = (points: Point[]): ZeroRun => {
  const endIndex = points.findIndex(point => point.value > 0);
  const isOngoing = endIndex === -1;
  return { points: isOngoing ? points : points.slice(0, endIndex), isOngoing };
};

/** A zero that is already stored has passed this check or been accepted. */
export const findCollapses = (
  release: ReleaseSeries[],
  storedPointsByKey: Map<string, HistoryPoint[]>,
): Collapse[] => {
  const collapses = new Map<string, Collapse>();
  const reportedSeries = release.filter(one => one.observations.length > 0);
  for (const series of reportedSeries) {
    const { metric, unit, observations } = series;
    const stored = storedPointsByKey.get(getSeriesKey(series)) ?? [];
    const points: Point[] = [
      ...stored.filter(point => point.periodEnd < observations[0]!.periodEnd),
      ...observations,
    ];
    points.forEach(({ periodEnd }, index) => {
      if (
        isSuddenZero(points, index, unit) &&
        stored.find(point => point.periodEnd === periodEnd)?.value !== 0
      ) {
        const key = `${metric} ${periodEnd}`;
        const collapse = collapses.get(key) ?? {
          metric,
          periodEnd,
          zeroRuns: [],
        };
        collapse.zeroRuns.push(getZeroRun(points.slice(index)));
        collapses.set(key, collapse);
      }
    });
  }
  return [...collapses.values()].filter(({ metric, zeroRuns }) => {
    const seriesCount = reportedSeries.filter(
      one => one.metric === metric,
    ).length;
    return zeroRuns.length >= Math.min(MIN_COLLAPSED_SERIES, seriesCount);
  });
};

/** Once real values follow a collapse, its zeros are weeks with no report. */
export const removeUnreportedZeros = (
  series: ReleaseSeries[],
  collapses: Collapse[],
): ReleaseSeries[] => {
  const unreported = new Set(
    collapses
      .flatMap(collapse => collapse.zeroRuns)
      .filter(run => !run.isOngoing)
      .flatMap(run => run.points),
  );
  return filterObservations(series, row => !unreported.has(row));
};
