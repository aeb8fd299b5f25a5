import { buildSnapshots, TODAY } from '../../test/support/snapshots';
import { assessRisk } from './personalRisk';
import { EMPTY_PROFILE } from './profile';
import { buildScoreHistory, compareWithPreviousYear } from './scoreHistory';

const buildHistory = (scores, weekCount, options = {}) => {
  const snapshots = buildSnapshots(scores, options);
  return buildScoreHistory(
    assessRisk(snapshots.slice(-12), EMPTY_PROFILE, 'flu', TODAY),
    snapshots,
    weekCount,
  );
};

describe('buildScoreHistory', () => {
  it('joins W52, W53 and W01 without a gap', () => {
    const history = buildHistory([55, 40, 38], 3, {
      lastWeekEnd: '2027-01-10',
    });
    expect(history.map(week => [week.weekEnd, week.score])).toEqual([
      ['2026-12-27', 55],
      ['2027-01-03', 40],
      ['2027-01-10', 38],
    ]);
  });

  it('gives a missing week null, not 0', () => {
    expect(buildHistory([30, null, 0], 4).map(week => week.score)).toEqual([
      null,
      30,
      null,
      0,
    ]);
  });
});

describe('compareWithPreviousYear', () => {
  it.each([
    [30, 'higher'],
    [31, 'similar'],
    [50, 'lower'],
    [null, 'unknown'],
  ])(
    'compares 40 with %s from 52 weeks earlier as %s',
    (previousScore, expected) => {
      const [week] = buildHistory([previousScore, ...Array(51).fill(0), 40], 1);
      expect(compareWithPreviousYear(week)).toBe(expected);
    },
  );
});
