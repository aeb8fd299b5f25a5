import axios, { HttpStatusCode, isAxiosError } from 'axios';
import { createEmitter } from '../src/runtime/emitter';
import type { Feed } from '../src/types/feed.types';
import type { Resource, ResourceBody } from './feedSchemas';

const REQUEST_TIMEOUT_MS = 10_000;

/** axios omits a parameter whose value is null. */
type QueryParameters = Record<string, string | number | null>;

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

export const createHttpFeed = (baseUrl: string): Feed => {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // React Native sends cookies by default, and one would identify the phone.
    withCredentials: false,
  });
  const serverTimes = createEmitter<number>();

  const fetchResource = async <Name extends Resource>(
    parentPath: string,
    resource: Name,
    params?: QueryParameters,
  ) => {
    const response = await client.get(`${parentPath}/${resource}`, { params });
    // Imported here, because loading zod would delay the first screen.
    const { FEED_SCHEMAS } = await import('./feedSchemas');
    // Parsed first, so that a captive portal's clock is never reported.
    const body = FEED_SCHEMAS[resource].parse(response.data);
    const serverTime = Date.parse(response.headers.date);
    if (!Number.isNaN(serverTime)) {
      serverTimes.emit(serverTime);
    }
    return body as ResourceBody<Name>;
  };

  return {
    getRegions: () => fetchResource('/v1', 'regions'),
    getSnapshots: (regionId, weeks) =>
      fetchResource(getRegionPath(regionId), 'snapshots', { weeks }).catch(
        handleUnknownRegion,
      ),
    getLevelChanges: regionId =>
      fetchResource(getRegionPath(regionId), 'alerts').catch(
        handleUnknownRegion,
      ),
    getOutbreaks: (pathogen, cursor) =>
      fetchResource('/v1', 'outbreaks', { pathogen, cursor }),
    getSources: () => fetchResource('/v1', 'sources'),
    onServerTime: serverTimes.subscribe,
  };
};
