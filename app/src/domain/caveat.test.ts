import { addDays } from '@tidemark/core';
import { buildSnapshots } from '../../test/support/snapshots';
import { findCaveat } from './caveat';
import { assessRisk } from './personalRisk';
import { EMPTY_PROFILE } from './profile';

describe('findCaveat', () => {
  it.each([
    [null, { official: 40, wastewater: 50 }, '2027-01-24', ['DE-BY']],
    ['singleInput', { official: 40 }, '2027-01-24', ['DE-BY']],
    ['disagreement', { official: 10, wastewater: 50 }, '2027-01-24', ['DE-BY']],
    ['holiday', { official: 40, wastewater: 50 }, '2027-01-03', ['DE-BY']],
    ['national', { official: 40, wastewater: 50 }, '2027-01-24', ['DE']],
  ])(
    'returns %s for %j in the week to %s from %j',
    (expected, scores, lastWeekEnd, area) => {
      const [snapshot] = buildSnapshots([scores], { lastWeekEnd });
      const snapshots = [
        { ...snapshot, inputs: { official: { area, periodEnd: lastWeekEnd } } },
      ];
      expect(
        findCaveat(
          assessRisk(snapshots, EMPTY_PROFILE, 'flu', addDays(lastWeekEnd, 5)),
        ),
      ).toBe(expected);
    },
  );
});
