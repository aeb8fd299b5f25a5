import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { computeBaseScore, computeEffectiveWeights } from './baseScore';
import { getLevel } from './levels';

const inputScore = fc.option(
  fc.integer({ min: 0, max: 1000 }).map(tenths => tenths / 10),
);
const nonEmptyScores = fc
  .record({
    official: inputScore,
    wastewater: inputScore,
    underreport: inputScore,
  })
  .filter(scores => Object.values(scores).some(score => score !== null));

describe('computeBaseScore', () => {
  it('renormalises the weights when wastewater is missing', () => {
    expect(
      computeBaseScore({ official: 60, wastewater: null, underreport: 40 }),
    ).toBe(54);
  });

  it('rounds an exact 49.5 up to High', () => {
    const score = computeBaseScore({
      official: 31,
      wastewater: 62,
      underreport: 77,
    });
    expect([score, getLevel(score)]).toEqual([50, 'high']);
  });

  it('returns null when every input is missing', () => {
    expect(
      computeBaseScore({ official: null, wastewater: null, underreport: null }),
    ).toBeNull();
  });

  it('counts a score of 0 as present', () => {
    expect(
      computeBaseScore({ official: 0, wastewater: 80, underreport: null }),
    ).toBe(30);
  });

  it('stays between the lowest and the highest input', () => {
    fc.assert(
      fc.property(nonEmptyScores, scores => {
        const present = Object.values(scores).filter(score => score !== null);
        const baseScore = computeBaseScore(scores);
        expect(baseScore).toBeGreaterThanOrEqual(
          Math.round(Math.min(...present)),
        );
        expect(baseScore).toBeLessThanOrEqual(Math.round(Math.max(...present)));
      }),
    );
  });
});

describe('computeEffectiveWeights', () => {
  it('sums to 1 when any input is present', () => {
    fc.assert(
      fc.property(nonEmptyScores, scores => {
        const { official, wastewater, underreport } =
          computeEffectiveWeights(scores);
        expect(official + wastewater + underreport).toBeCloseTo(1);
      }),
    );
  });
});
