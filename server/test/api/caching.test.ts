import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { createTestFeed, startTestApi } from './testApi';

const url = '/v1/regions/DE/snapshots';

const DECODERS = {
  br: brotliDecompressSync,
  gzip: gunzipSync,
  identity: (body: Buffer) => body,
};

test.each([
  ['gzip', 'gzip'],
  ['gzip, deflate, br', 'br'],
  ['br;q=0, gzip', 'gzip'],
  ['gzip;q=0', 'identity'],
  ['zstd', 'identity'],
  ['', 'identity'],
] as const)('Accept-Encoding "%s" gets %s', async (accepted, encoding) => {
  const { api } = await startTestApi();
  const plain = await api.inject(url);
  const { headers, rawPayload } = await api.inject({
    url,
    headers: { 'accept-encoding': accepted },
  });
  expect(headers['content-encoding'] ?? 'identity').toBe(encoding);
  expect(headers.vary).toBe('Accept-Encoding');
  expect(JSON.parse(String(DECODERS[encoding](rawPayload)))).toEqual(
    plain.json(),
  );
});

test('a matching ETag gets a 304 with the cache headers', async () => {
  const { api } = await startTestApi();
  const { etag } = (await api.inject(url)).headers;
  const response = await api.inject({
    url,
    headers: { 'if-none-match': `"other", ${etag}`, 'accept-encoding': 'gzip' },
  });
  expect(response).toMatchObject({ statusCode: 304, body: '' });
  expect(response.headers.etag).toBe(etag);
  expect(response.headers['cache-control']).toMatch(/^public/);
});

test('two processes compute the same ETag', async () => {
  const { api, startApi } = await startTestApi();
  const otherApi = await startApi();
  const { etag } = (await api.inject(url)).headers;
  const response = await otherApi.inject({
    url,
    headers: { 'if-none-match': etag },
  });
  expect(response.statusCode).toBe(304);
});

test('new data invalidates the ETag', async () => {
  const { api, advanceDays, runImport } = await startTestApi();
  const { etag } = (await api.inject(url)).headers;
  advanceDays(7);
  await runImport();
  await api.refreshFeed();
  const response = await api.inject({
    url,
    headers: { 'if-none-match': etag },
  });
  expect(response.statusCode).toBe(200);
});

test('a HEAD request does not cache an empty body', async () => {
  const { api } = await startTestApi();
  const origin = await api.listen({ host: '127.0.0.1', port: 0 });
  expect((await fetch(origin + url, { method: 'HEAD' })).status).toBe(200);
  expect(await (await fetch(origin + url)).json()).toHaveLength(24);
});

test('a cached URL still refuses POST', async () => {
  const { api } = await startTestApi();
  await api.inject(url);
  expect((await api.inject({ url, method: 'POST' })).statusCode).toBe(405);
});

test('the Date header follows the injected clock', async () => {
  const { api, advanceDays } = await startTestApi();
  const origin = await api.listen({ host: '127.0.0.1', port: 0 });
  const fetchDate = async () =>
    (await fetch(origin + url, { method: 'HEAD' })).headers.get('date');
  expect(await fetchDate()).toBe('Fri, 23 Jan 2026 12:00:00 GMT');
  advanceDays(1);
  expect(await fetchDate()).toBe('Sat, 24 Jan 2026 12:00:00 GMT');
});

test('no request queries the database', async () => {
  const { database, runImport, startApi } = await createTestFeed();
  await runImport();
  let queryCount = 0;
  const db = database.db.withPlugin({
    transformQuery: ({ node }) => {
      queryCount += 1;
      return node;
    },
    transformResult: async ({ result }) => result,
  });
  const api = await startApi({ db, refreshIntervalMs: 3_600_000 });
  const startupQueryCount = queryCount;
  const { routes } = (await api.inject('/')).json();
  for (const template of Object.values<string>(routes)) {
    const path = template.replace('{regionId}', 'DE').replace(/\{.*/, '');
    expect((await api.inject(path)).statusCode).toBe(200);
  }
  expect(startupQueryCount).toBeGreaterThan(0);
  expect(queryCount).toBe(startupQueryCount);
});
