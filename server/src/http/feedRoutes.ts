import type { SourceInfo } from '@tidemark/core';
import {
  levelChangeSchema,
  outbreakPageSchema,
  regionSchema,
  riskSnapshotSchema,
  sourceInfoSchema,
} from '@tidemark/core/schemas';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { getReportPage } from '../outbreaks/paging';
import { errorSchema, HttpError } from './errors';
import type { FeedState, FeedStore } from './feedStore';
import { selectRecentWeeks } from './recentWeeks';
import {
  outbreaksQuerySchema,
  regionParamsSchema,
  snapshotsQuerySchema,
} from './requestSchemas';

const RETRY_AFTER_SECONDS = 30;
const tags = ['Feed'];
// Phones revalidate every time, so pull to refresh reaches the server or CDN.
const config = {
  cacheControl: 'public, max-age=0, s-maxage=300, stale-if-error=86400',
};

const badParameterSchema = errorSchema.describe('Invalid parameter');
const unknownRegionSchema = errorSchema.describe('Unknown region');

const createNotReadyError = (): HttpError =>
  new HttpError(503, 'The feed is not ready yet', {
    'retry-after': RETRY_AFTER_SECONDS,
  });

const requireState = (store: FeedStore): FeedState => {
  const state = store.getState();
  if (!state) {
    throw createNotReadyError();
  }
  return state;
};

/** Before the first import, a 404 or an empty list would read as "No data". */
const requireRegions = (store: FeedStore): FeedState => {
  const state = requireState(store);
  if (state.feed.regions.length === 0) {
    throw createNotReadyError();
  }
  return state;
};

const getRegionEntry = <Entry>(
  entriesByRegion: Map<string, Entry>,
  regionId: string,
): Entry => {
  const entry = entriesByRegion.get(regionId);
  if (!entry) {
    throw new HttpError(404, 'Unknown region; /v1/regions lists the known ids');
  }
  return entry;
};

/** Handlers must be synchronous, or a replaced state's response gets cached. */
export const registerFeedRoutes = (
  api: FastifyInstance,
  store: FeedStore,
  sources: SourceInfo[],
): void => {
  const routes = api.withTypeProvider<ZodTypeProvider>();

  routes.get('/v1/regions', {
    schema: {
      tags,
      summary: 'The regions that have had a score',
      response: { 200: z.array(regionSchema).describe('Ordered by id') },
    },
    config,
    handler: () => requireRegions(store).feed.regions,
  });

  routes.get('/v1/regions/:regionId/snapshots', {
    schema: {
      tags,
      summary: "A region's scores, one snapshot per pathogen and week",
      params: regionParamsSchema,
      querystring: snapshotsQuerySchema,
      response: {
        200: z.array(riskSnapshotSchema).describe('Oldest first'),
        400: badParameterSchema,
        404: unknownRegionSchema,
      },
    },
    config,
    handler: ({ params, query }) => {
      const { snapshotsByRegion } = requireRegions(store).feed;
      const snapshots = getRegionEntry(snapshotsByRegion, params.regionId);
      return selectRecentWeeks(snapshots, query.weeks);
    },
  });

  routes.get('/v1/regions/:regionId/alerts', {
    schema: {
      tags,
      summary: "A region's recent confirmed level changes",
      params: regionParamsSchema,
      response: {
        200: z.array(levelChangeSchema).describe('Newest first'),
        404: unknownRegionSchema,
      },
    },
    config,
    handler: ({ params }) => {
      const { levelChangesByRegion } = requireRegions(store).feed;
      return getRegionEntry(levelChangesByRegion, params.regionId);
    },
  });

  routes.get('/v1/outbreaks', {
    schema: {
      tags,
      summary: 'Outbreak reports and confirmed rises, one page at a time',
      querystring: outbreaksQuerySchema,
      response: {
        200: outbreakPageSchema.describe('Newest first'),
        400: badParameterSchema,
      },
    },
    config,
    handler: ({ query }) => {
      const reports = requireState(store).reportIndex[query.pathogen || 'all'];
      return getReportPage(reports, query.cursor);
    },
  });

  routes.get('/v1/sources', {
    schema: {
      tags,
      summary: 'The publishers of the figures and the news, with their terms',
      response: { 200: z.array(sourceInfoSchema).describe('News last') },
    },
    config,
    handler: () => sources,
  });
};
