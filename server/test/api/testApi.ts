import { addDays, addWeeks, DAY_MS, type Pathogen } from '@tidemark/core';
import pino from 'pino';
import { onTestFinished } from 'vitest';
import type { ApiOptions } from '../../src/http/api.types';
import { createApi } from '../../src/http/createApi';
import { importSources } from '../../src/ingest/importSources';
import type { NewsItem, NewsSource } from '../../src/outbreaks/news.types';
import type { Source } from '../../src/sources/source.types';
import { createTestDatabase } from '../support/database';
import { createImportContext } from '../support/importContext';

export const START_TIME = Date.parse('2026-01-23T12:00:00Z');
export const NEWEST_WEEK = '2026-01-18';

const HISTORY_WEEK_COUNT = 120;
const LAG_DAYS = 4;
const REGION_IDS = ['DE', 'DE-BY', 'GB-ENG'];
const REPORTED_PATHOGENS: Pathogen[] = ['flu', 'rsv'];

const SOURCE_INFO = {
  name: 'Test source',
  publisher: 'Test Institute',
  link: 'https://example.org/figures',
  licence: 'Invented',
  licenceLink: null,
  credit: 'Invented for tests',
};

/** Past waves, then Low up to NEWEST_WEEK. After it, flu is Very high. */
const getValue = (pathogen: Pathogen, weekOffset: number): number => {
  if (weekOffset > 0 && pathogen === 'flu') {
    return 400;
  }
  return weekOffset > -10 ? 5 : 5 + (-weekOffset % 20) * 5;
};

const series = REGION_IDS.flatMap(regionId =>
  REPORTED_PATHOGENS.map(pathogen => ({
    regionId,
    pathogen,
    metric: pathogen,
    role: 'official' as const,
    unit: 'casesPer100k' as const,
  })),
);

const figureSource: Source = {
  ...SOURCE_INFO,
  id: 'test-figures',
  lagDays: LAG_DAYS,
  scope: 'national',
  verification: 'description',
  series,
  read: async ({ today }) =>
    series.flatMap(({ regionId, metric, pathogen }) =>
      Array.from({ length: HISTORY_WEEK_COUNT + 10 }, (_, index) => ({
        regionId,
        metric,
        periodEnd: addWeeks(NEWEST_WEEK, index - HISTORY_WEEK_COUNT),
        value: getValue(pathogen, index - HISTORY_WEEK_COUNT),
      })).filter(({ periodEnd }) => addDays(periodEnd, LAG_DAYS) <= today),
    ),
};

export const createNewsItem = (
  index: number,
  overrides: Partial<NewsItem> = {},
): NewsItem => ({
  link: `https://example.org/news/${index}`,
  title: `Flu cases rise in France, update ${index}`,
  description: 'Clinics report more admissions.',
  publishedAt: START_TIME - DAY_MS,
  ...overrides,
});

/** An empty database, two invented publishers and a manual clock. */
export const createTestFeed = async () => {
  const database = await createTestDatabase();
  const newsItems: NewsItem[] = [];
  const logLines: string[] = [];
  let now = START_TIME;

  const newsSource: NewsSource = {
    ...SOURCE_INFO,
    id: 'test-news',
    shortName: 'Test News',
    language: 'en',
    allowsExcerpts: true,
    selection: 'all',
    read: async () => [...newsItems],
  };
  const context = createImportContext({
    db: database.db,
    sources: [figureSource],
    newsSources: [newsSource],
    clock: () => now,
    logger: pino({ level: 'trace' }, { write: line => logLines.push(line) }),
  });

  return {
    database,
    newsItems,
    newsSource,
    logLines,
    runImport: () => importSources(context),
    advanceDays: (dayCount: number) => {
      now += dayCount * DAY_MS;
    },
    startApi: async (options: Partial<ApiOptions> = {}) => {
      const api = await createApi({ ...context, ...options });
      onTestFinished(() => api.close());
      return api;
    },
  };
};

/** An API over a feed that has had its first import. */
export const startTestApi = async (options: Partial<ApiOptions> = {}) => {
  const feed = await createTestFeed();
  await feed.runImport();
  return { ...feed, api: await feed.startApi(options) };
};
