import { DAY_MS } from '@tidemark/core';
import { chunk } from 'es-toolkit';
import { sql, type Kysely } from 'kysely';
import type { Database } from '../db/database';
import { buildReport } from './buildReport';
import type { NewsItem, NewsSource } from './news.types';
import { isOutbreakNews } from './tagging/selection';

/** Some feeds list their whole archive. */
const MAX_ITEM_AGE_MS = 730 * DAY_MS;
/** Keeps an insert below PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 1_000;

// `published_at` is absent: a revised page must not look new, and the cursor
// relies on a report never moving.
const REVISABLE_COLUMNS = [
  'title',
  'summary',
  'is_headline_only',
  'country',
  'area',
  'pathogens',
  'is_bird_flu',
] as const;

interface StoreReportsOptions {
  source: NewsSource;
  items: NewsItem[];
  now: number;
}

const listColumns = (table: string) =>
  sql.join(REVISABLE_COLUMNS.map(column => sql.ref(`${table}.${column}`)));

const upsertReports = async (
  db: Kysely<Database>,
  reports: ReturnType<typeof buildReport>[],
): Promise<number> => {
  const result = await db
    .insertInto('outbreak_reports')
    .values(reports)
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet(expression => ({
          ...Object.fromEntries(
            REVISABLE_COLUMNS.map(name => [
              name,
              expression.ref(`excluded.${name}`),
            ]),
          ),
          revision: expression('outbreak_reports.revision', '+', 1),
        }))
        // Of two feeds that list one page, the first keeps it.
        .whereRef('outbreak_reports.source_id', '=', 'excluded.source_id')
        .where(
          sql`(${listColumns('outbreak_reports')})`,
          'is distinct from',
          sql`(${listColumns('excluded')})`,
        ),
    )
    .executeTakeFirst();
  return Number(result.numInsertedOrUpdatedRows);
};

/** Tags and stores the items that are outbreak news. */
export const storeReports = async (
  db: Kysely<Database>,
  { source, items, now }: StoreReportsOptions,
): Promise<{ changedCount: number }> => {
  const newestItemsByLink = new Map(
    items
      .filter(item => now - item.publishedAt <= MAX_ITEM_AGE_MS)
      .filter(item => isOutbreakNews(item, source.selection))
      .sort((first, second) => first.publishedAt - second.publishedAt)
      .map(item => [item.link, item]),
  );
  // A fixed row order prevents deadlocks between concurrent imports.
  const reports = [...newestItemsByLink.values()]
    .map(item => buildReport(item, source))
    .sort((first, second) => first.id.localeCompare(second.id));

  let changedCount = 0;
  for (const batch of chunk(reports, INSERT_BATCH_SIZE)) {
    changedCount += await upsertReports(db, batch);
  }
  return { changedCount };
};
