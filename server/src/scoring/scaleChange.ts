import { buildRecord, INPUT_KINDS, type InputDetail } from '@tidemark/core';
import { blendWeek } from './blend';
import { SCALE_VERSION } from './calibration';
import type { InputSeries, ScoredFigure } from './figure.types';
import { roundValue } from './inputDetails';
import { computeScore } from './scale';
import type {
  ScaleChange,
  SnapshotHistory,
  UnconfirmedWeek,
} from './week.types';
import { getWeekIndex } from './weekIndex';

/** Scores the stored value of a figure, so that a revision counts as new data. */
const undoRevision = (
  scored: ScoredFigure,
  stored: InputDetail | undefined,
): ScoredFigure => {
  const { figure, scale, thresholds } = scored;
  if (
    stored?.periodEnd !== figure.periodEnd ||
    stored.sourceId !== figure.series.sourceId
  ) {
    return scored;
  }
  const { value } = stored.pooled ?? stored;
  return value === roundValue(figure.value)
    ? scored
    : { ...scored, score: computeScore(value, scale, thresholds) };
};

/** The figures that `stored` was built from, scored on the current scale. */
const selectStoredFigures = (
  inputs: InputSeries,
  stored: SnapshotHistory,
): InputSeries => {
  const wasPublished = ({ figure }: ScoredFigure): boolean =>
    Object.values(stored.inputs).some(
      ({ publishedOn }) => figure.publishedOn <= publishedOn,
    );
  return buildRecord(
    INPUT_KINDS,
    kind =>
      new Map(
        [...inputs[kind].values()]
          .filter(wasPublished)
          .map(scored => [
            scored.figure.weekIndex,
            undoRevision(scored, stored.inputs[kind]),
          ]),
      ),
  );
};

/** Measures the change if `stored` has another scale, or else carries it over. */
export const findScaleChange = (
  inputs: InputSeries,
  stored: SnapshotHistory,
): ScaleChange | null => {
  if (stored.scaleVersion === SCALE_VERSION) {
    return stored.scaleChange;
  }
  const { date, baseScore: fromScore } = stored.weeks.at(-1)!.blend;
  const rescored = blendWeek(
    selectStoredFigures(inputs, stored),
    getWeekIndex(date),
  );
  return rescored && { fromScore, toScore: rescored.blend.baseScore };
};

/** Whether the week's score, with or without expired inputs, is in the range. */
export const isWithinScaleChange = (
  { blend, imputedScore }: UnconfirmedWeek,
  change: ScaleChange | null,
): boolean =>
  change !== null &&
  [blend.baseScore, imputedScore].some(
    score =>
      score >= Math.min(change.fromScore, change.toScore) &&
      score <= Math.max(change.fromScore, change.toScore),
  );
