import { MAX_SCORE, type Pathogen } from '@tidemark/core';
import {
  CONDITIONS,
  type AgeBand,
  type Condition,
  type Profile,
} from './profile';

export interface Modifier {
  reason: AgeBand | Condition;
  /** 0 for a condition beyond the maximum. */
  points: number;
}

const POINTS_PER_CONDITION = 10;
const MAX_SCORED_CONDITIONS = 2;

const getAgePoints = (ageBand: AgeBand, pathogen: Pathogen): number => {
  switch (ageBand) {
    case '75+':
      return 15;
    case '60-74':
      return 10;
    case '0-4':
      return pathogen === 'rsv' ? 10 : 0;
    default:
      return 0;
  }
};

export const getModifiers = (
  { ageBand, conditions }: Profile,
  pathogen: Pathogen,
): Modifier[] => {
  const conditionModifiers = CONDITIONS.filter(condition =>
    conditions.includes(condition),
  ).map((reason, index) => ({
    reason,
    points: index < MAX_SCORED_CONDITIONS ? POINTS_PER_CONDITION : 0,
  }));
  const agePoints = ageBand ? getAgePoints(ageBand, pathogen) : 0;
  return ageBand && agePoints > 0
    ? [{ reason: ageBand, points: agePoints }, ...conditionModifiers]
    : conditionModifiers;
};

export const computePersonalScore = (
  baseScore: number,
  modifiers: Modifier[],
): number =>
  Math.min(
    MAX_SCORE,
    modifiers.reduce((score, { points }) => score + points, baseScore),
  );
