import { addWeeks } from '@tidemark/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findCollapses } from './collapse';

const buildPoints = (values: number[], firstWeek = 0) =>
  values.map((value, index) => ({
    periodEnd: addWeeks('2025-01-05', firstWeek + index),
    value,
  }));

const buildSeries = (values: number[], overrides = {}) => ({
  regionId: 'DE',
  metric: 'flu',
  unit: 'cases',
  observations: buildPoints(values),
  ...overrides,
});

const buildPlateau = (value: number) => Array(30).fill(value);

test("a source's only series collapses alone", () => {
  expect(
    findCollapses([buildSeries([...buildPlateau(60), 0])], new Map()),
  ).toHaveLength(1);
});

test('one metric collapses while another is sound', () => {
  const release = [
    buildSeries([...buildPlateau(60), 61]),
    buildSeries([...buildPlateau(60), 0], { metric: 'rsv' }),
  ];
  expect(findCollapses(release, new Map())).toMatchObject([{ metric: 'rsv' }]);
});

test('a release of one week is compared with the stored weeks', () => {
  const release = [buildSeries([], { observations: buildPoints([0], 30) })];
  const stored = new Map([['DE flu', buildPoints(buildPlateau(60))]]);
  expect(findCollapses(release, stored)).toHaveLength(1);
});

test('a zero after a summer break is no collapse', () => {
  const release = [buildSeries([], { observations: buildPoints([0], 50) })];
  const stored = new Map([['DE flu', buildPoints(buildPlateau(60))]]);
  expect(findCollapses(release, stored)).toEqual([]);
});

test('a few cases that fall to none are no collapse', () => {
  expect(
    findCollapses([buildSeries([...buildPlateau(6), 0])], new Map()),
  ).toEqual([]);
});

test('a wave that decays to 0 is never a collapse', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 100_000 }),
      fc.double({ min: 0.1, max: 0.9, noNaN: true }),
      (peak, weeklyFactor) => {
        const decay = Array.from({ length: 150 }, (_, week) =>
          Math.round(peak * weeklyFactor ** week),
        );
        expect(
          findCollapses(
            [buildSeries([...buildPlateau(peak), ...decay])],
            new Map(),
          ),
        ).toEqual([]);
      },
    ),
  );
});
