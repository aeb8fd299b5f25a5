import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import {
  encodeResponse,
  selectEncoding,
  selectResponse,
  type EncodedResponse,
} from './encodedResponse';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The header to send. Setting it also caches the route's 200s in memory. */
    cacheControl?: string;
  }
}

export const READ_METHODS = ['GET', 'HEAD'];

const MAX_CACHE_BYTES = 32 * 1024 * 1024;
const MAX_CACHE_ENTRY_COUNT = 10_000;

const getCacheKey = ({ headers, url }: FastifyRequest): string =>
  `${selectEncoding(headers)} ${url}`;

/**
 * Serialises and compresses each URL once per encoding. A hit ends the request
 * in `onRequest`, so later hooks and the route's handler run only on a miss.
 * Returns the function that empties the cache.
 */
export const registerResponseCache = (
  api: FastifyInstance,
  getDateHeader: () => string,
): (() => void) => {
  const cache = new LRUCache<string, EncodedResponse>({
    max: MAX_CACHE_ENTRY_COUNT,
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ full }, key) => full.body.length + key.length,
  });

  const sendResponse = (reply: FastifyReply, encoded: EncodedResponse) => {
    const { statusCode, headers, body } = selectResponse(
      reply.request.headers,
      encoded,
    );
    headers.date = getDateHeader();
    reply.hijack().raw.writeHead(statusCode, headers);
    reply.raw.end(body);
  };

  api.addHook('onRequest', (request, reply, done) => {
    const cached =
      READ_METHODS.includes(request.method) && cache.get(getCacheKey(request));
    if (cached) {
      sendResponse(reply, cached);
    } else {
      done();
    }
  });

  api.addHook('onSend', (request, reply, json, done) => {
    const { cacheControl } = request.routeOptions.config;
    if (cacheControl && reply.statusCode === 200) {
      const encoding = selectEncoding(request.headers);
      const encoded = encodeResponse(String(json), encoding, cacheControl);
      cache.set(getCacheKey(request), encoded);
      sendResponse(reply, encoded);
    } else {
      done();
    }
  });

  return () => cache.clear();
};
