import type { LevelThresholds, Scale } from './figure.types';
import { createQuantile } from './statistics';

/** About five weeks a year exceed it, so one short peak barely moves it. */
const computeSustainedHigh = createQuantile(0.9);

const MAX_HIGH_SHARE_OF_SUSTAINED = 0.8;
/** In a window with hardly any wave, the sustained high is off-season noise. */
const MIN_SHARE_OF_CALIBRATED_HIGH = 0.6;
const MAX_MODERATE_SHARE_OF_HIGH = 0.8;

/**
 * Lowers High, and Moderate if it must, where one short, severe wave sets the
 * usual high. An ordinary season would otherwise never reach High after it.
 */
export const adjustForSharpPeak = (
  thresholds: LevelThresholds,
  { lo, hi }: Scale,
  sortedWindow: readonly number[],
): LevelThresholds => {
  const sustainedPosition =
    (computeSustainedHigh(sortedWindow) - lo) / (hi - lo);
  const high = Math.max(
    Math.min(thresholds.high, MAX_HIGH_SHARE_OF_SUSTAINED * sustainedPosition),
    MIN_SHARE_OF_CALIBRATED_HIGH * thresholds.high,
  );
  return {
    moderate: Math.min(thresholds.moderate, MAX_MODERATE_SHARE_OF_HIGH * high),
    high,
    veryHigh: thresholds.veryHigh,
  };
};
