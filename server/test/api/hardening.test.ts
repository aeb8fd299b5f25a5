import type { FastifyInstance, InjectOptions } from 'fastify';
import { describe, expect, test } from 'vitest';
import { startTestApi } from './testApi';

const CLIENT_ADDRESS = '203.0.113.7';
const OTHER_CLIENT_ADDRESSES = ['203.0.113.8', '203.0.113.9'];
const PROXY_ADDRESS = '192.0.2.1';

const listStatusCodes = async (
  api: FastifyInstance,
  requests: InjectOptions[],
) => {
  const statusCodes = [];
  for (const request of requests) {
    const response = await api.inject({ url: '/v1/regions', ...request });
    statusCodes.push(response.statusCode);
  }
  return statusCodes;
};

const createProxiedRequest = (address: string) => ({
  remoteAddress: PROXY_ADDRESS,
  headers: { 'x-forwarded-for': address },
});

describe('rate limit', () => {
  test('a request over the limit is a 429 with Retry-After', async () => {
    const { api } = await startTestApi({ rateLimitPerMinute: 2 });
    expect(await listStatusCodes(api, [{}, {}])).toEqual([200, 200]);
    const response = await api.inject('/v1/sources');
    expect(response.json()).toMatchObject({ statusCode: 429 });
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
    expect(response.headers['cache-control']).toBe('no-store');
  });

  test('the count restarts in the next minute', async () => {
    const { api, advanceDays } = await startTestApi({ rateLimitPerMinute: 1 });
    expect(await listStatusCodes(api, [{}, {}])).toEqual([200, 429]);
    advanceDays(1 / (24 * 60));
    expect(await listStatusCodes(api, [{}])).toEqual([200]);
  });

  test('the default admits 10,000 phones behind one address', async () => {
    const { api } = await startTestApi();
    const statusCodes = await listStatusCodes(api, Array(10_000).fill({}));
    expect(new Set(statusCodes)).toEqual(new Set([200]));
  });

  // Two other clients, because 1 in 65,536 pairs of addresses shares a counter.
  test.each(['', '::ffff:'])(
    'a limited client does not affect others (prefix "%s")',
    async prefix => {
      const { api } = await startTestApi({ rateLimitPerMinute: 1 });
      await api.inject({ url: '/', remoteAddress: prefix + CLIENT_ADDRESS });
      const requests = OTHER_CLIENT_ADDRESSES.map(address => ({
        remoteAddress: prefix + address,
      }));
      expect(await listStatusCodes(api, requests)).toContain(200);
    },
  );

  test('clients of a trusted proxy are counted separately', async () => {
    const { api } = await startTestApi({
      rateLimitPerMinute: 1,
      trustedProxies: ['192.0.2.0/24'],
    });
    await api.inject({ url: '/', ...createProxiedRequest(CLIENT_ADDRESS) });
    const requests = OTHER_CLIENT_ADDRESSES.map(createProxiedRequest);
    expect(await listStatusCodes(api, requests)).toContain(200);
  });

  test('X-Forwarded-For is ignored by default', async () => {
    const { api } = await startTestApi({ rateLimitPerMinute: 1 });
    const requests = OTHER_CLIENT_ADDRESSES.map(createProxiedRequest);
    expect(await listStatusCodes(api, requests)).toEqual([200, 429]);
  });

  test('an IPv6 /64 is one client', async () => {
    const { api } = await startTestApi({ rateLimitPerMinute: 1 });
    const requests = [
      { remoteAddress: '2001:db8::1' },
      { remoteAddress: '2001:db8::2' },
    ];
    expect(await listStatusCodes(api, requests)).toEqual([200, 429]);
  });

  test('unknown routes are limited', async () => {
    const { api } = await startTestApi({ rateLimitPerMinute: 1 });
    const requests = [{ url: '/a' }, { url: '/b' }];
    expect(await listStatusCodes(api, requests)).toEqual([404, 429]);
  });

  test('/health is exempt', async () => {
    const { api } = await startTestApi({ rateLimitPerMinute: 1 });
    const requests = [{}, {}, { url: '/health' }];
    expect(await listStatusCodes(api, requests)).toEqual([200, 429, 200]);
  });

  test('past the cache miss limit, only cached responses are served', async () => {
    const { api } = await startTestApi({ rateLimitPerMinute: 1_000 });
    const requests = Array.from({ length: 101 }, (_, index) => ({
      url: `/v1/regions/DE/snapshots?weeks=${index + 1}`,
    }));
    const statusCodes = await listStatusCodes(api, [...requests, requests[0]]);
    expect(statusCodes.slice(-3)).toEqual([200, 429, 200]);
  });
});

describe('exposure', () => {
  test.each(['POST', 'PUT', 'PATCH', 'DELETE', 'OPTIONS'] as const)(
    '%s is a 405, whatever its body',
    async method => {
      const { api } = await startTestApi();
      const response = await api.inject({
        method,
        url: '/v1/regions',
        headers: { 'content-type': 'application/json' },
        payload: '{invalid',
      });
      expect(response.statusCode).toBe(405);
      expect(response.headers.allow).toBe('GET, HEAD');
    },
  );

  test.each(['/v1/regions', '/health', '/unknown', '/v1/regions/%zz/alerts'])(
    '%s has the security headers',
    async url => {
      const { api } = await startTestApi();
      expect((await api.inject(url)).headers).toMatchObject({
        'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
        'strict-transport-security': 'max-age=31536000',
        'x-content-type-options': 'nosniff',
      });
    },
  );

  test('an unexpected error is logged and not sent', async () => {
    const { api, logLines } = await startTestApi();
    api.get('/failing', () => Promise.reject(new Error('internal detail')));
    expect((await api.inject('/failing')).json()).toEqual({
      statusCode: 500,
      error: 'Internal Server Error',
      message: 'Internal server error',
    });
    expect(logLines.join()).toContain('internal detail');
  });

  test('no client address is logged at any level', async () => {
    const { api, logLines } = await startTestApi({ rateLimitPerMinute: 3 });
    api.get('/failing', () => Promise.reject(new Error('internal detail')));
    const requests = ['/', '/unknown', '/failing', '/'].map(url => ({
      url,
      ...createProxiedRequest(CLIENT_ADDRESS),
    }));
    expect(await listStatusCodes(api, requests)).toEqual([200, 404, 500, 429]);
    expect(logLines.join()).not.toContain(CLIENT_ADDRESS);
    expect(logLines.join()).not.toContain(PROXY_ADDRESS);
  });
});
