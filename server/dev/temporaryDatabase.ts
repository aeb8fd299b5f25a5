import { randomBytes } from 'node:crypto';
import type { Kysely } from 'kysely';
import { loadEnvironment, readDatabaseUrl } from '../src/config';
import {
  connectDatabase,
  type Database,
  type DatabaseAddress,
} from '../src/db/database';
import { migrateDatabase, runWithSchemaLock } from '../src/db/migrate';
import { ensureDatabaseExists } from './ensureDatabase';

export interface TemporaryDatabase extends DatabaseAddress {
  db: Kysely<Database>;
  /** Drops the schema and closes the connections. */
  destroy(): Promise<void>;
}

export const dropSchema = (
  db: Kysely<Database>,
  schema: string,
): Promise<void> =>
  runWithSchemaLock(db, () =>
    db.schema.dropSchema(schema).ifExists().cascade().execute(),
  );

/** A migrated schema with a random name, in the DATABASE_URL database. */
export const createTemporaryDatabase = async (): Promise<TemporaryDatabase> => {
  const url = readDatabaseUrl(loadEnvironment());
  const schema = `temporary_${randomBytes(6).toString('hex')}`;
  await ensureDatabaseExists(url);
  const db = connectDatabase({ url, schema });
  await migrateDatabase(db, schema);
  return {
    db,
    url,
    schema,
    destroy: async () => {
      await dropSchema(db, schema);
      await db.destroy();
    },
  };
};
