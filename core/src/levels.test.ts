import { describe, expect, it } from 'vitest';
import { getLevel } from './levels';

describe('getLevel', () => {
  it.each([
    [0, 'low'],
    [24, 'low'],
    [25, 'moderate'],
    [49, 'moderate'],
    [50, 'high'],
    [74, 'high'],
    [75, 'veryHigh'],
    [100, 'veryHigh'],
  ])('maps %d to %s', (score, expectedLevel) => {
    expect(getLevel(score)).toBe(expectedLevel);
  });

  it.each([NaN, -1, 101, undefined])('throws for %s', score => {
    expect(() => getLevel(score)).toThrow(RangeError);
  });
});
