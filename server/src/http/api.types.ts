import type { SourceInfo } from '@tidemark/core';
import type { Kysely } from 'kysely';
import type { Logger } from 'pino';
import type { Clock } from '../clock';
import type { Database } from '../db/database';
import type { Source } from '../sources/source.types';

export interface ApiOptions {
  db: Kysely<Database>;
  sources: readonly Source[];
  newsSources: readonly SourceInfo[];
  clock: Clock;
  logger: Logger;
  /** Requests per client address and process. */
  rateLimitPerMinute?: number;
  /** Addresses or CIDR ranges whose X-Forwarded-For header is believed. */
  trustedProxies?: string[];
  /** How often the database is polled for changes. */
  refreshIntervalMs?: number;
  refreshTimeoutMs?: number;
  /** How long `close` waits for unfinished requests. */
  drainTimeoutMs?: number;
}

declare module 'fastify' {
  interface FastifyInstance {
    /** Reloads the served data now. Rejects when the database is unreachable. */
    refreshFeed(): Promise<void>;
  }
}
