import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { addDays, DEFAULT_SNAPSHOT_WEEKS, PATHOGENS } from '@tidemark/core';
import { beforeAll, describe, expect, it } from 'vitest';
import { readRecordedHistories } from '../../backtest/recordedHistories';
import { replayRegions } from '../../backtest/replay';
import { createRecordedDownload } from '../../dev/recordedDownload';
import { hideUnpublishedWeeks } from '../../dev/replaySource';
import { readFeed } from '../../src/feed/readFeed';
import { groupSeriesByRegion } from '../../src/scoring/candidates';
import { createSources } from '../../src/sources/registry';
import { rkiRsv } from '../../src/sources/rki/notifiedCases';
import { createTestDatabase } from '../support/database';
import {
  describeWithRecordings,
  recordingsDirectory,
} from '../support/recordings';
import { runImportAt } from './testFeed';

const GERMAN_SOURCES = createSources({ includeFluNet: false })
  .map(source => ({
    ...source,
    series: source.series.filter(({ regionId }) => regionId.startsWith('DE')),
  }))
  .filter(source => source.series.length > 0);

const replayHistories = histories =>
  replayRegions(groupSeriesByRegion(GERMAN_SOURCES, histories));

describeWithRecordings("Germany's recordings", () => {
  let histories;

  beforeAll(async () => {
    histories = await readRecordedHistories(
      GERMAN_SOURCES,
      createRecordedDownload(recordingsDirectory),
    );
  });

  const listContradictedRegions = (allHistories, today) =>
    replayHistories(
      allHistories.filter(({ metric }) => ['rsv', 'ari'].includes(metric)),
    )
      .filter(
        ({ releases }) =>
          releases.findLast(({ day }) => day <= today).history.inputs.official
            .isContradicted,
      )
      .map(replay => replay.regionId);

  it.each([
    ['2025-12-18', 16],
    ['2026-01-22', 16],
  ])(
    "sets aside RKI's faulty RSV release of %s in %d of 17 regions",
    async (day, regionCount) => {
      const path = join(
        recordingsDirectory,
        `rki-rsv/as-of-${day}/IfSG_RSVfaelle.tsv`,
      );
      const faulty = await readRecordedHistories([rkiRsv], async () =>
        createReadStream(path),
      );
      const others = histories.filter(({ sourceId }) => sourceId !== rkiRsv.id);
      const regionIds = listContradictedRegions(
        [...others, ...faulty],
        addDays(day, 1),
      );
      expect(regionIds).toContain('DE');
      expect(regionIds).toHaveLength(regionCount);
    },
  );

  it("keeps RKI's corrected RSV figures", () => {
    expect(listContradictedRegions(histories, '2026-01-23')).toEqual([]);
  });

  describe('imported daily through a wave', () => {
    const [FIRST_DAY, LAST_DAY] = ['2026-01-02', '2026-03-27'];
    let national;
    let feed;

    beforeAll(async () => {
      national = histories.filter(({ regionId }) => regionId === 'DE');
      const sources = GERMAN_SOURCES.flatMap(source => {
        const rows = national
          .filter(({ sourceId }) => sourceId === source.id)
          .flatMap(({ regionId, metric, points }) =>
            points.map(point => ({ regionId, metric, ...point })),
          );
        return rows.length > 0
          ? hideUnpublishedWeeks({ ...source, read: async () => rows })
          : [];
      });
      const { db } = await createTestDatabase();
      for (let day = FIRST_DAY; day <= LAST_DAY; day = addDays(day, 1)) {
        await runImportAt(db, sources, Date.parse(day));
      }
      feed = await readFeed(db, { sources, now: Date.parse(FIRST_DAY) });
    });

    it('records the level changes that the backtest replays', () => {
      const expected = replayHistories(national).flatMap(
        ({ pathogen, releases }) =>
          releases
            .filter(
              ({ day, change }) => change && day > FIRST_DAY && day <= LAST_DAY,
            )
            .map(({ day, change }) => `${day} ${pathogen} ${change.toLevel}`),
      );
      const actual = feed.levelChangesByRegion
        .get('DE')
        .map(
          ({ confirmedAt, pathogen, toLevel }) =>
            `${confirmedAt.slice(0, 10)} ${pathogen} ${toLevel}`,
        );
      expect(actual.length).toBeGreaterThan(3);
      expect(actual.sort()).toEqual(expected.sort());
    });

    it('keeps 12 weeks with all nine inputs under 3 kB compressed', () => {
      const snapshots = feed.snapshotsByRegion
        .get('DE')
        .slice(-DEFAULT_SNAPSHOT_WEEKS * PATHOGENS.length);
      expect(gzipSync(JSON.stringify(snapshots)).length).toBeLessThan(3000);
    });
  });
});
