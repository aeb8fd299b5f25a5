import {
  addWeeks,
  countDaysBetween,
  getSnapshotDate,
  isHolidayWeek,
  type CalendarDate,
} from '@tidemark/core';

const FIRST_EPOCH_SUNDAY = '1970-01-04';

/** A rebuild converts the same few hundred dates several hundred thousand times. */
const memoize = <Key, Value>(compute: (key: Key) => Value) => {
  const cache = new Map<Key, Value>();
  return (key: Key): Value => {
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
};

/** Counts ISO weeks from 1970, so consecutive weeks differ by 1 across years. */
export const getWeekIndex = memoize(
  (periodEnd: CalendarDate) =>
    countDaysBetween(FIRST_EPOCH_SUNDAY, getSnapshotDate(periodEnd)) / 7,
);

/** The Sunday that ends the week. */
export const getWeekDate = memoize((weekIndex: number) =>
  addWeeks(FIRST_EPOCH_SUNDAY, weekIndex),
);

export const isHolidayWeekIndex = memoize((weekIndex: number) =>
  isHolidayWeek(getWeekDate(weekIndex)),
);

/** The newest entry from `maxWeeksBack` weeks before `weekIndex` up to it. */
export const findLatest = <Value>(
  valuesByWeek: ReadonlyMap<number, Value>,
  weekIndex: number,
  maxWeeksBack: number,
): Value | undefined => {
  for (let weeksBack = 0; weeksBack <= maxWeeksBack; weeksBack++) {
    const value = valuesByWeek.get(weekIndex - weeksBack);
    if (value) {
      return value;
    }
  }
  return undefined;
};
