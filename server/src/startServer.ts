import type { FastifyInstance } from 'fastify';
import type { Config } from './config';
import { createApi } from './http/createApi';
import type { ImportContext } from './ingest/import.types';
import { exitWithError, OperatorError } from './operatorError';
import { startWorker } from './worker/startWorker';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Resolves to the URL that `api` listens at. */
export const listenOnPort = (
  api: Pick<FastifyInstance, 'listen'>,
  { host, port }: Config,
): Promise<string> =>
  api.listen({ host, port }).catch((error: Error) => {
    throw new OperatorError(
      `Cannot listen (${error.message}). Set PORT or HOST.`,
    );
  });

/** Runs the API, the worker or both, until SIGTERM or SIGINT drains them. */
export const startServer = async (
  context: ImportContext,
  config: Config,
): Promise<void> => {
  const { role, rateLimitPerMinute, trustedProxies } = config;
  const api =
    role === 'worker'
      ? undefined
      : await createApi({ ...context, rateLimitPerMinute, trustedProxies });
  const address = api && (await listenOnPort(api, config));
  const stopWorker =
    role === 'api' ? undefined : await startWorker(context, config.database);

  let isStopping = false;
  const stopServer = async (): Promise<void> => {
    // npm forwards a terminal's signal, so the same one can arrive twice.
    if (isStopping) {
      return;
    }
    isStopping = true;
    context.logger.info('draining');
    setTimeout(
      () => exitWithError(new Error('Shutdown timed out')),
      SHUTDOWN_TIMEOUT_MS,
    ).unref();
    await Promise.all([api?.close(), stopWorker?.()]);
    await context.db.destroy();
  };
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => stopServer().catch(exitWithError));
  }
  context.logger.info({ role, address }, 'started');
};
