import {
  applyHysteresis,
  compareLevels,
  computeBaseScore,
  getFreshInputScores,
  getHigherLevel,
  getInputScores,
  getLevel,
  INPUT_KINDS,
  PATHOGENS,
  type CalendarDate,
  type HysteresisState,
  type InputScores,
  type Level,
  type Pathogen,
  type RiskSnapshot,
  type Trend,
} from '@tidemark/core';
import { computePersonalScore, getModifiers, type Modifier } from './modifiers';
import type { Profile } from './profile';

export interface CurrentRisk {
  pathogen: Pathogen;
  score: number;
  level: Level;
  /** The level is above the score's band, pending a second lower week. */
  isLevelHeld: boolean;
  regionalScore: number;
  regionalLevel: Level;
  inputScores: InputScores;
  trend: Trend | null;
  hasEarlySignal: boolean;
  /** The newest source date in use. */
  asOf: CalendarDate;
}

/** What the newest published figures confirmed. Expiry does not change it. */
interface ConfirmedRisk {
  level: Level;
  weekEnd: CalendarDate;
  asOf: CalendarDate;
}

export interface PersonalRisk {
  pathogen: Pathogen;
  modifiers: Modifier[];
  /** This pathogen's snapshots, oldest first. */
  snapshots: RiskSnapshot[];
  /** Null when no input is fresh, which the app shows as "No data". */
  current: CurrentRisk | null;
  /** Null when there is no snapshot. */
  confirmed: ConfirmedRisk | null;
}

export const filterSnapshots = (
  snapshots: RiskSnapshot[],
  pathogen: Pathogen,
): RiskSnapshot[] =>
  snapshots
    .filter(snapshot => snapshot.pathogen === pathogen)
    .sort((first, second) => (first.date < second.date ? -1 : 1));

const getNewestSourceDate = (
  snapshot: RiskSnapshot,
  scores: InputScores,
): CalendarDate =>
  INPUT_KINDS.filter(kind => scores[kind] !== null)
    .flatMap(kind => snapshot.sourceDates[kind] ?? [])
    .sort()
    .at(-1) ?? snapshot.date;

const confirmPersonalLevel = (
  snapshots: RiskSnapshot[],
  newest: RiskSnapshot,
  modifiers: Modifier[],
): Level => {
  let state: HysteresisState | undefined;
  for (const { date, baseScore, confirmationScore = baseScore } of snapshots) {
    state = applyHysteresis(
      state,
      date,
      getLevel(computePersonalScore(confirmationScore, modifiers)),
    );
  }
  // Without modifiers the server's level stands: it saw each week before revision.
  return state && modifiers.length > 0
    ? getHigherLevel(state.confirmedLevel, newest.confirmedLevel)
    : newest.confirmedLevel;
};

const assessCurrentRisk = (
  newest: RiskSnapshot,
  modifiers: Modifier[],
  confirmedLevel: Level,
  today: CalendarDate,
): CurrentRisk | null => {
  const inputScores = getFreshInputScores(newest, today);
  const regionalScore = computeBaseScore(inputScores);
  if (regionalScore === null) {
    return null;
  }
  const score = computePersonalScore(regionalScore, modifiers);
  const level = getHigherLevel(confirmedLevel, getLevel(score));
  return {
    pathogen: newest.pathogen,
    score,
    level,
    isLevelHeld: level !== getLevel(score),
    regionalScore,
    regionalLevel: getHigherLevel(
      newest.confirmedLevel,
      getLevel(regionalScore),
    ),
    inputScores,
    trend: newest.trend,
    hasEarlySignal:
      newest.hasEarlySignal === true && inputScores.wastewater !== null,
    asOf: getNewestSourceDate(newest, inputScores),
  };
};

/** `today` is the UTC date, so that every phone and the server agree on expiry. */
export const assessRisk = (
  regionSnapshots: RiskSnapshot[],
  profile: Profile,
  pathogen: Pathogen,
  today: CalendarDate,
): PersonalRisk => {
  const snapshots = filterSnapshots(regionSnapshots, pathogen);
  const modifiers = getModifiers(profile, pathogen);
  const newest = snapshots.at(-1);
  if (!newest) {
    return { pathogen, modifiers, snapshots, current: null, confirmed: null };
  }
  const level = confirmPersonalLevel(snapshots, newest, modifiers);
  return {
    pathogen,
    modifiers,
    snapshots,
    current: assessCurrentRisk(newest, modifiers, level, today),
    confirmed: {
      level,
      weekEnd: newest.date,
      asOf: getNewestSourceDate(newest, getInputScores(newest)),
    },
  };
};

export const assessRisks = (
  regionSnapshots: RiskSnapshot[],
  profile: Profile,
  today: CalendarDate,
): PersonalRisk[] =>
  PATHOGENS.map(pathogen =>
    assessRisk(regionSnapshots, profile, pathogen, today),
  );

/** The current risk with the highest level; the score breaks a tie. */
export const findHighestRisk = (
  risks: PersonalRisk[],
): CurrentRisk | undefined =>
  risks
    .flatMap(risk => risk.current ?? [])
    .sort(
      (first, second) =>
        compareLevels(second.level, first.level) || second.score - first.score,
    )[0];
