import { describe, expect, it } from 'vitest';
import {
  createInputs,
  scoreSeries,
  toWeekIndex,
} from '../../test/scoring/fixtures';
import { blendWeek } from './blend';

const blendLastWeek = (scoresByKind, description?) => {
  const lastWeek =
    Math.max(...Object.values(scoresByKind).map(scores => scores.length)) - 1;
  return blendWeek(
    createInputs(scoresByKind, description),
    toWeekIndex(lastWeek),
  )?.blend;
};

describe('carrying forward', () => {
  // The official figure of week 2 is published on 2026-10-22.
  it.each([
    ['7 days', '2026-10-15', 50],
    ['8 days', '2026-10-14', null],
  ])(
    'gives a figure published %s earlier, on %s, the score %s',
    (_, publishedOn, expected) => {
      const inputs = {
        ...createInputs({ official: [10, 10, 10] }),
        underreport: scoreSeries([{ value: 90, publishedOn }]),
      };
      expect(blendWeek(inputs, toWeekIndex(2)).blend.scores.underreport).toBe(
        expected,
      );
    },
  );

  it('drops a newly published figure whose week ended 22 days earlier', () => {
    const inputs = {
      ...createInputs({ official: [10, 10, 10] }),
      underreport: scoreSeries([{ value: 90, publishedOn: '2026-10-26' }]),
    };
    expect(
      blendWeek(inputs, toWeekIndex(2)).blend.scores.underreport,
    ).toBeNull();
  });
});

describe('trend', () => {
  const FALL_IN_WEEK_52 = [...Array(12).fill(40), 25];

  it.each([
    [[20, 90, 26], 'up'],
    [[20, 90, 24], 'steady'],
    [[20, 0, 14], 'down'],
    [[null, 20, 60], null],
  ])('of the scores %j is %s', (official, expected) => {
    expect(blendLastWeek({ official }).trend).toBe(expected);
  });

  it('weights the inputs', () => {
    expect(
      blendLastWeek({ official: [20, 20, 35], underreport: [35, 35, 20] })
        .trend,
    ).toBe('up');
  });

  it('is not down when counts fall in a holiday week', () => {
    expect(blendLastWeek({ official: FALL_IN_WEEK_52 }).trend).toBe('steady');
  });

  it('is down when positivity falls in a holiday week', () => {
    expect(
      blendLastWeek(
        { official: FALL_IN_WEEK_52 },
        { unit: 'positivityPercent' },
      ).trend,
    ).toBe('down');
  });
});

describe('early signal', () => {
  it.each([
    [
      'climbed twice while official stayed Low',
      [5, 8, 16, 24],
      [5, 5, 8, 12],
      true,
    ],
    ['climbed once', [16, 16, 16, 24], [5, 5, 8, 12], false],
    ['climbed twice, first to 12', [1, 2, 12, 18], [5, 5, 8, 12], true],
    ['climbed twice, first to 11', [1, 2, 11, 18], [5, 5, 8, 12], false],
    ['climbed soon after a wave', [5, 8, 16, 24], [30, 20, 8, 12], false],
    [
      'climbed while official had a gap',
      [5, 8, 16, 24],
      [5, null, 8, 12],
      false,
    ],
  ])('when wastewater %s', (_, wastewater, official, expected) => {
    expect(blendLastWeek({ official, wastewater }).hasEarlySignal).toBe(
      expected,
    );
  });
});

describe('contradiction', () => {
  it('sets aside an input that scores under a tenth of both others', () => {
    expect(
      blendLastWeek({ official: [2], wastewater: [60], underreport: [40] }),
    ).toMatchObject({
      scores: { official: null },
      baseScore: 52,
    });
  });

  it.each([
    [
      'an eighth of both others',
      { official: [80], wastewater: [10], underreport: [80] },
      59,
    ],
    [
      'far below only one other',
      { official: [2], wastewater: [60], underreport: [15] },
      22,
    ],
    ['one of only two', { official: [2], wastewater: [60] }, 24],
    [
      'zero in a quiet week',
      { official: [0], wastewater: [8], underreport: [8] },
      4,
    ],
    [
      'far above both others',
      { official: [80], wastewater: [2], underreport: [2] },
      41,
    ],
  ])('keeps an input that is %s', (_, scores, baseScore) => {
    expect(blendLastWeek(scores).baseScore).toBe(baseScore);
  });

  it('keeps an input when the other two share a source', () => {
    const scores = { official: [2], wastewater: [60], underreport: [40] };
    expect(blendLastWeek(scores, { sourceId: 'shared' }).scores.official).toBe(
      2,
    );
  });

  it.each([
    [20, 0],
    [30, null],
  ])(
    'with both others at %d, gives wastewater at 0 the score %s',
    (score, expected) => {
      const scores = {
        official: [score],
        wastewater: [0],
        underreport: [score],
      };
      expect(blendLastWeek(scores).scores.wastewater).toBe(expected);
    },
  );

  it('has no score rather than a false Low while the others pause', () => {
    expect(
      blendLastWeek({
        official: [2, 2, 2],
        wastewater: [60],
        underreport: [40],
      }),
    ).toBeUndefined();
  });
});
