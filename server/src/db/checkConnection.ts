import pg from 'pg';
import { OperatorError } from '../operatorError';
import { CONNECTION_TIMEOUT_MS } from './database';

/** Runs `statement` on a connection of its own. */
export const runStatement = async (
  url: string,
  statement: string,
): Promise<void> => {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
};

/** One line that names the cause and the setting, without the password. */
export const createConnectionError = (
  url: string,
  cause: unknown,
): OperatorError => {
  const { host, pathname } = new URL(url);
  // A refusal on both IPv4 and IPv6 has a code but an empty message.
  const { message, code } = cause as NodeJS.ErrnoException;
  return new OperatorError(
    `Cannot use PostgreSQL at ${host}${pathname} (${message || code}). ` +
      'Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/DATABASE',
  );
};

export const checkConnection = async (url: string): Promise<void> => {
  try {
    await runStatement(url, 'select 1');
  } catch (error) {
    throw createConnectionError(url, error);
  }
};
