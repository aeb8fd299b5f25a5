import Fastify, { type FastifyInstance } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import type { ApiOptions } from './api.types';
import { createCommonHeaders } from './commonHeaders';
import { registerDocs } from './docs';
import { createErrorHandler, HttpError } from './errors';
import { registerFeedRoutes } from './feedRoutes';
import { createFeedStore } from './feedStore';
import { registerRateLimit } from './rateLimit';
import { createResourceSender } from './responseCache';
import { registerServiceRoutes } from './serviceRoutes';

const ALLOWED_METHODS = ['GET', 'HEAD'];
const REQUEST_TIMEOUT_MS = 10_000;
const SOCKET_IDLE_TIMEOUT_MS = 75_000;
const DEFAULT_DRAIN_TIMEOUT_MS = 5_000;

/** The API, not yet listening. It polls the database until it is closed. */
export const createApi = async (
  options: ApiOptions,
): Promise<FastifyInstance> => {
  const { drainTimeoutMs = DEFAULT_DRAIN_TIMEOUT_MS } = options;
  const getCommonHeaders = createCommonHeaders(options.clock);
  const handleError = createErrorHandler(options.logger);
  const store = createFeedStore(options);

  const api = Fastify({
    // Fastify's request logs contain the client's address.
    logger: false,
    trustProxy: options.trustedProxies ?? false,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    // A draining process can still answer from memory.
    return503OnClosing: false,
    frameworkErrors: (error, request, reply) =>
      handleError(error, request, reply.headers(getCommonHeaders())),
  });
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(handleError);
  api.decorate('refreshFeed', store.reload);

  api.addHook('onRequest', (request, reply, done) => {
    reply.headers(getCommonHeaders());
    // Refused here, before the body is read.
    if (!ALLOWED_METHODS.includes(request.method) && request.is404) {
      const allow = ALLOWED_METHODS.join(', ');
      done(new HttpError(405, 'The API is read-only', { allow }));
    } else {
      done();
    }
  });
  api.addHook('preClose', async () => {
    store.stopPolling();
    setTimeout(() => api.server.closeAllConnections(), drainTimeoutMs).unref();
  });

  const limitCacheMiss = await registerRateLimit(
    api,
    options.rateLimitPerMinute,
  );
  const sendResource = createResourceSender(limitCacheMiss);
  await registerDocs(api);
  registerFeedRoutes(api, {
    store,
    sendResource,
    sources: [...options.sources, ...options.newsSources],
  });
  registerServiceRoutes(api, { store, sendResource });
  api.setNotFoundHandler({ preHandler: api.rateLimit() }, () => {
    throw new HttpError(404, 'Unknown route; / lists the routes');
  });

  await store.startPolling();
  return api;
};
