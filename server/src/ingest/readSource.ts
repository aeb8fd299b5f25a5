import { toUtcDate } from '@tidemark/core';
import type { NewsSource } from '../outbreaks/news.types';
import type { ValidatorsByUrl } from '../sources/download/download.types';
import { DownloadError } from '../sources/download/downloadError';
import {
  InvalidReleaseError,
  NotFoundError,
  NotModifiedError,
} from '../sources/errors';
import type { Source } from '../sources/source.types';
import type {
  DroppedRows,
  ImportContext,
  ImportOptions,
  PreparedRelease,
} from './import.types';
import { prepareNews } from './prepareNews';
import {
  ImplausibleReleaseError,
  prepareRelease,
  type ReleaseContext,
} from './prepareRelease';
import type { ReleaseIdentity, SourceStateRow } from './sourceState.types';

export type ReadResult =
  | {
      kind: 'release';
      release: PreparedRelease;
      validators: ValidatorsByUrl;
    }
  | { kind: 'notModified' }
  | { kind: 'held'; reason: string; release?: ReleaseIdentity }
  | { kind: 'failing'; reason: string; retryAt?: number };

export const READ_TIMEOUT_MS = 10 * 60_000;
const MAX_REASON_LENGTH = 500;

/** A reason may quote a publisher's bytes, and is shown in a terminal. */
const sanitizeReason = (text: string): string =>
  text.slice(0, MAX_REASON_LENGTH).replace(/\p{C}+/gu, ' ');

const classifyError = (error: unknown): ReadResult | undefined => {
  if (error instanceof NotModifiedError) {
    return { kind: 'notModified' };
  }
  if (error instanceof InvalidReleaseError) {
    const release =
      error instanceof ImplausibleReleaseError ? error.release : undefined;
    return { kind: 'held', reason: sanitizeReason(error.message), release };
  }
  if (error instanceof DownloadError || error instanceof NotFoundError) {
    const retryAt = error instanceof DownloadError ? error.retryAt : undefined;
    return { kind: 'failing', reason: sanitizeReason(error.message), retryAt };
  }
};

/** Downloads and checks one source. Its failure is a result, not a rejection. */
export const readSource = async (
  context: ImportContext,
  source: Source | NewsSource,
  state: SourceStateRow | undefined,
  options: ImportOptions,
): Promise<ReadResult> => {
  const { readTimeoutMs = READ_TIMEOUT_MS } = options;
  const controller = new AbortController();
  const abortDownloads = () => controller.abort();
  const timeout = setTimeout(abortDownloads, readTimeoutMs);
  options.signal?.addEventListener('abort', abortDownloads);

  const { download, receivedValidators } = context.openDownloadSession(
    options.unconditional ? {} : state?.validators ?? {},
    controller.signal,
  );
  const droppedRows: DroppedRows = { count: 0 };
  const releaseContext: ReleaseContext = {
    db: context.db,
    state,
    download,
    today: toUtcDate(context.clock()),
    droppedRows,
    reportDroppedRow: reason => {
      droppedRows.count += 1;
      droppedRows.firstReason ??= sanitizeReason(reason);
    },
    acceptHeld: options.acceptHeld ?? false,
  };
  try {
    const release =
      'series' in source
        ? await prepareRelease(source, releaseContext)
        : await prepareNews(source, releaseContext);
    return {
      kind: 'release',
      release,
      validators: receivedValidators,
    };
  } catch (error) {
    if (controller.signal.aborted) {
      return { kind: 'failing', reason: `Timeout after ${readTimeoutMs} ms` };
    }
    const result = classifyError(error);
    if (!result) {
      context.logger.error({ err: error, sourceId: source.id }, 'read failed');
    }
    return result ?? { kind: 'held', reason: 'Reader error; see the log' };
  } finally {
    clearTimeout(timeout);
    options.signal?.removeEventListener('abort', abortDownloads);
    abortDownloads();
  }
};
