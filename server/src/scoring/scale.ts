import { MAX_SCORE, type Unit } from '@tidemark/core';
import type { SeriesDescription } from '../sources/source.types';
import {
  getCalibration,
  type Calibration,
  type LevelThresholds,
} from './calibration';
import type { Figure, Scale, ScoredFigure, ScoredSeries } from './figure.types';

const MIN_WINDOW_SPAN_WEEKS = 52;
const MIN_WINDOW_VALUES = 26;
const LO_QUANTILE = 0.1;
const CHANGE_WEEKS = 2;

/** With a lower `hi`, chance alone moves a count across levels. */
const MIN_COUNT_HI = 20;
export const COUNT_UNITS: readonly Unit[] = [
  'cases',
  'admissions',
  'emergencyVisits',
];

/** Linear within each level, and not capped at 100. */
const computeUncappedScore = (
  value: number,
  { lo, hi }: Scale,
  { moderate, high, veryHigh }: LevelThresholds,
): number => {
  const position = Math.max(0, (value - lo) / (hi - lo));
  if (position < moderate) {
    return (25 * position) / moderate;
  }
  return position < high
    ? 25 + (25 * (position - moderate)) / (high - moderate)
    : 50 + (25 * (position - high)) / (veryHigh - high);
};

const getQuantile = (sorted: readonly number[], quantile: number): number => {
  const rank = quantile * (sorted.length - 1);
  const below = sorted[Math.floor(rank)]!;
  const above = sorted[Math.ceil(rank)]!;
  return below + (above - below) * (rank % 1);
};

const insertSorted = (sorted: number[], value: number): void => {
  let index = sorted.length;
  for (; index > 0 && sorted[index - 1]! > value; index--) {
    sorted[index] = sorted[index - 1]!;
  }
  sorted[index] = value;
};

const getScale = (
  description: SeriesDescription,
  { hiQuantile }: Calibration,
  sortedWindow: readonly number[],
  windowSpanWeeks: number,
): Scale | undefined => {
  const scale =
    sortedWindow.length >= MIN_WINDOW_VALUES &&
    windowSpanWeeks >= MIN_WINDOW_SPAN_WEEKS
      ? {
          lo: getQuantile(sortedWindow, LO_QUANTILE),
          hi: getQuantile(sortedWindow, hiQuantile),
        }
      : description.fallbackScale;
  const minHi = COUNT_UNITS.includes(description.unit) ? MIN_COUNT_HI : 0;
  return scale && scale.hi > scale.lo && scale.hi >= minHi ? scale : undefined;
};

/** Scores each of one series' ascending `figures` against the weeks before it. */
export const scoreFigures = (figures: readonly Figure[]): ScoredSeries => {
  const scored = new Map<number, ScoredFigure>();
  const description = figures[0]?.series.description;
  if (!description) {
    return scored;
  }
  const calibration = getCalibration(description);
  const { windowWeeks, thresholds } = calibration;
  const valuesByWeek = new Map<number, number>();
  const sortedWindow: number[] = [];
  let oldestIndex = 0;
  for (const figure of figures) {
    const { weekIndex, value } = figure;
    let oldest = figures[oldestIndex]!;
    while (weekIndex - oldest.weekIndex > windowWeeks) {
      sortedWindow.splice(sortedWindow.indexOf(oldest.value), 1);
      oldest = figures[++oldestIndex]!;
    }
    const spanWeeks = weekIndex - oldest.weekIndex;
    const scale = getScale(description, calibration, sortedWindow, spanWeeks);
    if (scale) {
      const uncappedScore = computeUncappedScore(value, scale, thresholds);
      const earlierValue = valuesByWeek.get(weekIndex - CHANGE_WEEKS);
      scored.set(weekIndex, {
        figure,
        scale,
        score: Math.round(Math.min(MAX_SCORE, uncappedScore) * 10) / 10,
        change:
          earlierValue === undefined
            ? null
            : uncappedScore -
              computeUncappedScore(earlierValue, scale, thresholds),
      });
    }
    insertSorted(sortedWindow, value);
    valuesByWeek.set(weekIndex, value);
  }
  return scored;
};
