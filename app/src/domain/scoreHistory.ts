import { addWeeks, type CalendarDate, type RiskSnapshot } from '@tidemark/core';
import { computePersonalScore } from './modifiers';
import { filterSnapshots, type PersonalRisk } from './personalRisk';

export const WEEKS_PER_YEAR = 52;
const SIMILAR_WITHIN_POINTS = 10;

/** A score is null for a week without data. */
export interface HistoryWeek {
  weekEnd: CalendarDate;
  score: number | null;
  regionalScore: number | null;
  previousYearScore: number | null;
}

/** `weekCount` consecutive weeks that end with the risk's newest snapshot. */
export const buildScoreHistory = (
  risk: PersonalRisk,
  olderSnapshots: RiskSnapshot[],
  weekCount: number,
): HistoryWeek[] => {
  const lastWeekEnd = risk.confirmed?.weekEnd;
  if (!lastWeekEnd) {
    return [];
  }
  const regionalScores = new Map(
    [...filterSnapshots(olderSnapshots, risk.pathogen), ...risk.snapshots].map(
      snapshot => [snapshot.date, snapshot.baseScore],
    ),
  );
  if (risk.current) {
    regionalScores.set(lastWeekEnd, risk.current.regionalScore);
  }
  const getScore = (weekEnd: CalendarDate) => {
    const regionalScore = regionalScores.get(weekEnd);
    return regionalScore === undefined
      ? null
      : computePersonalScore(regionalScore, risk.modifiers);
  };
  return Array.from({ length: weekCount }, (_, index) => {
    const weekEnd = addWeeks(lastWeekEnd, index + 1 - weekCount);
    return {
      weekEnd,
      score: getScore(weekEnd),
      regionalScore: regionalScores.get(weekEnd) ?? null,
      previousYearScore: getScore(addWeeks(weekEnd, -WEEKS_PER_YEAR)),
    };
  });
};

export const compareWithPreviousYear = ({
  score,
  previousYearScore,
}: HistoryWeek) => {
  if (score === null || previousYearScore === null) {
    return 'unknown';
  }
  if (Math.abs(score - previousYearScore) < SIMILAR_WITHIN_POINTS) {
    return 'similar';
  }
  return score > previousYearScore ? 'higher' : 'lower';
};
