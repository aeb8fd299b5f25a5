import fc from 'fast-check';
import { expect, test } from 'vitest';
import { groupIntoSeries } from './releaseSeries';

const source = {
  series: ['DE', 'FR'].map(regionId => ({
    regionId,
    metric: 'flu',
    unit: 'positivityPercent',
  })),
};

const observationsArbitrary = fc.array(
  fc.record({
    regionId: fc.constantFrom('DE', 'FR', 'XX'),
    metric: fc.constant('flu'),
    periodEnd: fc.constantFrom('2026-01-11', '2026-01-18', '2026-02-30', ''),
    value: fc.constantFrom(0, 12.5, 100, 100.1, -1, NaN, Infinity),
  }),
  { maxLength: 30 },
);

const groupRows = observations =>
  groupIntoSeries(source, observations, '2026-03-06', () => {});

test('the result does not depend on the order of the rows', () => {
  fc.assert(
    fc.property(observationsArbitrary, observations => {
      expect(groupRows(observations.toReversed())).toEqual(
        groupRows(observations),
      );
    }),
  );
});

test('a repeated row counts once', () => {
  fc.assert(
    fc.property(observationsArbitrary, observations => {
      expect(groupRows([...observations, ...observations])).toEqual(
        groupRows(observations),
      );
    }),
  );
});

test('only a percentage from 0 to 100 is kept', () => {
  fc.assert(
    fc.property(observationsArbitrary, observations => {
      const values = groupRows(observations).flatMap(series =>
        series.observations.map(row => row.value),
      );
      expect([0, 12.5, 100]).toEqual(expect.arrayContaining(values));
    }),
  );
});
