import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { adjustForSharpPeak } from './sharpPeak';

const THRESHOLDS = { moderate: 0.45, high: 0.6, veryHigh: 1 };
const SCALE = { lo: 0, hi: 100 };

/** Adjusts for a window whose 90th percentile is `sustainedHigh`. */
const adjustThresholds = sustainedHigh =>
  adjustForSharpPeak(THRESHOLDS, SCALE, [
    ...Array(9).fill(SCALE.lo),
    sustainedHigh,
    SCALE.hi,
  ]);

const sustainedHighArbitrary = fc.nat(SCALE.hi);

describe('adjustForSharpPeak', () => {
  it('keeps the thresholds after a broad wave', () => {
    expect(adjustThresholds(90)).toEqual(THRESHOLDS);
  });

  it('starts High at 0.8 of the 90th percentile after a sharp peak', () => {
    expect(adjustThresholds(60).high).toBeCloseTo(0.48);
  });

  it('starts Moderate at no more than 0.8 of High', () => {
    expect(adjustThresholds(50).moderate).toBeCloseTo(0.32);
  });

  it('keeps 0.6 of High in a window with hardly any wave', () => {
    expect(adjustThresholds(1).high).toBeCloseTo(0.36);
  });

  it('never raises a threshold', () => {
    fc.assert(
      fc.property(sustainedHighArbitrary, sustainedHigh => {
        for (const [level, threshold] of Object.entries(
          adjustThresholds(sustainedHigh),
        )) {
          expect(threshold).toBeLessThanOrEqual(THRESHOLDS[level]);
        }
      }),
    );
  });

  it('keeps the thresholds positive and ascending', () => {
    fc.assert(
      fc.property(sustainedHighArbitrary, sustainedHigh => {
        const { moderate, high, veryHigh } = adjustThresholds(sustainedHigh);
        expect(moderate).toBeGreaterThan(0);
        expect(high).toBeGreaterThan(moderate);
        expect(veryHigh).toBeGreaterThan(high);
      }),
    );
  });
});
