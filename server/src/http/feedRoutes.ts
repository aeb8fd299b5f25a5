import {
  DEFAULT_SNAPSHOT_WEEKS,
  levelChangeSchema,
  MAX_SNAPSHOT_WEEKS,
  OUTBREAK_PATHOGENS,
  outbreakPageSchema,
  regionSchema,
  riskSnapshotSchema,
  sourceInfoSchema,
  type SourceInfo,
} from '@tidemark/core';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { getReportPage, isValidCursor } from '../outbreaks/paging';
import { errorSchema, HttpError } from './errors';
import type { FeedState, FeedStore } from './feedStore';
import { selectRecentWeeks } from './recentWeeks';
import type { SendResource } from './responseCache';

const RETRY_AFTER_SECONDS = 30;
const tags = ['Feed'];

// Any string: an id that is malformed is unknown too, and so a 404.
const regionParamsSchema = z.object({
  regionId: z.string().describe('An id from /v1/regions, such as DE-BY'),
});

const snapshotsQuerySchema = z.object({
  weeks: z.coerce
    .number(`expected an integer from 1 to ${MAX_SNAPSHOT_WEEKS}`)
    .int()
    .min(1)
    .max(MAX_SNAPSHOT_WEEKS)
    .default(DEFAULT_SNAPSHOT_WEEKS)
    .describe("Weeks counted back from each pathogen's newest snapshot"),
});

const outbreaksQuerySchema = z.object({
  pathogen: z
    .enum(
      ['', ...OUTBREAK_PATHOGENS],
      `expected one of ${OUTBREAK_PATHOGENS.join(', ')}`,
    )
    .default('')
    .describe('Empty for all'),
  cursor: z
    .string()
    .refine(
      cursor => !cursor || isValidCursor(cursor),
      'expected the nextCursor of an earlier page',
    )
    .default('')
    .describe('nextCursor of the previous page; empty for the first page'),
});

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

interface FeedRouteOptions {
  store: FeedStore;
  sendResource: SendResource;
  sources: readonly SourceInfo[];
}

export const registerFeedRoutes = (
  api: FastifyInstance,
  { store, sendResource, sources }: FeedRouteOptions,
): void => {
  const routes = api.withTypeProvider<ZodTypeProvider>();

  routes.get('/v1/regions', {
    schema: {
      tags,
      summary: 'The regions that have had a score',
      response: { 200: z.array(regionSchema).describe('Ordered by id') },
    },
    handler: (request, reply) => {
      const { feed, responseCache } = requireRegions(store);
      sendResource(request, reply, {
        cache: responseCache,
        key: 'regions',
        buildBody: () => feed.regions,
      });
    },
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
    handler: (request, reply) => {
      const { regionId } = request.params;
      const { weeks } = request.query;
      const { feed, responseCache } = requireRegions(store);
      const snapshots = getRegionEntry(feed.snapshotsByRegion, regionId);
      sendResource(request, reply, {
        cache: responseCache,
        key: `snapshots ${regionId} ${weeks}`,
        buildBody: () => selectRecentWeeks(snapshots, weeks),
      });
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
    handler: (request, reply) => {
      const { regionId } = request.params;
      const { feed, responseCache } = requireRegions(store);
      const changes = getRegionEntry(feed.levelChangesByRegion, regionId);
      sendResource(request, reply, {
        cache: responseCache,
        key: `alerts ${regionId}`,
        buildBody: () => changes,
      });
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
    handler: (request, reply) => {
      const { pathogen, cursor } = request.query;
      const { reportIndex, responseCache } = requireState(store);
      sendResource(request, reply, {
        cache: responseCache,
        key: `outbreaks ${pathogen} ${cursor}`,
        buildBody: () => getReportPage(reportIndex[pathogen || 'all'], cursor),
      });
    },
  });

  routes.get('/v1/sources', {
    schema: {
      tags,
      summary: 'The publishers of the figures and the news, with their terms',
      response: { 200: z.array(sourceInfoSchema).describe('News last') },
    },
    handler: (request, reply) => {
      sendResource(request, reply, {
        cache: requireState(store).responseCache,
        key: 'sources',
        // Parsing strips the fields that are not in the contract.
        buildBody: () => sources.map(source => sourceInfoSchema.parse(source)),
      });
    },
  });
};
