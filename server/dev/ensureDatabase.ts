import pg from 'pg';
import { createConnectionError, runStatement } from '../src/db/checkConnection';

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
