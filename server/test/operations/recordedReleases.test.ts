import { createReadStream } from 'node:fs';
import { basename, join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { createRecordedDownload } from '../../dev/recordedDownload';
import { importSources } from '../../src/ingest/importSources';
import {
  filterObservations,
  groupIntoSeries,
} from '../../src/ingest/releaseSeries';
import { summarizeRelease } from '../../src/ingest/releaseSummary';
import { reviewRelease } from '../../src/ingest/reviewRelease';
import { getSeriesKey } from '../../src/sources/defineSource';
import { ignoreNotFound } from '../../src/sources/errors';
import { createSources } from '../../src/sources/registry';
import { createTestDatabase } from '../support/database';
import {
  createImportContext,
  createStubDownloader,
} from '../support/importContext';
import {
  describeWithRecordings,
  recordingsDirectory,
} from '../support/recordings';

const TODAY = '2027-01-01';
const sources = createSources({ includeFluNet: true });

const failOnDroppedRow = (reason: string) => expect.fail(reason);

const readRecordedRows = source =>
  source
    .read({
      download: createRecordedDownload(recordingsDirectory),
      today: TODAY,
      storedPeriodEnds: new Set(),
      reportDroppedRow: failOnDroppedRow,
    })
    .catch(ignoreNotFound);

const listRows = series => series.flatMap(({ observations }) => observations);

/** Reviews one release per recorded week, as if the weeks arrived one by one. */
const replayWeeklyReleases = (source, fileRows) => {
  const allSeries = groupIntoSeries(source, fileRows, TODAY, failOnDroppedRow);
  const periodEnds = new Set(fileRows.map(row => row.periodEnd));
  let storedSummary = null;
  let storedSeries = [];
  const holdReasons = [...periodEnds].sort().map(periodEnd => {
    const series = filterObservations(
      allSeries,
      row => row.periodEnd <= periodEnd,
    );
    const summary = summarizeRelease(series, fileRows, {});
    const review = reviewRelease({
      source,
      series,
      summary,
      droppedRows: { count: 0 },
      storedSummary,
      storedDroppedRowCount: 0,
      storedPointsByKey: new Map(
        storedSeries.map(stored => [getSeriesKey(stored), stored.observations]),
      ),
    });
    storedSummary = summary;
    storedSeries = review.series;
    return review.holdReason && `${source.id}: ${review.holdReason}`;
  });
  const storedRows = new Set(listRows(storedSeries));
  const removedRows = listRows(allSeries).filter(row => !storedRows.has(row));
  return { holdReasons, removedRows };
};

const importDirectory = async (db, sourceId, directory, date) => {
  const downloadRecording = createRecordedDownload(recordingsDirectory);
  const download = async (url: string) =>
    /\.[ct]sv$/.test(url)
      ? createReadStream(join(recordingsDirectory, directory, basename(url)))
      : downloadRecording(url);
  const [result] = await importSources(
    createImportContext({
      db,
      sources: sources.filter(source => source.id === sourceId),
      openDownloadSession: createStubDownloader(download),
      clock: () => Date.parse(date),
    }),
  );
  return result.reason ?? result.outcome;
};

describeWithRecordings('recorded releases', () => {
  describe('replayed week by week', () => {
    const holdReasons = [];
    const removedRows = [];

    beforeAll(async () => {
      for (const source of sources) {
        const fileRows = (await readRecordedRows(source)) ?? [];
        const replay = replayWeeklyReleases(source, fileRows);
        holdReasons.push(...replay.holdReasons);
        removedRows.push(...replay.removedRows);
      }
    });

    test('are never held, summers included', () => {
      expect(holdReasons.length).toBeGreaterThan(4_000);
      expect(holdReasons.filter(Boolean)).toEqual([]);
    });

    test("lose Estonia's 0 between consultation rates of 214 and 210", () => {
      expect(removedRows).toContainEqual({
        regionId: 'EE',
        metric: 'ari',
        periodEnd: '2025-03-30',
        value: 0,
      });
    });

    test('lose at most 30 values', () => {
      expect(removedRows.length).toBeLessThanOrEqual(30);
    });
  });

  test.each([
    ['ecdc-erviss-sentinel', 'ecdc-erviss', '2026-01-23'],
    ['ecdc-erviss-consultations', 'ecdc-erviss', '2026-01-23'],
    ['rki-amelag', 'rki-amelag', '2026-01-21'],
    ['rki-rsv', 'rki-rsv', '2026-01-22'],
  ])('real revisions of %s are stored', async (sourceId, directory, date) => {
    const { db } = await createTestDatabase();
    expect(
      await importDirectory(db, sourceId, `${directory}/as-of-${date}`, date),
    ).toBe('stored');
    expect(await importDirectory(db, sourceId, directory, TODAY)).toBe(
      'stored',
    );
  });
});
