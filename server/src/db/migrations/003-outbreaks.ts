import type { OutbreakPathogen, WorldArea } from '@tidemark/core';
import { sql, type Generated, type Kysely } from 'kysely';

export interface OutbreakTables {
  outbreak_reports: {
    /** Derived from the link, so that a report in two feeds is stored once. */
    id: string;
    source_id: string;
    source_name: string;
    source_url: string;
    title: string;
    summary: string;
    language: string;
    is_headline_only: boolean;
    country: string | null;
    area: WorldArea | null;
    pathogens: OutbreakPathogen[];
    is_bird_flu: boolean;
    published_at: Date;
    /** Incremented by each update, so that API processes can detect it. */
    revision: Generated<number>;
  };
}

export const up = async (db: Kysely<unknown>): Promise<void> => {
  await db.schema
    .createTable('outbreak_reports')
    .addColumn('id', 'text', column => column.primaryKey())
    .addColumn('source_id', 'text', column => column.notNull())
    .addColumn('source_name', 'text', column => column.notNull())
    .addColumn('source_url', 'text', column =>
      column.notNull().check(sql`source_url like 'https://%'`),
    )
    .addColumn('title', 'text', column => column.notNull())
    .addColumn('summary', 'text', column => column.notNull())
    .addColumn('language', 'text', column => column.notNull())
    .addColumn('is_headline_only', 'boolean', column => column.notNull())
    .addColumn('country', 'text')
    .addColumn('area', 'text')
    .addColumn('pathogens', sql`text[]`, column => column.notNull())
    .addColumn('is_bird_flu', 'boolean', column => column.notNull())
    .addColumn('published_at', 'timestamptz', column => column.notNull())
    .addColumn('revision', 'integer', column => column.notNull().defaultTo(1))
    .execute();
  await db.schema
    .createIndex('outbreak_reports_published_at')
    .on('outbreak_reports')
    .column('published_at')
    .execute();
};
