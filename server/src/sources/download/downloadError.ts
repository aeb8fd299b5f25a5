import { removeQuery } from './recordingIndex';

/** No release could be fetched. `message` is safe to publish. */
export class DownloadError extends Error {
  /** Whether an immediate retry may succeed. */
  readonly isTransient: boolean;
  /** Epoch milliseconds before which the publisher asked not to be called. */
  readonly retryAt?: number;

  constructor(
    problem: string,
    url: string,
    options: { isTransient?: boolean; retryAt?: number; cause?: unknown } = {},
  ) {
    super(`${problem} for ${removeQuery(url)}`, { cause: options.cause });
    this.isTransient = options.isTransient ?? false;
    this.retryAt = options.retryAt;
  }
}

const TRANSIENT_ERROR_CODES = ['ECONNRESET', 'EPIPE', 'EAI_AGAIN'];

/** Keeps only the error's code: its message may name a local address. */
export const toDownloadError = (cause: unknown, url: string): DownloadError => {
  const { code = 'Request failed' } = cause as NodeJS.ErrnoException;
  return new DownloadError(code, url, {
    cause,
    isTransient: TRANSIENT_ERROR_CODES.includes(code),
  });
};
