import { sql, type Kysely } from 'kysely';
import type { Database } from '../db/database';
import { OperatorError } from '../operatorError';

export class ImportInProgressError extends OperatorError {
  constructor() {
    super('Another import is running. Try again when it has finished.');
  }
}

const LOCK_KEY = sql`hashtext(current_schema() || ':import')`;

/**
 * Allows one import at a time across processes. `runImport` must write through
 * the connection it receives, so that it cannot commit once the lock is lost.
 * PostgreSQL releases the lock when the process dies.
 */
export const runWithImportLock = <Result>(
  db: Kysely<Database>,
  runImport: (connection: Kysely<Database>) => Promise<Result>,
): Promise<Result> =>
  db.connection().execute(async connection => {
    const { rows } = await sql<{
      is_locked: boolean;
    }>`select pg_try_advisory_lock(${LOCK_KEY}) as is_locked`.execute(
      connection,
    );
    if (!rows[0]?.is_locked) {
      throw new ImportInProgressError();
    }
    try {
      return await runImport(connection);
    } finally {
      await sql`select pg_advisory_unlock(${LOCK_KEY})`.execute(connection);
    }
  });
