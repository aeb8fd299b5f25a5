import type { HistoryPoint } from '../scoring/history.types';
import { getSeriesKey } from '../sources/defineSource';
import type { Source } from '../sources/source.types';
import type { Collapse } from './collapse';
import type { DroppedRows } from './import.types';
import type { Outlier } from './outliers';
import type { ReleaseSeries } from './releaseSeries';
import type { ReleaseSummary } from './sourceState.types';

export interface CheckedRelease {
  source: Source;
  series: ReleaseSeries[];
  summary: ReleaseSummary;
  droppedRows: DroppedRows;
  collapses: Collapse[];
  outliers: Outlier[];
  storedSummary: ReleaseSummary | null;
  storedDroppedRowCount: number;
  storedPointsByKey: Map<string, HistoryPoint[]>;
}

type ReleaseCheck = (release: CheckedRelease) => string | undefined;

const MAX_DROPPED_SHARE = 0.01;
const MIN_RETAINED_SHARE = 0.8;
const MAX_ERASED_WEEKS = 8;

/** Rows that the stored release also dropped are known and do not count. */
const checkDroppedRows: ReleaseCheck = release => {
  const { droppedRows, summary, storedSummary } = release;
  const shareOfRows = summary.observationCount * MAX_DROPPED_SHARE;
  // One unreadable week is under 1% of a long history, but one row per series.
  const halfOfWeek = storedSummary ? summary.seriesCount / 2 : Infinity;
  const tolerance = Math.max(1, Math.min(shareOfRows, halfOfWeek));
  if (droppedRows.count - release.storedDroppedRowCount > tolerance) {
    return `${droppedRows.count} rows are invalid; the first is ${droppedRows.firstReason}`;
  }
};

const checkCompleteness: ReleaseCheck = release => {
  const { source, summary, storedSummary: stored } = release;
  if (!stored || source.isIncremental) {
    return;
  }
  if (summary.newestPeriodEnd < stored.newestPeriodEnd) {
    return `Truncated release: its newest week ends ${summary.newestPeriodEnd}, before the stored ${stored.newestPeriodEnd}`;
  }
  if (summary.seriesCount < stored.seriesCount * MIN_RETAINED_SHARE) {
    return `Truncated release: ${summary.seriesCount} series, down from ${stored.seriesCount}`;
  }
  if (
    source.restatesHistory &&
    summary.observationCount < stored.observationCount * MIN_RETAINED_SHARE
  ) {
    return `Truncated release: ${summary.observationCount} observations, down from ${stored.observationCount}`;
  }
};

/** A collapse holds the source until most of its series report again. */
const checkCollapse: ReleaseCheck = ({ collapses }) => {
  const collapse = collapses.find(
    ({ zeroRuns }) =>
      zeroRuns.filter(run => run.isOngoing).length >= zeroRuns.length / 2,
  );
  if (collapse) {
    const { metric, periodEnd, zeroRuns } = collapse;
    return `Week ending ${periodEnd} not reported: ${metric} fell from an active level to 0 in ${zeroRuns.length} series`;
  }
};

const checkOutliers: ReleaseCheck = ({ outliers }) =>
  outliers.length > 1 ? outliers[0]?.reason : undefined;

/** Catches a truncated file from a publisher that omits its zero rows. */
const checkErasedHistory: ReleaseCheck = ({ series, storedPointsByKey }) => {
  for (const { observations, ...identity } of series) {
    const key = getSeriesKey(identity);
    const zeroWeeks = new Set(
      observations.filter(row => row.value === 0).map(row => row.periodEnd),
    );
    const erased = (storedPointsByKey.get(key) ?? []).filter(
      point => point.value > 0 && zeroWeeks.has(point.periodEnd),
    );
    if (erased.length > MAX_ERASED_WEEKS) {
      return `${key}: ${erased.length} stored weeks were revised to 0`;
    }
  }
};

/** Why the release is implausible, or undefined when it can be stored. */
export const findHoldReason: ReleaseCheck = release =>
  checkDroppedRows(release) ??
  checkCompleteness(release) ??
  checkCollapse(release) ??
  checkOutliers(release) ??
  checkErasedHistory(release);
