import { buildRecord, INPUT_KINDS } from '@tidemark/core';
import type {
  InputCandidates,
  InputSeries,
  ScoredSeries,
} from './figure.types';
import { listFigureSourceIds } from './figures';
import { findLatest } from './weekIndex';

/** Longer than a Christmas pause, so that a short gap never switches series. */
const MAX_GAP_WEEKS = 3;

const fillLongGaps = (
  preferred: ScoredSeries,
  fallback: ScoredSeries,
): ScoredSeries => {
  const substitutes = [...fallback].filter(
    ([weekIndex]) => !findLatest(preferred, weekIndex, MAX_GAP_WEEKS),
  );
  return substitutes.length === 0
    ? preferred
    : new Map(
        [...preferred, ...substitutes].sort(
          ([first], [second]) => first - second,
        ),
      );
};

/**
 * Each input's first candidate. The next one serves, on its own scale, before
 * that series has a score and after it has stopped.
 */
export const selectInputs = (candidates: InputCandidates): InputSeries => {
  const inputs = buildRecord(INPUT_KINDS, (kind): ScoredSeries => {
    const [first = new Map(), ...others] = candidates[kind];
    return others.reduce(fillLongGaps, first);
  });
  // A figure that is serving as the official input must not count twice.
  const unusedFigures = [...inputs.underreport].filter(
    ([weekIndex, { figure }]) =>
      figure.point !== inputs.official.get(weekIndex)?.figure.point,
  );
  return { ...inputs, underreport: new Map(unusedFigures) };
};

/** Whether any selected figure comes from one of `sourceIds`. */
export const usesAnySource = (
  candidates: InputCandidates,
  sourceIds: readonly string[],
): boolean =>
  Object.values(selectInputs(candidates))
    .flatMap(series => [...series.values()])
    .flatMap(({ figure }) => listFigureSourceIds(figure))
    .some(sourceId => sourceIds.includes(sourceId));
