import { addDays, type CalendarDate, type Unit } from '@tidemark/core';
import { calendarDateSchema } from '@tidemark/core/schemas';
import { getSeriesKey } from '../sources/defineSource';
import type {
  Observation,
  SeriesDescription,
  Source,
} from '../sources/source.types';

export interface ReleaseSeries
  extends Pick<
    SeriesDescription,
    'regionId' | 'metric' | 'unit' | 'fallbackScale'
  > {
  /** Ascending by `periodEnd`, one per week. */
  observations: Observation[];
}

type ReportDroppedRow = (reason: string) => void;

const MAX_VALUES: Partial<Record<Unit, number>> = {
  positivityPercent: 100,
  emergencyVisitPercent: 100,
  consultationPercent: 100,
  per1kConsultations: 1_000,
  casesPer100k: 100_000,
  admissionsPer100k: 100_000,
  per100kEmergencyVisits: 100_000,
  consultationsPer100k: 100_000,
  per100kConsultations: 100_000,
  illnessesPer100k: 100_000,
};

const isInRange = (value: number, max = Number.MAX_VALUE): boolean =>
  value >= 0 && value <= max;

/** Collapses equal duplicates and drops every row of a week with unequal ones. */
const removeDuplicates = (
  observations: Observation[],
  reportDroppedRow: ReportDroppedRow,
): Observation[] => {
  const byPeriodEnd = new Map(observations.map(row => [row.periodEnd, row]));
  for (const row of observations) {
    const other = byPeriodEnd.get(row.periodEnd);
    if (
      other &&
      (other.value !== row.value || other.testCount !== row.testCount)
    ) {
      byPeriodEnd.delete(row.periodEnd);
      reportDroppedRow(
        `${getSeriesKey(row)} ${row.periodEnd}: conflicting duplicate rows`,
      );
    }
  }
  return [...byPeriodEnd.values()].sort((first, second) =>
    first.periodEnd < second.periodEnd ? -1 : 1,
  );
};

/**
 * The valid observations of each series that `source` describes, in an order
 * that does not depend on the file's. Other series are ignored.
 */
export const groupIntoSeries = (
  source: Source,
  observations: Observation[],
  today: CalendarDate,
  reportDroppedRow: ReportDroppedRow,
): ReleaseSeries[] => {
  const latestPeriodEnd = addDays(today, 7);
  const validPeriodEnds = new Set(
    [...new Set(observations.map(row => row.periodEnd))].filter(
      date =>
        calendarDateSchema.safeParse(date).success && date <= latestPeriodEnd,
    ),
  );
  const findProblem = (row: Observation, unit: Unit): string | undefined => {
    if (!validPeriodEnds.has(row.periodEnd)) {
      return 'impossible date';
    }
    if (!isInRange(row.value, MAX_VALUES[unit])) {
      return `impossible value ${row.value} for unit ${unit}`;
    }
    if (!isInRange(row.testCount ?? 0)) {
      return `impossible test count ${row.testCount}`;
    }
  };

  const seriesByKey = new Map<string, ReleaseSeries>(
    source.series.map(({ regionId, metric, unit, fallbackScale }) => [
      getSeriesKey({ regionId, metric }),
      { regionId, metric, unit, fallbackScale, observations: [] },
    ]),
  );
  for (const row of observations) {
    const series = seriesByKey.get(getSeriesKey(row));
    const problem = series && findProblem(row, series.unit);
    if (problem) {
      reportDroppedRow(`${getSeriesKey(row)} ${row.periodEnd}: ${problem}`);
    } else {
      series?.observations.push(row);
    }
  }
  return [...seriesByKey.values()].map(series => ({
    ...series,
    observations: removeDuplicates(series.observations, reportDroppedRow),
  }));
};

export const filterObservations = (
  release: ReleaseSeries[],
  isKept: (observation: Observation) => boolean,
): ReleaseSeries[] =>
  release.map(series => ({
    ...series,
    observations: series.observations.filter(isKept),
  }));
