import pLimit from 'p-limit';
import pino from 'pino';
import { loadEnvironment, readConfig } from '../src/config';
import { createApi } from '../src/http/createApi';
import { importSources } from '../src/ingest/importSources';
import { exitWithError } from '../src/operatorError';
import { listenOnPort } from '../src/startServer';
import { openDevDatabase } from './devDatabase';
import {
  importNextDays,
  importPastDays,
  importWithProgress,
} from './devImports';
import { addDevRoutes } from './devRoutes';
import { selectMode } from './modes';

const IMPORT_INTERVAL_MS = 5 * 60_000;

const startDevServer = async (): Promise<void> => {
  const environment = {
    HOST: '127.0.0.1',
    LOG_LEVEL: 'error',
    ...loadEnvironment(),
  };
  const config = readConfig(environment);
  const mode = selectMode(environment, config);
  const logger = pino({ level: config.logLevel });
  const db = await openDevDatabase(config.database.url, mode);
  const context = { ...mode.publishers, db, clock: mode.clock, logger };

  await importPastDays(context, mode);
  await importWithProgress(context, mode);

  const { rateLimitPerMinute, trustedProxies } = config;
  const api = await createApi({
    ...context,
    rateLimitPerMinute,
    trustedProxies,
  });
  const runSerially = pLimit(1);
  addDevRoutes(api, mode, dayCount =>
    runSerially(async () => {
      await importNextDays(context, mode, dayCount);
      await api.refreshFeed();
    }),
  );
  setInterval(() => {
    runSerially(() => importSources(context, { onlyDue: true })).catch(error =>
      logger.error({ err: error }, 'import failed'),
    );
  }, IMPORT_INTERVAL_MS);

  const address = await listenOnPort(api, config);
  console.log(`Tidemark API (${mode.name} data) listening at ${address}`);
};

startDevServer().catch(exitWithError);
