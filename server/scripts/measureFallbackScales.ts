// Usage: npm run generate:fallback-scales -- RECORDINGS_DIRECTORY
import { writeFileSync } from 'node:fs';
import { toUtcDate } from '@tidemark/core';
import { createRecordedDownload } from '../dev/recordedDownload';
import { buildFigures } from '../src/scoring/figures';
import { scoreFigures } from '../src/scoring/scale';
import { getSeriesKey } from '../src/sources/defineSource';
import { createSources } from '../src/sources/registry';
import type {
  Observation,
  SeriesDescription,
  Source,
} from '../src/sources/source.types';

const OUTPUT_URL = new URL(
  '../src/sources/fallbackScales.json',
  import.meta.url,
);

/** The sources whose live files can hold less than 52 weeks. */
const SHORT_HISTORY_SOURCE_IDS = ['phac-rvdss', 'mx-sisver', 'jihs-idwr'];

const recordingsDirectory = process.argv[2];
if (!recordingsDirectory) {
  throw new Error('Pass the path of a recordings directory');
}

const roundBound = (value: number) => Number(value.toPrecision(4));

/** The scale that scoring gives the newest recorded week. */
const measureScale = (
  sourceId: string,
  description: SeriesDescription,
  observations: Observation[],
) => {
  const points = observations
    .filter(
      ({ regionId, metric }) =>
        regionId === description.regionId && metric === description.metric,
    )
    .map(observation => ({
      ...observation,
      publishedOn: observation.periodEnd,
    }))
    .sort((first, second) => first.periodEnd.localeCompare(second.periodEnd));
  const figures = buildFigures({
    sourceId,
    description: { ...description, fallbackScale: undefined },
    points,
  });
  const scale = [...scoreFigures(figures).values()].at(-1)?.scale;
  return scale && { lo: roundBound(scale.lo), hi: roundBound(scale.hi) };
};

const measureSource = async (source: Source) => {
  const observations = await source.read({
    download: createRecordedDownload(recordingsDirectory),
    today: toUtcDate(Date.now()),
    storedPeriodEnds: new Set(),
    reportDroppedRow: reason => console.warn(`${source.id}: ${reason}`),
  });
  return Object.fromEntries(
    source.series.map(description => [
      getSeriesKey(description),
      measureScale(source.id, description, observations),
    ]),
  );
};

const scalesBySource: Record<string, unknown> = {};
for (const source of createSources({ includeFluNet: false })) {
  if (SHORT_HISTORY_SOURCE_IDS.includes(source.id)) {
    scalesBySource[source.id] = await measureSource(source);
  }
}
writeFileSync(OUTPUT_URL, JSON.stringify(scalesBySource));
