import { expect, test } from 'vitest';
import { isOutbreakNews } from './selection';

const createItem = (title: string, date = '2026-10-15') => ({
  title,
  link: 'https://example.org/',
  description: '',
  publishedAt: Date.parse(date),
});

test.each([
  ['Flu activity climbs in ten states', true],
  ['Measles cases top 300', true],
  ['Outbreak linked to frozen berries', true],
  ['Agency appoints new chief executive', false],
  ['Heat-health alert issued as temperatures rise', false],
  ['Flu vaccine bookings open', false],
  ['Study links COVID infection to poor sleep', false],
  ['New guidance for managing outbreaks', false],
  ['Influenza Outbreak in a School - Ohio, 2024', false],
  ['Influenza Activity - United States, 2024-25 Season', false],
  ['Influenza Activity - United States, 2025–26 Season', true],
  ['RSV Hospitalizations - United States, 2016-2026', true],
  ['Measles cases reach their highest level since 2000', true],
  ['Flu admissions pass the 2024 peak', true],
  ['Cholera outbreak tops 2000 cases', true],
])('"%s" is outbreak news: %s', (title, expected) => {
  expect(isOutbreakNews(createItem(title), 'anyDisease')).toBe(expected);
});

test('a January report on the year before is current', () => {
  const item = createItem('Flu Activity - Ohio, December 2025', '2026-01-08');
  expect(isOutbreakNews(item, 'anyDisease')).toBe(true);
});

test('a feed limited to the tracked pathogens drops other outbreaks', () => {
  const item = createItem('Pertussis Outbreak - Alaska, 2026');
  expect(isOutbreakNews(item, 'trackedPathogens')).toBe(false);
});
