import { getLevel, PATHOGENS } from '@tidemark/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { scoreSeries, toWeekIndex } from '../../test/scoring/fixtures';

const COVID_ADMISSIONS = { pathogen: 'covid', unit: 'admissions' };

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
  unit: fc.constantFrom('cases', 'admissions', 'positivityPercent'),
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
    [52.5, 37.5],
    [60, 50],
    [100, 75],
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
    ['rsv', 'positivityPercent', 75],
    ['rsv', 'casesPer100k', 90],
    ['flu', 'positivityPercent', 90],
  ])(
    'starts High for %s %s at %d percent of the usual high',
    (pathogen, unit, value) => {
      const fallbackScale = { lo: 0, hi: 100 };
      expect(
        scoreLastWeek([value], { pathogen, unit, fallbackScale }).score,
      ).toBe(50);
    },
  );

  it.each([
    ['flu', 70],
    ['rsv', 70],
    ['covid', 90],
  ])(
    'starts High for %s wastewater at %d percent of the usual high',
    (pathogen, value) => {
      const description = {
        pathogen,
        role: 'wastewater',
        fallbackScale: { lo: 0, hi: 100 },
      };
      expect(scoreLastWeek([value], description).score).toBe(50);
    },
  );

  it('takes the 98th percentile for flu admissions', () => {
    expect(
      scoreLastWeek(listIntegers(102), { unit: 'admissions' }).scale.hi,
    ).toBeCloseTo(98);
  });

  it('takes the 25th percentile and the mean of the ten highest weeks for COVID admissions', () => {
    expect(scoreLastWeek(listIntegers(102), COVID_ADMISSIONS).scale).toEqual({
      lo: 25,
      hi: 95.5,
    });
  });

  it('never lets low weeks lower the usual high of COVID admissions', () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: 100, max: 5000 }), {
          minLength: 10,
          maxLength: 40,
        }),
        fc.array(fc.nat(99), { maxLength: 60, size: 'max' }),
        (wave, lowWeeks) => {
          const getHi = laterWeeks =>
            scoreLastWeek(
              [...repeatValue(0, 52), ...wave, ...laterWeeks, 0],
              COVID_ADMISSIONS,
            ).scale.hi;
          expect(getHi(lowWeeks)).toBe(getHi([]));
        },
      ),
    );
  });

  it.each([
    [{ pathogen: 'flu', unit: 'admissions' }, 'high'],
    [{ pathogen: 'rsv', unit: 'admissions' }, 'high'],
    [{ pathogen: 'flu', role: 'wastewater' }, 'high'],
    [{ pathogen: 'covid', role: 'wastewater' }, 'moderate'],
  ])(
    'rates an ordinary wave after a sharp peak in %o as %s',
    (description, expected) => {
      const values = [
        ...repeatValue(1000, 6),
        ...repeatValue(450, 10),
        ...repeatValue(0, 84),
        450,
      ];
      expect(getLevel(scoreLastWeek(values, description).score)).toBe(expected);
    },
  );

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
