import pg from 'pg';
import { connectDatabase } from '../src/db/database';
import { migrateDatabase } from '../src/db/migrate';
import { ensureDatabaseExists } from './ensureDatabase';
import type { DevMode } from './modes';
import { dropSchema } from './temporaryDatabase';

/** The first of `name`, `name_2`, ... that no running dev server has locked. */
const lockFreeSchema = async (client: pg.Client, name: string) => {
  for (let index = 1; ; index += 1) {
    const schema = index === 1 ? name : `${name}_${index}`;
    const { rows } = await client.query<{ is_locked: boolean }>(
      'select pg_try_advisory_lock(hashtext($1)) as is_locked',
      [schema],
    );
    if (rows[0]?.is_locked) {
      return schema;
    }
  }
};

/**
 * Opens the mode's own schema, emptied unless the mode is live. DATABASE_SCHEMA
 * is ignored, so that a dev server can never empty a release server's schema.
 */
export const openDevDatabase = async (url: string, mode: DevMode) => {
  await ensureDatabaseExists(url);
  const lockClient = new pg.Client(url);
  lockClient.on('error', error =>
    console.error(`PostgreSQL: ${error.message}`),
  );
  await lockClient.connect();
  const schema = await lockFreeSchema(lockClient, `dev_${mode.storageKey}`);

  const db = connectDatabase({ url, schema });
  if (mode.name !== 'live') {
    await dropSchema(db, schema);
  }
  await migrateDatabase(db, schema);
  return db;
};
