import { addWeeks } from '@tidemark/core';
import { sumBy } from 'es-toolkit';
import { defineSource, describeSeries, getSeriesKey } from '../defineSource';
import {
  computePositivity,
  listGroups,
  type Reading,
} from '../parsing/readings';
import type { Row } from '../parsing/row';
import { readTable } from '../parsing/table';
import { createWeekStartParser, MONDAY } from '../parsing/weeks';
import { FLU_REGIONS, REGION_BY_CODE, RSV_REGIONS } from './countries';

/** A country reports up to three streams, which must not be added or mixed. */
interface StreamReading {
  origin: string;
  reading: Reading;
}

const FILE_URL =
  'https://xmart-api-public.who.int/FLUMART/VIW_FNT?$format=csv&$filter=ISO_YEAR%20ge%202022';

const COLUMNS = [
  'COUNTRY_CODE',
  'ISO_WEEKSTARTDATE',
  'ORIGIN_SOURCE',
  'SPEC_PROCESSED_NB',
  'INF_ALL',
  'INF_NEGATIVE',
  'RSV_PROCESSED',
  'RSV',
];

/** Above this, a stream tests samples already known to be positive. */
const MAX_MEAN_POSITIVITY = 50;
/** More tests than this in a week do not make a stream any better. */
const SUFFICIENT_TEST_COUNT = 100;

const TEMPLATE = { role: 'official', unit: 'positivityPercent' } as const;

const parseWeekStart = createWeekStartParser(MONDAY);

const parseRow = (row: Row): StreamReading[] => {
  const regionId = REGION_BY_CODE.get(row.getText('COUNTRY_CODE'));
  if (!regionId) {
    return [];
  }
  const periodEnd = parseWeekStart(row.getText('ISO_WEEKSTARTDATE'));
  const testCount = row.getNumber('SPEC_PROCESSED_NB');
  // A blank count is zero only when every test is stated to be negative.
  const areAllNegative = row.getNumber('INF_NEGATIVE') === testCount;
  const positivities = {
    flu: computePositivity(
      row.getNumber('INF_ALL') ?? (areAllNegative ? 0 : null),
      testCount,
    ),
    rsv: computePositivity(
      row.getNumber('RSV'),
      row.getNumber('RSV_PROCESSED') ?? testCount,
    ),
  };
  return Object.entries(positivities)
    .filter(([, { value }]) => value !== null && value <= 100)
    .map(([metric, positivity]) => ({
      origin: row.getText('ORIGIN_SOURCE'),
      reading: { regionId, metric, periodEnd, ...positivity },
    }));
};

const isPlausible = (stream: Reading[]) =>
  sumBy(stream, reading => reading.value ?? 0) / stream.length <=
  MAX_MEAN_POSITIVITY;

/**
 * Keeps the stream that was best tested since `recentStart`, and any stream
 * that shares no week with those kept, which is the same one relabelled.
 */
const selectStream = (
  series: StreamReading[],
  recentStart: string,
): Reading[] => {
  const countRecentTests = (stream: Reading[]) =>
    sumBy(
      stream.filter(({ periodEnd }) => periodEnd >= recentStart),
      ({ testCount = 0 }) => Math.min(testCount, SUFFICIENT_TEST_COUNT),
    );
  // Descending order of origin makes "sentinel" win a tie.
  const byOrigin = series.toSorted((first, second) =>
    second.origin.localeCompare(first.origin),
  );
  const streams = listGroups(byOrigin, ({ origin }) => origin)
    .map(stream => stream.map(({ reading }) => reading))
    .filter(isPlausible)
    .sort(
      (first, second) => countRecentTests(second) - countRecentTests(first),
    );

  const selected: Reading[] = [];
  for (const stream of streams) {
    const selectedWeeks = new Set(selected.map(({ periodEnd }) => periodEnd));
    if (!stream.some(({ periodEnd }) => selectedWeeks.has(periodEnd))) {
      selected.push(...stream);
    }
  }
  return selected;
};

export const whoFluNet = defineSource({
  id: 'who-flunet',
  name: 'WHO FluNet laboratory results',
  publisher: 'World Health Organization',
  link: 'https://www.who.int/tools/flunet',
  licence: 'CC BY-NC-SA 3.0 IGO (unconfirmed)',
  licenceLink: 'https://creativecommons.org/licenses/by-nc-sa/3.0/igo/',
  credit:
    'WHO FluNet. Figures processed by Tidemark, which WHO does not endorse.',
  lagDays: 7,
  scope: 'worldwide',
  // A country's selected stream can change between releases.
  restatesHistory: true,
  verification: 'excerpt',
  series: [
    ...describeSeries(FLU_REGIONS, ['flu'], TEMPLATE),
    ...describeSeries(RSV_REGIONS, ['rsv'], TEMPLATE),
  ],
  read: async context => {
    const rows = await readTable(context, FILE_URL, {
      columns: COLUMNS,
      parseRow,
    });
    return listGroups(rows, ({ reading }) => getSeriesKey(reading)).flatMap(
      series => selectStream(series, addWeeks(context.today, -52)),
    );
  },
});
