import { toUtcDate } from '@tidemark/core';
import { withTimeout } from 'es-toolkit';
import { readFeed, type Feed } from '../feed/readFeed';
import { readSourceStatuses, type SourceStatus } from '../ingest/sourceStatus';
import { readLevelRises } from '../outbreaks/levelRises';
import { buildReportIndex, type ReportIndex } from '../outbreaks/paging';
import { readReports, readReportsVersion } from '../outbreaks/readReports';
import type { ApiOptions } from './api.types';

const DEFAULT_REFRESH_INTERVAL_MS = 15_000;
const DEFAULT_REFRESH_TIMEOUT_MS = 30_000;

/** Everything that the routes serve, as of one database snapshot. */
export interface FeedState {
  version: string;
  feed: Feed;
  reportIndex: ReportIndex;
  statuses: SourceStatus[];
}

export interface FeedStore {
  /** Undefined until the first successful load. */
  getState(): FeedState | undefined;
  hasRefreshFailed(): boolean;
  /** Loads the state even if its version is unchanged. */
  reload(): Promise<void>;
  /** Resolves after the first poll, whether or not it succeeded. */
  startPolling(): Promise<void>;
  stopPolling(): void;
}

/** Returns `current` when nothing has changed since it was loaded. */
const loadState = (
  { db, sources, newsSources, clock }: ApiOptions,
  current: FeedState | undefined,
): Promise<FeedState> =>
  db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async transaction => {
      const now = clock();
      const statuses = await readSourceStatuses(
        transaction,
        [...sources, ...newsSources],
        now,
      );
      // Every import updates its status, and coverage depends on the date.
      const version = JSON.stringify([
        statuses,
        toUtcDate(now),
        await readReportsVersion(transaction, now),
      ]);
      if (version === current?.version) {
        return current;
      }
      const feed = await readFeed(transaction, { sources, now });
      const reportIndex = buildReportIndex([
        ...(await readReports(transaction, now)),
        ...(await readLevelRises(transaction, feed, sources)),
      ]);
      return { version, feed, reportIndex, statuses };
    });

/**
 * Holds the served data in memory. A failed refresh keeps the last state.
 * `onChange` is called when `getState` or `hasRefreshFailed` changes.
 */
export const createFeedStore = (
  options: ApiOptions,
  onChange: () => void,
): FeedStore => {
  const {
    logger,
    refreshIntervalMs = DEFAULT_REFRESH_INTERVAL_MS,
    refreshTimeoutMs = DEFAULT_REFRESH_TIMEOUT_MS,
  } = options;
  let state: FeedState | undefined;
  let hasFailed = false;
  let isPolling = true;
  let pollTimer: NodeJS.Timeout | undefined;
  let lastRefresh: Promise<unknown> = Promise.resolve();

  const updateState = (nextState: typeof state, nextHasFailed: boolean) => {
    if (nextState !== state || nextHasFailed !== hasFailed) {
      state = nextState;
      hasFailed = nextHasFailed;
      onChange();
    }
  };

  // Refreshes run in sequence, so that an older state never replaces a newer.
  const refreshState = ({ isForced }: { isForced: boolean }): Promise<void> => {
    const refresh = lastRefresh.then(async () => {
      // A connection that stops responding would otherwise block every later poll.
      const loadedState = await withTimeout(
        () => loadState(options, isForced ? undefined : state),
        refreshTimeoutMs,
      );
      if (hasFailed) {
        logger.info('feed refresh recovered');
      }
      updateState(loadedState, false);
    });
    lastRefresh = refresh.catch(error => {
      if (!hasFailed && isPolling) {
        logger.error({ err: error }, 'feed refresh failed');
      }
      updateState(state, true);
    });
    return refresh;
  };

  const pollDatabase = async (): Promise<void> => {
    await Promise.allSettled([refreshState({ isForced: false })]);
    if (isPolling) {
      pollTimer = setTimeout(pollDatabase, refreshIntervalMs).unref();
    }
  };

  return {
    getState: () => state,
    hasRefreshFailed: () => hasFailed,
    reload: () => refreshState({ isForced: true }),
    startPolling: pollDatabase,
    stopPolling: () => {
      isPolling = false;
      clearTimeout(pollTimer);
    },
  };
};
