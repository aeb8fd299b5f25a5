import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { createRecordedDownload } from '../../dev/recordedDownload';
import {
  describeWithRecordings,
  recordingsDirectory,
} from '../support/recordings';
import { ALL_SOURCES, readFixture } from './readFixture';
import { formatPositivity, matchRounded, SPOT_VALUES } from './spotValues';

const OTHER_FILES = [
  [
    'ecdc-erviss-laboratories',
    'ecdc-erviss/older-forms/2024-01-19_nonSentinelTestsDetections.csv',
    { 'AT flu 2024-01-14': formatPositivity(170, 916) },
  ],
  [
    'rki-amelag',
    'rki-amelag/older-forms/2025-09-03_amelag_aggregierte_kurve.tsv',
    { 'DE covid 2025-02-05': 16803.12 },
  ],
  [
    'foph-idd-flu',
    'foph-idd/older-forms/2023-11-21/INFLUENZA_oblig/data.csv',
    SPOT_VALUES['foph-idd-flu'],
  ],
  [
    'foph-idd-consultations',
    'foph-idd/older-forms/2023-11-21/INFLUENZA_sentinella/data.csv',
    SPOT_VALUES['foph-idd-consultations'],
  ],
  [
    'ecdc-erviss-sentinel',
    'ecdc-erviss/as-of-2026-01-23/sentinelTestsDetectionsPositivity.csv',
    { 'ES rsv 2026-01-11': matchRounded(13.3) },
  ],
  [
    'spf-odisse-rsv-regions',
    'spf-odisse/excerpts/bronchiolite-passages-aux-urgences-et-actes-sos-medecins-departement.csv',
    { 'FR-IDF emergencyVisits 2023-11-19': 33000 },
  ],
  [
    'cdc-nhsn',
    'cdc-nhsn/ua7e-t2fy_api_2025-07.json',
    { 'US-CA flu 2024-01-06': 1470 },
  ],
  [
    'phac-rvdss',
    'phac-rvdss/RVD_CurrentWeekTable.csv',
    {
      'CA flu 2025-02-15': formatPositivity(11790, 43813),
      'CA-AB rsv 2025-02-15': formatPositivity(228, 4356),
      'CA-ON covid 2025-02-15': formatPositivity(687, 10438),
    },
  ],
];

const REFUSED_FILES = [
  [
    'rki-amelag',
    'rki-amelag/older-forms/2024-10-16_amelag_aggregierte_kurve.tsv',
    'Missing column "typ"',
  ],
  [
    'rki-amelag',
    'rki-amelag/older-forms/2025-06-18_amelag_aggregierte_kurve.tsv',
    'former layout: with column "normalisierung"',
  ],
  [
    'cdc-nwss',
    'cdc-nwss/atcp-73re_api_2026-10-02.textcopy.json',
    'Missing column "wval"',
  ],
  [
    'cdc-nssp',
    'cdc-nssp/rdmq-nq56_api_2025-06-27.json',
    'no data rows that match {"county":"All"}',
  ],
  [
    'phac-wastewater',
    'phac-wastewater/wastewater_aggregate_2026-10-31.textcopy.csv',
    'no data rows that match {"site":"","city":""}',
  ],
];

/** These hold no row that a reader keeps, so `relabel` turns some into one. */
const EXCERPTS = [
  {
    sourceId: 'rki-covid-states',
    path: 'rki-covid/excerpts/COVID-19-Faelle_7-Tage-Inzidenz_Bundeslaender.csv',
    relabel: text => text.replaceAll('2026-10-23', '2026-10-25'),
    expected: { 'DE-SH covid 2026-10-25': matchRounded(0.4) },
  },
  {
    sourceId: 'foph-idd-covid',
    path: 'foph-idd/excerpts/COVID19_oblig.csv',
    relabel: text => text.replaceAll('CHFL', 'CH').replace(',male,', ',all,'),
    expected: { 'CH covid 2026-10-04': 1.1 },
  },
  {
    sourceId: 'foph-idd-wastewater',
    path: 'foph-idd/excerpts/RESPVIRUSES_wastewater.csv',
    relabel: text =>
      text.replace(/.*laupen.*\n/g, line =>
        [...'abcde'].map(plant => line.replace('laupen', plant)).join(''),
      ),
    expected: { 'CH covid 2026-09-27': matchRounded((132.38 + 635.78) / 2) },
  },
  {
    sourceId: 'phac-wastewater',
    path: 'phac-wastewater/wastewater_aggregate_2026-10-31.textcopy.csv',
    relabel: text => text.replaceAll('Toronto,,Toronto', 'Ontario,,'),
    expected: { 'CA-ON covid 2026-10-24': matchRounded(28.586619747166, 9) },
  },
];

const readFile = path => readFileSync(join(recordingsDirectory, path), 'utf8');

const readRecording = sourceId =>
  readFixture(sourceId, undefined, {
    download: createRecordedDownload(recordingsDirectory),
  });

describeWithRecordings('readers on recorded files', () => {
  const recordedSourceIds = ALL_SOURCES.filter(
    ({ verification }) => verification === 'recording',
  ).map(({ id }) => id);

  it.each(recordedSourceIds)(
    '%s gives the published values, once each, and drops no row',
    async sourceId => {
      const { observations, values, droppedRows } = await readRecording(
        sourceId,
      );

      expect(values).toMatchObject(SPOT_VALUES[sourceId]);
      expect(Object.keys(values)).toHaveLength(observations.length);
      expect(droppedRows).toEqual([]);
    },
  );

  it.each([
    ['cdc-nssp', /^US-IA \w+ 2026-0(5-[1-3]|[67])/],
    ['ecdc-erviss-laboratories', /^CY (flu|rsv)/],
  ])('%s omits the false zeros of %s', async (sourceId, keyPattern) => {
    const { values } = await readRecording(sourceId);

    expect(Object.keys(values).filter(key => keyPattern.test(key))).toEqual([]);
  });

  it.each(OTHER_FILES)('%s reads %s', async (sourceId, path, expected) => {
    expect((await readFixture(sourceId, readFile(path))).values).toMatchObject(
      expected,
    );
  });

  it.each(REFUSED_FILES)(
    '%s refuses %s',
    async (sourceId, path, expectedMessage) => {
      await expect(readFixture(sourceId, readFile(path))).rejects.toThrow(
        expectedMessage,
      );
    },
  );

  it.each(EXCERPTS)(
    '$sourceId reads the layout of its excerpt',
    async ({ sourceId, path, relabel, expected }) => {
      expect(
        (await readFixture(sourceId, relabel(readFile(path)))).values,
      ).toMatchObject(expected);
    },
  );

  it('covers every former layout', () => {
    const formerLayouts = readdirSync(recordingsDirectory, {
      recursive: true,
    }).filter(path => /older-forms.*\.[ct]sv$/.test(path));

    expect([...OTHER_FILES, ...REFUSED_FILES].map(([, path]) => path)).toEqual(
      expect.arrayContaining(formerLayouts),
    );
  });
});
