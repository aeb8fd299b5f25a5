import type { Readable } from 'node:stream';
import type {
  CalendarDate,
  InputKind,
  Pathogen,
  SourceInfo,
  Syndrome,
  Unit,
} from '@tidemark/core';

/** One weekly value of the series that `regionId` and `metric` identify. */
export interface Observation {
  regionId: string;
  /** Stored with the data, so renaming one needs a migration. */
  metric: string;
  /** Last day of the publisher's week, which need not be a Sunday. */
  periodEnd: CalendarDate;
  value: number;
  /** The tests behind a positivity, when the publisher states them. */
  testCount?: number;
}

/**
 * An input kind is scored as it is. The product of a `symptomRate` and a
 * `sentinelPositivity` is the unreported estimate where no series supplies one.
 */
export type SeriesRole = InputKind | 'symptomRate' | 'sentinelPositivity';

/** One use of a series. A series with several uses has several descriptions. */
export interface SeriesDescription {
  regionId: string;
  metric: string;
  pathogen: Pathogen;
  role: SeriesRole;
  unit: Unit;
  syndrome?: Syndrome;
  /** The regions that the figure covers, when it is wider than `regionId`. */
  area?: string[];
  /** Earlier values are on another scale and are not scored. */
  historyStart?: CalendarDate;
  /** The scale to use until 52 weeks are stored. */
  fallbackScale?: { lo: number; hi: number };
  /** The publisher usually reports nothing from ISO week 21 to 39. */
  pausesInSummer?: boolean;
}

interface DownloadOptions {
  /** Set for a page of a larger result, which a 304 would leave incomplete. */
  unconditional?: boolean;
}

/**
 * Resolves to the response body. Rejects with `NotModifiedError` when `url` is
 * unchanged since the last stored release, and with `NotFoundError` on a 404.
 */
export type Download = (
  url: string,
  options?: DownloadOptions,
) => Promise<Readable>;

export interface ReadContext {
  download: Download;
  today: CalendarDate;
  /** The `periodEnd` values already stored for this source. */
  storedPeriodEnds: ReadonlySet<CalendarDate>;
  /** Counts a needed row that could not be parsed and was skipped. */
  reportDroppedRow(reason: string): void;
}

export interface Source extends SourceInfo {
  /** Usual days from `periodEnd` to publication. */
  lagDays: number;
  /** For one region, pathogen and role, the narrowest scope is used. */
  scope: 'national' | 'continental' | 'worldwide';
  /** Each release replaces the whole history, so older releases are not scored. */
  restatesHistory?: boolean;
  /** `read` returns only the weeks that are not in `storedPeriodEnds`. */
  isIncremental?: boolean;
  /** What the reader has been run against. */
  verification: 'recording' | 'excerpt' | 'description';
  series: readonly SeriesDescription[];
  /**
   * Resolves to observations that end with the file's last, so derived ones come
   * first. Rejects with `InvalidReleaseError` when the release cannot be trusted.
   */
  read(context: ReadContext): Promise<Observation[]>;
  /** The day of the current release, for a publisher that lists a running week. */
  readReleaseDate?(
    context: Pick<ReadContext, 'download' | 'today'>,
  ): Promise<CalendarDate>;
}
