import { describe, expect, it } from 'vitest';
import {
  createSeries,
  getPeriodEnd,
  toWeekIndex,
} from '../../test/scoring/fixtures';
import { buildFigures, estimateUnreported } from './figures';

const poolLastWeek = (...weeks) => {
  const points = weeks.map(
    week => week && { value: week[0], testCount: week[1] },
  );
  return buildFigures(createSeries(points)).find(
    figure => figure.weekIndex === toWeekIndex(weeks.length - 1),
  );
};

describe('buildFigures', () => {
  it('does not pool a week with 100 tests', () => {
    expect(poolLastWeek([90, 500], [10, 100])).toMatchObject({
      value: 10,
      pooledWeekCount: 1,
    });
  });

  it('pools earlier weeks by their tests until there are 100', () => {
    expect(poolLastWeek([90, 500], [20, 75], [40, 25])).toMatchObject({
      value: 25,
      pooledWeekCount: 2,
    });
  });

  it('pools nothing from more than two weeks earlier', () => {
    expect(poolLastWeek([90, 500], [20, 20], null, [40, 20]).value).toBe(30);
  });

  it('has no figure under 30 pooled tests', () => {
    expect(poolLastWeek([50, 10], [50, 10], [50, 9])).toBeUndefined();
  });

  it('has no figure for a week without tests', () => {
    expect(poolLastWeek([50, 500], [0, 0])).toBeUndefined();
  });

  it('omits the weeks before historyStart', () => {
    const series = createSeries([1, 2, 3], { historyStart: getPeriodEnd(1) });
    expect(buildFigures(series)).toMatchObject([{ value: 2 }, { value: 3 }]);
  });

  it.each([
    ['casesPer100k', 0],
    ['admissions', 1],
  ])(
    'keeps, of COVID %s from the time of mass testing, %d figures',
    (unit, expected) => {
      const series = createSeries([{ periodEnd: '2023-06-25', value: 9 }], {
        pathogen: 'covid',
        unit,
      });
      expect(buildFigures(series)).toHaveLength(expected);
    },
  );
});

describe('estimateUnreported', () => {
  it('multiplies only the weeks that both series have', () => {
    expect(
      estimateUnreported(
        createSeries([500, 2000, null]),
        createSeries([null, 25, 30]),
      ),
    ).toMatchObject([{ periodEnd: getPeriodEnd(1), value: 500 }]);
  });

  it('is published when its later factor is', () => {
    const positivities = createSeries([
      { value: 25, publishedOn: '2026-10-12' },
    ]);
    const [estimate] = estimateUnreported(createSeries([2000]), positivities);
    expect(estimate.publishedOn).toBe('2026-10-12');
  });
});
