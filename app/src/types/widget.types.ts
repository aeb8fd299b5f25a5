import type { Level, Trend } from '@tidemark/core';

export interface WidgetRow {
  pathogenName: string;
  levelName: string;
  /** Selects the colours. Out-of-date levels have the grey `noData` tone. */
  tone: Level | 'noData';
  /** Filled bars, 0 to 4. */
  barCount: number;
  trend: Trend | null;
}

export interface WidgetEntry {
  /** Epoch ms. The widget draws the last entry that has started, else the first. */
  startsAt: number;
  state: 'current' | 'stale' | 'outOfDate' | 'locked' | 'empty';
  /** The region's name, or the whole message when `rows` is empty. */
  title: string;
  /** Such as "As of 7 Jan" or "Out of date · 7 Jan". May be empty. */
  caption: string;
  /** The medium widget's rows. Empty in the `locked` and `empty` states. */
  rows: WidgetRow[];
  /** The small widget's row. Null when `rows` is empty. */
  highestRow: WidgetRow | null;
  smallAccessibilityLabel: string;
  mediumAccessibilityLabel: string;
}

export interface WidgetTimeline {
  version: 1;
  /** Ascending by `startsAt`, never empty. */
  entries: WidgetEntry[];
}

export interface Widget {
  publish(timeline: WidgetTimeline): Promise<void>;
  clear(): Promise<void>;
}
