import {
  getLevel,
  HOUR_MS,
  listSourceIds,
  PATHOGENS,
  type RiskSnapshot,
} from '@tidemark/core';
import type { SourceStatus } from '../ingest/sourceStatus';
import type { StoredHistory } from './historyStore';

/** Hourly checks would otherwise change every ETag every hour. */
const UPDATED_AT_STEP_MS = 6 * HOUR_MS;

/** When one region's histories were last rebuilt or confirmed by a source. */
export const getUpdatedAt = (
  histories: readonly StoredHistory[],
  statuses: readonly SourceStatus[],
): string => {
  const sourceIds = histories.flatMap(listSourceIds);
  const confirmationTimes = statuses.flatMap(({ sourceId, lastSuccessAt }) =>
    lastSuccessAt && sourceIds.includes(sourceId)
      ? Math.floor(Date.parse(lastSuccessAt) / UPDATED_AT_STEP_MS) *
        UPDATED_AT_STEP_MS
      : [],
  );
  const buildTimes = histories.map(history => history.builtAt);
  return new Date(Math.max(...confirmationTimes, ...buildTimes)).toISOString();
};

const buildPathogenSnapshots = (
  { regionId, pathogen, weeks, inputs }: StoredHistory,
  updatedAt: string,
): RiskSnapshot[] =>
  weeks.map(({ blend, confirmation }, index) => ({
    regionId,
    pathogen,
    date: blend.date,
    officialScore: blend.scores.official,
    wastewaterScore: blend.scores.wastewater,
    underreportScore: blend.scores.underreport,
    baseScore: blend.baseScore,
    baseLevel: getLevel(blend.baseScore),
    confirmedLevel: confirmation.confirmedLevel,
    weeksBelow: confirmation.weeksBelow,
    sourceDates: blend.sourceDates,
    updatedAt,
    trend: blend.trend,
    confirmationScore:
      confirmation.score === blend.baseScore ? undefined : confirmation.score,
    hasEarlySignal: blend.hasEarlySignal || undefined,
    inputs: index === weeks.length - 1 ? inputs : undefined,
  }));

const compareSnapshots = (
  first: RiskSnapshot,
  second: RiskSnapshot,
): number => {
  if (first.date !== second.date) {
    return first.date < second.date ? -1 : 1;
  }
  return PATHOGENS.indexOf(first.pathogen) - PATHOGENS.indexOf(second.pathogen);
};

/** One region's snapshots, by date and then pathogen. */
export const buildSnapshots = (
  histories: readonly StoredHistory[],
  updatedAt: string,
): RiskSnapshot[] =>
  histories
    .flatMap(history => buildPathogenSnapshots(history, updatedAt))
    .sort(compareSnapshots);
