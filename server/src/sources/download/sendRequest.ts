import { once } from 'node:events';
import type { IncomingHttpHeaders } from 'node:http';
import type { Readable } from 'node:stream';
import { DAY_MS } from '@tidemark/core';
import got, {
  type BeforeRedirectHook,
  type OptionsInit,
  type PlainResponse,
} from 'got';
import { NotFoundError, NotModifiedError } from '../errors';
import { DownloadError, toDownloadError } from './downloadError';

const MAX_REDIRECTS = 5;
const MAX_RETRY_AFTER_MS = DAY_MS;
const TRANSIENT_STATUS_CODES = [408, 429, 500, 502, 503, 504];

/** Retry-After is a number of seconds or an HTTP date. */
const parseRetryAfter = (header = ''): number | undefined => {
  const retryAt = /^\d+$/.test(header)
    ? Date.now() + Number(header) * 1000
    : Date.parse(header);
  return Number.isNaN(retryAt)
    ? undefined
    : Math.min(retryAt, Date.now() + MAX_RETRY_AFTER_MS);
};

const createStatusError = (url: string, response: PlainResponse): Error => {
  switch (response.statusCode) {
    case 304:
      return new NotModifiedError(url);
    case 404:
      return new NotFoundError(url);
    default:
      return new DownloadError(`HTTP ${response.statusCode}`, url, {
        isTransient: TRANSIENT_STATUS_CODES.includes(response.statusCode),
        retryAt: parseRetryAfter(response.headers['retry-after']),
      });
  }
};

const refuseInsecureRedirect: BeforeRedirectHook = (options, response) => {
  if (
    response.requestUrl.protocol === 'https:' &&
    !String(options.url).startsWith('https:')
  ) {
    throw new Error(`Redirect from HTTPS to ${options.url}`);
  }
};

/** One GET. Resolves with the unread body of a 200, and rejects otherwise. */
export const sendRequest = async (
  url: string,
  options: Pick<OptionsInit, 'agent' | 'headers' | 'signal' | 'timeout'>,
): Promise<{ body: Readable; headers: IncomingHttpHeaders }> => {
  const body = got.stream(url, {
    ...options,
    // got's own status errors and retries buffer the body with no size limit.
    throwHttpErrors: false,
    maxRedirects: MAX_REDIRECTS,
    hooks: { beforeRedirect: [refuseInsecureRedirect] },
  });
  // An error before the body is read surfaces when it is read.
  body.on('error', () => {});
  const [response] = (await once(body, 'response').catch(error => {
    throw toDownloadError(error, url);
  })) as [PlainResponse];
  if (response.statusCode !== 200) {
    body.destroy();
    throw createStatusError(url, response);
  }
  return { body, headers: response.headers };
};
