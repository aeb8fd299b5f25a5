import {
  levelChangeSchema,
  regionSchema,
  riskSnapshotSchema,
  sourceInfoSchema,
} from '@tidemark/core/schemas';
import { describe, expect, test } from 'vitest';
import { createTestFeed, NEWEST_WEEK, startTestApi } from './testApi';

describe('feed routes', () => {
  test('/v1/regions lists the scored regions in the contract', async () => {
    const { api } = await startTestApi();
    const body = (await api.inject('/v1/regions')).json();
    const regions = regionSchema.strict().array().parse(body);
    expect(regions.map(({ id }) => id)).toEqual(['DE', 'DE-BY', 'GB-ENG']);
  });

  test('snapshots default to 12 weeks per pathogen', async () => {
    const { api } = await startTestApi();
    const body = (await api.inject('/v1/regions/DE-BY/snapshots')).json();
    const snapshots = riskSnapshotSchema.strict().array().parse(body);
    expect(snapshots).toHaveLength(24);
    expect(snapshots[0]).toMatchObject({
      regionId: 'DE-BY',
      date: '2025-11-02',
    });
  });

  test('weeks=1 gives the newest week', async () => {
    const { api } = await startTestApi();
    const response = await api.inject('/v1/regions/DE/snapshots?weeks=1');
    expect(response.json()).toMatchObject([
      { pathogen: 'flu', date: NEWEST_WEEK },
      { pathogen: 'rsv', date: NEWEST_WEEK },
    ]);
  });

  test('alerts list a confirmed level change', async () => {
    const { api, advanceDays, runImport } = await startTestApi();
    advanceDays(7);
    await runImport();
    await api.refreshFeed();
    const body = (await api.inject('/v1/regions/DE/alerts')).json();
    expect(levelChangeSchema.strict().array().parse(body)).toMatchObject([
      { pathogen: 'flu', fromLevel: 'low', toLevel: 'veryHigh' },
    ]);
  });

  test('/v1/sources lists figure and news sources with public fields only', async () => {
    const { api } = await startTestApi();
    const body = (await api.inject('/v1/sources')).json();
    const sources = sourceInfoSchema.strict().array().parse(body);
    expect(sources.map(({ id }) => id)).toEqual(['test-figures', 'test-news']);
  });

  test.each([
    ['/v1/regions/FR/snapshots', 404, 'Unknown region'],
    ['/v1/regions/atlantis/alerts', 404, 'Unknown region'],
    ['/v1/regions/__proto__/snapshots', 404, 'Unknown region'],
    ['/v2/regions', 404, 'Unknown route'],
    ['/v1/regions/DE/snapshots?weeks=0', 400, 'weeks: expected an integer'],
    ['/v1/regions/DE/snapshots?weeks=157', 400, 'from 1 to 156'],
    ['/v1/regions/DE/snapshots?weeks=1.5', 400, 'weeks'],
    ['/v1/regions/DE/snapshots?weeks=1&weeks=2', 400, 'weeks'],
    ['/v1/regions/%zz/snapshots', 400, 'Invalid request'],
    ['/v1/outbreaks?pathogen=ebola', 400, 'flu, rsv, covid, other'],
    ['/v1/outbreaks?cursor=abc', 400, 'cursor'],
  ])('%s is a %i with a JSON message', async (url, statusCode, message) => {
    const { api } = await startTestApi();
    const response = await api.inject(url);
    expect(response.statusCode).toBe(statusCode);
    expect(response.json().message).toContain(message);
    expect(response.headers['cache-control']).toBe('no-store');
  });

  test.each(['/v1/regions', '/v1/regions/DE/snapshots', '/health'])(
    '%s is a 503 before the first import',
    async url => {
      const api = await (await createTestFeed()).startApi();
      expect((await api.inject(url)).statusCode).toBe(503);
    },
  );
});

describe('service routes', () => {
  test("/health gives each source's state", async () => {
    const { api } = await startTestApi();
    const response = await api.inject('/health');
    expect(response.headers['cache-control']).toBe('no-store');
    expect(response.json()).toMatchObject({
      status: 'ok',
      regionCount: 3,
      sources: [
        { sourceId: 'test-figures', state: 'ok', newestPeriodEnd: NEWEST_WEEK },
        { sourceId: 'test-news', state: 'ok' },
      ],
    });
  });

  test('the index and the OpenAPI document list the same routes', async () => {
    const { api } = await startTestApi();
    const index = (await api.inject('/')).json();
    const document = (await api.inject(index.openapi)).json();
    const indexedPaths = Object.values<string>(index.routes).map(template =>
      template.replace(/\{\?.*/, ''),
    );
    expect(Object.keys(document.paths)).toEqual(indexedPaths);
  });

  test('the docs page may load from its own origin only', async () => {
    const { api } = await startTestApi();
    const { body, headers } = await api.inject('/docs');
    expect(body).toContain('<title>Tidemark API</title>');
    expect(headers['content-security-policy']).toContain("default-src 'self'");
    expect(headers['content-security-policy']).not.toMatch(/https?:|\*|\.io/);
  });
});
