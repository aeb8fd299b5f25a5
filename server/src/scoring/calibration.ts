import type { Pathogen, Unit } from '@tidemark/core';
import type { SeriesDescription } from '../sources/source.types';

/** Where each level starts, with the usual low at 0 and the usual high at 1. */
export interface LevelThresholds {
  moderate: number;
  high: number;
  veryHigh: number;
}

export interface Calibration {
  windowWeeks: number;
  /** The quantile of the window that is the usual high. */
  hiQuantile: number;
  thresholds: LevelThresholds;
}

const DEFAULT_CALIBRATION: Calibration = {
  windowWeeks: 104,
  hiQuantile: 0.9,
  thresholds: { moderate: 0.45, high: 0.9, veryHigh: 1.8 },
};

// The values below are fitted to CDC's levels for weeks before July 2025, and
// apply only to the kinds of series that those levels could check.
const FITTED_WINDOW = { windowWeeks: 156, hiQuantile: 0.95 };

const HOSPITAL_THRESHOLDS: Record<Pathogen, LevelThresholds> = {
  flu: { moderate: 0.45, high: 0.65, veryHigh: 1.2 },
  rsv: { moderate: 0.35, high: 0.5, veryHigh: 0.8 },
  covid: { moderate: 0.45, high: 0.6, veryHigh: 0.9 },
};

const WASTEWATER_THRESHOLDS = { moderate: 0.35, high: 0.7, veryHigh: 1.4 };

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
    return { ...FITTED_WINDOW, thresholds: WASTEWATER_THRESHOLDS };
  }
  return HOSPITAL_UNITS.includes(unit)
    ? { ...FITTED_WINDOW, thresholds: HOSPITAL_THRESHOLDS[pathogen] }
    : DEFAULT_CALIBRATION;
};
