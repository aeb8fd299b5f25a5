import { INPUT_KINDS } from '@tidemark/core';
import type { InputCandidates, ScoredSeries } from './figure.types';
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
 * The first candidate's figures. The next one serves, on its own scale, before
 * that series has a score and after it has stopped.
 */
export const selectFigures = (
  candidates: readonly ScoredSeries[],
): ScoredSeries =>
  candidates.length === 0 ? new Map() : candidates.reduce(fillLongGaps);

/** Whether any selected figure comes from one of `sourceIds`. */
export const usesAnySource = (
  candidates: InputCandidates,
  sourceIds: readonly string[],
): boolean =>
  INPUT_KINDS.some(kind =>
    [...selectFigures(candidates[kind]).values()].some(({ figure }) =>
      [figure, figure.positivity].some(
        factor => factor && sourceIds.includes(factor.series.sourceId),
      ),
    ),
  );
