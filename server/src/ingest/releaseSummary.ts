import { createHash } from 'node:crypto';
import type { CalendarDate } from '@tidemark/core';
import { getSeriesKey } from '../sources/defineSource';
import { InvalidReleaseError } from '../sources/errors';
import type { Observation } from '../sources/source.types';
import type { ReleaseSeries } from './releaseSeries';
import type {
  ReleaseIdentity,
  ReleaseSummary,
  SourceStateRow,
} from './sourceState.types';

export const identifyRelease = (
  series: ReleaseSeries[],
  droppedRowCount: number,
  state: SourceStateRow | undefined,
  today: CalendarDate,
): ReleaseIdentity => {
  const hash = createHash('sha256').update(String(droppedRowCount));
  for (const { observations, ...identity } of series) {
    hash.update(getSeriesKey(identity));
    hash.update(observations.map(row => row.periodEnd).join());
    hash.update(Float64Array.from(observations.map(row => row.value)));
    hash.update(observations.map(row => row.testCount).join());
  }
  const digest = hash.digest('hex');
  const knownRelease = [state?.stored_release, state?.held_release].find(
    release => release?.digest === digest,
  );
  return { digest, firstSeenOn: knownRelease?.firstSeenOn ?? today };
};

/** `fileRows` is the reader's output, of which `release` holds a subset. */
export const summarizeRelease = (
  release: ReleaseSeries[],
  fileRows: Observation[],
  identity: ReleaseIdentity,
): ReleaseSummary => {
  const newestPeriodEnds = release
    .flatMap(series => series.observations.at(-1)?.periodEnd ?? [])
    .sort();
  const newestPeriodEnd = newestPeriodEnds.at(-1);
  if (!newestPeriodEnd) {
    throw new InvalidReleaseError('Release holds no valid observations');
  }
  const observations = new Set(release.flatMap(series => series.observations));
  const lastRow = fileRows.findLast(row => observations.has(row));
  return {
    ...identity,
    newestPeriodEnd,
    seriesCount: newestPeriodEnds.length,
    observationCount: observations.size,
    lastRow: lastRow && {
      seriesKey: getSeriesKey(lastRow),
      periodEnd: lastRow.periodEnd,
    },
  };
};
