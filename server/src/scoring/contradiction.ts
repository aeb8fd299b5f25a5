import { INPUT_KINDS, type InputKind } from '@tidemark/core';
import type { InputSeries } from './figure.types';
import { listFigureSourceIds } from './figures';
import { findLatest } from './weekIndex';

const MIN_CONTRADICTING_SCORE = 12;
const CONTRADICTION_FACTOR = 10;
/** Outlasts a Christmas pause, so that a faulty input is not left as the only one. */
const MAX_WEEKS_BACK = 4;

/**
 * The input that scores under a tenth of both others, when those show a wave
 * and share no source. A high input is never set aside, nor is one of only two.
 */
export const findContradictedInput = (
  inputs: InputSeries,
  weekIndex: number,
): InputKind | undefined => {
  const latest = [];
  for (const kind of INPUT_KINDS) {
    const scored = findLatest(inputs[kind], weekIndex, MAX_WEEKS_BACK);
    if (!scored) {
      return undefined;
    }
    latest.push({ kind, score: scored.score, figure: scored.figure });
  }
  const [lowest, ...others] = latest.sort(
    (first, second) => first.score - second.score,
  );
  const minScore = Math.max(
    MIN_CONTRADICTING_SCORE,
    lowest!.score * CONTRADICTION_FACTOR,
  );
  if (others.some(other => other.score <= minScore)) {
    return undefined;
  }
  const sourceIds = others.flatMap(other => listFigureSourceIds(other.figure));
  return new Set(sourceIds).size === sourceIds.length
    ? lowest!.kind
    : undefined;
};
