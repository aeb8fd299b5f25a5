import type { HistoryPoint } from '../scoring/history.types';
import { getSeriesKey } from '../sources/defineSource';
import type { Observation } from '../sources/source.types';
import type { ReleaseSeries } from './releaseSeries';

export interface Outlier {
  observation: Observation;
  reason: string;
}

const MAX_PEAK_FACTOR = 20;
const MIN_WEEKS_FOR_PEAK = 52;

/** A changed unit or a misplaced decimal point would send a false alert. */
export const findOutliers = (
  release: ReleaseSeries[],
  storedPointsByKey: Map<string, HistoryPoint[]>,
): Outlier[] =>
  release.flatMap(series => {
    const key = getSeriesKey(series);
    const positiveValues = (storedPointsByKey.get(key) ?? [])
      .map(point => point.value)
      .filter(value => value > 0);
    if (positiveValues.length < MIN_WEEKS_FOR_PEAK) {
      return [];
    }
    const peak = Math.max(...positiveValues);
    return series.observations
      .filter(({ value }) => value > peak * MAX_PEAK_FACTOR)
      .map(observation => ({
        observation,
        reason: `${key} ${observation.periodEnd}: value ${observation.value} is over ${MAX_PEAK_FACTOR} times the stored peak ${peak}`,
      }));
  });
