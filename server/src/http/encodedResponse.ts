import { hash } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import { SECURITY_HEADERS } from './commonHeaders';

/** The default of 11 would block the event loop on a large response. */
const BROTLI_QUALITY = 5;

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

interface HttpResponse {
  statusCode: number;
  headers: Record<string, string>;
  body?: Buffer;
}

export interface EncodedResponse {
  /** Quoted, without the weak prefix. */
  entityTag: string;
  full: Required<HttpResponse>;
  notModified: HttpResponse;
}

export const selectEncoding = (headers: IncomingHttpHeaders): Encoding =>
  negotiate(headers['accept-encoding'] ?? '', ENCODINGS_BY_PREFERENCE) ??
  'identity';

export const encodeResponse = (
  json: string,
  encoding: Encoding,
  cacheControl: string,
): EncodedResponse => {
  // A copy, because a small result is a view that retains a 16 kB chunk.
  const body = Buffer.from(new Uint8Array(ENCODERS[encoding](json)).buffer);
  // From the content, so that every process computes the same tag.
  const entityTag = `"${hash('sha256', json, 'base64url').slice(0, 22)}"`;
  const sharedHeaders = {
    ...SECURITY_HEADERS,
    'cache-control': cacheControl,
    etag: `W/${entityTag}`,
    vary: 'Accept-Encoding',
  };
  const headers = {
    ...sharedHeaders,
    'content-type': 'application/json; charset=utf-8',
    'content-length': String(body.length),
    ...(encoding !== 'identity' && { 'content-encoding': encoding }),
  };
  return {
    entityTag,
    full: { statusCode: 200, headers, body },
    notModified: { statusCode: 304, headers: sharedHeaders },
  };
};

export const selectResponse = (
  { 'if-none-match': knownTags }: IncomingHttpHeaders,
  { entityTag, full, notModified }: EncodedResponse,
): HttpResponse =>
  knownTags === '*' || knownTags?.includes(entityTag) ? notModified : full;
