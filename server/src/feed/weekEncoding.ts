import {
  buildRecord,
  INPUT_KINDS,
  type CalendarDate,
  type InputKind,
  type Level,
  type Trend,
} from '@tidemark/core';
import type { BlendedWeek, ConfirmedWeek } from '../scoring/week.types';

/** In the order of `INPUT_KINDS`. */
type PerInput<Value> = (Value | null)[];

/**
 * The stored form of a week. Without field names the feed's 100,000 weeks are
 * a quarter of the size. Add fields at the end only.
 */
export type EncodedWeek = [
  date: CalendarDate,
  scores: PerInput<number>,
  sourceDates: PerInput<CalendarDate>,
  baseScore: number,
  trend: Trend | null,
  hasEarlySignal: boolean,
  confirmationScore: number,
  confirmedLevel: Level,
  weeksBelow: number,
  carriedWeekCounts: PerInput<number>,
];

const encodePerInput = <Value>(
  record: Partial<Record<InputKind, Value | null>>,
): PerInput<Value> => INPUT_KINDS.map(kind => record[kind] ?? null);

const decodePerInput = (values: PerInput<number>) =>
  buildRecord(INPUT_KINDS, kind => values[INPUT_KINDS.indexOf(kind)] ?? null);

const decodeSourceDates = (dates: PerInput<CalendarDate>) => {
  const sourceDates: BlendedWeek['sourceDates'] = {};
  INPUT_KINDS.forEach((kind, index) => {
    if (dates[index]) {
      sourceDates[kind] = dates[index];
    }
  });
  return sourceDates;
};

export const encodeWeek = ({
  blend,
  confirmation,
}: ConfirmedWeek): EncodedWeek => [
  blend.date,
  encodePerInput(blend.scores),
  encodePerInput(blend.sourceDates),
  blend.baseScore,
  blend.trend,
  blend.hasEarlySignal,
  confirmation.score,
  confirmation.confirmedLevel,
  confirmation.weeksBelow,
  encodePerInput(confirmation.carriedWeekCounts),
];

export const decodeWeek = ([
  date,
  scores,
  sourceDates,
  baseScore,
  trend,
  hasEarlySignal,
  score,
  confirmedLevel,
  weeksBelow,
  carriedWeekCounts,
]: EncodedWeek): ConfirmedWeek => ({
  blend: {
    date,
    scores: decodePerInput(scores),
    baseScore,
    sourceDates: decodeSourceDates(sourceDates),
    trend,
    hasEarlySignal,
  },
  confirmation: {
    date,
    confirmedLevel,
    weeksBelow,
    score,
    carriedWeekCounts: decodePerInput(carriedWeekCounts),
  },
});
