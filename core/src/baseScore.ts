import { buildRecord } from './records';
import { INPUT_KINDS, type InputKind } from './vocabulary';

export type InputScores = Record<InputKind, number | null>;

/** Integers, because 0.5, 0.3 and 0.2 turn an exact 49.5 into 49.4999. */
export const INPUT_WEIGHTS: Record<InputKind, number> = {
  official: 5,
  wastewater: 3,
  underreport: 2,
};

const sumWeights = (scores: InputScores): number =>
  INPUT_KINDS.reduce(
    (sum, kind) => (scores[kind] === null ? sum : sum + INPUT_WEIGHTS[kind]),
    0,
  );

/**
 * The weighted mean of the non-null scores, rounded half up; null with none.
 * Input scores have one decimal, so summing tenths keeps the sum exact.
 */
export const computeBaseScore = (scores: InputScores): number | null => {
  const totalWeight = sumWeights(scores);
  if (totalWeight === 0) {
    return null;
  }
  const weightedTenths = INPUT_KINDS.reduce((sum, kind) => {
    const score = scores[kind];
    return score === null
      ? sum
      : sum + INPUT_WEIGHTS[kind] * Math.round(score * 10);
  }, 0);
  return Math.round(weightedTenths / (totalWeight * 10));
};

/** Each input's renormalised weight in [0, 1]; 0 for a null score. */
export const computeEffectiveWeights = (
  scores: InputScores,
): Record<InputKind, number> =>
  buildRecord(INPUT_KINDS, kind =>
    scores[kind] === null ? 0 : INPUT_WEIGHTS[kind] / sumWeights(scores),
  );
