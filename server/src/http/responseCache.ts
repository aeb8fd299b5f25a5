import { hash } from 'node:crypto';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';

const MAX_CACHE_BYTES = 32 * 1024 * 1024;
const MAX_CACHE_ENTRY_COUNT = 10_000;
/** Higher qualities save a few percent and take up to 100 times as long. */
const BROTLI_QUALITY = 5;

// Phones revalidate every time, so pull to refresh reaches the server or CDN.
const PUBLIC_CACHE_CONTROL =
  'public, max-age=0, s-maxage=300, stale-if-error=86400';

const ENCODERS = {
  br: (json: string) =>
    brotliCompressSync(json, {
      params: { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY },
    }),
  gzip: (json: string) => gzipSync(json),
  identity: (json: string) => Buffer.from(json),
};

type Encoding = keyof typeof ENCODERS;
const ENCODINGS_BY_PREFERENCE: Encoding[] = ['br', 'gzip', 'identity'];

interface EncodedResponse {
  body: Buffer;
  /** Quoted, without the weak prefix. */
  entityTag: string;
  headers: Record<string, string>;
  notModifiedHeaders: Record<string, string>;
}

export type ResponseCache = LRUCache<string, EncodedResponse>;

export interface Resource {
  cache: ResponseCache;
  /** Built from validated parameters, never from the raw URL. */
  key: string;
  buildBody(): unknown;
  cacheControl?: string;
}

export type SendResource = (
  request: FastifyRequest,
  reply: FastifyReply,
  resource: Resource,
) => void;

export const createResponseCache = (): ResponseCache =>
  new LRUCache({
    max: MAX_CACHE_ENTRY_COUNT,
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: response => response.body.length,
  });

const encodeResponse = (
  { buildBody, cacheControl = PUBLIC_CACHE_CONTROL }: Resource,
  encoding: Encoding,
): EncodedResponse => {
  const json = JSON.stringify(buildBody());
  // A copy, because a small result is a view that retains a 16 kB chunk.
  const body = Buffer.from(new Uint8Array(ENCODERS[encoding](json)).buffer);
  // From the content, so that every process computes the same tag.
  const entityTag = `"${hash('sha256', json, 'base64url').slice(0, 22)}"`;
  const notModifiedHeaders = {
    'cache-control': cacheControl,
    etag: `W/${entityTag}`,
    vary: 'Accept-Encoding',
  };
  const headers = {
    ...notModifiedHeaders,
    'content-type': 'application/json; charset=utf-8',
    ...(encoding !== 'identity' && { 'content-encoding': encoding }),
  };
  return { body, entityTag, headers, notModifiedHeaders };
};

const sendResponse = (
  request: FastifyRequest,
  reply: FastifyReply,
  response: EncodedResponse,
): void => {
  const knownTags = request.headers['if-none-match'];
  const isKnown = knownTags === '*' || knownTags?.includes(response.entityTag);
  if (isKnown && reply.statusCode === 200) {
    reply.code(304).headers(response.notModifiedHeaders).send();
  } else {
    reply.headers(response.headers).send(response.body);
  }
};

/**
 * Serialises and compresses each resource once per encoding.
 * `limitCacheMiss` rejects when the client may cause no more of that work.
 */
export const createResourceSender =
  (limitCacheMiss: (request: FastifyRequest) => Promise<void>): SendResource =>
  (request, reply, resource) => {
    const acceptedEncodings = request.headers['accept-encoding'] ?? '';
    const encoding =
      negotiate(acceptedEncodings, ENCODINGS_BY_PREFERENCE) ?? 'identity';
    const key = `${encoding} ${resource.key}`;
    const cachedResponse = resource.cache.get(key);
    if (cachedResponse) {
      sendResponse(request, reply, cachedResponse);
      return;
    }
    limitCacheMiss(request)
      .then(() => {
        const response = encodeResponse(resource, encoding);
        resource.cache.set(key, response);
        sendResponse(request, reply, response);
      })
      .catch(error => reply.send(error));
  };
