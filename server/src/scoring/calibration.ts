import type { Pathogen, Unit } from '@tidemark/core';
import type { SeriesDescription } from '../sources/source.types';
import type { LevelThresholds } from './figure.types';
import {
  createMeanOfHighest,
  createQuantile,
  type WindowStatistic,
} from './statistics';

/** Increment it with any change that gives the same figures another score. */
export const SCALE_VERSION = 2;

export interface Calibration {
  windowWeeks: number;
  computeLo: WindowStatistic;
  computeHi: WindowStatistic;
  thresholds: LevelThresholds;
  /** Whether `adjustForSharpPeak` applies to `thresholds`. */
  adjustsForSharpPeak: boolean;
}

const DEFAULT_CALIBRATION: Calibration = {
  windowWeeks: 104,
  computeLo: createQuantile(0.1),
  computeHi: createQuantile(0.9),
  thresholds: { moderate: 0.45, high: 0.9, veryHigh: 1.8 },
  adjustsForSharpPeak: false,
};

/** RSV positivity has flat waves: one in ten peaks under the default High. */
const RSV_POSITIVITY_CALIBRATION: Calibration = {
  ...DEFAULT_CALIBRATION,
  thresholds: { ...DEFAULT_CALIBRATION.thresholds, high: 0.75 },
};

// The values below are fitted to CDC's levels for weeks before July 2025, and
// apply only to the kinds of series that those levels could check.
const THREE_YEAR_CALIBRATION = { ...DEFAULT_CALIBRATION, windowWeeks: 156 };

const SEASONAL_HOSPITAL_CALIBRATION: Calibration = {
  ...THREE_YEAR_CALIBRATION,
  computeHi: createQuantile(0.98),
  adjustsForSharpPeak: true,
};

const HOSPITAL_CALIBRATIONS: Record<Pathogen, Calibration> = {
  flu: {
    ...SEASONAL_HOSPITAL_CALIBRATION,
    thresholds: { moderate: 0.45, high: 0.6, veryHigh: 1 },
  },
  rsv: {
    ...SEASONAL_HOSPITAL_CALIBRATION,
    thresholds: { moderate: 0.3, high: 0.5, veryHigh: 0.65 },
  },
  covid: {
    ...THREE_YEAR_CALIBRATION,
    // COVID circulates between waves, and its waves shrink: an upper quantile
    // would sink as low weeks accumulate, and the highest weeks do not.
    computeLo: createQuantile(0.25),
    computeHi: createMeanOfHighest(10),
    thresholds: { moderate: 0.375, high: 0.5, veryHigh: 0.95 },
  },
};

const SEASONAL_WASTEWATER_CALIBRATION: Calibration = {
  ...THREE_YEAR_CALIBRATION,
  computeHi: createQuantile(0.95),
  thresholds: { moderate: 0.35, high: 0.7, veryHigh: 1.4 },
  adjustsForSharpPeak: true,
};

const WASTEWATER_CALIBRATIONS: Record<Pathogen, Calibration> = {
  flu: SEASONAL_WASTEWATER_CALIBRATION,
  rsv: SEASONAL_WASTEWATER_CALIBRATION,
  covid: { ...THREE_YEAR_CALIBRATION, computeHi: createQuantile(0.95) },
};

const HOSPITAL_UNITS: readonly Unit[] = [
  'admissions',
  'admissionsPer100k',
  'emergencyVisitPercent',
  'per100kEmergencyVisits',
];

export const getCalibration = ({
  role,
  unit,
  pathogen,
}: SeriesDescription): Calibration => {
  if (role === 'wastewater') {
    return WASTEWATER_CALIBRATIONS[pathogen];
  }
  if (HOSPITAL_UNITS.includes(unit)) {
    return HOSPITAL_CALIBRATIONS[pathogen];
  }
  return pathogen === 'rsv' && unit === 'positivityPercent'
    ? RSV_POSITIVITY_CALIBRATION
    : DEFAULT_CALIBRATION;
};
