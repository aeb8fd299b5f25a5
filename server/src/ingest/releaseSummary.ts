import { createHash } from 'node:crypto';
import type { CalendarDate } from '@tidemark/core';
import { getSeriesKey } from '../sources/defineSource';
import { InvalidReleaseError } from '../sources/errors';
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

export const summarizeRelease = (
  release: ReleaseSeries[],
  identity: ReleaseIdentity,
): ReleaseSummary => {
  const newestPeriodEnds = release
    .flatMap(series => series.observations.at(-1)?.periodEnd ?? [])
    .sort();
  const newestPeriodEnd = newestPeriodEnds.at(-1);
  if (!newestPeriodEnd) {
    throw new InvalidReleaseError('Release holds no valid observations');
  }
  return {
    ...identity,
    newestPeriodEnd,
    seriesCount: newestPeriodEnds.length,
    observationCount: release.reduce(
      (sum, series) => sum + series.observations.length,
      0,
    ),
  };
};
