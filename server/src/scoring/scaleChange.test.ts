import { addDays, buildRecord, INPUT_KINDS } from '@tidemark/core';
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
    ['a rise in the first new week', HIGHER_HI, [55, 55], ['high']],
    ['no drop in the first new week', LOWER_HI, [45, 45], []],
    ['a drop in the second new week', LOWER_HI, [45, 45, 45], ['moderate']],
  ])('reports %s', (_, earlierHi, scores, expected) => {
    expect(upgradeAndPublish(earlierHi, scores).changedLevels).toEqual(
      expected,
    );
  });

  it('reports a rise when another input completes the stored week', () => {
    const stored = buildEarlierHistory({ official: [55] }, HIGHER_HI);
    expect(
      updateHistory({ official: [55], wastewater: [55] }, stored).change,
    ).toMatchObject({ toLevel: 'high' });
  });

  it('reports no change when the same figures are scored a second time', () => {
    const stored = buildEarlierHistory({ official: [55] }, HIGHER_HI);
    const { history } = updateHistory({ official: [55] }, stored);
    expect(updateHistory({ official: [55] }, history).change).toBeUndefined();
  });

  it('judges revisions again once a week is confirmed on the new scale', () => {
    const { history } = upgradeAndPublish(HIGHER_HI, [45, 45]);
    expect(updateHistory({ official: [45, 55] }, history).change).toMatchObject(
      { toLevel: 'high' },
    );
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
});
