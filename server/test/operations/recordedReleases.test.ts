import { createReadStream } from 'node:fs';
import { basename, join } from 'node:path';
import pino from 'pino';
import { expect, test } from 'vitest';
import { createRecordedDownload } from '../../dev/recordedDownload';
import { findCollapses } from '../../src/ingest/collapse';
import { importSources } from '../../src/ingest/importSources';
import { findOutliers } from '../../src/ingest/outliers';
import { findHoldReason } from '../../src/ingest/releaseChecks';
import {
  filterObservations,
  groupIntoSeries,
} from '../../src/ingest/releaseSeries';
import { summarizeRelease } from '../../src/ingest/releaseSummary';
import { getSeriesKey } from '../../src/sources/defineSource';
import { ignoreNotFound } from '../../src/sources/errors';
import { createSources } from '../../src/sources/registry';
import { createTestDatabase } from '../support/database';
import {
  describeWithRecordings,
  recordingsDirectory,
} from '../support/recordings';

const TODAY = '2027-01-01';
const sources = createSources({ includeFluNet: true });

const readRecordedSeries = async source => {
  const reportDroppedRow = () => {};
  const observations = await source
    .read({
      download: createRecordedDownload(recordingsDirectory),
      today: TODAY,
      storedPeriodEnds: new Set(),
      reportDroppedRow,
    })
    .catch(ignoreNotFound);
  return groupIntoSeries(source, observations ?? [], TODAY, reportDroppedRow);
};

/** The hold reason, or undefined, of each release if weeks arrived one by one. */
const replayWeeklyReleases = (source, allSeries) => {
  const periodEnds = new Set(
    allSeries.flatMap(one => one.observations.map(row => row.periodEnd)),
  );
  let stored = { storedSummary: null, storedPointsByKey: new Map() };
  return [...periodEnds].sort().map(periodEnd => {
    const series = filterObservations(
      allSeries,
      row => row.periodEnd <= periodEnd,
    );
    const summary = summarizeRelease(series, {});
    const reason = findHoldReason({
      ...stored,
      source,
      series,
      summary,
      collapses: findCollapses(series, stored.storedPointsByKey),
      outliers: findOutliers(series, stored.storedPointsByKey),
      droppedRows: { count: 0 },
      storedDroppedRowCount: 0,
    });
    stored = {
      storedSummary: summary,
      storedPointsByKey: new Map(
        series.map(one => [getSeriesKey(one), one.observations]),
      ),
    };
    return reason && `${source.id}: ${reason}`;
  });
};

const importDirectory = async (
  db,
  sourceId: string,
  directory: string,
  date: string,
) => {
  const download = async (url: string) =>
    createReadStream(join(recordingsDirectory, directory, basename(url)));
  const [result] = await importSources({
    db,
    sources: sources.filter(source => source.id === sourceId),
    newsSources: [],
    openDownloadSession: () => ({ download, receivedValidators: {} }),
    clock: () => Date.parse(date),
    logger: pino({ level: 'silent' }),
  });
  return result.reason ?? result.outcome;
};

describeWithRecordings('recorded releases', () => {
  test('no week of any source is held, summers included', async () => {
    const reasons = [];
    for (const source of sources) {
      reasons.push(
        ...replayWeeklyReleases(source, await readRecordedSeries(source)),
      );
    }
    expect(reasons.length).toBeGreaterThan(4_000);
    expect(reasons.filter(Boolean)).toEqual([]);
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
