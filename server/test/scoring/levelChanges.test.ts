import { levelChangeSchema } from '@tidemark/core/schemas';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestFeed } from './testFeed';

let feed;

beforeEach(async () => {
  feed = await createTestFeed();
});

const publishOfficialScores = async (scores, firstWeek = 0) => {
  for (const [index, official] of scores.entries()) {
    await feed.publishScores(firstWeek + index, { official });
  }
  return feed.readRegion();
};

describe('acceptance checks', () => {
  it('3: renormalises the weights when wastewater is missing', async () => {
    const { newest } = await feed.publishScores(0, {
      official: 60,
      underreport: 40,
    });
    expect(newest).toMatchObject({
      wastewaterScore: null,
      baseScore: 54,
      baseLevel: 'high',
    });
  });

  it('4: confirms a rise at once, with one change', async () => {
    const { newest, changes } = await publishOfficialScores([40, 55]);
    expect(newest.confirmedLevel).toBe('high');
    expect(levelChangeSchema.array().parse(changes)).toEqual([
      {
        id: 'DE:flu:2026-10-11:high',
        regionId: 'DE',
        pathogen: 'flu',
        date: '2026-10-11',
        fromLevel: 'moderate',
        toLevel: 'high',
        confirmedAt: newest.updatedAt,
      },
    ]);
  });

  it('5: holds the level after one lower week', async () => {
    const { newest, changes } = await publishOfficialScores([60, 40]);
    expect(newest).toMatchObject({ confirmedLevel: 'high', weeksBelow: 1 });
    expect(changes).toEqual([]);
  });

  it('6: confirms the drop in the second lower week', async () => {
    const { newest, changes } = await publishOfficialScores([60, 40, 38]);
    expect(newest.confirmedLevel).toBe('moderate');
    expect(changes).toMatchObject([{ fromLevel: 'high', toLevel: 'moderate' }]);
  });
});

describe('counting data weeks', () => {
  it('counts week 53 and week 1 as consecutive', async () => {
    const { snapshots } = await publishOfficialScores([60, 40, 38], 12);
    expect(snapshots).toMatchObject([
      { date: '2026-12-27', confirmedLevel: 'high' },
      { date: '2027-01-03', confirmedLevel: 'high' },
      { date: '2027-01-10', confirmedLevel: 'moderate' },
    ]);
  });

  it('moves neither weeksBelow nor source dates when a release is read daily', async () => {
    await publishOfficialScores([60, 40]);
    for (let dayOffset = 1; dayOffset <= 7; dayOffset++) {
      await feed.runImport(1, dayOffset);
    }
    expect((await feed.readRegion()).newest).toMatchObject({
      weeksBelow: 1,
      sourceDates: { official: '2026-10-15' },
    });
  });

  it('restarts the count after a missing week', async () => {
    await publishOfficialScores([60, 40]);
    const { newest } = await feed.publishScores(3, { official: 38 });
    expect(newest).toMatchObject({ confirmedLevel: 'high', weeksBelow: 1 });
  });

  it('records no drop when nothing is published for three weeks', async () => {
    await publishOfficialScores([60]);
    await feed.runImport(3);
    const { newest, changes } = await feed.readRegion();
    expect(newest.confirmedLevel).toBe('high');
    expect(changes).toEqual([]);
  });

  it('records only the net change when several weeks arrive at once', async () => {
    await publishOfficialScores([10]);
    [30, 80, 60, 55].forEach((official, index) =>
      feed.addScores(index + 1, { official }),
    );
    await feed.runImport(4);
    expect((await feed.readRegion()).changes).toMatchObject([
      { fromLevel: 'low', toLevel: 'high' },
    ]);
  });

  it('announces a rise that arrived expired only with the next current figure', async () => {
    await publishOfficialScores([10]);
    const expired = await feed.publishScores(1, { official: 60 }, 28);
    const current = await feed.publishScores(6, { official: 62 });
    expect(expired.changes).toEqual([]);
    expect(current.changes).toMatchObject([
      { fromLevel: 'low', toLevel: 'high' },
    ]);
  });
});

describe('revisions', () => {
  it('rescores an earlier week but keeps its confirmed level', async () => {
    await publishOfficialScores([30, 35, 40]);
    const { snapshots, changes } = await feed.publishScores(
      1,
      { official: 80 },
      9,
    );
    expect(snapshots[1]).toMatchObject({
      baseScore: 80,
      confirmationScore: 35,
      confirmedLevel: 'moderate',
    });
    expect(changes).toEqual([]);
  });

  it('confirms a rise when the newest week is revised upwards', async () => {
    await publishOfficialScores([30, 45]);
    const { changes } = await feed.publishScores(1, { official: 55 }, 2);
    expect(changes).toMatchObject([{ toLevel: 'high' }]);
  });
});

describe('an expired input', () => {
  it('confirms no rise', async () => {
    await feed.publishScores(0, {
      official: 80,
      wastewater: 10,
      underreport: 80,
    });
    await feed.publishScores(1, { official: 80, underreport: 80 });
    const { newest, changes } = await feed.publishScores(2, {
      official: 80,
      underreport: 80,
    });
    expect(newest).toMatchObject({
      wastewaterScore: null,
      baseScore: 80,
      confirmationScore: 59,
      confirmedLevel: 'high',
    });
    expect(changes).toEqual([]);
  });

  it('confirms no drop', async () => {
    await feed.publishScores(0, { official: 40, wastewater: 90 });
    const { newest, changes } = await publishOfficialScores(
      [40, 40, 40, 40],
      1,
    );
    expect(newest).toMatchObject({ baseScore: 40, confirmedLevel: 'high' });
    expect(changes).toEqual([]);
  });

  it('does not hold back a rise in the remaining input', async () => {
    await feed.publishScores(0, { official: 30, wastewater: 30 });
    const { changes } = await publishOfficialScores([30, 30, 55], 1);
    expect(changes).toMatchObject([{ toLevel: 'high' }]);
  });

  it('stops holding the level after eight weeks', async () => {
    await feed.publishScores(0, { official: 60, wastewater: 10 });
    const { changes } = await publishOfficialScores(Array(9).fill(60), 1);
    expect(changes).toMatchObject([{ toLevel: 'high', date: '2026-12-06' }]);
  });
});
