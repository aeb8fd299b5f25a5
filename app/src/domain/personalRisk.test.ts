import { compareLevels, getLevel } from '@tidemark/core';
import fc from 'fast-check';
import { buildSnapshots, TODAY } from '../../test/support/snapshots';
import { assessRisk } from './personalRisk';
import { AGE_BANDS, CONDITIONS, EMPTY_PROFILE } from './profile';

const anyProfile = fc.record({
  ageBand: fc.constantFrom(null, ...AGE_BANDS),
  conditions: fc.array(fc.constantFrom(...CONDITIONS)),
});
const anyScores = fc.array(fc.integer({ min: 0, max: 100 }), {
  minLength: 1,
  maxLength: 12,
});

const assessScores = (scores, profile, pathogen = 'flu', today = TODAY) =>
  assessRisk(
    buildSnapshots(scores, { pathogen }),
    { ...EMPTY_PROFILE, ...profile },
    pathogen,
    today,
  ).current;

describe('assessRisk', () => {
  it.each([
    [{ ageBand: '40-59' }, 'flu', 40],
    [{ ageBand: '60-74' }, 'flu', 50],
    [{ ageBand: '75+' }, 'covid', 55],
    [{ ageBand: '0-4' }, 'flu', 40],
    [{ ageBand: '0-4' }, 'rsv', 50],
    [{ conditions: ['heart', 'heart'] }, 'flu', 50],
    [{ conditions: ['heart', 'kidney', 'diabetes'] }, 'flu', 60],
    [
      { ageBand: '75+', conditions: ['heart', 'kidney', 'diabetes'] },
      'flu',
      75,
    ],
  ])(
    'turns base 40 with %j for %s into %d',
    (profile, pathogen, expectedScore) => {
      expect(assessScores([40], profile, pathogen).score).toBe(expectedScore);
    },
  );

  it.each([
    [[42, 36], 'high'],
    [[42, 36, 35], 'moderate'],
    [[42, 36, null, 35], 'high'],
  ])(
    'applies the two-week rule to the personal scores of %j',
    (scores, expectedLevel) => {
      expect(assessScores(scores, { ageBand: '60-74' }).level).toBe(
        expectedLevel,
      );
    },
  );

  it('keeps the score between the regional score and 100', () => {
    fc.assert(
      fc.property(anyScores, anyProfile, (scores, profile) => {
        const { score } = assessScores(scores, profile);
        expect(score).toBeGreaterThanOrEqual(scores.at(-1));
        expect(score).toBeLessThanOrEqual(100);
      }),
    );
  });

  it("never gives a level below the region's or the score's band", () => {
    fc.assert(
      fc.property(anyScores, anyProfile, (scores, profile) => {
        const { score, level, regionalLevel } = assessScores(scores, profile);
        expect(compareLevels(level, regionalLevel)).toBeGreaterThanOrEqual(0);
        expect(compareLevels(level, getLevel(score))).toBeGreaterThanOrEqual(0);
      }),
    );
  });

  it('never turns expired data into a score', () => {
    fc.assert(
      fc.property(anyScores, anyProfile, (scores, profile) => {
        expect(assessScores(scores, profile, 'flu', '2027-01-15')).toBeNull();
      }),
    );
  });

  it('does not depend on the order of the snapshots', () => {
    fc.assert(
      fc.property(anyScores, anyProfile, (scores, profile) => {
        const reversed = buildSnapshots(scores).reverse();
        expect(assessRisk(reversed, profile, 'flu', TODAY).current).toEqual(
          assessScores(scores, profile),
        );
      }),
    );
  });
});
