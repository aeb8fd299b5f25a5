import { expect, it } from 'vitest';
import { canInheritFromCountry } from './inheritance';

it.each(['DE-BY', 'US-CA', 'FR-IDF'])(
  "lets %s use its country's series",
  regionId => {
    expect(canInheritFromCountry(regionId)).toBe(true);
  },
);

it.each(['FR-974', 'US-HI', 'US-PR', 'GB-ENG', 'DE'])(
  'keeps %s to its own series',
  regionId => {
    expect(canInheritFromCountry(regionId)).toBe(false);
  },
);
