import { LEVEL_MIN_SCORES } from '@tidemark/core';
import type { InputFigures, InputSeries, ScoredFigure } from './figure.types';
import { MIN_TREND_CHANGE } from './trend';

const MIN_WASTEWATER_SCORE = 12;
const OFFICIAL_WEEKS_BACK = [0, 1, 2, 3];

const isClimbing = (scored: ScoredFigure | undefined): boolean =>
  scored !== undefined &&
  scored.score >= MIN_WASTEWATER_SCORE &&
  (scored.change ?? 0) >= MIN_TREND_CHANGE;

const isLow = (scored: ScoredFigure | undefined): boolean =>
  scored !== undefined && scored.score < LEVEL_MIN_SCORES.moderate;

/** Wastewater has climbed two weeks running, and official was Low for four. */
export const hasEarlySignal = (
  inputs: InputSeries,
  { official, wastewater }: InputFigures,
): boolean =>
  official !== undefined &&
  wastewater !== undefined &&
  isClimbing(wastewater) &&
  isClimbing(inputs.wastewater.get(wastewater.figure.weekIndex - 1)) &&
  OFFICIAL_WEEKS_BACK.every(weeksBack =>
    isLow(inputs.official.get(official.figure.weekIndex - weeksBack)),
  );
