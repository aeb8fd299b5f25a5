import {
  buildRecord,
  computeBaseScore,
  INPUT_KINDS,
  isFresh,
  MAX_SCORE,
  type CalendarDate,
} from '@tidemark/core';
import { findContradictedInput } from './contradiction';
import { hasEarlySignal } from './earlySignal';
import type { InputFigures, InputSeries, ScoredFigure } from './figure.types';
import { computeTrend } from './trend';
import type { BlendedWeek, UnconfirmedWeek } from './week.types';
import { findLatest, getWeekDate } from './weekIndex';

const MAX_CARRIED_WEEKS = 2;
/** An input that has been absent for longer has stopped rather than paused. */
const MAX_IMPUTED_WEEKS = 8;
/** At 1 twice as many rises are false; at 0 far more true ones are held back. */
const IMPUTED_SHARE_OF_CHANGE = 0.5;

/**
 * Each input's figure of the week, or else an earlier one that was still fresh
 * when the last of them was published. The result does not depend on today.
 */
const findFiguresInUse = (
  inputs: InputSeries,
  weekIndex: number,
): InputFigures => {
  const latest = buildRecord(INPUT_KINDS, kind =>
    findLatest(inputs[kind], weekIndex, MAX_CARRIED_WEEKS),
  );
  let lastPublishedOn: CalendarDate = '';
  for (const kind of INPUT_KINDS) {
    const publishedOn = latest[kind]?.figure.publishedOn;
    if (publishedOn && publishedOn > lastPublishedOn) {
      lastPublishedOn = publishedOn;
    }
  }
  return buildRecord(INPUT_KINDS, kind => {
    const figure = latest[kind]?.figure;
    const isInUse =
      figure &&
      (figure.weekIndex === weekIndex || isFresh(figure, lastPublishedOn));
    return isInUse ? latest[kind] : undefined;
  });
};

/** The expired figure's score, moved in step with the other inputs since. */
const imputeScore = (
  expired: ScoredFigure,
  inputs: InputSeries,
  { scores, baseScore }: BlendedWeek,
): number => {
  const earlierScores = buildRecord(INPUT_KINDS, kind =>
    scores[kind] === null
      ? null
      : findLatest(inputs[kind], expired.figure.weekIndex, MAX_CARRIED_WEEKS)
          ?.score ?? null,
  );
  const change = baseScore - (computeBaseScore(earlierScores) ?? baseScore);
  const score = expired.score + IMPUTED_SHARE_OF_CHANGE * change;
  return Math.min(MAX_SCORE, Math.max(0, score));
};

/** Null when the week has no usable input. */
export const blendWeek = (
  inputs: InputSeries,
  weekIndex: number,
): UnconfirmedWeek | null => {
  const figures = findFiguresInUse(inputs, weekIndex);
  const contradicted = findContradictedInput(inputs, weekIndex);
  if (contradicted) {
    figures[contradicted] = undefined;
  }
  const scores = buildRecord(INPUT_KINDS, kind => figures[kind]?.score ?? null);
  const baseScore = computeBaseScore(scores);
  if (baseScore === null) {
    return null;
  }
  const sourceDates: BlendedWeek['sourceDates'] = {};
  for (const kind of INPUT_KINDS) {
    if (figures[kind]) {
      sourceDates[kind] = figures[kind].figure.publishedOn;
    }
  }
  const blend: BlendedWeek = {
    date: getWeekDate(weekIndex),
    scores,
    baseScore,
    sourceDates,
    trend: computeTrend(figures),
    hasEarlySignal: hasEarlySignal(inputs, figures),
  };
  const imputedScores = buildRecord(INPUT_KINDS, kind => {
    const expired =
      !figures[kind] &&
      kind !== contradicted &&
      findLatest(inputs[kind], weekIndex, MAX_IMPUTED_WEEKS);
    return expired ? imputeScore(expired, inputs, blend) : scores[kind];
  });
  return {
    blend,
    carriedWeekCounts: buildRecord(INPUT_KINDS, kind =>
      figures[kind] ? weekIndex - figures[kind].figure.weekIndex : null,
    ),
    imputedScore: computeBaseScore(imputedScores) ?? baseScore,
  };
};
