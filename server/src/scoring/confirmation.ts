import {
  applyHysteresis,
  compareLevels,
  computeEffectiveWeights,
  getLevel,
  INPUT_KINDS,
  LEVEL_MIN_SCORES,
  MAX_SCORE,
  type HysteresisState,
  type InputKind,
} from '@tidemark/core';
import type {
  Confirmation,
  ConfirmedWeek,
  UnconfirmedWeek,
} from './week.types';

/** One level. Few inputs rise further in a week while the others are falling. */
const PLAUSIBLE_WEEKLY_RISE = 25;

/**
 * The score between `baseScore` and `imputedScore` that is nearest to no change,
 * so that a level moves only if it does so with and without the expired inputs.
 */
const getConfirmationScore = (
  { blend: { baseScore }, imputedScore }: UnconfirmedWeek,
  latest: Confirmation | undefined,
): number => {
  if (!latest) {
    return baseScore;
  }
  const unchangedScore = Math.max(
    latest.score,
    LEVEL_MIN_SCORES[latest.confirmedLevel],
  );
  const minScore = Math.min(baseScore, imputedScore);
  const maxScore = Math.max(baseScore, imputedScore);
  return Math.min(maxScore, Math.max(minScore, unchangedScore));
};

/** Whether the input's figure was already counted in the week before. */
const isRepeated = (
  kind: InputKind,
  week: UnconfirmedWeek,
  previous: Confirmation,
): boolean => {
  const carried = week.carriedWeekCounts[kind];
  const previouslyCarried = previous.carriedWeekCounts[kind];
  return (
    carried !== null &&
    previouslyCarried !== null &&
    carried > previouslyCarried
  );
};

/**
 * Whether a drop would stand if each repeated figure were followed by a much
 * higher one, and by one no lower than the level that is being left.
 */
const isDropSettled = (
  week: UnconfirmedWeek,
  score: number,
  previous: Confirmation,
): boolean => {
  const { scores } = week.blend;
  const weights = computeEffectiveWeights(scores);
  const levelMinScore = LEVEL_MIN_SCORES[previous.confirmedLevel];
  const possibleRise = INPUT_KINDS.filter(kind =>
    isRepeated(kind, week, previous),
  ).reduce(
    (sum, kind) =>
      sum +
      weights[kind] *
        Math.max(PLAUSIBLE_WEEKLY_RISE, levelMinScore - scores[kind]!),
    0,
  );
  const possibleScore = Math.min(MAX_SCORE, Math.round(score + possibleRise));
  return getLevel(possibleScore) === getLevel(score);
};

const getNextState = (
  week: UnconfirmedWeek,
  score: number,
  previous: Confirmation | undefined,
  stored: Confirmation | undefined,
): HysteresisState => {
  const { date } = week.blend;
  const level = getLevel(score);
  // A change that this week has already confirmed is never taken back down.
  if (stored && stored.confirmedLevel !== previous?.confirmedLevel) {
    return applyHysteresis(stored, date, level);
  }
  const next = applyHysteresis(previous, date, level);
  const isUnsettledDrop =
    previous &&
    compareLevels(next.confirmedLevel, previous.confirmedLevel) < 0 &&
    !isDropSettled(week, score, previous);
  return isUnsettledDrop ? previous : next;
};

const confirmWeek = (
  week: UnconfirmedWeek,
  previous: Confirmation | undefined,
  stored: Confirmation | undefined,
): Confirmation => {
  const score = getConfirmationScore(week, stored ?? previous);
  const state = getNextState(week, score, previous, stored);
  return {
    date: week.blend.date,
    confirmedLevel: state.confirmedLevel,
    weeksBelow: state.weeksBelow,
    score,
    carriedWeekCounts: week.carriedWeekCounts,
  };
};

/**
 * Applies the two-week rule to the ascending `weeks`. Each of `storedWeeks`
 * keeps its confirmation, except that the newest is judged again unless `isNewestFinal`.
 */
export const confirmWeeks = (
  weeks: readonly UnconfirmedWeek[],
  storedWeeks: readonly ConfirmedWeek[],
  isNewestFinal: boolean,
): ConfirmedWeek[] => {
  const storedByDate = new Map(
    storedWeeks.map(({ confirmation }) => [confirmation.date, confirmation]),
  );
  const newestStored = storedWeeks.at(-1)?.confirmation;
  let previous: Confirmation | undefined;
  return weeks.map(week => {
    const stored = storedByDate.get(week.blend.date);
    previous =
      stored && (stored !== newestStored || isNewestFinal)
        ? stored
        : confirmWeek(week, previous, stored);
    return { blend: week.blend, confirmation: previous };
  });
};
