import { regionSchema, riskSnapshotSchema } from '@tidemark/core/schemas';
import { describe, expect, it } from 'vitest';
import { createTestFeed, describeSource } from './testFeed';

/** ISO 2027-W20. */
const LAST_SPRING_WEEK = 33;

describe('snapshots', () => {
  it('detail the inputs of the newest week only', async () => {
    const feed = await createTestFeed();
    await feed.publishScores(0, { official: 20 });
    const { snapshots } = await feed.publishScores(1, { official: 30 });
    expect(
      riskSnapshotSchema
        .array()
        .parse(snapshots)
        .map(snapshot => snapshot.inputs),
    ).toEqual([
      undefined,
      {
        official: {
          sourceId: 'official',
          value: 54,
          unit: 'casesPer100k',
          periodEnd: '2026-10-11',
          publishedOn: '2026-10-15',
          area: ['DE'],
          usualLow: 0,
          usualHigh: 100,
        },
      },
    ]);
  });

  it('show a revised figure with its first value and first publication day', async () => {
    const feed = await createTestFeed();
    await feed.publishScores(0, { official: 20 });
    const { newest } = await feed.publishScores(0, { official: 30 }, 3);
    expect(newest.inputs.official).toMatchObject({
      value: 54,
      revisedFrom: 36,
      publishedOn: '2026-10-08',
    });
  });

  it('keep the detail of an expired input', async () => {
    const feed = await createTestFeed();
    await feed.publishScores(0, { official: 20, wastewater: 20 });
    const { newest } = await feed.publishScores(2, { official: 20 });
    expect(newest.sourceDates).toEqual({ official: '2026-10-22' });
    expect(newest.inputs.wastewater.periodEnd).toBe('2026-10-04');
  });
});

describe('updatedAt', () => {
  it('moves daily while one source answers', async () => {
    const feed = await createTestFeed();
    await feed.publishScores(0, { official: 20, wastewater: 20 });
    feed.failingSourceIds.add('official');
    await feed.runImport(0, 1);
    expect((await feed.readRegion()).newest.updatedAt).toBe(
      '2026-10-09T12:00:00.000Z',
    );
  });

  it("stands still while the region's sources fail and another's answers", async () => {
    const feed = await createTestFeed([
      describeSource('german', [{ regionId: 'DE' }]),
      describeSource('french', [{ regionId: 'FR' }]),
    ]);
    await feed.publishScores(0, { german: 20, french: 20 });
    feed.failingSourceIds.add('german');
    const { newest } = await feed.publishScores(1, { french: 30 });
    expect(newest.updatedAt).toBe('2026-10-08T13:00:00.000Z');
  });
});

describe('subregions', () => {
  const createStateFeed = regionId =>
    createTestFeed([
      describeSource('state', [{ regionId }]),
      describeSource('stateWastewater', [{ regionId, role: 'wastewater' }]),
      describeSource('nationalWastewater', [
        { regionId: 'US', role: 'wastewater' },
      ]),
    ]);

  it("take the country's series when their own has no stored data", async () => {
    const feed = await createStateFeed('US-CA');
    await feed.publishScores(0, { state: 20, nationalWastewater: 40 });
    const { newest, region } = await feed.readRegion('US-CA');
    expect(newest).toMatchObject({
      wastewaterScore: 40,
      inputs: { wastewater: { area: ['US'] } },
    });
    expect(region.hasWastewater).toBe(true);
  });

  it("are rebuilt when only the country's series changes", async () => {
    const feed = await createStateFeed('US-CA');
    await feed.publishScores(0, { state: 20, nationalWastewater: 20 });
    await feed.publishScores(1, { nationalWastewater: 60 });
    expect((await feed.readRegion('US-CA')).changes).toMatchObject([
      { toLevel: 'moderate' },
    ]);
  });

  it("never take the country's series when they are distant", async () => {
    const feed = await createStateFeed('US-HI');
    await feed.publishScores(0, { state: 20, nationalWastewater: 40 });
    const { newest, region } = await feed.readRegion('US-HI');
    expect(newest.wastewaterScore).toBeNull();
    expect(region.hasWastewater).toBe(false);
  });

  it('are not offered without a score of their own', async () => {
    const feed = await createStateFeed('US-CA');
    await feed.publishScores(0, { nationalWastewater: 40 });
    expect((await feed.readRegion('US-CA')).region).toBeUndefined();
  });
});

describe('sources of different scope', () => {
  const createScopedFeed = () =>
    createTestFeed([
      describeSource('world', [{}], 'worldwide'),
      describeSource('nation', [{}]),
    ]);

  it('use the wider one while the narrower has no stored data', async () => {
    const feed = await createScopedFeed();
    const { newest } = await feed.publishScores(0, { world: 70 });
    expect(newest.officialScore).toBe(70);
  });

  it('leave confirmed history alone when an unused source is first imported', async () => {
    const feed = await createScopedFeed();
    await feed.publishScores(0, { nation: 30 });
    await feed.publishScores(1, { nation: 30 });
    await feed.publishScores(0, { nation: 80 }, 9);
    const { newest } = await feed.publishScores(1, { world: 70 }, 4);
    expect(newest).toMatchObject({
      officialScore: 30,
      confirmedLevel: 'moderate',
    });
  });

  it('withdraw a region once its only source is turned off', async () => {
    const feed = await createScopedFeed();
    await feed.publishScores(0, { world: 70 });
    expect((await feed.readRegion('DE', [])).region).toBeUndefined();
  });
});

describe('coverage', () => {
  it('lists the inputs in use, and the pathogens that nobody reports', async () => {
    const feed = await createTestFeed();
    const { region } = await feed.publishScores(0, {
      official: 20,
      underreport: 20,
    });
    expect(regionSchema.parse(region).coverage).toEqual({
      flu: { status: 'current', inputs: ['official', 'underreport'] },
      rsv: { status: 'notReported', inputs: [] },
      covid: { status: 'notReported', inputs: [] },
    });
  });

  it.each([
    { pausesInSummer: true, daysLater: 7, status: 'current' },
    { pausesInSummer: true, daysLater: 8, status: 'seasonalPause' },
    { pausesInSummer: false, daysLater: 8, status: 'noRecentData' },
    { pausesInSummer: true, daysLater: 180, status: 'noRecentData' },
    { pausesInSummer: true, daysLater: 400, status: 'noRecentData' },
  ])(
    'is $status after $daysLater days when pausesInSummer is $pausesInSummer',
    async ({ pausesInSummer, daysLater, status }) => {
      const feed = await createTestFeed([
        describeSource('official', [{ pausesInSummer }]),
      ]);
      await feed.publishScores(LAST_SPRING_WEEK, { official: 5 });
      feed.setClock(LAST_SPRING_WEEK, daysLater);
      expect((await feed.readRegion()).region.coverage.flu.status).toBe(status);
    },
  );
});
