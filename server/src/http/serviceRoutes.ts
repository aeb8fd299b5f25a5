import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { sourceStatusSchema } from '../ingest/sourceStatus';
import { API_NAME, DOCS_PATH } from './docs';
import type { FeedStore } from './feedStore';

const API_INDEX = {
  name: API_NAME,
  docs: DOCS_PATH,
  openapi: `${DOCS_PATH}/json`,
  routes: {
    regions: '/v1/regions',
    snapshots: '/v1/regions/{regionId}/snapshots{?weeks}',
    alerts: '/v1/regions/{regionId}/alerts',
    outbreaks: '/v1/outbreaks{?pathogen,cursor}',
    sources: '/v1/sources',
    health: '/health',
  },
};

const healthSchema = z.object({
  status: z
    .enum(['starting', 'ok', 'degraded'])
    .describe('degraded: the last refresh from the database failed'),
  regionCount: z.int(),
  sources: z.array(sourceStatusSchema),
});

type Health = z.infer<typeof healthSchema>;

const getHealth = (store: FeedStore): Health => {
  const state = store.getState();
  const regionCount = state?.feed.regions.length ?? 0;
  const readyStatus = store.hasRefreshFailed() ? 'degraded' : 'ok';
  return {
    status: regionCount > 0 ? readyStatus : 'starting',
    regionCount,
    sources: state?.statuses ?? [],
  };
};

export const registerServiceRoutes = (
  api: FastifyInstance,
  store: FeedStore,
): void => {
  api.get('/', { schema: { hide: true } }, () => API_INDEX);

  api.get('/health', {
    schema: {
      tags: ['Operations'],
      summary: "Whether a feed can be served, and each source's state",
      response: {
        200: healthSchema.describe('A feed can be served'),
        503: healthSchema.describe('No feed has been loaded yet'),
      },
    },
    config: { cacheControl: 'no-store' },
    handler: (_request, reply) => {
      const health = getHealth(store);
      reply.code(health.status === 'starting' ? 503 : 200);
      return health;
    },
  });
};
