import type { CalendarDate, InputKind } from '@tidemark/core';
import type { SeriesDescription } from '../sources/source.types';
import type { HistoryPoint } from './history.types';

/** A described series with its stored points. */
export interface Series {
  sourceId: string;
  description: SeriesDescription;
  points: readonly HistoryPoint[];
}

/** One week of an input, ready to be scored. */
export interface Figure {
  weekIndex: number;
  /** The published value after pooling and multiplying by `positivity`. */
  value: number;
  pooledWeekCount: number;
  periodEnd: CalendarDate;
  publishedOn: CalendarDate;
  series: Series;
  point: HistoryPoint;
  /** The second factor, when `point` is a symptom rate. */
  positivity?: Figure;
}

/** A series' usual low and high, in its own unit. */
export interface Scale {
  lo: number;
  hi: number;
}

/** Where each level starts, with the usual low at 0 and the usual high at 1. */
export interface LevelThresholds {
  moderate: number;
  high: number;
  veryHigh: number;
}

export interface ScoredFigure {
  figure: Figure;
  scale: Scale;
  score: number;
  /** Points gained in two weeks on this week's scale; null with no earlier figure. */
  change: number | null;
}

/** Keyed by week index, in ascending order. */
export type ScoredSeries = ReadonlyMap<number, ScoredFigure>;

/** The series that could supply each input, in order of preference. */
export type InputCandidates = Record<InputKind, ScoredSeries[]>;

export type InputSeries = Record<InputKind, ScoredSeries>;

export type InputFigures = Record<InputKind, ScoredFigure | undefined>;
