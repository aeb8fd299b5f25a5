import type { Kysely } from 'kysely';
import type { Logger } from 'pino';
import type { Clock } from '../clock';
import type { Database } from '../db/database';
import type { NewsSource } from '../outbreaks/news.types';
import type { OpenDownloadSession } from '../sources/download/download.types';
import type { Source } from '../sources/source.types';
import type { ReleaseSummary } from './sourceState.types';

/** The sources, and the means to download their releases. */
export interface Publishers {
  sources: readonly Source[];
  newsSources: readonly NewsSource[];
  openDownloadSession: OpenDownloadSession;
}

export interface ImportContext extends Publishers {
  db: Kysely<Database>;
  clock: Clock;
  logger: Logger;
}

export interface ImportOptions {
  /** Every source by default. */
  sourceIds?: readonly string[];
  /** Skips each source whose next attempt is in the future. */
  onlyDue?: boolean;
  /** Downloads even a release that is already stored. */
  unconditional?: boolean;
  /** Skips the plausibility checks if the release is still the held one. */
  acceptHeld?: boolean;
  readTimeoutMs?: number;
  /** Cancels the downloads. The run then rejects and stores nothing. */
  signal?: AbortSignal;
  onSourceRead?(sourceId: string): void;
}

export interface ImportResult {
  sourceId: string;
  outcome: 'stored' | 'unchanged' | 'held' | 'failing';
  /** Rows added, revised or withdrawn. */
  changedCount: number;
  droppedRows?: DroppedRows;
  reason?: string;
}

/** A release that passed its checks and is not stored yet. */
export interface PreparedRelease {
  summary: ReleaseSummary | null;
  droppedRows: DroppedRows;
  /** Resolves to the number of rows changed. */
  store(transaction: Kysely<Database>, now: number): Promise<number>;
}

export interface DroppedRows {
  count: number;
  firstReason?: string;
}
