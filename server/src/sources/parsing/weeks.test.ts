import { addDays, getIsoWeek, getWeekEnd } from '@tidemark/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { InvalidRowError } from './row';
import {
  createWeekEndParser,
  createWeekStartParser,
  MONDAY,
  parseDateAsMmwrWeek,
  parseDayFirstDate,
  parseIsoDate,
  parseIsoWeek,
  parseMmwrWeek,
  SATURDAY,
} from './weeks';

const parseSaturday = createWeekEndParser(SATURDAY);
const parseMonday = createWeekStartParser(MONDAY);

it.each([
  ['2026-w53', '2027-01-03', parseIsoWeek],
  ['2027-s01', '2027-01-10', parseIsoWeek],
  ['2027-01-02t00:00:00.000', '2027-01-02', parseSaturday],
  ['2024-12-30', '2025-01-05', parseMonday],
  ['02/08/2026', '2026-08-02', parseDayFirstDate],
  ['2026-01-18', '2026-01-24', parseDateAsMmwrWeek],
  ['2025-53', '2026-01-03', parseMmwrWeek],
  ['2026-1', '2026-01-10', parseMmwrWeek],
])('parses %s as %s', (text, expected, parseDate) => {
  expect(parseDate(text)).toBe(expected);
});

it.each([
  ['2025-w53', parseIsoWeek],
  ['2026-w00', parseIsoWeek],
  ['', parseIsoWeek],
  ['2026-02-30', parseIsoDate],
  ['01/02/2026', parseIsoDate],
  ['2027-01-03', parseSaturday],
  ['2027-01-03', parseMonday],
  ['2026-53', parseMmwrWeek],
  ['2026-0', parseMmwrWeek],
])('rejects "%s"', (text, parseDate) => {
  expect(() => parseDate(text)).toThrow(InvalidRowError);
});

it('parses the ISO week of any date as the Sunday on or after it', () => {
  fc.assert(
    fc.property(fc.nat(7000), dayCount => {
      const date = addDays('2020-01-01', dayCount);
      const { year, week } = getIsoWeek(date);

      expect(parseIsoWeek(`${year}-w${String(week).padStart(2, '0')}`)).toBe(
        getWeekEnd(date),
      );
    }),
  );
});
