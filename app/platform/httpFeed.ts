import {
  levelChangeSchema,
  outbreakPageSchema,
  regionSchema,
  riskSnapshotSchema,
  sourceInfoSchema,
} from '@tidemark/core';
import axios, { HttpStatusCode, isAxiosError } from 'axios';
import { createEmitter } from '../src/runtime/emitter';
import type { Feed } from '../src/types/feed.types';

const REQUEST_TIMEOUT_MS = 10_000;

interface Schema<Body> {
  parse(body: unknown): Body;
}

/** axios omits a parameter whose value is null. */
type QueryParameters = Record<string, string | number | null>;

const regionListSchema = regionSchema.array();
const snapshotListSchema = riskSnapshotSchema.array();
const levelChangeListSchema = levelChangeSchema.array();
const sourceListSchema = sourceInfoSchema.array();

/** The server's own 404 is JSON. A proxy's must not replace cached figures. */
const isNotFoundError = (error: unknown): boolean =>
  isAxiosError(error) &&
  error.response?.status === HttpStatusCode.NotFound &&
  typeof error.response.data?.message === 'string';

export const createHttpFeed = (baseUrl: string): Feed => {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // React Native sends cookies by default, and one would identify the phone.
    withCredentials: false,
  });
  const serverTimes = createEmitter<number>();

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
      serverTimes.emit(serverTime);
    }
    return body;
  };

  const fetchRegionList = async <Item>(
    regionId: string,
    resource: 'snapshots' | 'alerts',
    schema: Schema<Item[]>,
    params?: QueryParameters,
  ): Promise<Item[]> => {
    const path = `/v1/regions/${encodeURIComponent(regionId)}/${resource}`;
    try {
      return await fetchBody(path, schema, params);
    } catch (error) {
      if (isNotFoundError(error)) {
        return [];
      }
      throw error;
    }
  };

  return {
    getRegions: () => fetchBody('/v1/regions', regionListSchema),
    getSnapshots: (regionId, weekCount) =>
      fetchRegionList(regionId, 'snapshots', snapshotListSchema, {
        weeks: weekCount,
      }),
    getLevelChanges: regionId =>
      fetchRegionList(regionId, 'alerts', levelChangeListSchema),
    getOutbreaks: (pathogen, cursor) =>
      fetchBody('/v1/outbreaks', outbreakPageSchema, { pathogen, cursor }),
    getSources: () => fetchBody('/v1/sources', sourceListSchema),
    onServerTime: serverTimes.subscribe,
  };
};
