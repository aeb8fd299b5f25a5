import { MAX_SCORE, type Unit } from '@tidemark/core';
import type { SeriesDescription } from '../sources/source.types';
import { getCalibration, type Calibration } from './calibration';
import type {
  Figure,
  LevelThresholds,
  Scale,
  ScoredFigure,
  ScoredSeries,
} from './figure.types';
import { adjustForSharpPeak } from './sharpPeak';

const MIN_WINDOW_SPAN_WEEKS = 52;
const MIN_WINDOW_VALUES = 26;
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

const insertSorted = (sorted: number[], value: number): void => {
  let index = sorted.length;
  for (; index > 0 && sorted[index - 1]! > value; index--) {
    sorted[index] = sorted[index - 1]!;
  }
  sorted[index] = value;
};

const isUsableScale = ({ lo, hi }: Scale, unit: Unit): boolean =>
  hi > lo && hi >= (COUNT_UNITS.includes(unit) ? MIN_COUNT_HI : 0);

/** A window that is too short gives the fallback scale, if there is one. */
const calibrateWindow = (
  { fallbackScale }: SeriesDescription,
  { computeLo, computeHi, thresholds, adjustsForSharpPeak }: Calibration,
  sortedWindow: readonly number[],
  spanWeeks: number,
): { scale: Scale; thresholds: LevelThresholds } | undefined => {
  if (
    sortedWindow.length < MIN_WINDOW_VALUES ||
    spanWeeks < MIN_WINDOW_SPAN_WEEKS
  ) {
    return fallbackScale && { scale: fallbackScale, thresholds };
  }
  const scale = { lo: computeLo(sortedWindow), hi: computeHi(sortedWindow) };
  return {
    scale,
    thresholds: adjustsForSharpPeak
      ? adjustForSharpPeak(thresholds, scale, sortedWindow)
      : thresholds,
  };
};

/** Scores each of one series' ascending `figures` against the weeks before it. */
export const scoreFigures = (figures: readonly Figure[]): ScoredSeries => {
  const scored = new Map<number, ScoredFigure>();
  const description = figures[0]?.series.description;
  if (!description) {
    return scored;
  }
  const calibration = getCalibration(description);
  const valuesByWeek = new Map<number, number>();
  const sortedWindow: number[] = [];
  let oldestIndex = 0;
  for (const figure of figures) {
    const { weekIndex, value } = figure;
    let oldest = figures[oldestIndex]!;
    while (weekIndex - oldest.weekIndex > calibration.windowWeeks) {
      sortedWindow.splice(sortedWindow.indexOf(oldest.value), 1);
      oldest = figures[++oldestIndex]!;
    }
    const spanWeeks = weekIndex - oldest.weekIndex;
    const calibrated = calibrateWindow(
      description,
      calibration,
      sortedWindow,
      spanWeeks,
    );
    if (calibrated && isUsableScale(calibrated.scale, description.unit)) {
      const { scale, thresholds } = calibrated;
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
