/** Maps each URL to its file, relative to the recordings directory. */
export const RECORDING_INDEX_FILE = 'recordings.json';

export const removeQuery = (url: string): string => url.replace(/\?.*/, '');
