import type { CalendarDate } from '@tidemark/core';
import type { HistoryPoint } from '../scoring/history.types';
import { getSeriesKey } from '../sources/defineSource';
import type { Observation } from '../sources/source.types';
import { filterObservations, type ReleaseSeries } from './releaseSeries';

/** A week in which a metric fell from an active level to exactly 0. */
export interface Collapse {
  metric: string;
  periodEnd: CalendarDate;
  activeSeriesCount: number;
  /** One run of consecutive zeros per collapsed series. */
  zeroRuns: ZeroRun[];
}

interface ZeroRun {
  observations: Point[];
  /** No later value follows the zeros. */
  isOngoing: boolean;
  /** The first zero is stored, so it passed this check or was accepted. */
  isStored: boolean;
}

type Point = Pick<Observation, 'periodEnd' | 'value' | 'testCount'>;

const PEAK_WINDOW_WEEKS = 104;
const MIN_ACTIVE_SHARE_OF_PEAK = 0.15;
/** Fewer cases than this can fall to none by chance. */
const MIN_ACTIVE_CASE_COUNT = 20;
const MIN_COLLAPSED_SHARE = 0.5;
const COUNT_UNITS = ['cases', 'admissions', 'emergencyVisits'];

const estimateCaseCount = (point: Point, series: ReleaseSeries): number => {
  if (point.testCount !== undefined) {
    return (point.value / 100) * point.testCount;
  }
  return COUNT_UNITS.includes(series.unit) ? point.value : Infinity;
};

/** The release's weeks, preceded by the stored weeks that are older. */
const prependHistory = (series: ReleaseSeries, stored: HistoryPoint[]) => {
  const oldestPeriodEnd = series.observations[0]?.periodEnd ?? '';
  return [
    ...stored.filter(point => point.periodEnd < oldestPeriodEnd),
    ...series.observations,
  ].slice(-PEAK_WINDOW_WEEKS);
};

const getZeroRun = (points: Point[], stored: HistoryPoint[]): ZeroRun => {
  const endIndex = points.findIndex(point => point.value > 0);
  return {
    observations: endIndex === -1 ? points : points.slice(0, endIndex),
    isOngoing: endIndex === -1,
    isStored: stored.some(
      point => point.periodEnd === points[0]?.periodEnd && point.value === 0,
    ),
  };
};

/**
 * The weeks in which at least half of a metric's active series fell to 0.
 * A series is active when its previous value is a sizeable share of its peak,
 * so the zeros of a quiet summer, which follow small values, never count.
 */
export const findCollapses = (
  release: ReleaseSeries[],
  storedPointsByKey: Map<string, HistoryPoint[]>,
): Collapse[] => {
  const weeks = new Map<string, Collapse>();
  for (const series of release) {
    const stored = storedPointsByKey.get(getSeriesKey(series)) ?? [];
    const points: Point[] = prependHistory(series, stored);
    const peak = Math.max(...points.map(point => point.value));
    const isActive = (point?: Point): boolean =>
      point !== undefined &&
      point.value > peak * MIN_ACTIVE_SHARE_OF_PEAK &&
      estimateCaseCount(point, series) >= MIN_ACTIVE_CASE_COUNT;

    for (const [index, { periodEnd, value }] of points.entries()) {
      if (!isActive(points[index - 1])) {
        continue;
      }
      const { metric } = series;
      const key = `${metric} ${periodEnd}`;
      const week = weeks.get(key) ?? {
        metric,
        periodEnd,
        activeSeriesCount: 0,
        zeroRuns: [],
      };
      weeks.set(key, week);
      week.activeSeriesCount += 1;
      if (value === 0) {
        week.zeroRuns.push(getZeroRun(points.slice(index), stored));
      }
    }
  }
  return [...weeks.values()].filter(
    week =>
      week.zeroRuns.length >= week.activeSeriesCount * MIN_COLLAPSED_SHARE,
  );
};

/** Once real values follow a collapse, its zeros are weeks with no report. */
export const removeUnreportedZeros = (
  series: ReleaseSeries[],
  collapses: Collapse[],
): ReleaseSeries[] => {
  const unreported = new Set(
    collapses
      .flatMap(collapse => collapse.zeroRuns)
      .filter(run => !run.isOngoing && !run.isStored)
      .flatMap(run => run.observations),
  );
  return filterObservations(series, row => !unreported.has(row));
};
