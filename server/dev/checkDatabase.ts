// Runs before `npm test`, so that a missing PostgreSQL fails once, in one line.
import { loadEnvironment, readDatabaseUrl } from '../src/config';
import { exitWithError } from '../src/operatorError';
import { ensureDatabaseExists } from './ensureDatabase';

try {
  await ensureDatabaseExists(readDatabaseUrl(loadEnvironment()));
} catch (error) {
  exitWithError(error);
}
