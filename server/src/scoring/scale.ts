import { MAX_SCORE, type Unit } from '@tidemark/core';
import type { Figure, Scale, ScoredFigure, ScoredSeries } from './figure.types';

const WINDOW_WEEKS = 104;
const MIN_WINDOW_SPAN_WEEKS = 52;
const MIN_WINDOW_VALUES = 26;
const LO_QUANTILE = 0.1;
const HI_QUANTILE = 0.9;
/** High starts this far along the way from `lo` to `hi`. */
const HIGH_FRACTION = 0.9;
const CHANGE_WEEKS = 2;

/** With a lower `hi`, chance alone moves a count across levels. */
const MIN_COUNT_HI = 20;
const COUNT_UNITS: readonly Unit[] = ['cases', 'admissions', 'emergencyVisits'];

/** Not capped at 100. Moderate starts at half of High's excess, Very high at twice. */
export const computeUncappedScore = (value: number, scale: Scale): number => {
  const ratio = Math.max(
    0,
    (value - scale.lo) / (HIGH_FRACTION * (scale.hi - scale.lo)),
  );
  return Math.min(50 * ratio, 25 + 25 * ratio);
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
  { series: { description } }: Figure,
  sortedWindow: readonly number[],
  windowSpanWeeks: number,
): Scale | undefined => {
  const scale =
    sortedWindow.length >= MIN_WINDOW_VALUES &&
    windowSpanWeeks >= MIN_WINDOW_SPAN_WEEKS
      ? {
          lo: getQuantile(sortedWindow, LO_QUANTILE),
          hi: getQuantile(sortedWindow, HI_QUANTILE),
        }
      : description.fallbackScale;
  const minHi = COUNT_UNITS.includes(description.unit) ? MIN_COUNT_HI : 0;
  return scale && scale.hi > scale.lo && scale.hi >= minHi ? scale : undefined;
};

/** Scores each of the ascending `figures` against the 104 weeks before it. */
export const scoreFigures = (figures: readonly Figure[]): ScoredSeries => {
  const scored = new Map<number, ScoredFigure>();
  const valuesByWeek = new Map<number, number>();
  const sortedWindow: number[] = [];
  let oldestIndex = 0;
  for (const figure of figures) {
    const { weekIndex, value } = figure;
    let oldest = figures[oldestIndex]!;
    while (weekIndex - oldest.weekIndex > WINDOW_WEEKS) {
      sortedWindow.splice(sortedWindow.indexOf(oldest.value), 1);
      oldest = figures[++oldestIndex]!;
    }
    const scale = getScale(figure, sortedWindow, weekIndex - oldest.weekIndex);
    if (scale) {
      const uncappedScore = computeUncappedScore(value, scale);
      const earlierValue = valuesByWeek.get(weekIndex - CHANGE_WEEKS);
      scored.set(weekIndex, {
        figure,
        scale,
        score: Math.round(Math.min(MAX_SCORE, uncappedScore) * 10) / 10,
        change:
          earlierValue === undefined
            ? null
            : uncappedScore - computeUncappedScore(earlierValue, scale),
      });
    }
    insertSorted(sortedWindow, value);
    valuesByWeek.set(weekIndex, value);
  }
  return scored;
};
