import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import { addWeeks, INPUT_KINDS, PATHOGENS } from '@tidemark/core';
import { beforeAll, describe, expect, it } from 'vitest';
import { createRecordedDownload } from '../../dev/recordedDownload';
import { hideUnpublishedWeeks } from '../../dev/replaySource';
import { readFeed } from '../../src/feed/readFeed';
import { importSources } from '../../src/ingest/importSources';
import { GERMAN_STATES, US_STATES } from '../../src/regions/subregions';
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
import { ALL_SOURCES, createTestContext, joinLines } from './readFixture';

/** A first import into an empty database at noon on `date`. */
const replayImport = async (date, sources, download) => {
  const { db } = await createTestDatabase();
  const now = Date.parse(`${date}T12:00:00Z`);
  const context = createImportContext({
    db,
    sources: sources.map(hideUnpublishedWeeks),
    openDownloadSession: createStubDownloader(download),
    clock: () => now,
  });
  const results = await importSources(context);
  return { results, ...(await readFeed(db, { sources, now })) };
};

const selectSources = sourceId =>
  ALL_SOURCES.filter(({ id }) => id === sourceId);

const listCurrentRegions = feed =>
  feed.regions.filter(({ coverage }) =>
    PATHOGENS.some(pathogen => coverage[pathogen].status === 'current'),
  );

const listCurrentCountries = feed =>
  listCurrentRegions(feed)
    .filter(({ id, country }) => id === country)
    .map(({ id }) => id);

const listCurrentSubregions = feed =>
  listCurrentRegions(feed)
    .filter(({ id, country }) => id !== country)
    .map(({ id }) => id);

const getInputs = (feed, regionId, pathogen) =>
  feed.regions.find(({ id }) => id === regionId).coverage[pathogen].inputs;

const getFluSnapshot = (feed, regionId, date) =>
  feed.snapshotsByRegion
    .get(regionId)
    .find(snapshot => snapshot.pathogen === 'flu' && snapshot.date === date);

describeWithRecordings('replaying every recording, with FluNet off', () => {
  let february2025;
  let january2026;

  beforeAll(async () => {
    const sources = createSources({ includeFluNet: false });
    const download = createRecordedDownload(recordingsDirectory);
    february2025 = await replayImport('2025-02-14', sources, download);
    january2026 = await replayImport('2026-01-23', sources, download);
  });

  it('holds no source', () => {
    const results = [...february2025.results, ...january2026.results];

    expect(results.filter(({ outcome }) => outcome === 'held')).toEqual([]);
  });

  it('scores at least 28 countries on 2026-01-23', () => {
    expect(listCurrentCountries(january2026).length).toBeGreaterThanOrEqual(28);
  });

  it.each(['DE', ...GERMAN_STATES])(
    'gives %s all three inputs for all three pathogens on 2026-01-23',
    regionId => {
      for (const pathogen of PATHOGENS) {
        expect(getInputs(january2026, regionId, pathogen)).toEqual(INPUT_KINDS);
      }
    },
  );

  it.each([
    ['DE', '2026-01-18', 50.7],
    ['DE-BY', '2026-01-18', 51.0],
    ['JP', '2026-01-11', 24.5],
  ])(
    'gives %s in the week ending %s an official flu score of %d',
    (regionId, date, expected) => {
      expect(
        getFluSnapshot(january2026, regionId, date).officialScore,
      ).toBeCloseTo(expected, 0);
    },
  );

  it.each([
    [35, 'countries', listCurrentCountries],
    [125, 'subregions', listCurrentSubregions],
  ])('scores at least %d %s over both dates', (minimum, _, listRegionIds) => {
    const regionIds = new Set(
      [february2025, january2026].flatMap(listRegionIds),
    );

    expect(regionIds.size).toBeGreaterThanOrEqual(minimum);
  });

  it('gives at least 40 US states all three flu inputs of their own on 2025-02-14', () => {
    const hasOwnInputs = regionId => {
      const { inputs } = getFluSnapshot(february2025, regionId, '2025-02-09');
      const freshInputs = getInputs(february2025, regionId, 'flu');
      return INPUT_KINDS.every(
        kind =>
          freshInputs.includes(kind) && inputs[kind].area.includes(regionId),
      );
    };

    expect(US_STATES.filter(hasOwnInputs).length).toBeGreaterThanOrEqual(40);
  });

  it('offers England but not the United Kingdom', () => {
    const regions = february2025.regions.filter(
      ({ country }) => country === 'GB',
    );

    expect(regions.map(({ id }) => id)).toEqual(['GB-ENG']);
  });
});

describeWithRecordings("a first import of Canada's one-season file", () => {
  let feed;

  beforeAll(async () => {
    const path = join(
      recordingsDirectory,
      'phac-rvdss/RVD_CurrentWeekTable.csv',
    );
    feed = await replayImport(
      '2025-02-21',
      selectSources('phac-rvdss'),
      async () => createReadStream(path),
    );
  });

  it('scores every province and territory', () => {
    expect(listCurrentSubregions(feed)).toHaveLength(13);
  });

  it('scores the flu peak on the fallback scale', () => {
    const [{ series }] = selectSources('phac-rvdss');
    const { lo, hi } = series.find(
      ({ regionId, pathogen }) => regionId === 'CA' && pathogen === 'flu',
    ).fallbackScale;

    expect(getFluSnapshot(feed, 'CA', '2025-02-16')).toMatchObject({
      baseLevel: 'high',
      inputs: { official: { usualLow: lo, usualHigh: hi } },
    });
  });
});

describe('a first import of FluNet', () => {
  it('scores a country from its last two years', async () => {
    const rows = Array.from({ length: 104 }, (_, weeksBack) => {
      const positiveCount = weeksBack % 52 < 13 ? 60 : 2;
      return `KOR,${addWeeks(
        '2026-12-28',
        -weeksBack,
      )},SENTINEL,200,${positiveCount},,,`;
    });
    const { context } = createTestContext(
      joinLines([
        'COUNTRY_CODE,ISO_WEEKSTARTDATE,ORIGIN_SOURCE,SPEC_PROCESSED_NB,INF_ALL,INF_NEGATIVE,RSV_PROCESSED,RSV',
        ...rows,
      ]),
    );

    const feed = await replayImport(
      '2027-01-12',
      selectSources('who-flunet'),
      context.download,
    );

    expect(getFluSnapshot(feed, 'KR', '2027-01-03').baseLevel).toBe('high');
  });
});
