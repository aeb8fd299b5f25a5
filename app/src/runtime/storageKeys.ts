/** Every key the app writes. "Delete all local data" is tested against these. */
export const STATE_STORAGE_KEY = 'tidemark.state';

export const CACHE_STORAGE_KEYS = {
  snapshots: 'tidemark.cache.snapshots',
  history: 'tidemark.cache.history',
  regions: 'tidemark.cache.regions',
  sources: 'tidemark.cache.sources',
  outbreaks: 'tidemark.cache.outbreaks',
};
