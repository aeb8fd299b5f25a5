import {
  computeAlertsPerYear,
  countWeeklyAlerts,
  listActiveReleases,
  listOnsets,
  listRiseAlerts,
  listSignals,
} from './alertOutcomes';
import type { Label } from './labels';
import {
  listHighWeeks,
  listSeasonPeaks,
  listSummerWeeks,
  listThreeInputWeeks,
  pairWithLabels,
} from './levelOutcomes';
import type { Replay } from './replay';
import {
  computePercent,
  computeQuadraticKappa,
  type Dated,
  type LevelPair,
} from './statistics';

/** The first week for which the US recordings hold a year of history. */
const EVALUATION_START = '2023-10-01';
/** No parameter may be tuned on weeks from this day on. */
const TEST_START = '2025-07-01';

type Target = { min: number } | { max: number };

export interface Measure {
  name: string;
  tuning: number;
  later: number;
  all: number;
  caseCount: number;
  /** Judged on `all`. */
  target?: Target;
}

export interface Replays {
  onSchedule: Replay[];
  withPauses: Replay[];
  withoutEmergencyVisits: Replay[];
}

const createMeasure = <Case extends Dated>(
  name: string,
  allCases: readonly Case[],
  computeValue: (cases: readonly Case[]) => number,
  target?: Target,
): Measure => {
  const cases = allCases.filter(({ date }) => date >= EVALUATION_START);
  return {
    name,
    tuning: computeValue(cases.filter(({ date }) => date < TEST_START)),
    later: computeValue(cases.filter(({ date }) => date >= TEST_START)),
    all: computeValue(cases),
    caseCount: cases.length,
    target,
  };
};

export const meetsTarget = ({ all, target }: Measure): boolean =>
  !target || ('min' in target ? all >= target.min : all <= target.max);

const swapLevels = ({ date, expected, actual }: LevelPair): LevelPair => ({
  date,
  expected: actual,
  actual: expected,
});

const measureAgreement = (replays: Replay[], labels: Label[]): Measure[] => {
  const pairs = pairWithLabels(replays, labels);
  const covidPairs = pairWithLabels(
    replays,
    labels.filter(label => label.pathogen === 'covid'),
  );
  return [
    createMeasure('Kappa against CDC', pairs, computeQuadraticKappa, {
      min: 0.85,
    }),
    createMeasure('Kappa, COVID', covidPairs, computeQuadraticKappa, {
      min: 0.8,
    }),
    createMeasure(
      'Kappa, COVID 2025/26',
      covidPairs.filter(
        ({ date }) => date >= TEST_START && date < '2026-07-01',
      ),
      computeQuadraticKappa,
      { min: 0.6 },
    ),
    createMeasure(
      "CDC's High+ shown as High+ (%)",
      listHighWeeks(pairs),
      computePercent,
      { min: 95 },
    ),
    createMeasure(
      "Our High+ that is CDC's too (%)",
      listHighWeeks(pairs.map(swapLevels)),
      computePercent,
    ),
  ];
};

export const measureReplays = (
  { onSchedule, withPauses, withoutEmergencyVisits }: Replays,
  labels: Label[],
): Measure[] => [
  ...measureAgreement(onSchedule, labels),
  createMeasure(
    'Flu and RSV peaks at High+ (%)',
    listSeasonPeaks(onSchedule),
    computePercent,
    { min: 98 },
  ),
  createMeasure(
    'Flu and RSV summer weeks at Low (%)',
    listSummerWeeks(onSchedule),
    computePercent,
    { min: 99.5 },
  ),
  createMeasure(
    'Rise alerts from a missing input (%)',
    listRiseAlerts(withPauses),
    computePercent,
    { max: 1 },
  ),
  createMeasure(
    'Releases above Low with a rise held back (%)',
    listActiveReleases(withPauses),
    computePercent,
  ),
  createMeasure(
    'Alerts per region, pathogen and year',
    countWeeklyAlerts(onSchedule),
    computeAlertsPerYear,
    { max: 6 },
  ),
  createMeasure(
    'Sound weeks with an input set aside (%)',
    listThreeInputWeeks(withPauses),
    computePercent,
    { max: 1 },
  ),
  createMeasure(
    'Early signal, onsets announced (%)',
    listOnsets(onSchedule),
    computePercent,
  ),
  createMeasure(
    'Early signal, false signals (%)',
    listSignals(onSchedule),
    computePercent,
  ),
  ...measureAgreement(withoutEmergencyVisits, labels).map(measure => ({
    ...measure,
    name: `No emergency visits: ${measure.name}`,
    target: undefined,
  })),
];
