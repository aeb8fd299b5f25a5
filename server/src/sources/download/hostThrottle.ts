import { setTimeout as delay } from 'node:timers/promises';
import { DownloadError } from './downloadError';

interface ThrottleLimits {
  requestIntervalMs: number;
  maxRetryWaitMs: number;
}

/** Spaces the requests to each host, across all the sources that it serves. */
export const createHostThrottle = (limits: ThrottleLimits) => {
  const nextRequestAtByHost = new Map<string, number>();

  const getNextRequestAt = (url: string): number =>
    Math.max(nextRequestAtByHost.get(new URL(url).host) ?? 0, Date.now());

  const pauseUntil = (url: string, resumeAt: number): void => {
    nextRequestAtByHost.set(
      new URL(url).host,
      Math.max(getNextRequestAt(url), resumeAt),
    );
  };

  /** Rejects at once when the host is paused beyond `maxRetryWaitMs`. */
  const waitForSlot = async (url: string, signal: AbortSignal) => {
    const requestAt = getNextRequestAt(url);
    const waitMs = requestAt - Date.now();
    if (waitMs > limits.maxRetryWaitMs) {
      throw new DownloadError('Retry-After has not elapsed', url, {
        retryAt: requestAt,
      });
    }
    pauseUntil(url, requestAt + limits.requestIntervalMs);
    await delay(Math.max(waitMs, 0), undefined, { signal });
  };

  return { pauseUntil, waitForSlot };
};
