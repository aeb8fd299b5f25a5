import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import type { FastifyInstance } from 'fastify';
import { describe, expect, test } from 'vitest';
import { connectThroughProxy } from './databaseProxy';
import { createTestFeed, NEWEST_WEEK, startTestApi } from './testApi';

const NEXT_WEEK = '2026-01-25';
const FAST_POLLING = { refreshIntervalMs: 20 };

const expectPolled = (getValue: () => unknown) =>
  expect.poll(getValue, { timeout: 60_000 });

const getNewestWeek = async (api: FastifyInstance) =>
  (await api.inject('/v1/regions/DE/snapshots')).json().at(-1).date;

const getHealthStatus = async (api: FastifyInstance) =>
  (await api.inject('/health')).json().status;

const createProxiedFeed = async () => {
  const feed = await createTestFeed();
  await feed.runImport();
  return { ...feed, proxy: await connectThroughProxy(feed.database) };
};

describe('refresh', () => {
  test('a new release reaches every process with no restart', async () => {
    const { api, ...feed } = await startTestApi(FAST_POLLING);
    const otherApi = await feed.startApi(FAST_POLLING);
    expect(await getNewestWeek(api)).toBe(NEWEST_WEEK);
    feed.advanceDays(7);
    await feed.runImport();
    await expectPolled(() => getNewestWeek(api)).toBe(NEXT_WEEK);
    await expectPolled(() => getNewestWeek(otherApi)).toBe(NEXT_WEEK);
  });

  test('coverage ages with the clock when nothing is imported', async () => {
    const { api, advanceDays } = await startTestApi(FAST_POLLING);
    const getCoverageStatus = async () =>
      (await api.inject('/v1/regions')).json()[0].coverage.flu.status;
    expect(await getCoverageStatus()).toBe('current');
    advanceDays(30);
    await expectPolled(getCoverageStatus).toBe('noRecentData');
  });
});

describe('PostgreSQL outage', () => {
  test('the feed is still served, uncached routes included', async () => {
    const { proxy, startApi } = await createProxiedFeed();
    const api = await startApi({ db: proxy.db, ...FAST_POLLING });
    proxy.startOutage();
    await expectPolled(() => getHealthStatus(api)).toBe('degraded');
    expect((await api.inject('/health')).statusCode).toBe(200);
    expect(await getNewestWeek(api)).toBe(NEWEST_WEEK);
  });

  test('a release imported meanwhile is served after recovery', async () => {
    const { proxy, ...feed } = await createProxiedFeed();
    const api = await feed.startApi({ db: proxy.db, ...FAST_POLLING });
    proxy.startOutage();
    await expectPolled(() => getHealthStatus(api)).toBe('degraded');
    feed.advanceDays(7);
    await feed.runImport();
    proxy.endOutage();
    await expectPolled(() => getHealthStatus(api)).toBe('ok');
    expect(await getNewestWeek(api)).toBe(NEXT_WEEK);
  });

  test('a process started during it answers 503 until it ends', async () => {
    const { proxy, startApi } = await createProxiedFeed();
    proxy.startOutage();
    const api = await startApi({ db: proxy.db, ...FAST_POLLING });
    const response = await api.inject('/v1/outbreaks');
    expect(response.statusCode).toBe(503);
    expect(response.headers['retry-after']).toBe('30');
    proxy.endOutage();
    await expectPolled(() => getHealthStatus(api)).toBe('ok');
  });

  test('a stalled connection does not block the next refresh', async () => {
    const { proxy, startApi } = await createProxiedFeed();
    const api = await startApi({ db: proxy.db, refreshTimeoutMs: 2_000 });
    // Retried, because a sound refresh can time out too on a busy machine.
    const expectRefresh = () =>
      expectPolled(() => api.refreshFeed()).toBeUndefined();
    await expectRefresh();
    proxy.stallConnections();
    await expect(api.refreshFeed()).rejects.toThrow('timed out');
    await expectRefresh();
  });
});

describe('draining', () => {
  /** Resolves once the server has read a request that lacks its last line. */
  const startPartialRequest = async (api: FastifyInstance) => {
    const { port } = new URL(await api.listen({ host: '127.0.0.1', port: 0 }));
    const socket = connect(Number(port), '127.0.0.1');
    const [serverSocket] = await once(api.server, 'connection');
    socket.write('GET /v1/regions HTTP/1.1\r\nHost: localhost\r\n');
    await expectPolled(() => serverSocket.bytesRead).toBeGreaterThan(0);
    return socket;
  };

  test('a request in progress is answered', async () => {
    const { api } = await startTestApi({ drainTimeoutMs: 60_000 });
    const socket = await startPartialRequest(api);
    const closing = api.close();
    await expectPolled(() => api.server.listening).toBe(false);
    socket.write('\r\n');
    expect(await text(socket)).toMatch(/^HTTP\/1.1 200 OK.*"DE-BY"/s);
    await closing;
  });

  test('a stalled request is disconnected after the timeout', async () => {
    const { api } = await startTestApi({ drainTimeoutMs: 50 });
    const socket = await startPartialRequest(api);
    await api.close();
    expect(await text(socket)).toBe('');
  });
});
