import {
  getCountryCode,
  getLevel,
  INPUT_KINDS,
  type CalendarDate,
} from '@tidemark/core';
import { groupBy } from '../src/groupBy';
import type { Label } from './labels';
import { listServedWeeks, type Release, type Replay } from './replay';
import { isHighOrAbove, type LevelPair, type Outcome } from './statistics';
import { COUNTRIES as EEA_COUNTRIES } from '../src/sources/ecdc/countries';
import { canInheritFromCountry } from '../src/regions/inheritance';

const WINTER_MONTHS = [12, 1, 2];
const SUMMER_MONTHS = [6, 7, 8];
/** Of winter's 13. With fewer, the peak itself may be missing. */
const MIN_WINTER_WEEKS = 11;

const getMonth = (date: CalendarDate): number => Number(date.slice(5, 7));

export const isWinter = (date: CalendarDate): boolean =>
  WINTER_MONTHS.includes(getMonth(date));

/** Seasons run from July to June, and are named by their first year. */
const getSeason = (date: CalendarDate): number =>
  Number(date.slice(0, 4)) - (getMonth(date) < 7 ? 1 : 0);

/** Flu and RSV in Europe and the US, without their tropical regions. */
const hasWinterSeason = ({ regionId, pathogen }: Replay): boolean => {
  const mainlandId = canInheritFromCountry(regionId)
    ? getCountryCode(regionId)
    : regionId;
  return (
    pathogen !== 'covid' &&
    (mainlandId in EEA_COUNTRIES || ['CH', 'GB-ENG', 'US'].includes(mainlandId))
  );
};

export const pairWithLabels = (
  replays: readonly Replay[],
  labels: readonly Label[],
): LevelPair[] => {
  const scoresByKey = new Map(
    replays.flatMap(replay =>
      listServedWeeks(replay).map(week => [
        `${replay.regionId} ${replay.pathogen} ${week.date}`,
        week.baseScore,
      ]),
    ),
  );
  return labels.flatMap(({ regionId, pathogen, date, level }) => {
    const score = scoresByKey.get(`${regionId} ${pathogen} ${date}`);
    return score === undefined
      ? []
      : { date, expected: level, actual: getLevel(score) };
  });
};

/** One outcome per week that CDC calls High or above: whether we do too. */
export const listHighWeeks = (pairs: readonly LevelPair[]): Outcome[] =>
  pairs
    .filter(pair => isHighOrAbove(pair.expected))
    .map(({ date, actual }) => ({ date, isCounted: isHighOrAbove(actual) }));

/** One outcome per season: whether its peak read High or above. */
export const listSeasonPeaks = (replays: readonly Replay[]): Outcome[] =>
  replays
    .filter(hasWinterSeason)
    .flatMap(replay => [
      ...groupBy(listServedWeeks(replay), week =>
        getSeason(week.date),
      ).values(),
    ])
    .filter(
      weeks =>
        weeks.filter(week => isWinter(week.date)).length >= MIN_WINTER_WEEKS,
    )
    .map(weeks =>
      weeks.reduce((peak, week) =>
        week.baseScore > peak.baseScore ? week : peak,
      ),
    )
    .map(({ date, baseScore }) => ({
      date,
      isCounted: isHighOrAbove(getLevel(baseScore)),
    }));

/** One outcome per week of June to August: whether it read Low. */
export const listSummerWeeks = (replays: readonly Replay[]): Outcome[] =>
  replays
    .filter(hasWinterSeason)
    .flatMap(listServedWeeks)
    .filter(week => SUMMER_MONTHS.includes(getMonth(week.date)))
    .map(({ date, baseScore }) => ({
      date,
      isCounted: getLevel(baseScore) === 'low',
    }));

const hasContradiction = ({ history }: Release): boolean =>
  Object.values(history.inputs).some(detail => detail.isContradicted);

/** One outcome per week with three inputs: whether one was set aside on any day. */
export const listThreeInputWeeks = (replays: readonly Replay[]): Outcome[] =>
  replays.flatMap(({ releases }) => {
    const withThreeInputs = releases.filter(
      release =>
        hasContradiction(release) ||
        INPUT_KINDS.every(kind => release.newest.blend.scores[kind] !== null),
    );
    return [...groupBy(withThreeInputs, ({ newest }) => newest.blend.date)].map(
      ([date, weekReleases]) => ({
        date,
        isCounted: weekReleases.some(hasContradiction),
      }),
    );
  });
