import { addWeeks, type RiskSnapshot } from '@tidemark/core';

/**
 * Counts `weekCount` calendar weeks back from each pathogen's own newest
 * snapshot, so that a paused pathogen keeps its last known level.
 * `snapshots` must be in ascending date order.
 */
export const selectRecentWeeks = (
  snapshots: RiskSnapshot[],
  weekCount: number,
): RiskSnapshot[] => {
  const newestDates = new Map(
    snapshots.map(({ pathogen, date }) => [pathogen, date]),
  );
  const cutoffDates = new Map(
    [...newestDates].map(([pathogen, date]) => [
      pathogen,
      addWeeks(date, -weekCount),
    ]),
  );
  return snapshots.filter(
    ({ pathogen, date }) => date > (cutoffDates.get(pathogen) ?? date),
  );
};
