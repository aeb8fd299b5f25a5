import {
  levelChangeSchema,
  outbreakPageSchema,
  regionSchema,
  riskSnapshotSchema,
  sourceInfoSchema,
} from '@tidemark/core/schemas';
import axios, { HttpStatusCode, isAxiosError } from 'axios';
import type { Feed } from '../src/types/feed.types';

const REQUEST_TIMEOUT_MS = 10_000;

interface Schema<Body> {
  parse(body: unknown): Body;
}

/** axios omits a parameter whose value is null. */
type QueryParameters = Record<string, string | number | null>;

export type FeedClient = Omit<Feed, 'onServerTime'>;

const regionListSchema = regionSchema.array();
const snapshotListSchema = riskSnapshotSchema.array();
const levelChangeListSchema = levelChangeSchema.array();
const sourceListSchema = sourceInfoSchema.array();

/** The server's own 404 is JSON. A proxy's must not replace cached figures. */
const handleUnknownRegion = (error: unknown): never[] => {
  if (
    isAxiosError(error) &&
    error.response?.status === HttpStatusCode.NotFound &&
    typeof error.response.data?.message === 'string'
  ) {
    return [];
  }
  throw error;
};

const getRegionPath = (regionId: string): string =>
  `/v1/regions/${encodeURIComponent(regionId)}`;

export const createFeedClient = (
  baseUrl: string,
  onServerTime: (serverTime: number) => void,
): FeedClient => {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // React Native sends cookies by default, and one would identify the phone.
    withCredentials: false,
  });

  const fetchBody = async <Body>(
    path: string,
    schema: Schema<Body>,
    params?: QueryParameters,
  ): Promise<Body> => {
    const response = await client.get(path, { params });
    // Parsed first, so that a captive portal's clock is never reported.
    const body = schema.parse(response.data);
    const serverTime = Date.parse(response.headers.date);
    if (!Number.isNaN(serverTime)) {
      onServerTime(serverTime);
    }
    return body;
  };

  return {
    getRegions: () => fetchBody('/v1/regions', regionListSchema),
    getSnapshots: (regionId, weeks) =>
      fetchBody(`${getRegionPath(regionId)}/snapshots`, snapshotListSchema, {
        weeks,
      }).catch(handleUnknownRegion),
    getLevelChanges: regionId =>
      fetchBody(
        `${getRegionPath(regionId)}/alerts`,
        levelChangeListSchema,
      ).catch(handleUnknownRegion),
    getOutbreaks: (pathogen, cursor) =>
      fetchBody('/v1/outbreaks', outbreakPageSchema, { pathogen, cursor }),
    getSources: () => fetchBody('/v1/sources', sourceListSchema),
  };
};
