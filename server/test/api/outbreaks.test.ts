import { DAY_MS } from '@tidemark/core';
import { outbreakPageSchema } from '@tidemark/core/schemas';
import type { FastifyInstance } from 'fastify';
import { describe, expect, test } from 'vitest';
import { createSampleNewsSources } from '../../dev/sampleReports';
import { buildReport } from '../../src/outbreaks/buildReport';
import type { NewsItem } from '../../src/outbreaks/news.types';
import { storeReports } from '../../src/outbreaks/storeReports';
import { createNewsItem, START_TIME, startTestApi } from './testApi';

const getPage = async (api: FastifyInstance, query = '') =>
  outbreakPageSchema.parse((await api.inject(`/v1/outbreaks?${query}`)).json());

const startApiWithNews = async (initialItems: NewsItem[]) => {
  const feed = await startTestApi();
  const publishNews = async (items: NewsItem[], source = feed.newsSource) => {
    const options = { source, items, now: START_TIME };
    const result = await storeReports(feed.database.db, options);
    await feed.api.refreshFeed();
    return result;
  };
  await publishNews(initialItems);
  return { ...feed, publishNews };
};

describe('news reports', () => {
  test('empty parameters give the first page of all reports', async () => {
    const { api } = await startApiWithNews([createNewsItem(1)]);
    expect(await getPage(api, 'pathogen=&cursor=')).toMatchObject({
      items: [
        {
          country: 'FR',
          countryName: { en: 'France', de: 'Frankreich' },
          pathogen: 'flu',
          summary: 'Clinics report more admissions.',
          publishedAt: '2026-01-22T12:00:00.000Z',
          sourceName: 'Test News',
          sourceUrl: 'https://example.org/news/1',
        },
      ],
      nextCursor: null,
    });
  });

  test.each([
    ['', 1],
    ['flu', 1],
    ['covid', 1],
    ['rsv', 0],
    ['other', 0],
  ])(
    'filter "%s" lists a flu and COVID report %i times',
    async (pathogen, expectedCount) => {
      const item = createNewsItem(1, { title: 'Flu and COVID cases rise' });
      const { api } = await startApiWithNews([item]);
      const { items } = await getPage(api, `pathogen=${pathogen}`);
      expect(items).toHaveLength(expectedCount);
    },
  );

  test('a report that arrives between two pages shifts nothing', async () => {
    const items = Array.from({ length: 25 }, (_, index) =>
      createNewsItem(index),
    );
    const { api, publishNews } = await startApiWithNews(items);
    const firstPage = await getPage(api);
    await publishNews([createNewsItem(99, { publishedAt: START_TIME })]);
    const secondPage = await getPage(api, `cursor=${firstPage.nextCursor}`);
    const links = [...firstPage.items, ...secondPage.items].map(
      report => report.sourceUrl,
    );
    expect(links.sort()).toEqual(items.map(item => item.link).sort());
  });

  test('a report is hidden until the clock reaches it', async () => {
    const item = createNewsItem(1, { publishedAt: START_TIME + DAY_MS / 4 });
    const { startApi, advanceDays } = await startApiWithNews([item]);
    const api = await startApi({ refreshIntervalMs: 20 });
    const countReports = async () => (await getPage(api)).items.length;
    expect(await countReports()).toBe(0);
    advanceDays(1 / 4);
    await expect.poll(countReports, { timeout: 60_000 }).toBe(1);
  });

  test('a revised page gets its new text and keeps its first date', async () => {
    const { api, publishNews } = await startApiWithNews([createNewsItem(1)]);
    await publishNews([
      createNewsItem(1, { title: 'RSV in Italy', publishedAt: START_TIME }),
    ]);
    expect((await getPage(api)).items).toMatchObject([
      {
        title: 'RSV in Italy',
        country: 'IT',
        publishedAt: '2026-01-22T12:00:00.000Z',
      },
    ]);
  });

  test('an unchanged release changes no row', async () => {
    const { publishNews } = await startApiWithNews([createNewsItem(1)]);
    expect(await publishNews([createNewsItem(1)])).toEqual({ changedCount: 0 });
  });

  test('a page listed twice, and in two feeds, appears once', async () => {
    const item = createNewsItem(1);
    const { api, publishNews, newsSource } = await startApiWithNews([
      item,
      item,
    ]);
    await publishNews([item], { ...newsSource, id: 'other-feed' });
    expect((await getPage(api)).items).toHaveLength(1);
  });

  test('a report stays after it leaves its feed', async () => {
    const { api, publishNews } = await startApiWithNews([createNewsItem(1)]);
    await publishNews([]);
    expect((await getPage(api)).items).toHaveLength(1);
  });

  test('an item older than two years is not stored', async () => {
    const item = createNewsItem(1, { publishedAt: START_TIME - 800 * DAY_MS });
    const { api } = await startApiWithNews([item]);
    expect((await getPage(api)).items).toEqual([]);
  });

  test("a release past PostgreSQL's parameter limit is stored whole", async () => {
    const { publishNews } = await startApiWithNews([]);
    const items = Array.from({ length: 5_500 }, (_, index) =>
      createNewsItem(index),
    );
    expect(await publishNews(items)).toEqual({ changedCount: 5_500 });
  });
});

describe('level rises', () => {
  const startApiAfterRise = async () => {
    const { api, advanceDays, runImport } = await startTestApi();
    advanceDays(7);
    await runImport();
    await api.refreshFeed();
    return api;
  };

  test('countries and England are listed, and other subregions are not', async () => {
    const { items } = await getPage(await startApiAfterRise());
    expect(items.map(({ country, title }) => [country, title])).toEqual([
      ['GB-ENG', 'England: flu rises to Very high'],
      ['DE', 'Germany: flu rises to Very high'],
    ]);
  });

  test('a rise credits Tidemark and the authority', async () => {
    const { items } = await getPage(await startApiAfterRise(), 'pathogen=flu');
    expect(items[0]).toMatchObject({
      sourceName: 'Tidemark',
      sourceUrl: 'https://example.org/figures',
      levelRise: { level: 'veryHigh', authority: 'Test Institute' },
    });
  });

  test.each([
    ['moderate', 'high', 1],
    ['high', 'veryHigh', 1],
    ['low', 'moderate', 0],
    ['veryHigh', 'high', 0],
  ] as const)(
    '%s to %s, stored twice, is listed %i times',
    async (fromLevel, toLevel, expectedCount) => {
      const { api, database } = await startTestApi();
      const change = {
        region_id: 'DE',
        pathogen: 'flu' as const,
        date: '2026-01-18',
        from_level: fromLevel,
        to_level: toLevel,
        confirmed_at: new Date(START_TIME),
      };
      await database.db
        .insertInto('level_changes')
        .values([change, change])
        .execute();
      await api.refreshFeed();
      expect((await getPage(api)).items).toHaveLength(expectedCount);
    },
  );
});

test('the sample reports cover each filter and kind of report', async () => {
  const reports = [];
  for (const source of createSampleNewsSources(() => START_TIME)) {
    const items = await source.read({});
    reports.push(...items.map(item => buildReport(item, source)));
  }
  const expectedKinds = [
    { pathogens: ['rsv'] },
    { pathogens: ['covid'] },
    { pathogens: ['other'], is_headline_only: true },
    { pathogens: ['flu'], is_bird_flu: true },
    { pathogens: ['flu', 'rsv', 'covid'], area: 'europe' },
  ];
  for (const kind of expectedKinds) {
    expect(reports).toContainEqual(expect.objectContaining(kind));
  }
  expect(reports.filter(({ country, area }) => country ?? area)).toHaveLength(
    60,
  );
});
