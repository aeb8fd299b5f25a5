import { hash, randomUUID } from 'node:crypto';
import type { onRequestHookHandler } from 'fastify';
import ipaddr from 'ipaddr.js';
import type { Clock } from '../clock';
import { HttpError } from './errors';

const WINDOW_MS = 60_000;
const COUNTER_INDEX_HEX_DIGITS = 4;
/** A load balancer's probe can share its address with limited traffic. */
const EXEMPT_URL = '/health';

/** An IPv4 address, or the /64 prefix that an IPv6 subscriber is given. */
const getClientNetwork = (address: string): string => {
  if (!address.includes(':') || !ipaddr.isValid(address)) {
    return address;
  }
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
};

/**
 * Counts requests per client in fixed one-minute windows. A counter's index is
 * 16 bits of a salted hash, so memory is constant and no address is kept.
 * @fastify/rate-limit would add about a quarter to the CPU time of a cache hit.
 */
export const createRateLimitHook = (
  limitPerMinute: number,
  clock: Clock,
): onRequestHookHandler => {
  const salt = randomUUID();
  const counters = new Uint32Array(16 ** COUNTER_INDEX_HEX_DIGITS);
  let windowStart: number | undefined;

  return (request, _reply, done) => {
    if (request.url === EXEMPT_URL) {
      done();
      return;
    }
    const now = clock();
    const elapsedMs = now % WINDOW_MS;
    if (now - elapsedMs !== windowStart) {
      windowStart = now - elapsedMs;
      counters.fill(0);
    }
    // `ip` is undefined once the socket is destroyed.
    const digest = hash('sha256', salt + getClientNetwork(request.ip ?? ''));
    const index = parseInt(digest.slice(0, COUNTER_INDEX_HEX_DIGITS), 16);
    const requestCount = (counters[index] ?? 0) + 1;
    counters[index] = requestCount;
    if (requestCount <= limitPerMinute) {
      done();
      return;
    }
    const retryAfterSeconds = Math.ceil((WINDOW_MS - elapsedMs) / 1000);
    done(
      new HttpError(
        429,
        `Rate limit exceeded, retry in ${retryAfterSeconds} s`,
        {
          'retry-after': retryAfterSeconds,
        },
      ),
    );
  };
};
