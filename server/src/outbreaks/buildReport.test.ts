import { expect, test } from 'vitest';
import { buildReport } from './buildReport';
import { NEWS_SOURCES } from './newsSources';

const buildTestReport = (
  sourceId: string,
  title: string,
  description: string,
) =>
  buildReport(
    { link: 'https://example.org/1', title, description, publishedAt: 0 },
    NEWS_SOURCES.find(source => source.id === sourceId)!,
  );

test.each([
  ['news-who-don', 'WHO'],
  ['news-cidrap', 'CIDRAP'],
])("%s gets our own line and not the publisher's text", (sourceId, name) => {
  expect(
    buildTestReport(sourceId, 'A(H5N1) - Peru', 'Their text.'),
  ).toMatchObject({
    summary: `${name} has published a report on bird flu. The full text is on its website.`,
    is_headline_only: true,
  });
});

test('a pathogen named only in text that is not shown is no tag', () => {
  const report = buildTestReport(
    'news-who-don',
    'Undiagnosed disease - Peru',
    'Tests for influenza and COVID-19 were negative.',
  );
  expect(report.pathogens).toEqual(['other']);
});

test('a long excerpt is cut after a whole word', () => {
  const report = buildTestReport('news-ecdc', 'Flu', 'admissions, '.repeat(99));
  expect(report.summary).toBe(`${'admissions, '.repeat(36)}admissions…`);
});
