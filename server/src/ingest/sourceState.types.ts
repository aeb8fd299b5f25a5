import type { CalendarDate } from '@tidemark/core';
import type { ValidatorsByUrl } from '../sources/download/download.types';

export interface ReleaseIdentity {
  /** SHA-256 of the release's observations, whatever their order. */
  digest: string;
  firstSeenOn: CalendarDate;
}

export interface ReleaseSummary extends ReleaseIdentity {
  newestPeriodEnd: CalendarDate;
  /** Series with at least one observation. */
  seriesCount: number;
  observationCount: number;
  /** The last observation in the order of the publisher's file. */
  lastRow?: { seriesKey: string; periodEnd: CalendarDate };
}

export interface SourceStateRow {
  source_id: string;
  /** `held`: the release was refused. `failing`: none could be downloaded. */
  state: 'ok' | 'held' | 'failing';
  reason: string | null;
  last_attempt_at: Date;
  next_attempt_at: Date;
  /** When the stored data was last confirmed to be the publisher's newest. */
  last_success_at: Date | null;
  last_change_at: Date | null;
  dropped_row_count: number;
  validators: ValidatorsByUrl;
  /** Null for a news source. */
  stored_release: ReleaseSummary | null;
  /** Set while a hold is one that the operator can accept. */
  held_release: ReleaseIdentity | null;
}
