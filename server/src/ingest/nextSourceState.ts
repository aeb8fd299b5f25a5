import type { ReadResult } from './readSource';
import type { SourceStateRow } from './sourceState.types';

/** The worker's five-minute schedule rounds this up to at most an hour. */
const CHECK_INTERVAL_MS = 50 * 60_000;
const FIRST_RETRY_DELAY_MS = 60_000;

export interface SourceRead {
  sourceId: string;
  previousState: SourceStateRow | undefined;
  result: ReadResult;
}

/**
 * Only a stored or unchanged release moves `last_success_at`, and only a stored
 * one replaces the validators, so a held release is downloaded and checked again.
 */
export const getNextSourceState = (
  { sourceId, previousState, result }: SourceRead,
  changedCount: number,
  now: number,
): SourceStateRow => {
  const attempted = {
    source_id: sourceId,
    last_success_at: null,
    last_change_at: null,
    dropped_row_count: 0,
    validators: {},
    stored_release: null,
    held_release: null,
    ...previousState,
    last_attempt_at: new Date(now),
    next_attempt_at: new Date(now + CHECK_INTERVAL_MS),
  };
  const succeeded: SourceStateRow = {
    ...attempted,
    state: 'ok',
    reason: null,
    held_release: null,
    last_success_at: new Date(now),
  };
  switch (result.kind) {
    case 'notModified':
      return succeeded;
    case 'release':
      return {
        ...succeeded,
        last_change_at:
          changedCount > 0 ? new Date(now) : attempted.last_change_at,
        dropped_row_count: result.release.droppedRows.count,
        validators: result.validators,
        stored_release: result.release.summary,
      };
    case 'held':
      return {
        ...attempted,
        state: 'held',
        reason: result.reason,
        held_release: result.release ?? null,
      };
    case 'failing': {
      const delayMs =
        previousState?.state === 'failing'
          ? CHECK_INTERVAL_MS
          : FIRST_RETRY_DELAY_MS;
      return {
        ...attempted,
        state: 'failing',
        reason: result.reason,
        next_attempt_at: new Date(Math.max(now + delayMs, result.retryAt ?? 0)),
      };
    }
  }
};
