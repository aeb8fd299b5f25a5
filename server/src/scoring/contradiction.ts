import { INPUT_KINDS, type InputKind } from '@tidemark/core';
import type { InputSeries, ScoredFigure } from './figure.types';
import { listFigureSourceIds } from './figures';
import { findLatest } from './weekIndex';

const MIN_CONTRADICTING_SCORE = 10;
const CONTRADICTION_FACTOR = 10;
/** Outlasts a Christmas pause, so that a faulty input is not left as the only one. */
const MAX_WEEKS_BACK = 4;

const areIndependent = (first: ScoredFigure, second: ScoredFigure): boolean =>
  listFigureSourceIds(first.figure).every(
    sourceId => !listFigureSourceIds(second.figure).includes(sourceId),
  );

const isContradicted = (
  { figure, scale, score }: ScoredFigure,
  first: ScoredFigure,
  second: ScoredFigure,
): boolean =>
  Math.min(first.score, second.score) >
    Math.max(MIN_CONTRADICTING_SCORE, score * CONTRADICTION_FACTOR) &&
  figure.value * CONTRADICTION_FACTOR < scale.hi &&
  areIndependent(first, second);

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
  return INPUT_KINDS.find((_, index) => {
    const scored = latest[index];
    const first = latest.at(index - 1);
    const second = latest.at(index - 2);
    return scored && first && second && isContradicted(scored, first, second);
  });
};
