import {
  getCountryCode,
  INPUT_KINDS,
  isHolidayWeek,
  type PublishedFigure,
} from '@tidemark/core';
import type { PersonalRisk } from './personalRisk';

type Caveat =
  | 'contradicted'
  | 'disagreement'
  | 'singleInput'
  | 'holiday'
  | 'national';

/** More than one and a half level bands. */
const DISAGREEMENT_POINTS = 40;

export const isNationalSubstitute = (
  figure: PublishedFigure,
  regionId: string,
): boolean =>
  !figure.area.includes(regionId) &&
  figure.area.includes(getCountryCode(regionId));

/** The most important reason to doubt the current score, if there is one. */
export const findCaveat = ({
  current,
  snapshots,
}: PersonalRisk): Caveat | null => {
  const newest = snapshots.at(-1);
  if (!current || !newest) {
    return null;
  }
  const scores = INPUT_KINDS.flatMap(kind => current.inputScores[kind] ?? []);
  const figuresInUse = INPUT_KINDS.filter(
    kind => current.inputScores[kind] !== null,
  ).flatMap(kind => newest.inputs?.[kind] ?? []);

  if (INPUT_KINDS.some(kind => newest.inputs?.[kind]?.isContradicted)) {
    return 'contradicted';
  }
  if (Math.max(...scores) - Math.min(...scores) >= DISAGREEMENT_POINTS) {
    return 'disagreement';
  }
  if (scores.length === 1) {
    return 'singleInput';
  }
  if (isHolidayWeek(newest.date)) {
    return 'holiday';
  }
  return figuresInUse.some(figure =>
    isNationalSubstitute(figure, newest.regionId),
  )
    ? 'national'
    : null;
};
