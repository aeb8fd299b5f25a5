import {
  addDays,
  buildRecord,
  compareLevels,
  getLevel,
  INPUT_KINDS,
} from '@tidemark/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createInputs,
  getPeriodEnd,
  LAG_DAYS,
} from '../../test/scoring/fixtures';
import { SCALE_VERSION } from './calibration';
import { updateSnapshotHistory } from './snapshotHistory';

/** The usual high on which `createInputs` gives exactly the scores it is passed. */
const CURRENT_HI = 100;
/** The figure that now scores 55 scored 48. */
const HIGHER_HI = 125;
/** The figure that now scores 45 scored 53. */
const LOWER_HI = 80;

const updateHistory = (scoresByKind, stored, hi = CURRENT_HI) => {
  const inputs = createInputs(scoresByKind, { fallbackScale: { lo: 0, hi } });
  return updateSnapshotHistory(
    buildRecord(INPUT_KINDS, kind => [inputs[kind]]),
    stored,
    addDays(getPeriodEnd(scoresByKind.official.length - 1), LAG_DAYS),
  );
};

const buildEarlierHistory = (scoresByKind, earlierHi) => ({
  ...updateHistory(scoresByKind, undefined, earlierHi).history,
  scaleVersion: SCALE_VERSION - 1,
});

/** Stores the first score on an earlier scale, then updates once for each other. */
const upgradeAndPublish = (earlierHi, [firstScore, ...laterScores]) => {
  const official = [firstScore];
  let history = buildEarlierHistory({ official }, earlierHi);
  const changedLevels = [];
  for (const score of laterScores) {
    official.push(score);
    const update = updateHistory({ official }, history);
    history = update.history;
    if (update.change) {
      changedLevels.push(update.change.toLevel);
    }
  }
  return { history, changedLevels };
};

const earlierHiArbitrary = fc.integer({ min: 40, max: 250 });
/** A shorter list makes that input a carried one. */
const weeklyScoresArbitrary = fc.array(fc.nat(100), {
  minLength: 3,
  maxLength: 4,
});

describe('after a change of scale', () => {
  it.each([
    ['no rise while the figures are flat', HIGHER_HI, [55, 55, 55, 55], []],
    ['no rise while the figures fall', HIGHER_HI, [55, 53, 51], []],
    ['the rise once the figures rise', HIGHER_HI, [55, 55, 56], ['high']],
    ['no drop while the figures are flat', LOWER_HI, [45, 45, 45, 45], []],
    ['the drop once the figures fall', LOWER_HI, [45, 44, 43], ['moderate']],
  ])('reports %s', (_, earlierHi, scores, expected) => {
    expect(upgradeAndPublish(earlierHi, scores).changedLevels).toEqual(
      expected,
    );
  });

  it('discards the change once a score has left its range', () => {
    expect(
      upgradeAndPublish(HIGHER_HI, [55, 40]).history.scaleChange,
    ).toBeNull();
  });

  it('reports a rise that a revision in the same import causes', () => {
    const stored = buildEarlierHistory({ official: [45] }, HIGHER_HI);
    expect(updateHistory({ official: [55] }, stored).change).toMatchObject({
      toLevel: 'high',
    });
  });

  it('completes no drop that the new scale contradicts', () => {
    const stored = buildEarlierHistory({ official: [70, 55] }, HIGHER_HI);
    const { history } = updateHistory({ official: [70, 55, 55] }, stored);
    expect(history.weeks.at(-1).confirmation).toMatchObject({
      confirmedLevel: 'high',
      weeksBelow: 0,
    });
  });

  it('reports no rise when an input expires', () => {
    const wastewater = [40];
    const stored = buildEarlierHistory(
      { official: [60], wastewater },
      HIGHER_HI,
    );
    expect(
      updateHistory({ official: [60, 60, 60, 60], wastewater }, stored).change,
    ).toBeUndefined();
  });

  it('never reports a change for the same figures', () => {
    fc.assert(
      fc.property(
        fc.record(
          buildRecord(INPUT_KINDS, () => weeklyScoresArbitrary),
          { requiredKeys: ['official'] },
        ),
        earlierHiArbitrary,
        (scoresByKind, earlierHi) => {
          const stored = buildEarlierHistory(scoresByKind, earlierHi);
          expect(updateHistory(scoresByKind, stored).change).toBeUndefined();
        },
      ),
    );
  });

  it('never confirms less than the level of a figure that rose', () => {
    fc.assert(
      fc.property(
        fc.nat(79),
        fc.integer({ min: 1, max: 21 }),
        earlierHiArbitrary,
        (score, increase, earlierHi) => {
          const { history } = upgradeAndPublish(earlierHi, [
            score,
            score + increase,
          ]);
          const { confirmedLevel } = history.weeks.at(-1).confirmation;
          expect(
            compareLevels(confirmedLevel, getLevel(score + increase)),
          ).toBeGreaterThanOrEqual(0);
        },
      ),
    );
  });
});
