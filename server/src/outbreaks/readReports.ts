import type { OutbreakReport } from '@tidemark/core';
import { sql, type Kysely } from 'kysely';
import type { Database } from '../db/database';
import { getRegionNames } from '../regions/regionNames';

/** Bounds the memory of an API process. Older reports stay in the database. */
const MAX_SERVED_REPORT_COUNT = 5_000;

const selectPublishedReports = (db: Kysely<Database>, now: number) =>
  db.selectFrom('outbreak_reports').where('published_at', '<=', new Date(now));

/** Increases whenever a report becomes visible or is revised. */
export const readReportsVersion = async (
  db: Kysely<Database>,
  now: number,
): Promise<string> => {
  const { version } = await selectPublishedReports(db, now)
    .select(sql<string>`coalesce(sum(revision), 0)`.as('version'))
    .executeTakeFirstOrThrow();
  return version;
};

/** The newest reports that were published by `now`. */
export const readReports = async (
  db: Kysely<Database>,
  now: number,
): Promise<OutbreakReport[]> => {
  const rows = await selectPublishedReports(db, now)
    .selectAll()
    .orderBy('published_at', 'desc')
    .orderBy('id', 'desc')
    .limit(MAX_SERVED_REPORT_COUNT)
    .execute();
  return rows.map(row => ({
    id: row.id,
    country: row.country ?? '',
    countryName: row.country ? getRegionNames(row.country)?.name : undefined,
    area: row.area ?? undefined,
    pathogen: row.pathogens[0] ?? 'other',
    pathogens: row.pathogens,
    isBirdFlu: row.is_bird_flu,
    title: row.title,
    summary: row.summary,
    language: row.language,
    isHeadlineOnly: row.is_headline_only,
    publishedAt: row.published_at.toISOString(),
    sourceName: row.source_name,
    sourceUrl: row.source_url,
  }));
};
