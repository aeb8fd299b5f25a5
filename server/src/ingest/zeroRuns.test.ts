import { addWeeks } from '@tidemark/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findCollapses, findZeroRuns } from './zeroRuns';

const buildPoints = (values: number[], firstWeek = 0) =>
  values.map((value, index) => ({
    periodEnd: addWeeks('2025-01-05', firstWeek + index),
    value,
  }));

const buildSeries = (values: number[], overrides = {}) => ({
  regionId: 'DE',
  metric: 'flu',
  unit: 'cases',
  observations: buildPoints(values).map(point => ({
    ...point,
    metric: overrides.metric ?? 'flu',
  })),
  ...overrides,
});

const buildPlateau = (value: number) => Array(30).fill(value);

const findNewRuns = (values: number[], overrides?) =>
  findZeroRuns([buildSeries(values, overrides)], new Map());

const listCollapsedMetrics = release =>
  findCollapses(release, findZeroRuns(release, new Map())).map(
    ([run]) => run.zeros[0].metric,
  );

test("a source's only series collapses alone", () => {
  expect(listCollapsedMetrics([buildSeries([...buildPlateau(60), 0])])).toEqual(
    ['flu'],
  );
});

test('one metric collapses while another is sound', () => {
  const release = [
    buildSeries([...buildPlateau(60), 61]),
    buildSeries([...buildPlateau(60), 0], { metric: 'rsv' }),
  ];
  expect(listCollapsedMetrics(release)).toEqual(['rsv']);
});

test('two of three series at 0 are no collapse', () => {
  const release = [0, 0, 61].map(value =>
    buildSeries([...buildPlateau(60), value]),
  );
  expect(listCollapsedMetrics(release)).toEqual([]);
});

test('a short history is compared with its fallback scale', () => {
  const fallbackScale = { lo: 1, hi: 80 };
  expect(findNewRuns([40, 60, 0], { fallbackScale })).toHaveLength(1);
});

test('a zero after a lone spike is real', () => {
  expect(findNewRuns([...buildPlateau(0), 33, 0])).toEqual([]);
});

test.each([
  [20, 0],
  [200, 1],
])(
  'no positive in %i tests after 10 percent makes %i runs',
  (testCount, expectedCount) => {
    const observations = buildPoints([...buildPlateau(10), 0]).map(point => ({
      ...point,
      testCount: point.value > 0 ? 60 : testCount,
    }));
    expect(findNewRuns([], { observations })).toHaveLength(expectedCount);
  },
);

test('a release of one week is compared with the stored weeks', () => {
  const release = [buildSeries([], { observations: buildPoints([0], 30) })];
  const stored = new Map([['DE flu', buildPoints(buildPlateau(60))]]);
  expect(findZeroRuns(release, stored)).toHaveLength(1);
});

test('a zero after a summer break is real', () => {
  const release = [buildSeries([], { observations: buildPoints([0], 50) })];
  const stored = new Map([['DE flu', buildPoints(buildPlateau(60))]]);
  expect(findZeroRuns(release, stored)).toEqual([]);
});

test('a fall from a few cases to none is real', () => {
  expect(findNewRuns([...buildPlateau(6), 0])).toEqual([]);
});

test('a wave that decays to 0 has only real zeros', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 100_000 }),
      fc.double({ min: 0.1, max: 0.9, noNaN: true }),
      (peak, weeklyFactor) => {
        const decay = Array.from({ length: 150 }, (_, week) =>
          Math.round(peak * weeklyFactor ** week),
        );
        expect(findNewRuns([...buildPlateau(peak), ...decay])).toEqual([]);
      },
    ),
  );
});
