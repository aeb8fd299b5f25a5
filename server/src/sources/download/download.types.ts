import type { Download } from '../source.types';

interface HttpValidator {
  etag?: string;
  lastModified?: string;
}

export type ValidatorsByUrl = Record<string, HttpValidator>;

/** The downloads of one read of one source. */
export interface DownloadSession {
  download: Download;
  /** Filled in as responses arrive. Saved only with a stored release. */
  receivedValidators: ValidatorsByUrl;
}

/** Aborting `signal` cancels every request and body of the session. */
export type OpenDownloadSession = (
  storedValidators: ValidatorsByUrl,
  signal: AbortSignal,
) => DownloadSession;
