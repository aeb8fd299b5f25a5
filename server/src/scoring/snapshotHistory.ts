import {
  INPUT_KINDS,
  isFresh,
  MAX_SNAPSHOT_WEEKS,
  type CalendarDate,
  type InputKind,
  type LevelChange,
} from '@tidemark/core';
import { blendWeek } from './blend';
import { SCALE_VERSION } from './calibration';
import { confirmWeeks } from './confirmation';
import type { InputCandidates, InputSeries } from './figure.types';
import { describeInputs } from './inputDetails';
import { selectInputs } from './selection';
import type { SnapshotHistory } from './week.types';
import { getWeekIndex } from './weekIndex';

export type ConfirmedChange = Pick<
  LevelChange,
  'date' | 'fromLevel' | 'toLevel'
>;

export interface HistoryUpdate {
  history: SnapshotHistory;
  change?: ConfirmedChange;
}

/** The inputs of the newest week that have not expired on `today`. */
export const listFreshInputs = (
  { weeks, inputs }: SnapshotHistory,
  today: CalendarDate,
): InputKind[] =>
  INPUT_KINDS.filter(kind => {
    const detail = inputs[kind];
    const isInUse = weeks.at(-1)?.blend.sourceDates[kind] !== undefined;
    return detail && isInUse && isFresh(detail, today);
  });

/** One net change, however many weeks arrived; none while the data is expired. */
const findChange = (
  history: SnapshotHistory,
  today: CalendarDate,
): ConfirmedChange | undefined => {
  const { weeks, announcedLevel: fromLevel } = history;
  const toLevel = weeks.at(-1)!.confirmation.confirmedLevel;
  if (toLevel === fromLevel || listFreshInputs(history, today).length === 0) {
    return undefined;
  }
  const lastOtherIndex = weeks.findLastIndex(
    week => week.confirmation.confirmedLevel !== toLevel,
  );
  return { date: weeks[lastOtherIndex + 1]!.blend.date, fromLevel, toLevel };
};

/** Whether the newest stored week has a new scale, and no new figure. */
const isOnlyRescaled = (
  inputs: InputSeries,
  stored: SnapshotHistory,
): boolean => {
  if (stored.scaleVersion === SCALE_VERSION) {
    return false;
  }
  const weekIndex = getWeekIndex(stored.weeks.at(-1)!.blend.date);
  const details = describeInputs(inputs, weekIndex);
  return INPUT_KINDS.every(
    kind => details[kind]?.periodEnd === stored.inputs[kind]?.periodEnd,
  );
};

/**
 * Rescores one region and pathogen, continuing from `stored`. Without `stored`
 * there is no change to report. Null when no week has a score.
 */
export const updateSnapshotHistory = (
  candidates: InputCandidates,
  stored: SnapshotHistory | undefined,
  today: CalendarDate,
): HistoryUpdate | null => {
  const inputs = selectInputs(candidates);
  const weekIndexes = [
    ...new Set(INPUT_KINDS.flatMap(kind => [...inputs[kind].keys()])),
  ].sort((first, second) => first - second);
  const keepsConfirmation =
    stored !== undefined && isOnlyRescaled(inputs, stored);
  const weeks = confirmWeeks(
    weekIndexes
      .slice(-MAX_SNAPSHOT_WEEKS)
      .map(weekIndex => blendWeek(inputs, weekIndex))
      .filter(week => week !== null),
    stored?.weeks ?? [],
    keepsConfirmation,
  );
  const newest = weeks.at(-1);
  if (!newest) {
    return null;
  }
  const history: SnapshotHistory = {
    weeks,
    inputs: describeInputs(inputs, getWeekIndex(newest.blend.date)),
    announcedLevel:
      stored?.announcedLevel ?? newest.confirmation.confirmedLevel,
    scaleVersion:
      keepsConfirmation && newest.blend.date === stored.weeks.at(-1)?.blend.date
        ? stored.scaleVersion
        : SCALE_VERSION,
  };
  const change = findChange(history, today);
  return change
    ? { history: { ...history, announcedLevel: change.toLevel }, change }
    : { history };
};
