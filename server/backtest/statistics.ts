import {
  compareLevels,
  LEVELS,
  type CalendarDate,
  type Level,
} from '@tidemark/core';

export interface Dated {
  date: CalendarDate;
}

export interface LevelPair extends Dated {
  expected: Level;
  actual: Level;
}

/** One case of a measure that is a share. */
export interface Outcome extends Dated {
  isCounted: boolean;
}

export const isHighOrAbove = (level: Level): boolean =>
  compareLevels(level, 'high') >= 0;

export const computePercent = (outcomes: readonly Outcome[]): number =>
  (100 * outcomes.filter(outcome => outcome.isCounted).length) /
  outcomes.length;

/** Cohen's kappa with quadratic weights: 1 is full agreement, 0 is chance. */
export const computeQuadraticKappa = (pairs: readonly LevelPair[]): number => {
  let observedError = 0;
  let chanceError = 0;
  for (const expected of LEVELS) {
    const row = pairs.filter(pair => pair.expected === expected);
    for (const actual of LEVELS) {
      const hasActual = (pair: LevelPair) => pair.actual === actual;
      const weight = compareLevels(expected, actual) ** 2;
      observedError += weight * row.filter(hasActual).length;
      chanceError +=
        (weight * row.length * pairs.filter(hasActual).length) / pairs.length;
    }
  }
  return 1 - observedError / chanceError;
};
