import { hash, randomUUID } from 'node:crypto';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { HttpError } from './errors';

/** High, because one address can be a carrier's NAT or a CDN's edge. */
const DEFAULT_RATE_LIMIT_PER_MINUTE = 60_000;
/** A cache miss costs at least ten times the CPU time of a hit. */
const CACHE_MISS_SHARE = 0.1;
const MIN_CACHE_MISS_LIMIT = 100;
const WINDOW_MS = 60_000;
const BUCKET_HEX_DIGITS = 4;

const createRateLimitError = (retryAfterMs: number): HttpError => {
  const seconds = Math.ceil(retryAfterMs / 1000);
  return new HttpError(429, `Rate limit exceeded, retry in ${seconds} s`, {
    'retry-after': seconds,
  });
};

/** Limits every route added afterwards. Returns the check for cache misses. */
export const registerRateLimit = async (
  api: FastifyInstance,
  limitPerMinute = DEFAULT_RATE_LIMIT_PER_MINUTE,
): Promise<(request: FastifyRequest) => Promise<void>> => {
  const salt = randomUUID();
  const counterOptions = {
    timeWindow: WINDOW_MS,
    // Counters are keyed by 16 bits of a salted hash, so no address is kept.
    keyGenerator: ({ ip = '' }: FastifyRequest) =>
      hash('sha256', salt + normalizeIP(ip)).slice(0, BUCKET_HEX_DIGITS),
    cache: 16 ** BUCKET_HEX_DIGITS,
  };
  await api.register(rateLimit, {
    ...counterOptions,
    max: limitPerMinute,
    errorResponseBuilder: (_request, { ttl }) => createRateLimitError(ttl),
    // A CDN would serve one client's counts to all the others.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });

  const countCacheMiss = api.createRateLimit({
    ...counterOptions,
    max: Math.max(limitPerMinute * CACHE_MISS_SHARE, MIN_CACHE_MISS_LIMIT),
  });
  return async request => {
    if (request.routeOptions.config.rateLimit === false) {
      return;
    }
    const result = await countCacheMiss(request);
    if (!result.isAllowed && result.isExceeded) {
      throw createRateLimitError(result.ttl);
    }
  };
};
