import type { SourceInfo, WorldArea } from '@tidemark/core';
import type { ReadContext } from '../sources/source.types';

/** One item of a publisher's feed. Its text is plain, with no markup. */
export interface NewsItem {
  /** Absolute. Identifies the item across releases and feeds. */
  link: string;
  title: string;
  /** Empty when the publisher gives none. */
  description: string;
  /** Epoch milliseconds. */
  publishedAt: number;
}

/** What a report is about. At most one of the two is set. */
export interface ReportLocation {
  country?: string;
  area?: WorldArea;
}

export type NewsReadContext = Pick<
  ReadContext,
  'download' | 'reportDroppedRow'
>;

export interface NewsSource extends SourceInfo {
  /** The publisher's name on a report's card. */
  shortName: string;
  language: string;
  /** False when the terms allow only the headline and the link. */
  allowsExcerpts: boolean;
  /**
   * The items that count as outbreak news: all of them, those whose title
   * reports the spread of any disease, or of flu, RSV or COVID only.
   */
  selection: 'all' | 'anyDisease' | 'trackedPathogens';
  /** Used when the title names no location. The description is not searched. */
  defaultLocation?: ReportLocation;
  /** The country whose states a title may name without naming the country. */
  homeCountry?: string;
  /** Rejects with `InvalidReleaseError` when the release cannot be trusted. */
  read(context: NewsReadContext): Promise<NewsItem[]>;
}
