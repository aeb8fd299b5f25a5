import {
  compareLevels,
  countDaysBetween,
  type CalendarDate,
  type Level,
} from '@tidemark/core';
import {
  HELP_RECOMMENDATIONS,
  RECOMMENDATIONS,
  type Audience,
  type Recommendation,
} from '../content/recommendations';
import type { PersonalRisk } from './personalRisk';
import type { Profile } from './profile';

/** Publishers pause for three weeks at Christmas, at the height of the season. */
const MAX_LAST_KNOWN_AGE_DAYS = 28;
const TOP_COUNT = 3;

const matchesProfile = (
  { audiences }: Recommendation,
  { ageBand, conditions }: Profile,
): boolean => {
  const membership: Record<Audience, boolean> = {
    general: true,
    over60: ageBand === '60-74' || ageBand === '75+',
    condition: conditions.length > 0,
    child: ageBand === '0-4' || ageBand === '5-17',
    underFive: ageBand === '0-4',
    fiveAndOver: ageBand !== '0-4',
    pregnancy: conditions.includes('pregnancy'),
    immunocompromised: conditions.includes('immunocompromised'),
  };
  return audiences.some(audience => membership[audience]);
};

const getAdviceLevel = (
  { current, confirmed }: PersonalRisk,
  today: CalendarDate,
): Level | null => {
  if (current) {
    return current.level;
  }
  return confirmed &&
    countDaysBetween(confirmed.asOf, today) <= MAX_LAST_KNOWN_AGE_DAYS
    ? confirmed.level
    : null;
};

/** Advice with the lowest `minLevel` holds at every level, so also with no data. */
const matchesLevel = (
  { pathogen, minLevel }: Recommendation,
  risks: PersonalRisk[],
  today: CalendarDate,
): boolean =>
  minLevel === 'low' ||
  risks
    .filter(risk => pathogen === 'all' || pathogen === risk.pathogen)
    .flatMap(risk => getAdviceLevel(risk, today) ?? [])
    .some(level => compareLevels(level, minLevel) >= 0);

export const listRecommendations = (
  profile: Profile,
  risks: PersonalRisk[],
  today: CalendarDate,
): Recommendation[] =>
  RECOMMENDATIONS.filter(
    item => matchesProfile(item, profile) && matchesLevel(item, risks, today),
  );

export const pickTopRecommendations = (
  recommendations: Recommendation[],
): Recommendation[] =>
  recommendations
    .filter(
      item => item === recommendations.find(({ icon }) => icon === item.icon),
    )
    .slice(0, TOP_COUNT);

export const listHelpRecommendations = (profile: Profile): Recommendation[] =>
  HELP_RECOMMENDATIONS.filter(item => matchesProfile(item, profile));
