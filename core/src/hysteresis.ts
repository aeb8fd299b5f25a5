import { countDaysBetween, type CalendarDate } from './calendar';
import { compareLevels } from './levels';
import type { Level } from './vocabulary';

const WEEKS_TO_CONFIRM_DROP = 2;

export interface HysteresisState {
  /** The Sunday of the data week that this state describes. */
  date: CalendarDate;
  confirmedLevel: Level;
  weeksBelow: number;
}

/**
 * The state of the week `date`, given the state of the last earlier week with
 * data. A rise is confirmed at once, a drop in its second consecutive week.
 */
export const applyHysteresis = (
  previous: HysteresisState | undefined,
  date: CalendarDate,
  level: Level,
): HysteresisState => {
  if (!previous || compareLevels(level, previous.confirmedLevel) >= 0) {
    return { date, confirmedLevel: level, weeksBelow: 0 };
  }
  const isConsecutive = countDaysBetween(previous.date, date) === 7;
  const weeksBelow = isConsecutive ? previous.weeksBelow + 1 : 1;
  return weeksBelow >= WEEKS_TO_CONFIRM_DROP
    ? { date, confirmedLevel: level, weeksBelow: 0 }
    : { date, confirmedLevel: previous.confirmedLevel, weeksBelow };
};
