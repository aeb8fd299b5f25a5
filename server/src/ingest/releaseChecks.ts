import type { HistoryPoint } from '../scoring/history.types';
import { getSeriesKey } from '../sources/defineSource';
import type { Source } from '../sources/source.types';
import type { DroppedRows } from './import.types';
import type { Outlier } from './outliers';
import type { ReleaseSeries } from './releaseSeries';
import type { ReleaseSummary } from './sourceState.types';
import type { ZeroRun } from './zeroRuns';

export interface CheckedRelease {
  source: Source;
  series: ReleaseSeries[];
  summary: ReleaseSummary;
  droppedRows: DroppedRows;
  collapses: ZeroRun[][];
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

/**
 * A file that is cut between two rows is well formed, but it has not grown and
 * lacks the row that ended the stored one. So does a file whose oldest weeks
 * came last and were trimmed, but then no series reaches back that far.
 */
const checkLastRow: ReleaseCheck = release => {
  const { series, summary, storedSummary: stored } = release;
  if (
    !stored?.lastRow ||
    release.source.isIncremental ||
    summary.observationCount > stored.observationCount
  ) {
    return;
  }
  const { seriesKey, periodEnd } = stored.lastRow;
  const rowsUpToWeek = series
    .flatMap(({ observations }) => observations)
    .filter(row => row.periodEnd <= periodEnd);
  const hasLastRow = rowsUpToWeek.some(
    row => row.periodEnd === periodEnd && getSeriesKey(row) === seriesKey,
  );
  if (rowsUpToWeek.length > 0 && !hasLastRow) {
    return `Truncated release: it lacks the last row of the stored one, ${seriesKey} ${periodEnd}`;
  }
};

const checkCollapse: ReleaseCheck = ({ collapses: [runs] }) => {
  const first = runs?.[0]?.zeros[0];
  if (first) {
    return `Week ending ${first.periodEnd} not reported: ${first.metric} fell from an active level to 0 in ${runs.length} series`;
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
  checkLastRow(release) ??
  checkCollapse(release) ??
  checkOutliers(release) ??
  checkErasedHistory(release);
