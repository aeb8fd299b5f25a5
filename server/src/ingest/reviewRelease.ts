import { getSeriesKey } from '../sources/defineSource';
import { findOutliers } from './outliers';
import { findHoldReason, type CheckedRelease } from './releaseChecks';
import { filterObservations, type ReleaseSeries } from './releaseSeries';
import { findCollapses, findZeroRuns, type ZeroRun } from './zeroRuns';

interface ReleaseReview {
  holdReason: string | undefined;
  /** What to store if the release is not held, or is accepted. */
  series: ReleaseSeries[];
  /** One per series that lacks a current value because of the review. */
  dropReasons: string[];
}

const describeZeroRun = ({ zeros: [first] }: ZeroRun): string =>
  `${getSeriesKey(first)} ${first.periodEnd}: fell from an active level to 0`;

/** Removes the implausible values of single series, and judges the rest. */
export const reviewRelease = (
  release: Omit<CheckedRelease, 'collapses' | 'outliers'>,
): ReleaseReview => {
  const { storedPointsByKey } = release;
  const outliers = findOutliers(release.series, storedPointsByKey);
  const strayOutliers = outliers.length === 1 ? outliers : [];
  // As the peak, an outlier would make every real level look inactive.
  const series = filterObservations(
    release.series,
    row => row !== strayOutliers[0]?.observation,
  );

  const zeroRuns = findZeroRuns(series, storedPointsByKey);
  const collapses = findCollapses(series, zeroRuns);
  // Accepting a held collapse declares its ongoing zeros to be real.
  const heldRuns = new Set(collapses.flat().filter(run => run.isOngoing));
  const unreportedRuns = zeroRuns.filter(run => !heldRuns.has(run));
  const unreportedZeros = new Set(unreportedRuns.flatMap(run => run.zeros));

  return {
    holdReason: findHoldReason({ ...release, collapses, outliers }),
    series: filterObservations(series, row => !unreportedZeros.has(row)),
    dropReasons: [
      ...strayOutliers.map(outlier => outlier.reason),
      ...unreportedRuns.filter(run => run.isOngoing).map(describeZeroRun),
    ],
  };
};
