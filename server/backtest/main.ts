// Usage: RECORDINGS_DIR=... TRUTH_DIR=... npm run backtest [-- --plot FILE.svg]
import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { createRecordedDownload } from '../dev/recordedDownload';
import { resolveRepositoryPath } from '../dev/repositoryPath';
import { loadEnvironment, parseSettings } from '../src/config';
import { exitWithError } from '../src/operatorError';
import { groupSeriesByRegion } from '../src/scoring/candidates';
import type { SeriesHistory } from '../src/scoring/history.types';
import { cdcNhsn } from '../src/sources/cdc/nhsn';
import { cdcNwss } from '../src/sources/cdc/nwss';
import { createSources } from '../src/sources/registry';
import type { Source } from '../src/sources/source.types';
import { readLabels } from './labels';
import { measureReplays, meetsTarget, type Measure } from './measures';
import { measureNoDataDays } from './noDataDays';
import { applyPauses } from './pauses';
import { drawSeasons } from './plot';
import { readRecordedHistories } from './recordedHistories';
import { replayRegions } from './replay';

const directorySchema = z
  .string('required by the backtest')
  .transform(resolveRepositoryPath);

const settingsSchema = z.object({
  RECORDINGS_DIR: directorySchema,
  TRUTH_DIR: directorySchema,
});

/** A fallback scale is measured on the newest weeks, so it would leak them. */
const removeFallbackScales = (source: Source): Source => ({
  ...source,
  series: source.series.map(series => ({
    ...series,
    fallbackScale: undefined,
  })),
});

const formatRow = (measure: Measure) => {
  const { name, tuning, later, all, caseCount, target } = measure;
  const values = Object.entries({ tuning, later, all })
    .filter(([, value]) => !Number.isNaN(value))
    .map(([period, value]) => [period, Number(value.toPrecision(3))]);
  const verdict = target && { ...target, met: meetsTarget(measure) };
  return [
    name,
    { ...Object.fromEntries(values), cases: caseCount, ...verdict },
  ];
};

const runBacktest = async (): Promise<void> => {
  const { plot } = parseArgs({ options: { plot: { type: 'string' } } }).values;
  const settings = parseSettings(settingsSchema, loadEnvironment());
  const labels = readLabels(settings.TRUTH_DIR);
  const sources = createSources({ includeFluNet: false }).map(
    removeFallbackScales,
  );
  const replayHistories = (selected: SeriesHistory[]) =>
    replayRegions(groupSeriesByRegion(sources, selected));

  console.log('Reading and replaying the recordings...');
  const histories = await readRecordedHistories(
    sources,
    createRecordedDownload(settings.RECORDINGS_DIR),
  );
  const replays = {
    onSchedule: replayHistories(histories),
    withPauses: replayHistories(histories.map(applyPauses)),
    withoutEmergencyVisits: replayHistories(
      histories.filter(({ sourceId }) =>
        [cdcNhsn.id, cdcNwss.id].includes(sourceId),
      ),
    ),
  };
  const measures = measureReplays(replays, labels);

  console.log('\n"No data" from December to February, in percent of days');
  console.table(measureNoDataDays(replays.withPauses, histories));
  console.log('\ntuning: October 2023 to June 2025. later: from July 2025');
  console.table(Object.fromEntries(measures.map(formatRow)), [
    'tuning',
    'later',
    'all',
    'cases',
    'min',
    'max',
    'met',
  ]);
  if (plot) {
    writeFileSync(resolveRepositoryPath(plot), drawSeasons(replays.onSchedule));
  }
  process.exitCode = measures.every(meetsTarget) ? 0 : 1;
};

runBacktest().catch(exitWithError);
