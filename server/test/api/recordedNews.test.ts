import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { type OutbreakReport } from '@tidemark/core';
import { outbreakPageSchema } from '@tidemark/core/schemas';
import { parse } from 'csv-parse/sync';
import { beforeAll, expect, test } from 'vitest';
import { createRecordedDownloader } from '../../dev/recordedDownload';
import { createApi } from '../../src/http/createApi';
import { importSources } from '../../src/ingest/importSources';
import { NEWS_SOURCES } from '../../src/outbreaks/newsSources';
import { findLocation } from '../../src/outbreaks/tagging/location';
import { createTestDatabase } from '../support/database';
import { createImportContext } from '../support/importContext';
import {
  describeWithRecordings,
  describeWithTruth,
  recordingsDirectory,
  truthDirectory,
} from '../support/recordings';

const replayNews = async (date: string): Promise<OutbreakReport[]> => {
  const context = createImportContext({
    db: (await createTestDatabase()).db,
    newsSources: NEWS_SOURCES,
    clock: () => Date.parse(date),
    openDownloadSession: createRecordedDownloader(recordingsDirectory),
  });
  await importSources(context);
  const api = await createApi(context);
  const reports = [];
  let cursor: string | null = '';
  while (cursor !== null) {
    const response = await api.inject(`/v1/outbreaks?cursor=${cursor}`);
    const page = outbreakPageSchema.parse(response.json());
    reports.push(...page.items);
    cursor = page.nextCursor;
  }
  await api.close();
  return reports;
};

describeWithRecordings('recorded news', () => {
  let reports: OutbreakReport[];
  const selectBySource = (name: string) =>
    reports.filter(report => report.sourceName === name);

  beforeAll(async () => {
    reports = await replayNews('2026-10-30');
  });

  test.each([
    ['WHO', 40],
    ['ECDC', 12],
    ['CDC', 0],
  ])('%s has %i reports at 2026-10-30', (name, expectedCount) => {
    expect(selectBySource(name)).toHaveLength(expectedCount);
  });

  test("three of WHO's reports are flu, and two of those bird flu", () => {
    expect(
      selectBySource('WHO').filter(({ pathogen }) => pathogen !== 'other'),
    ).toMatchObject([
      { pathogens: ['flu'], isBirdFlu: true, country: 'IT' },
      { pathogens: ['flu'], isBirdFlu: false, area: 'world' },
      { pathogens: ['flu'], isBirdFlu: true, country: 'US' },
    ]);
  });

  test("ECDC's weekly reports are about Europe", () => {
    const weekly = reports.filter(({ title }) => /, week \d+$/.test(title));
    expect(weekly.map(({ area }) => area)).toEqual(Array(10).fill('europe'));
  });

  test("ECDC's week 40 fits every filter", () => {
    const report = reports.find(({ title }) => title.endsWith('week 40'));
    expect(report?.pathogens).toEqual(['flu', 'rsv', 'covid', 'other']);
  });

  test('no text holds markup or an entity', () => {
    const texts = reports.flatMap(({ title, summary }) => [title, summary]);
    expect(texts.filter(text => /[<>]|&\w+;|\s$/.test(text))).toEqual([]);
  });

  test('a replay at 2026-01-23 serves only the earlier reports', async () => {
    const earlier = reports.filter(
      ({ publishedAt }) => publishedAt < '2026-01-23',
    );
    expect(earlier).not.toEqual([]);
    expect(await replayNews('2026-01-23')).toEqual(earlier);
  });
});

describeWithTruth('WHO reports labelled by Torres Munguía et al.', () => {
  // Independent of the tagger's names, so that a name it lacks counts as an error.
  const countryNames = new Intl.DisplayNames('en', { type: 'region' });
  const NAME_STEMS = {
    CD: 'Congo|DRC',
    CG: 'Congo',
    CI: 'Ivoire',
    KR: 'Korea',
    LA: 'Lao',
    PS: 'Palestin',
    ST: 'S.o Tom',
    VN: 'Viet',
  };

  test('the country is right for 95% of single-country reports that name it', async ({
    annotate,
  }) => {
    const path = join(truthDirectory, 'who-don-labels/labels-2020-2026.csv');
    const rows = parse(readFileSync(path), { columns: true }).filter(
      ({ iso2, title, lead }) =>
        iso2.length === 2 &&
        new RegExp(NAME_STEMS[iso2] ?? countryNames.of(iso2)).test(
          title + lead,
        ),
    );
    const correctRows = rows.filter(
      ({ iso2, title, lead }) =>
        findLocation({ title, description: lead }, {}).country === iso2,
    );
    await annotate(`${correctRows.length} of ${rows.length} correct`);
    expect(rows.length).toBeGreaterThan(250);
    expect(correctRows.length / rows.length).toBeGreaterThanOrEqual(0.95);
  });
});
