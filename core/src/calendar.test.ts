import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  addDays,
  getIsoWeek,
  getIsoWeekEnd,
  getSnapshotDate,
  getWeekEnd,
} from './calendar';

describe('ISO weeks', () => {
  it.each([
    ['2027-01-01', { year: 2026, week: 53 }],
    ['2027-01-04', { year: 2027, week: 1 }],
  ])('puts %s in %o', (date, expectedWeek) => {
    expect(getIsoWeek(date)).toEqual(expectedWeek);
  });

  it('rejects week 53 of a 52-week year', () => {
    expect(getIsoWeekEnd({ year: 2025, week: 53 })).toBeNull();
  });

  it('ends the week of any date on the Sunday that getWeekEnd returns', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 9000 }), offset => {
        const date = addDays('2015-01-01', offset);
        expect(getIsoWeekEnd(getIsoWeek(date))).toBe(getWeekEnd(date));
      }),
    );
  });
});

describe('getSnapshotDate', () => {
  it.each([
    ['Sunday', '2026-01-18', '2026-01-18'],
    ['Saturday', '2026-01-17', '2026-01-18'],
    ['Thursday', '2026-01-15', '2026-01-18'],
    ['Wednesday', '2026-01-14', '2026-01-11'],
  ])('maps a period ending on %s %s to %s', (_weekday, periodEnd, expected) => {
    expect(getSnapshotDate(periodEnd)).toBe(expected);
  });
});
