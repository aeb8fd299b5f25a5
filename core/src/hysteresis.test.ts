import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addWeeks } from './calendar';
import { applyHysteresis } from './hysteresis';
import { compareLevels, getLevel } from './levels';

/** One state per non-null score, for consecutive weeks from 2026-W52. */
const computeStates = scores => {
  const states = [];
  scores.forEach((score, index) => {
    if (score !== null) {
      states.push(
        applyHysteresis(
          states.at(-1),
          addWeeks('2026-12-27', index),
          getLevel(score),
        ),
      );
    }
  });
  return states;
};

const weeklyScores = fc.array(fc.integer({ min: 0, max: 100 }), {
  minLength: 3,
});

describe('applyHysteresis', () => {
  it.each([
    ['confirms a rise at once', [30, 55], 'high', 0],
    ['holds the level after one lower week', [55, 40], 'high', 1],
    ['confirms a drop in the second lower week', [55, 40, 38], 'moderate', 0],
    ["confirms the second week's level", [80, 10, 55], 'high', 0],
    ['resets weeksBelow at the confirmed level', [55, 40, 60], 'high', 0],
    ['restarts weeksBelow after a missing week', [55, 40, null, 38], 'high', 1],
  ])('%s', (_name, scores, confirmedLevel, weeksBelow) => {
    expect(computeStates(scores).at(-1)).toMatchObject({
      confirmedLevel,
      weeksBelow,
    });
  });

  it('counts W53 and W01 as consecutive weeks', () => {
    expect(computeStates([55, 40, 38]).at(-1)).toEqual({
      date: '2027-01-10',
      confirmedLevel: 'moderate',
      weeksBelow: 0,
    });
  });

  it("never confirms a level below the week's own", () => {
    fc.assert(
      fc.property(weeklyScores, scores => {
        const { confirmedLevel } = computeStates(scores).at(-1);
        expect(
          compareLevels(confirmedLevel, getLevel(scores.at(-1))),
        ).toBeGreaterThanOrEqual(0);
      }),
    );
  });

  it('never drops in two consecutive weeks', () => {
    fc.assert(
      fc.property(weeklyScores, scores => {
        const [first, second, third] = computeStates(scores)
          .slice(-3)
          .map(state => state.confirmedLevel);
        expect(
          compareLevels(second, first) < 0 && compareLevels(third, second) < 0,
        ).toBe(false);
      }),
    );
  });
});
