import type { CalendarDate } from '@tidemark/core';

/** The current value of one week of a series. */
export interface HistoryPoint {
  periodEnd: CalendarDate;
  value: number;
  testCount?: number;
  /** The day this week first appeared in this series. Revisions keep it. */
  publishedOn: CalendarDate;
  /** The value first stored, when it differs from `value`. */
  revisedFrom?: number;
}

export interface SeriesHistory {
  sourceId: string;
  regionId: string;
  metric: string;
  /** Ascending by `periodEnd`. */
  points: HistoryPoint[];
}
