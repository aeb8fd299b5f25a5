import { beforeEach, describe, expect, it } from 'vitest';
import { createTestFeed } from './testFeed';

let feed;

beforeEach(async () => {
  feed = await createTestFeed();
});

describe('inputs that arrive on different days', () => {
  const publishOneLowerWeek = async () => {
    await feed.publishScores(0, { official: 60, underreport: 60 });
    await feed.publishScores(1, { official: 35, underreport: 60 });
  };

  it('does not count a carried-forward figure as a second lower week', async () => {
    await publishOneLowerWeek();
    const { newest } = await feed.publishScores(2, { underreport: 60 });
    expect(newest).toMatchObject({
      officialScore: 35,
      baseLevel: 'moderate',
      confirmedLevel: 'high',
      weeksBelow: 1,
    });
  });

  it('confirms the drop once the awaited figure is lower too', async () => {
    await publishOneLowerWeek();
    await feed.publishScores(2, { underreport: 60 });
    const { changes } = await feed.publishScores(2, { official: 30 }, 2);
    expect(changes).toMatchObject([{ toLevel: 'moderate' }]);
  });

  it('records nothing when the awaited figure is high again', async () => {
    await publishOneLowerWeek();
    await feed.publishScores(2, { underreport: 45 });
    const { newest, changes } = await feed.publishScores(
      2,
      { official: 60 },
      2,
    );
    expect(newest).toMatchObject({ confirmedLevel: 'high', weeksBelow: 0 });
    expect(changes).toEqual([]);
  });

  it('does not wait for a figure that is too light to undo the drop', async () => {
    await feed.publishScores(0, { official: 60, underreport: 60 });
    await feed.publishScores(1, { official: 40, underreport: 40 });
    const { changes } = await feed.publishScores(2, { official: 38 });
    expect(changes).toMatchObject([{ toLevel: 'moderate' }]);
  });

  it('keeps a rise when a later figure lowers the same week', async () => {
    await feed.publishScores(0, { official: 45, underreport: 45 });
    await feed.publishScores(1, { official: 56 });
    const { newest, changes } = await feed.publishScores(
      1,
      { underreport: 20 },
      2,
    );
    expect(newest).toMatchObject({
      baseScore: 46,
      confirmedLevel: 'high',
      weeksBelow: 1,
    });
    expect(changes).toHaveLength(1);
  });
});

describe('a first import', () => {
  const SCORES = {
    official: [10, 60, 30, 20, 70, 40],
    wastewater: [20, 90, 80, 10, 30],
    underreport: [5, 20, 95, 60, 10, 100],
  };

  const importInGroups = async groups => {
    const ownFeed = await createTestFeed();
    for (const kinds of groups) {
      for (const kind of kinds) {
        SCORES[kind].forEach((score, week) =>
          ownFeed.addScores(week, { [kind]: score }),
        );
      }
      await ownFeed.runImport(5);
    }
    return ownFeed.readRegion();
  };

  it('records no change', async () => {
    const { changes } = await importInGroups([['official'], ['underreport']]);
    expect(changes).toEqual([]);
  });

  it.each([
    ['official', 'wastewater', 'underreport'],
    ['underreport', 'wastewater', 'official'],
    ['official', 'underreport', 'wastewater'],
  ])('gives the same history in the order %s, %s, %s', async (...kinds) => {
    expect(await importInGroups(kinds.map(kind => [kind]))).toEqual(
      await importInGroups([kinds]),
    );
  });
});
