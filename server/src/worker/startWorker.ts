import PgBoss from 'pg-boss';
import { CONNECTION_TIMEOUT_MS, type DatabaseAddress } from '../db/database';
import { runWithSchemaLock } from '../db/migrate';
import type { ImportContext } from '../ingest/import.types';
import { ImportInProgressError } from '../ingest/importLock';
import { importSources } from '../ingest/importSources';

const QUEUE_NAME = 'import-due-sources';
/** Each run checks only the sources whose hour, or Retry-After, has elapsed. */
const SCHEDULE = '*/5 * * * *';

export const getJobSchema = (schema: string): string => `${schema}_jobs`;

/** Resolves to a function that cancels downloads and awaits a running commit. */
export const startWorker = async (
  context: ImportContext,
  { url, schema }: DatabaseAddress,
): Promise<() => Promise<void>> => {
  const { db, logger } = context;
  const shutdown = new AbortController();

  const importDueSources = async (): Promise<void> => {
    try {
      await importSources(context, { onlyDue: true, signal: shutdown.signal });
    } catch (error) {
      if (error instanceof ImportInProgressError || shutdown.signal.aborted) {
        return;
      }
      logger.error({ err: error }, 'import failed');
      throw error;
    }
  };

  const poolOptions = {
    max: 2,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  };
  const boss = new PgBoss({
    ...poolOptions,
    connectionString: url,
    schema: getJobSchema(schema),
  });
  boss.on('error', ({ message }) => logger.error(`job queue: ${message}`));
  await runWithSchemaLock(db, async () => {
    await boss.start();
    // At most one job waits. A failed one needs no retry: the next replaces it.
    await boss.createQueue(QUEUE_NAME, {
      name: QUEUE_NAME,
      policy: 'short',
      retryLimit: 0,
      expireInHours: 2,
    });
  });
  await boss.schedule(QUEUE_NAME, SCHEDULE);
  await boss.send(QUEUE_NAME, {});
  await boss.work(QUEUE_NAME, importDueSources);

  return async () => {
    shutdown.abort();
    await boss.stop();
  };
};
