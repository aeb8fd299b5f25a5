import { LEVELS, type Level } from './vocabulary';

export const MAX_SCORE = 100;

export const LEVEL_MIN_SCORES: Record<Level, number> = {
  low: 0,
  moderate: 25,
  high: 50,
  veryHigh: 75,
};

export const getLevel = (score: number): Level => {
  if (!(score >= 0 && score <= MAX_SCORE)) {
    throw new RangeError(`score must be in [0, ${MAX_SCORE}], got ${score}`);
  }
  if (score >= LEVEL_MIN_SCORES.veryHigh) {
    return 'veryHigh';
  }
  if (score >= LEVEL_MIN_SCORES.high) {
    return 'high';
  }
  return score >= LEVEL_MIN_SCORES.moderate ? 'moderate' : 'low';
};

/** Positive when `first` is above `second`. */
export const compareLevels = (first: Level, second: Level): number =>
  LEVELS.indexOf(first) - LEVELS.indexOf(second);

export const getHigherLevel = (first: Level, second: Level): Level =>
  compareLevels(first, second) >= 0 ? first : second;
