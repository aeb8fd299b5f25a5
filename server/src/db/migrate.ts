import { Migrator, sql, type Kysely } from 'kysely';
import type { Database } from './database';
import * as observations from './migrations/001-observations';
import * as feed from './migrations/002-feed';
import * as outbreaks from './migrations/003-outbreaks';
import * as scaleVersion from './migrations/004-scale-version';

const MIGRATIONS = {
  '001-observations': observations,
  '002-feed': feed,
  '003-outbreaks': outbreaks,
  '004-scale-version': scaleVersion,
};

/**
 * Serialises schema changes across processes. The migrator lists the tables of
 * every schema, and that query fails if one is dropped while it runs.
 */
export const runWithSchemaLock = <Result>(
  db: Kysely<Database>,
  changeSchema: () => Promise<Result>,
): Promise<Result> =>
  db.transaction().execute(async transaction => {
    await sql`select pg_advisory_xact_lock(hashtext('tidemark:schema'))`.execute(
      transaction,
    );
    return changeSchema();
  });

/** Creates `schema` if it is missing and applies the pending migrations. */
export const migrateDatabase = async (
  db: Kysely<Database>,
  schema: string,
): Promise<void> => {
  const migrator = new Migrator({
    db,
    migrationTableSchema: schema,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await runWithSchemaLock(db, () =>
    migrator.migrateToLatest(),
  );
  if (error) {
    throw error;
  }
};
