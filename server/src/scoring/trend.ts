import {
  INPUT_KINDS,
  INPUT_WEIGHTS,
  type Trend,
  type Unit,
} from '@tidemark/core';
import type { Figure, InputFigures } from './figure.types';
import { isHolidayWeekIndex } from './weekIndex';

export const MIN_TREND_CHANGE = 5;

/** Counts fall when practices close. Shares and wastewater do not. */
const HOLIDAY_SENSITIVE_UNITS: readonly Unit[] = [
  'cases',
  'casesPer100k',
  'casesPerClinic',
  'admissions',
  'admissionsPer100k',
  'emergencyVisits',
  'consultationsPer100k',
];

const isHolidayCount = ({ series, weekIndex }: Figure): boolean =>
  isHolidayWeekIndex(weekIndex) &&
  HOLIDAY_SENSITIVE_UNITS.includes(series.description.unit);

/** The direction of the weighted two-week change; null when no input has one. */
export const computeTrend = (figures: InputFigures): Trend | null => {
  let totalWeight = 0;
  let weightedChange = 0;
  let hasHolidayCount = false;
  for (const kind of INPUT_KINDS) {
    const scored = figures[kind];
    if (scored && scored.change !== null) {
      totalWeight += INPUT_WEIGHTS[kind];
      weightedChange += INPUT_WEIGHTS[kind] * scored.change;
      hasHolidayCount ||= isHolidayCount(scored.figure);
    }
  }
  if (totalWeight === 0) {
    return null;
  }
  const change = weightedChange / totalWeight;
  if (change >= MIN_TREND_CHANGE) {
    return 'up';
  }
  return change <= -MIN_TREND_CHANGE && !hasHolidayCount ? 'down' : 'steady';
};
