import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { ObservationTables } from './migrations/001-observations';
import type { FeedTables } from './migrations/002-feed';
import type { OutbreakTables } from './migrations/003-outbreaks';
import type { ScaleVersionTables } from './migrations/004-scale-version';

export type Database = ObservationTables &
  FeedTables &
  OutbreakTables &
  ScaleVersionTables;

export interface DatabaseAddress {
  url: string;
  /** A lower-case SQL identifier. */
  schema: string;
}

export const CONNECTION_TIMEOUT_MS = 5_000;
const QUERY_TIMEOUT_MS = 300_000;

const ignoreError = (): void => {};

/** Connects lazily, on the first query. */
export const connectDatabase = ({
  url,
  schema,
}: DatabaseAddress): Kysely<Database> => {
  // By default pg parses a DATE as local midnight, which shifts it by a day.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.DATE, text => text);

  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
    types,
    onConnect: async client => {
      // Keepalives make PostgreSQL release the locks of a host that vanished.
      await client.query(`
        set search_path = ${pg.escapeIdentifier(schema)};
        set datestyle = iso;
        set tcp_keepalives_idle = 60`);
    },
  });
  // A lost connection rejects its query, and the pool replaces it. It also
  // emits 'error', which would end the process if nothing listened.
  pool.on('error', ignoreError);
  pool.on('connect', client => client.on('error', ignoreError));

  return new Kysely<Database>({ dialect: new PostgresDialect({ pool }) });
};
