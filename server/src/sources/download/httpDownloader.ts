import { Agent as HttpAgent } from 'node:http';
import { Agent as HttpsAgent } from 'node:https';
import { InvalidReleaseError } from '../errors';
import type { Download } from '../source.types';
import type { OpenDownloadSession, ValidatorsByUrl } from './download.types';
import { DownloadError } from './downloadError';
import { guardBody } from './guardBody';
import { createHostThrottle } from './hostThrottle';
import { sendRequest } from './sendRequest';

const DEFAULT_LIMITS = {
  /** Counted after Content-Encoding is removed. The largest real file is 56 MB. */
  maxBodyBytes: 256 * 1024 * 1024,
  maxDownloadsPerRead: 1_000,
  requestIntervalMs: 250,
  connectTimeoutMs: 15_000,
  idleTimeoutMs: 90_000,
  maxAttempts: 3,
  retryDelayMs: 2_000,
  maxRetryWaitMs: 60_000,
};

export type DownloadLimits = typeof DEFAULT_LIMITS;

interface DownloaderOptions {
  /** Where publishers can reach the operator. Sent in the User-Agent. */
  operatorContact?: string;
  limits?: Partial<DownloadLimits>;
}

const buildUserAgent = (operatorContact?: string): string =>
  `Tidemark/1.0 (respiratory surveillance feed${
    operatorContact ? `; +${operatorContact}` : ''
  })`;

export const createHttpDownloader = (
  options: DownloaderOptions = {},
): OpenDownloadSession => {
  const limits = { ...DEFAULT_LIMITS, ...options.limits };
  const throttle = createHostThrottle(limits);

  const retryTransientErrors = async <Result>(
    url: string,
    signal: AbortSignal,
    sendAttempt: () => Promise<Result>,
  ): Promise<Result> => {
    for (let attempt = 1; ; attempt += 1) {
      await throttle.waitForSlot(url, signal);
      try {
        return await sendAttempt();
      } catch (error) {
        if (!(error instanceof DownloadError && error.isTransient)) {
          throw error;
        }
        const retryAt =
          error.retryAt ?? Date.now() + attempt * limits.retryDelayMs;
        throttle.pauseUntil(url, retryAt);
        if (
          attempt === limits.maxAttempts ||
          retryAt > Date.now() + limits.maxRetryWaitMs
        ) {
          throw error;
        }
      }
    }
  };

  return (storedValidators, signal) => {
    const receivedValidators: ValidatorsByUrl = {};
    const agent = {
      http: new HttpAgent({ keepAlive: true }),
      https: new HttpsAgent({ keepAlive: true }),
    };
    signal.addEventListener('abort', () => {
      agent.http.destroy();
      agent.https.destroy();
    });
    let downloadCount = 0;

    const download: Download = async (url, { unconditional } = {}) => {
      downloadCount += 1;
      if (downloadCount > limits.maxDownloadsPerRead) {
        throw new InvalidReleaseError(
          `Release exceeds the limit of ${limits.maxDownloadsPerRead} downloads`,
        );
      }
      const validator = unconditional ? undefined : storedValidators[url];
      const { body, headers } = await retryTransientErrors(url, signal, () =>
        sendRequest(url, {
          agent,
          signal,
          headers: {
            'user-agent': buildUserAgent(options.operatorContact),
            'if-none-match': validator?.etag,
            'if-modified-since': validator?.lastModified,
          },
          timeout: {
            lookup: limits.connectTimeoutMs,
            connect: limits.connectTimeoutMs,
            secureConnect: limits.connectTimeoutMs,
            socket: limits.idleTimeoutMs,
          },
        }),
      );
      if (!unconditional) {
        receivedValidators[url] = {
          etag: headers.etag,
          lastModified: headers['last-modified'],
        };
      }
      return guardBody(body, url, limits.maxBodyBytes);
    };

    return { download, receivedValidators };
  };
};
