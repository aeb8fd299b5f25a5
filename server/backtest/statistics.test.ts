import { describe, expect, it } from 'vitest';
import { computeQuadraticKappa } from './statistics';

const computeKappa = (...pairs) =>
  computeQuadraticKappa(
    pairs.map(([expected, actual]) => ({ expected, actual })),
  );

describe('computeQuadraticKappa', () => {
  it('is 1 for full agreement', () => {
    expect(computeKappa(['low', 'low'], ['high', 'high'])).toBe(1);
  });

  it('is 0 for a constant answer', () => {
    expect(computeKappa(['low', 'low'], ['high', 'low'])).toBe(0);
  });

  it('weights an error by its square', () => {
    // Squared errors: 1 observed, and (0 + 4 + 9 + 1) / 2 by chance.
    expect(computeKappa(['low', 'low'], ['veryHigh', 'high'])).toBeCloseTo(
      6 / 7,
    );
  });
});
