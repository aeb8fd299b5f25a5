import { DAY_MS } from '@tidemark/core';
import type { Clock } from '../src/clock';

export interface ShiftedClock {
  clock: Clock;
  shiftClock(dayCount: number): void;
}

/** A clock that runs at normal speed from `startTime`. */
export const createShiftedClock = (startTime: number): ShiftedClock => {
  let offsetMs = startTime - Date.now();
  return {
    clock: () => Date.now() + offsetMs,
    shiftClock: dayCount => {
      offsetMs += dayCount * DAY_MS;
    },
  };
};
