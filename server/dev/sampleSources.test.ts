import { addDays, getFreshInputScores, toUtcDate } from '@tidemark/core';
import { beforeAll, describe, expect, test } from 'vitest';
import { readFeed } from '../src/feed/readFeed';
import { importSources } from '../src/ingest/importSources';
import { createTestDatabase } from '../test/support/database';
import { createImportContext } from '../test/support/importContext';
import { importNextDays, importPastDays } from './devImports';
import { createSampleMode } from './modes';

const MONDAY = '2026-12-28';

const startSample = async (startDate: string) => {
  const { db } = await createTestDatabase();
  const mode = createSampleMode(Date.parse(`${startDate}T09:00:00Z`));
  const { clock, publishers } = mode;
  const context = createImportContext({ ...publishers, db, clock });
  await importPastDays(context, mode);
  await importSources(context);
  return {
    getToday: () => toUtcDate(clock()),
    advanceDays: (dayCount: number) => importNextDays(context, mode, dayCount),
    readFeed: () => readFeed(db, { sources: publishers.sources, now: clock() }),
  };
};

const findNewest = (feed, regionId: string, pathogen: string) =>
  feed.snapshotsByRegion
    .get(regionId)
    .findLast(snapshot => snapshot.pathogen === pathogen);

test.each([MONDAY, addDays(MONDAY, 1), addDays(MONDAY, 6), '2027-07-15'])(
  'Bavaria looks the same when started on %s',
  async startDate => {
    const feed = await (await startSample(startDate)).readFeed();
    const publishedOn = addDays(startDate, -1);
    const sourceDates = {
      official: publishedOn,
      wastewater: publishedOn,
      underreport: publishedOn,
    };
    expect(
      ['flu', 'rsv', 'covid'].map(pathogen =>
        findNewest(feed, 'DE-BY', pathogen),
      ),
    ).toMatchObject([
      { confirmedLevel: 'moderate', trend: 'up', sourceDates },
      { confirmedLevel: 'low', hasEarlySignal: true, sourceDates },
      { confirmedLevel: 'low', trend: 'down', sourceDates },
    ]);
  },
);

describe('over five weeks', () => {
  const days = [];
  const findRegion = (id: string) =>
    days[0].feed.regions.find(region => region.id === id);
  const listLevels = (regionId: string, pathogen: string, weeks: number[]) =>
    weeks.map(
      week =>
        findNewest(days[week * 7].feed, regionId, pathogen).confirmedLevel,
    );

  beforeAll(async () => {
    const sample = await startSample(MONDAY);
    for (let day = 0; day <= 35; day += 1) {
      days.push({ today: sample.getToday(), feed: await sample.readFeed() });
      await sample.advanceDays(1);
    }
  });

  test("Bavaria's inputs are fresh on every day", () => {
    const scores = days.flatMap(({ feed, today }) =>
      Object.values(
        getFreshInputScores(findNewest(feed, 'DE-BY', 'flu'), today),
      ),
    );
    expect(scores).not.toContain(null);
  });

  test("Bavaria's flu is High after two weeks, and then Very high", () => {
    expect(listLevels('DE-BY', 'flu', [1, 2, 5])).toEqual([
      'moderate',
      'high',
      'veryHigh',
    ]);
  });

  test("Berlin's RSV climbs from Low to High", () => {
    expect(listLevels('DE-BE', 'rsv', [0, 2, 5])).toEqual([
      'low',
      'moderate',
      'high',
    ]);
  });

  test("Bavaria's newest flu figure is a revised one", () => {
    const { official } = findNewest(days[0].feed, 'DE-BY', 'flu').inputs;
    expect(official.revisedFrom).toBeLessThan(official.value);
  });

  test('Austria has no wastewater', () => {
    expect(findRegion('AT').hasWastewater).toBe(false);
  });

  test('Portugal reports no RSV', () => {
    expect(findRegion('PT').coverage.rsv.status).toBe('notReported');
  });

  test('Sweden stopped three weeks ago at High', () => {
    expect(findNewest(days[0].feed, 'SE', 'flu')).toMatchObject({
      confirmedLevel: 'high',
      sourceDates: { official: addDays(MONDAY, -22) },
    });
  });
});
