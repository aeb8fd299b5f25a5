import { randomBytes } from 'node:crypto';
import type { Kysely } from 'kysely';
import pg from 'pg';
import { loadEnvironment, readDatabaseUrl } from '../src/config';
import { createConnectionError, runStatement } from '../src/db/checkConnection';
import {
  connectDatabase,
  type Database,
  type DatabaseAddress,
} from '../src/db/database';
import { migrateDatabase, runWithSchemaLock } from '../src/db/migrate';

export interface TemporaryDatabase extends DatabaseAddress {
  db: Kysely<Database>;
  /** Drops the schema and closes the connections. */
  destroy(): Promise<void>;
}

const UNDEFINED_DATABASE_CODE = '3D000';
// The second is raised when two processes create the database at once.
const DUPLICATE_DATABASE_CODES = ['42P04', '23505'];

const hasErrorCode = (error: unknown, codes: string[]): boolean =>
  error instanceof pg.DatabaseError && codes.includes(error.code ?? '');

const createDatabase = async (url: string): Promise<void> => {
  const maintenanceUrl = new URL(url);
  const name = decodeURIComponent(maintenanceUrl.pathname.slice(1));
  maintenanceUrl.pathname = '/postgres';
  try {
    await runStatement(
      maintenanceUrl.href,
      `create database ${pg.escapeIdentifier(name)}`,
    );
  } catch (error) {
    if (!hasErrorCode(error, DUPLICATE_DATABASE_CODES)) {
      throw createConnectionError(url, error);
    }
  }
};

/** Needs the CREATEDB privilege only when the database is missing. */
export const ensureDatabaseExists = async (url: string): Promise<void> => {
  try {
    await runStatement(url, 'select 1');
  } catch (error) {
    if (!hasErrorCode(error, [UNDEFINED_DATABASE_CODE])) {
      throw createConnectionError(url, error);
    }
    await createDatabase(url);
  }
};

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
