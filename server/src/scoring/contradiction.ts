import { INPUT_KINDS, LEVEL_MIN_SCORES, type InputKind } from '@tidemark/core';
import type { InputSeries, ScoredFigure } from './figure.types';
import { listFigureSourceIds } from './figures';
import { findLatest } from './weekIndex';

const CONTRADICTION_FACTOR = 10;
/** Outlasts a Christmas pause, so that a faulty input is not left as the only one. */
const MAX_WEEKS_BACK = 4;

/** The two noisier inputs often touch their floor at the edge of a wave. */
const MIN_CONTRADICTING_SCORES: Record<InputKind, number> = {
  official: 10,
  wastewater: LEVEL_MIN_SCORES.moderate,
  underreport: LEVEL_MIN_SCORES.moderate,
};

const areIndependent = (first: ScoredFigure, second: ScoredFigure): boolean =>
  listFigureSourceIds(first.figure).every(
    sourceId => !listFigureSourceIds(second.figure).includes(sourceId),
  );

/**
 * The input that is under a tenth of its usual high and scores under a tenth of
 * two independent others. A high input is never set aside, nor one of only two.
 */
export const findContradictedInput = (
  inputs: InputSeries,
  weekIndex: number,
): InputKind | undefined => {
  const latest = INPUT_KINDS.map(kind =>
    findLatest(inputs[kind], weekIndex, MAX_WEEKS_BACK),
  );
  return INPUT_KINDS.find((kind, index) => {
    const scored = latest[index];
    const [first, second] = latest.toSpliced(index, 1);
    if (!scored || !first || !second) {
      return false;
    }
    const lowerScore = Math.min(first.score, second.score);
    return (
      lowerScore >= MIN_CONTRADICTING_SCORES[kind] &&
      scored.score * CONTRADICTION_FACTOR < lowerScore &&
      scored.figure.value * CONTRADICTION_FACTOR < scored.scale.hi &&
      areIndependent(first, second)
    );
  });
};
