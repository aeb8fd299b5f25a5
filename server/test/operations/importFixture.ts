import { readFeed } from '../../src/feed/readFeed';
import type { ImportOptions } from '../../src/ingest/import.types';
import { importSources } from '../../src/ingest/importSources';
import { loadSeriesHistories } from '../../src/ingest/seriesHistories';
import { readSourceStatuses } from '../../src/ingest/sourceStatus';
import {
  createHttpDownloader,
  type DownloadLimits,
} from '../../src/sources/download/httpDownloader';
import type { Source } from '../../src/sources/source.types';
import { createTestDatabase } from '../support/database';
import { createImportContext } from '../support/importContext';
import { serveFile, startPublisher } from './loopbackPublisher';
import { buildCsv, createCsvSource, getReleaseTime } from './testSources';

interface FixtureOptions {
  /** Overrides for the official source. */
  source?: Partial<Source>;
  limits?: Partial<DownloadLimits>;
}

/**
 * An empty database and the real downloader, with the sources `official` and
 * `wastewater` on a loopback publisher. Each answers 404 until it is published.
 */
export const createImportFixture = async (options: FixtureOptions = {}) => {
  const database = await createTestDatabase();
  const { db } = database;
  const publisher = await startPublisher();
  const official = {
    ...createCsvSource(publisher.url, 'official'),
    ...options.source,
  };
  const sources = [official, createCsvSource(publisher.url, 'wastewater')];
  let now = getReleaseTime(0);
  const context = createImportContext({
    db,
    sources,
    clock: () => now,
    openDownloadSession: createHttpDownloader({
      limits: { requestIntervalMs: 0, retryDelayMs: 1, ...options.limits },
    }),
  });
  const readSnapshots = async () =>
    (await readFeed(db, { sources, now })).snapshotsByRegion.get('DE') ?? [];

  return {
    ...database,
    context,
    publisher,
    publishCsv: (csv: string, sourceId = 'official') =>
      publisher.setHandler(sourceId, serveFile(csv)),
    /** Imports every source, and resolves to the result of `official`. */
    importAt: async (time: number, importOptions?: ImportOptions) => {
      now = time;
      const results = await importSources(context, importOptions);
      return results.find(result => result.sourceId === 'official');
    },
    readStatus: async () => (await readSourceStatuses(db, sources, now))[0],
    readPoints: async (regionId = 'DE') =>
      (await loadSeriesHistories(db, [official], [regionId]))[0]?.points ?? [],
    readSnapshots,
    readNewestSnapshot: async () => (await readSnapshots()).at(-1),
    readLevelChanges: () =>
      db
        .selectFrom('level_changes')
        .select(['from_level', 'to_level'])
        .where('region_id', '=', 'DE')
        .execute(),
    /** Every stored row that a refused release must leave as it is. */
    readStoredData: async () => ({
      histories: await loadSeriesHistories(db, sources),
      feed: await readFeed(db, { sources, now: getReleaseTime(0) }),
    }),
  };
};

/** The same, with the base release of `official` stored: flu is High. */
export const createImportedFixture = async (options?: FixtureOptions) => {
  const fixture = await createImportFixture(options);
  fixture.publishCsv(buildCsv());
  await fixture.importAt(getReleaseTime(0));
  return fixture;
};
