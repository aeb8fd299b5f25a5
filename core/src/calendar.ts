import moment from 'moment';

/** A `YYYY-MM-DD` date with no time zone. Sorts and compares as a string. */
export type CalendarDate = string;

export interface IsoWeek {
  year: number;
  week: number;
}

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

const HOLIDAY_WEEKS = [52, 53, 1];

export const toUtcDate = (epochMs: number): CalendarDate =>
  new Date(epochMs).toISOString().slice(0, 10);

export const addDays = (date: CalendarDate, dayCount: number): CalendarDate =>
  toUtcDate(Date.parse(date) + dayCount * DAY_MS);

export const addWeeks = (date: CalendarDate, weekCount: number): CalendarDate =>
  addDays(date, weekCount * 7);

/** Negative when `to` is before `from`. */
export const countDaysBetween = (
  from: CalendarDate,
  to: CalendarDate,
): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** 0 is Sunday. */
export const getWeekday = (date: CalendarDate): number =>
  new Date(date).getUTCDay();

/** The Sunday that ends the ISO week containing `date`. */
export const getWeekEnd = (date: CalendarDate): CalendarDate =>
  addDays(date, (7 - getWeekday(date)) % 7);

/** The Sunday of the ISO week that holds most of the 7 days up to `periodEnd`. */
export const getSnapshotDate = (periodEnd: CalendarDate): CalendarDate =>
  getWeekEnd(addDays(periodEnd, -3));

export const getIsoWeek = (date: CalendarDate): IsoWeek => {
  const day = moment.utc(Date.parse(date));
  return { year: day.isoWeekYear(), week: day.isoWeek() };
};

/** The Sunday of an ISO week, or null when `year` has no such `week`. */
export const getIsoWeekEnd = ({ year, week }: IsoWeek): CalendarDate | null => {
  const sunday = moment.utc(`${year}-${week}-7`, 'GGGG-W-E', true);
  return sunday.isValid() ? toUtcDate(sunday.valueOf()) : null;
};

/** Practices close over Christmas and New Year, so counts dip falsely. */
export const isHolidayWeek = (date: CalendarDate): boolean =>
  HOLIDAY_WEEKS.includes(getIsoWeek(date).week);
