import { addDays, INPUT_KINDS } from '@tidemark/core';
import pino from 'pino';
import { openOfflineSession } from '../../dev/recordedDownload';
import { readFeed } from '../../src/feed/readFeed';
import { importSources } from '../../src/ingest/importSources';
import { NotFoundError } from '../../src/sources/errors';
import { createTestDatabase } from '../support/database';
import {
  createDescription,
  getPeriodEnd,
  getValueForScore,
  LAG_DAYS,
} from './fixtures';

export const describeSource = (id, descriptions, scope = 'national') => ({
  id,
  scope,
  lagDays: LAG_DAYS,
  series: descriptions.map(createDescription),
});

const ONE_SOURCE_PER_INPUT = INPUT_KINDS.map(role =>
  describeSource(role, [{ role }]),
);

/** For sources that download nothing. */
export const runImportAt = (db, sources, now) =>
  importSources({
    db,
    sources,
    newsSources: [],
    clock: () => now,
    logger: pino({ level: 'silent' }),
    openDownloadSession: openOfflineSession,
  });

/** Scripted sources behind the real import, scoring and database. */
export const createTestFeed = async (descriptions = ONE_SOURCE_PER_INPUT) => {
  const { db } = await createTestDatabase();
  const failingSourceIds = new Set();
  let now = 0;

  const sources = descriptions.map(description => {
    const rows = new Map();
    const read = async () => {
      if (rows.size === 0 || failingSourceIds.has(description.id)) {
        throw new NotFoundError(description.id);
      }
      return [...rows.values()];
    };
    return { ...description, rows, read };
  });

  /** Sets the clock to `dayOffset` days after the usual publication of `week`. */
  const setClock = (week, dayOffset = 0) => {
    now = Date.parse(
      `${addDays(getPeriodEnd(week), LAG_DAYS + dayOffset)}T13:00Z`,
    );
  };

  const runImport = (week, dayOffset = 0) => {
    setClock(week, dayOffset);
    return runImportAt(db, sources, now);
  };

  /** Adds `week` to the first series of each named source. */
  const addScores = (week, scoresBySourceId) => {
    for (const { id, rows, series } of sources) {
      const [{ regionId, metric, role }] = series;
      if (id in scoresBySourceId) {
        const value = getValueForScore(scoresBySourceId[id], role);
        rows.set(week, {
          regionId,
          metric,
          periodEnd: getPeriodEnd(week),
          value,
        });
      }
    }
  };

  const readRegion = async (regionId = 'DE', enabledSources = sources) => {
    const feed = await readFeed(db, { sources: enabledSources, now });
    const snapshots = feed.snapshotsByRegion.get(regionId) ?? [];
    return {
      region: feed.regions.find(region => region.id === regionId),
      snapshots,
      newest: snapshots.at(-1),
      changes: feed.levelChangesByRegion.get(regionId),
    };
  };

  const publishScores = async (week, scoresBySourceId, dayOffset = 0) => {
    // A source that was checked the day before is dated by its real release day.
    await runImport(week, dayOffset - 1);
    addScores(week, scoresBySourceId);
    await runImport(week, dayOffset);
    return readRegion();
  };

  return {
    failingSourceIds,
    setClock,
    addScores,
    runImport,
    publishScores,
    readRegion,
  };
};
