import {
  addDays,
  buildRecord,
  compareLevels,
  computeBaseScore,
  countDaysBetween,
  getFreshInputScores,
  getWeekday,
  PATHOGENS,
  type CalendarDate,
  type Level,
  type Pathogen,
  type RiskSnapshot,
  type Trend,
} from '@tidemark/core';
import { filterSnapshots } from './personalRisk';
import type { Place } from './place';
import { getStaleTime, getUpdateTime, toLocalDate } from './time';

/** The 12 cached weeks cover this many days of missed recaps. */
const MAX_BACKFILL_DAYS = 70;

type RegionalLevels = Record<Pathogen, Level | null>;

export interface WeeklyRecap {
  /** The recap covers this day and the six after it. */
  weekStart: CalendarDate;
  regionId: string;
  levelsStart: RegionalLevels;
  levelsEnd: RegionalLevels;
  textKey: 'rose' | 'dropped' | 'mixed' | 'unchanged' | 'noData';
  params: Record<Pathogen, { trend: Trend | null; hasEarlySignal: boolean }>;
}

export const getRecapEnd = (recap: WeeklyRecap): CalendarDate =>
  addDays(recap.weekStart, 6);

export const classifyChange = (start: Level | null, end: Level | null) => {
  if (end === null) {
    return 'noData';
  }
  if (start === null) {
    return 'resumed';
  }
  if (start === end) {
    return 'unchanged';
  }
  return compareLevels(end, start) > 0 ? 'rose' : 'dropped';
};

/** Source dates within the week belong to inputs carried forward into it. */
const isPublishedBy = (snapshot: RiskSnapshot, day: CalendarDate): boolean =>
  Object.values(snapshot.sourceDates).some(
    sourceDate => sourceDate >= snapshot.date && sourceDate <= day,
  );

/** For each pathogen, the snapshot that Home would have shown on `day`. */
const findSnapshotsOn = (snapshots: RiskSnapshot[], day: CalendarDate) =>
  buildRecord(PATHOGENS, pathogen => {
    const newest = filterSnapshots(snapshots, pathogen)
      .filter(snapshot => isPublishedBy(snapshot, day))
      .at(-1);
    return newest && computeBaseScore(getFreshInputScores(newest, day)) !== null
      ? newest
      : null;
  });

const getLevels = (
  snapshots: Record<Pathogen, RiskSnapshot | null>,
): RegionalLevels =>
  buildRecord(
    PATHOGENS,
    pathogen => snapshots[pathogen]?.confirmedLevel ?? null,
  );

const getTextKey = (
  levelsStart: RegionalLevels,
  levelsEnd: RegionalLevels,
): WeeklyRecap['textKey'] => {
  const changes = PATHOGENS.map(pathogen =>
    classifyChange(levelsStart[pathogen], levelsEnd[pathogen]),
  );
  if (changes.includes('rose')) {
    return changes.includes('dropped') ? 'mixed' : 'rose';
  }
  if (changes.includes('dropped')) {
    return 'dropped';
  }
  return changes.every(change => change === 'noData') ? 'noData' : 'unchanged';
};

const buildRecap = (
  regionId: string,
  snapshots: RiskSnapshot[],
  lastDay: CalendarDate,
  previous: WeeklyRecap | undefined,
): WeeklyRecap => {
  const endSnapshots = findSnapshotsOn(snapshots, lastDay);
  const levelsEnd = getLevels(endSnapshots);
  // Up to 13 days apart after the recap day was changed.
  const levelsStart =
    previous && countDaysBetween(getRecapEnd(previous), lastDay) < 14
      ? previous.levelsEnd
      : getLevels(findSnapshotsOn(snapshots, addDays(lastDay, -7)));
  return {
    weekStart: addDays(lastDay, -6),
    regionId,
    levelsStart,
    levelsEnd,
    textKey: getTextKey(levelsStart, levelsEnd),
    params: buildRecord(PATHOGENS, pathogen => ({
      trend: endSnapshots[pathogen]?.trend ?? null,
      hasEarlySignal: endSnapshots[pathogen]?.hasEarlySignal ?? false,
    })),
  };
};

interface RecapRequest {
  place: Place;
  snapshots: RiskSnapshot[];
  newestRecap: WeeklyRecap | undefined;
  /** 0 is Sunday. */
  recapDay: number;
  /** When `snapshots` were fetched, in epoch ms. */
  fetchedAt: number;
}

/**
 * The recaps due since `newestRecap`, oldest first. A recap is final, so none is
 * built from snapshots that are stale or were fetched before its day.
 */
export const buildDueRecaps = ({
  place,
  snapshots,
  newestRecap,
  recapDay,
  fetchedAt,
}: RecapRequest): WeeklyRecap[] => {
  const updateTime = getUpdateTime(snapshots);
  if (updateTime === null) {
    return [];
  }
  const firstDay = addDays(
    newestRecap ? getRecapEnd(newestRecap) : place.followedSince,
    7,
  );
  const lastDay = toLocalDate(Math.min(fetchedAt, getStaleTime(updateTime)));
  const recaps: WeeklyRecap[] = [];
  for (
    let day = addDays(lastDay, -MAX_BACKFILL_DAYS);
    day <= lastDay;
    day = addDays(day, 1)
  ) {
    if (day >= firstDay && getWeekday(day) === recapDay) {
      recaps.push(
        buildRecap(
          place.region.id,
          snapshots,
          day,
          recaps.at(-1) ?? newestRecap,
        ),
      );
    }
  }
  return recaps;
};
