import {
  compareLevels,
  getLevel,
  INPUT_KINDS,
  LEVEL_MIN_SCORES,
} from '@tidemark/core';
import { blendWeek } from '../src/scoring/blend';
import type { ScoredSeries } from '../src/scoring/figure.types';
import { getWeekDate, getWeekIndex } from '../src/scoring/weekIndex';
import { listServedWeeks, type Release, type Replay } from './replay';
import type { Dated, Outcome } from './statistics';

interface AlertCount extends Dated {
  alertCount: number;
}

const WEEKS_PER_YEAR = 365.25 / 7;
const SIGNAL_LEAD_WEEKS = [1, 2, 3, 4];

/** Whether the week reads below the alerted level once a missing input is back. */
const isCausedByMissingInput = (
  { newest }: Release,
  { finalInputs }: Replay,
): boolean => {
  const final = blendWeek(finalInputs, getWeekIndex(newest.blend.date))?.blend;
  return (
    final !== undefined &&
    INPUT_KINDS.some(
      kind => newest.blend.scores[kind] === null && final.scores[kind] !== null,
    ) &&
    compareLevels(
      getLevel(final.baseScore),
      newest.confirmation.confirmedLevel,
    ) < 0
  );
};

/** One outcome per rise alert: whether only a missing input caused it. */
export const listRiseAlerts = (replays: readonly Replay[]): Outcome[] =>
  replays.flatMap(replay =>
    replay.releases
      .filter(
        ({ change }) =>
          change && compareLevels(change.toLevel, change.fromLevel) > 0,
      )
      .map(release => ({
        date: release.day,
        isCounted: isCausedByMissingInput(release, replay),
      })),
  );

/** One outcome per release above Low: whether its rise was not yet confirmed. */
export const listActiveReleases = (replays: readonly Replay[]): Outcome[] =>
  replays
    .flatMap(replay => replay.releases)
    .filter(({ newest }) => getLevel(newest.blend.baseScore) !== 'low')
    .map(({ day, newest: { blend, confirmation } }) => ({
      date: day,
      isCounted:
        compareLevels(getLevel(blend.baseScore), confirmation.confirmedLevel) >
        0,
    }));

/** Every calendar week of each replay, those without data included. */
export const countWeeklyAlerts = (replays: readonly Replay[]): AlertCount[] =>
  replays.flatMap(({ releases }) => {
    const firstWeek = getWeekIndex(releases[0]!.day);
    const weekCount = getWeekIndex(releases.at(-1)!.day) - firstWeek + 1;
    const alertWeeks = releases
      .filter(release => release.change)
      .map(release => getWeekIndex(release.day));
    return Array.from({ length: weekCount }, (_, offset) => ({
      date: getWeekDate(firstWeek + offset),
      alertCount: alertWeeks.filter(week => week === firstWeek + offset).length,
    }));
  });

export const computeAlertsPerYear = (weeks: readonly AlertCount[]): number =>
  (WEEKS_PER_YEAR * weeks.reduce((sum, week) => sum + week.alertCount, 0)) /
  weeks.length;

/** The weeks in which the official input left Low after four weeks there. */
const listOnsetWeeks = (official: ScoredSeries): number[] => {
  const isLow = (week: number) =>
    (official.get(week)?.score ?? Infinity) < LEVEL_MIN_SCORES.moderate;
  return [...official.keys()].filter(
    week => !isLow(week) && SIGNAL_LEAD_WEEKS.every(lead => isLow(week - lead)),
  );
};

const listSignalWeeks = (replay: Replay): number[] =>
  listServedWeeks(replay)
    .filter(week => week.hasEarlySignal)
    .map(week => getWeekIndex(week.date));

/** One outcome per onset with wastewater data: whether a signal preceded it. */
export const listOnsets = (replays: readonly Replay[]): Outcome[] =>
  replays.flatMap(replay => {
    const { official, wastewater } = replay.finalInputs;
    const signalWeeks = listSignalWeeks(replay);
    return listOnsetWeeks(official)
      .filter(week =>
        SIGNAL_LEAD_WEEKS.every(lead => wastewater.has(week - lead)),
      )
      .map(week => ({
        date: getWeekDate(week),
        isCounted: SIGNAL_LEAD_WEEKS.some(lead =>
          signalWeeks.includes(week - lead),
        ),
      }));
  });

/** One outcome per run of signal weeks: whether no onset followed its last week. */
export const listSignals = (replays: readonly Replay[]): Outcome[] =>
  replays.flatMap(replay => {
    const onsetWeeks = listOnsetWeeks(replay.finalInputs.official);
    const signalWeeks = listSignalWeeks(replay);
    return signalWeeks
      .filter(week => !signalWeeks.includes(week + 1))
      .map(week => ({
        date: getWeekDate(week),
        isCounted: !SIGNAL_LEAD_WEEKS.some(lead =>
          onsetWeeks.includes(week + lead),
        ),
      }));
  });
