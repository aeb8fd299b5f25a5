import Fastify, {
  type FastifyInstance,
  type FastifyReply,
  type onRequestHookHandler,
} from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import type { ApiOptions } from './api.types';
import { createDateHeader, SECURITY_HEADERS } from './commonHeaders';
import { registerDocs } from './docs';
import { createErrorHandler, HttpError } from './errors';
import { registerFeedRoutes } from './feedRoutes';
import { createFeedStore } from './feedStore';
import { createRateLimitHook } from './rateLimit';
import { READ_METHODS, registerResponseCache } from './responseCache';
import { registerServiceRoutes } from './serviceRoutes';

/** High, because one address can be a carrier's NAT or a CDN's edge. */
const DEFAULT_RATE_LIMIT_PER_MINUTE = 60_000;
/** A cache miss costs far more CPU time than a hit, so it has its own limit. */
const CACHE_MISS_SHARE = 0.05;
const MIN_CACHE_MISS_LIMIT = 100;
const REQUEST_TIMEOUT_MS = 10_000;
const SOCKET_IDLE_TIMEOUT_MS = 75_000;
const DEFAULT_DRAIN_TIMEOUT_MS = 5_000;

/** Runs before the body is read. */
const rejectWriteMethod: onRequestHookHandler = (request, _reply, done) => {
  if (request.is404 && !READ_METHODS.includes(request.method)) {
    const allow = READ_METHODS.join(', ');
    done(new HttpError(405, 'The API is read-only', { allow }));
  } else {
    done();
  }
};

/** The API, not yet listening. It polls the database until it is closed. */
export const createApi = async (
  options: ApiOptions,
): Promise<FastifyInstance> => {
  const {
    clock,
    rateLimitPerMinute = DEFAULT_RATE_LIMIT_PER_MINUTE,
    drainTimeoutMs = DEFAULT_DRAIN_TIMEOUT_MS,
  } = options;
  const cacheMissLimit = Math.max(
    rateLimitPerMinute * CACHE_MISS_SHARE,
    MIN_CACHE_MISS_LIMIT,
  );
  const handleError = createErrorHandler(options.logger);
  const getDateHeader = createDateHeader(clock);
  const setCommonHeaders = (reply: FastifyReply) =>
    reply.headers({ ...SECURITY_HEADERS, date: getDateHeader() });

  const api = Fastify({
    // Fastify's request logs contain the client's address.
    logger: false,
    trustProxy: options.trustedProxies ?? false,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    // A draining process can still answer from memory.
    return503OnClosing: false,
    frameworkErrors: (error, request, reply) =>
      handleError(error, request, setCommonHeaders(reply)),
  });
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(handleError);
  api.setNotFoundHandler(() => {
    throw new HttpError(404, 'Unknown route; / lists the routes');
  });

  api.addHook('onRequest', createRateLimitHook(rateLimitPerMinute, clock));
  const clearCache = registerResponseCache(api, getDateHeader);
  // Only cache misses reach the hooks below.
  api.addHook('onRequest', createRateLimitHook(cacheMissLimit, clock));
  api.addHook('onRequest', rejectWriteMethod);
  api.addHook('onSend', (_request, reply, _payload, done) => {
    setCommonHeaders(reply);
    done();
  });

  const store = createFeedStore(options, clearCache);
  api.decorate('refreshFeed', store.reload);
  api.addHook('preClose', async () => {
    store.stopPolling();
    setTimeout(() => api.server.closeAllConnections(), drainTimeoutMs).unref();
  });

  await registerDocs(api);
  registerFeedRoutes(api, store, [...options.sources, ...options.newsSources]);
  registerServiceRoutes(api, store);
  await store.startPolling();
  return api;
};
