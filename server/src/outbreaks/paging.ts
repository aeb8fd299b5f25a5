import {
  buildRecord,
  OUTBREAK_PATHOGENS,
  type OutbreakPage,
  type OutbreakPathogen,
  type OutbreakReport,
} from '@tidemark/core';

const PAGE_SIZE = 20;

const SORT_KEY_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z [\w:.-]+$/;

/** The reports under each filter, newest first. */
export type ReportIndex = Record<OutbreakPathogen | 'all', OutbreakReport[]>;

/** Unique and constant for a report, and ordered by time of publication. */
const getSortKey = (report: OutbreakReport): string =>
  `${report.publishedAt} ${report.id}`;

const encodeCursor = (sortKey: string): string =>
  Buffer.from(sortKey).toString('base64url');

const decodeCursor = (cursor: string): string =>
  Buffer.from(cursor, 'base64url').toString();

export const isValidCursor = (cursor: string): boolean => {
  const sortKey = decodeCursor(cursor);
  // Decoding skips invalid characters, so the round trip is checked too.
  return SORT_KEY_PATTERN.test(sortKey) && encodeCursor(sortKey) === cursor;
};

export const buildReportIndex = (reports: OutbreakReport[]): ReportIndex => {
  const all = reports.toSorted((first, second) =>
    getSortKey(first) < getSortKey(second) ? 1 : -1,
  );
  return {
    all,
    ...buildRecord(OUTBREAK_PATHOGENS, pathogen =>
      all.filter(report => report.pathogens.includes(pathogen)),
    ),
  };
};

/**
 * A cursor is the sort key of the last report served and not an offset, so
 * reports that arrive between two requests cause no repeat and no gap.
 */
export const getReportPage = (
  reports: OutbreakReport[],
  cursor?: string,
): OutbreakPage => {
  const lastServedKey = cursor && decodeCursor(cursor);
  const remaining = lastServedKey
    ? reports.filter(report => getSortKey(report) < lastServedKey)
    : reports;
  const lastItem = remaining.length > PAGE_SIZE && remaining[PAGE_SIZE - 1];
  return {
    items: remaining.slice(0, PAGE_SIZE),
    nextCursor: lastItem ? encodeCursor(getSortKey(lastItem)) : null,
  };
};
