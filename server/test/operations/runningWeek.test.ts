import { describe, expect, test } from 'vitest';
import { importSources } from '../../src/ingest/importSources';
import { loadSeriesHistories } from '../../src/ingest/seriesHistories';
import { rkiRsv } from '../../src/sources/rki/notifiedCases';
import { createTestContext, joinLines } from '../sources/readFixture';
import { createTestDatabase } from '../support/database';
import {
  createImportContext,
  createStubDownloader,
} from '../support/importContext';

const buildTable = (incidenceOfWeek10: number) =>
  joinLines([
    'Meldewoche\tRegion_Id\tAltersgruppe\tFallzahl\tInzidenz',
    '2026-W09\t00\t00+\t5000\t6',
    `2026-W10\t00\t00+\t5000\t${incidenceOfWeek10}`,
  ]);

const PARTIAL_RELEASE = { table: buildTable(1), date: '2026-03-05' };
const COMPLETE_RELEASE = { table: buildTable(7), date: '2026-03-12' };
const BEFORE_THURSDAY_RELEASE = '2026-03-12T03:00Z';

/** Imports each `[release, time]`, and resolves to the stored values. */
const importReleases = async (...imports) => {
  const { db } = await createTestDatabase();
  for (const [{ table, date }, time] of imports) {
    const metadata = date && JSON.stringify({ publication_date: date });
    const { download } = createTestContext(url =>
      url.endsWith('.tsv') ? table : metadata,
    ).context;
    await importSources(
      createImportContext({
        db,
        sources: [rkiRsv],
        openDownloadSession: createStubDownloader(download),
        clock: () => Date.parse(time),
      }),
    );
  }
  const [{ points }] = await loadSeriesHistories(db, [rkiRsv]);
  return points.map(point => point.value);
};

describe("the week that was running at RKI's release", () => {
  test.each([
    ['early on the next Thursday', BEFORE_THURSDAY_RELEASE],
    ['after a skipped release', '2026-03-16T12:00Z'],
  ])('is ignored by a first import %s', async (_, time) => {
    expect(await importReleases([PARTIAL_RELEASE, time])).toEqual([6]);
  });

  test('is stored from the release that completes it', async () => {
    expect(
      await importReleases(
        [PARTIAL_RELEASE, BEFORE_THURSDAY_RELEASE],
        [COMPLETE_RELEASE, '2026-03-12T08:00Z'],
      ),
    ).toEqual([6, 7]);
  });

  describe('with no metadata file', () => {
    const undatedRelease = { table: PARTIAL_RELEASE.table };

    test('is ignored by a first import before the next Thursday', async () => {
      expect(
        await importReleases([undatedRelease, '2026-03-11T23:00Z']),
      ).toEqual([6]);
    });

    test('is ignored when the same file is imported again on that Thursday', async () => {
      expect(
        await importReleases(
          [undatedRelease, '2026-03-05T08:00Z'],
          [undatedRelease, BEFORE_THURSDAY_RELEASE],
        ),
      ).toEqual([6]);
    });
  });
});
