import { addDays, addWeeks, buildRecord, INPUT_KINDS } from '@tidemark/core';
import { getCalibration } from '../../src/scoring/calibration';
import { buildFigures } from '../../src/scoring/figures';
import { scoreFigures } from '../../src/scoring/scale';
import { getWeekIndex } from '../../src/scoring/weekIndex';

/** Tests number weeks from this Sunday. Week 12 is ISO 2026-W52, 13 is W53. */
const FIRST_WEEK_END = '2026-10-04';

export const LAG_DAYS = 4;

export const getPeriodEnd = week => addWeeks(FIRST_WEEK_END, week);

export const toWeekIndex = week => getWeekIndex(getPeriodEnd(week));

export const createDescription = (overrides = {}) => ({
  regionId: 'DE',
  metric: 'flu',
  pathogen: 'flu',
  role: 'official',
  unit: 'casesPer100k',
  fallbackScale: { lo: 0, hi: 100 },
  ...overrides,
});

/** One entry per week: a value, a point's fields, or null for a gap. */
export const createSeries = (
  entries,
  { sourceId = 'source', ...description } = {},
) => ({
  sourceId,
  description: createDescription(description),
  points: entries.flatMap((entry, week) =>
    entry === null
      ? []
      : {
          periodEnd: getPeriodEnd(week),
          publishedOn: addDays(getPeriodEnd(week), LAG_DAYS),
          ...(typeof entry === 'number' ? { value: entry } : entry),
        },
  ),
});

export const scoreSeries = (entries, description?) =>
  scoreFigures(buildFigures(createSeries(entries, description)));

/** The value that gets `score` on the scale of `createDescription`. */
export const getValueForScore = (score, role) => {
  const { high } = getCalibration(createDescription({ role })).thresholds;
  return 100 * high * Math.max(score / 50, score / 25 - 1);
};

/** Inputs with the given weekly scores, each from a source named after its kind. */
export const createInputs = (scoresByKind, description = {}) =>
  buildRecord(INPUT_KINDS, role =>
    scoreSeries(
      (scoresByKind[role] ?? []).map(score =>
        score === null ? null : getValueForScore(score, role),
      ),
      { sourceId: role, role, ...description },
    ),
  );
