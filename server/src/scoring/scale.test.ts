import { PATHOGENS } from '@tidemark/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { scoreSeries, toWeekIndex } from '../../test/scoring/fixtures';

const scoreLastWeek = (values, description = {}) =>
  scoreSeries(values, { fallbackScale: undefined, ...description }).get(
    toWeekIndex(values.length - 1),
  );

const repeatValue = (value, count) => Array(count).fill(value);
const listIntegers = count => [...Array(count).keys()];

const valueArbitrary = fc.nat(5000);
const historyArbitrary = fc.array(fc.option(valueArbitrary), {
  minLength: 60,
  maxLength: 200,
  size: 'max',
});
const descriptionArbitrary = fc.record({
  pathogen: fc.constantFrom(...PATHOGENS),
  role: fc.constantFrom('official', 'wastewater'),
  unit: fc.constantFrom('cases', 'admissions'),
  fallbackScale: fc.constant({ lo: 10, hi: 500 }),
});

describe('scoreFigures', () => {
  it.each([
    [30.92, 26.214, 57.8],
    [16.47, 27.68, 33],
    [0, 27.68, 0],
    [500, 27.68, 100],
  ])(
    'scores incidence %d against a usual high of %d as %d',
    (value, hi, expected) => {
      const fallbackScale = { lo: 0.113, hi };
      expect(scoreLastWeek([value], { fallbackScale }).score).toBe(expected);
    },
  );

  it.each([
    [45, 25],
    [55, 37.5],
    [65, 50],
    [120, 75],
  ])(
    'scores flu admissions at %d percent of the usual high as %d',
    (value, expected) => {
      const description = {
        unit: 'admissions',
        fallbackScale: { lo: 0, hi: 100 },
      };
      expect(scoreLastWeek([value], description).score).toBe(expected);
    },
  );

  it('takes the 10th and 90th percentile of the 104 earlier weeks', () => {
    const { scale } = scoreLastWeek([
      ...repeatValue(9999, 20),
      ...listIntegers(104),
      5000,
    ]);
    expect(scale).toEqual({
      lo: expect.closeTo(10.3),
      hi: expect.closeTo(92.7),
    });
  });

  it('takes the 95th percentile of 156 weeks for wastewater', () => {
    const values = [...repeatValue(9999, 20), ...listIntegers(156), 5000];
    expect(scoreLastWeek(values, { role: 'wastewater' }).scale.hi).toBeCloseTo(
      147.25,
    );
  });

  it.each([
    ['a history of 51 weeks', listIntegers(51)],
    ['25 values', [...listIntegers(25), ...repeatValue(null, 40)]],
    ['a constant history', repeatValue(3, 60)],
  ])('gives no score with %s', (_, history) => {
    expect(scoreLastWeek([...history, 10])).toBeUndefined();
  });

  it('uses the fallback scale until 52 weeks are stored', () => {
    const scored = scoreSeries(listIntegers(53));
    expect(scored.get(toWeekIndex(51)).scale.hi).toBe(100);
    expect(scored.get(toWeekIndex(52)).scale.hi).toBeCloseTo(45.9);
  });

  it('applies the floor of 20 to counts and not to rates', () => {
    const values = listIntegers(60).map(week => week % 20);
    expect(scoreLastWeek(values, { unit: 'cases' })).toBeUndefined();
    expect(scoreLastWeek(values, { unit: 'casesPer100k' })).toBeDefined();
  });

  it('measures the two-week change above a score of 100 too', () => {
    expect(scoreSeries([450, 0, 540]).get(toWeekIndex(2)).change).toBeCloseTo(
      25,
    );
  });

  it('never lets a later week change an earlier score', () => {
    fc.assert(
      fc.property(
        historyArbitrary,
        descriptionArbitrary,
        (history, description) => {
          const listScores = values =>
            [...scoreSeries(values, description).values()].map(
              ({ score }) => score,
            );
          const earlier = listScores(history.slice(0, -5));
          expect(listScores(history).slice(0, earlier.length)).toEqual(earlier);
        },
      ),
    );
  });

  it('never gives a higher value a lower score', () => {
    fc.assert(
      fc.property(
        historyArbitrary,
        descriptionArbitrary,
        valueArbitrary,
        valueArbitrary,
        (history, description, value, increase) => {
          const getScore = last =>
            scoreLastWeek([...history, last], description).score;
          expect(getScore(value + increase)).toBeGreaterThanOrEqual(
            getScore(value),
          );
        },
      ),
    );
  });
});
