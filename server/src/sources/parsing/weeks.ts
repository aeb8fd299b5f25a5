import {
  addDays,
  addWeeks,
  getIsoWeekEnd,
  getWeekday,
  type CalendarDate,
} from '@tidemark/core';
import { LRUCache } from 'lru-cache';
import moment from 'moment';
import { InvalidRowError, quoteText } from './row';

/** Takes a `Row.getText` result. Throws `InvalidRowError` when it is invalid. */
type DateParser = (text: string) => CalendarDate;

export const SUNDAY = 0;
export const MONDAY = 1;
export const WEDNESDAY = 3;
export const THURSDAY = 4;
export const SATURDAY = 6;

const MAX_CACHED_DATES = 5000;

// A file repeats a few hundred labels over up to 200,000 rows.
const createDateParser = (
  expected: string,
  parseText: (text: string) => CalendarDate | null,
): DateParser => {
  const cache = new LRUCache<string, CalendarDate>({ max: MAX_CACHED_DATES });
  return text => {
    const date = cache.get(text) ?? parseText(text);
    if (date === null) {
      throw new InvalidRowError(`${quoteText(text)} is not ${expected}`);
    }
    cache.set(text, date);
    return date;
  };
};

const parseWithFormats = (
  text: string,
  formats: string[],
): CalendarDate | null => {
  const date = moment.utc(text, formats, true);
  return date.isValid() ? date.format('YYYY-MM-DD') : null;
};

/** `2026-01-17`. A time of day after it is ignored. */
export const parseIsoDate = createDateParser('a YYYY-MM-DD date', text =>
  parseWithFormats(text.replace(/[t ]\d\d:.*/, ''), ['YYYY-MM-DD']),
);

/** `2026-W03` or the French `2026-S03`, as the Sunday that ends the week. */
export const parseIsoWeek = createDateParser('a YYYY-Www week', text => {
  const match = /^(\d{4})-[ws](\d{2})$/.exec(text);
  return (
    match && getIsoWeekEnd({ year: Number(match[1]), week: Number(match[2]) })
  );
});

/** A YYYY-MM-DD date that ends a week on `weekday`. */
export const createWeekEndParser = (weekday: number): DateParser =>
  createDateParser(`a ${moment.weekdays(weekday)}`, text => {
    const date = parseIsoDate(text);
    return getWeekday(date) === weekday ? date : null;
  });

/** A date that starts a week on `weekday`, as the last day of that week. */
export const createWeekStartParser = (
  weekday: number,
  parseDate = parseIsoDate,
): DateParser =>
  createDateParser(`a ${moment.weekdays(weekday)}`, text => {
    const date = parseDate(text);
    return getWeekday(date) === weekday ? addDays(date, 6) : null;
  });

export const parseDayFirstDate = createDateParser('a DD/MM/YYYY date', text =>
  parseWithFormats(text, ['DD/MM/YYYY', 'D/M/YYYY']),
);

/** The Saturday that ends the Sunday-to-Saturday week containing `date`. */
export const getMmwrWeekEnd = (date: CalendarDate): CalendarDate =>
  addDays(date, SATURDAY - getWeekday(date));

export const parseDateAsMmwrWeek = createDateParser('a YYYY-MM-DD date', text =>
  getMmwrWeekEnd(parseIsoDate(text)),
);

/** `2026-03`, as the Saturday that ends it. MMWR week 1 contains 4 January. */
export const parseMmwrWeek = createDateParser('an MMWR year and week', text => {
  const match = /^(20\d{2})-(\d{1,2})$/.exec(text);
  if (!match) {
    return null;
  }
  const saturday = addWeeks(
    getMmwrWeekEnd(`${match[1]}-01-04`),
    Number(match[2]) - 1,
  );
  const wednesday = addDays(saturday, -3);
  return wednesday.startsWith(`${match[1]}-`) ? saturday : null;
});
