import type { CalendarDate } from '@tidemark/core';

export interface ChartSeries {
  label: string;
  /** One per week; null for a week without data. */
  scores: (number | null)[];
}

export interface ChartData {
  weekEnds: CalendarDate[];
  main: ChartSeries;
  comparison?: ChartSeries;
}
