import { createReadStream, existsSync, readFileSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { OperatorError } from '../src/operatorError';
import type {
  DownloadSession,
  ValidatorsByUrl,
} from '../src/sources/download/download.types';
import {
  RECORDING_INDEX_FILE,
  removeQuery,
} from '../src/sources/download/recordingIndex';
import { NotFoundError, NotModifiedError } from '../src/sources/errors';
import type { Download } from '../src/sources/source.types';

const readIndex = (recordingsDirectory: string): Record<string, string> => {
  const path = join(recordingsDirectory, RECORDING_INDEX_FILE);
  if (!existsSync(path)) {
    throw new OperatorError(`Invalid setting RECORDINGS_DIR: no file ${path}`);
  }
  return z
    .record(z.string(), z.string())
    .parse(JSON.parse(readFileSync(path, 'utf8')));
};

/** Serves recorded files, each with its size and modification time as ETag. */
export const createRecordedDownloader = (recordingsDirectory: string) => {
  const filesByUrl = readIndex(recordingsDirectory);
  return (storedValidators: ValidatorsByUrl): DownloadSession => {
    const receivedValidators: ValidatorsByUrl = {};
    const download: Download = async (url, options) => {
      const file = filesByUrl[url] ?? filesByUrl[removeQuery(url)];
      if (!file) {
        throw new NotFoundError(url);
      }
      const path = join(recordingsDirectory, file);
      const { size, mtimeMs } = await stat(path);
      const etag = `${size}-${mtimeMs}`;
      if (!options?.unconditional) {
        if (storedValidators[url]?.etag === etag) {
          throw new NotModifiedError(url);
        }
        receivedValidators[url] = { etag };
      }
      return createReadStream(path);
    };
    return { download, receivedValidators };
  };
};

/** A `Download` over the recordings that never reports "not modified". */
export const createRecordedDownload = (recordingsDirectory: string): Download =>
  createRecordedDownloader(recordingsDirectory)({}).download;

/** For sources that invent their data: every URL is not found. */
export const openOfflineSession = (): DownloadSession => ({
  download: url => Promise.reject(new NotFoundError(url)),
  receivedValidators: {},
});
