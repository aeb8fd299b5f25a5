import type {
  CalendarDate,
  HysteresisState,
  InputKind,
  InputScores,
  Level,
  RiskSnapshot,
  Trend,
} from '@tidemark/core';

/** What the figures say about one week. A revision changes it. */
export interface BlendedWeek {
  date: CalendarDate;
  scores: InputScores;
  baseScore: number;
  sourceDates: RiskSnapshot['sourceDates'];
  trend: Trend | null;
  hasEarlySignal: boolean;
}

/** Weeks by which each input was carried forward; null when it is not in use. */
export type CarriedWeekCounts = Record<InputKind, number | null>;

export interface UnconfirmedWeek {
  blend: BlendedWeek;
  carriedWeekCounts: CarriedWeekCounts;
  /** `baseScore` with an estimate in place of each recently expired input. */
  imputedScore: number;
}

/** What was decided about one week. It is final once a later week exists. */
export interface Confirmation extends HysteresisState {
  /** The score that the hysteresis was applied to. */
  score: number;
  carriedWeekCounts: CarriedWeekCounts;
}

export interface ConfirmedWeek {
  blend: BlendedWeek;
  confirmation: Confirmation;
}

export type InputDetails = NonNullable<RiskSnapshot['inputs']>;

/** Everything that is stored for one region and pathogen. */
export interface SnapshotHistory {
  /** Ascending by date. */
  weeks: ConfirmedWeek[];
  inputs: InputDetails;
  /** The level of the last recorded change, or of the first import. */
  announcedLevel: Level;
  /** The `SCALE_VERSION` on which the newest week was confirmed. */
  scaleVersion: number;
}
