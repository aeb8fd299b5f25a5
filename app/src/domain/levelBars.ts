import { LEVELS, type Level } from '@tidemark/core';

/** 1 for Low to 4 for Very high, and 0 for "No data". */
export const countFilledBars = (level: Level | null | undefined): number =>
  level ? LEVELS.indexOf(level) + 1 : 0;
