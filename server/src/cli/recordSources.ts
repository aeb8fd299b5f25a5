import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join, posix } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { CalendarDate } from '@tidemark/core';
import type { Publishers } from '../ingest/import.types';
import { READ_TIMEOUT_MS } from '../ingest/readSource';
import { OperatorError } from '../operatorError';
import {
  RECORDING_INDEX_FILE,
  removeQuery,
} from '../sources/download/recordingIndex';
import type { Download } from '../sources/source.types';

interface RecordingResult {
  sourceId: string;
  fileCount: number;
  error?: string;
}

const MAX_FILE_NAME_LENGTH = 100;

const getFileName = (url: string): string =>
  posix
    .basename(new URL(url).pathname)
    .replace(/[^\w.-]/g, '_')
    .slice(-MAX_FILE_NAME_LENGTH);

/** Saves every file that a first import would download, even a malformed one. */
export const recordSources = async (
  { sources, newsSources, openDownloadSession }: Publishers,
  outputDirectory: string,
  today: CalendarDate,
): Promise<RecordingResult[]> => {
  await mkdir(outputDirectory, { recursive: true });
  if ((await readdir(outputDirectory)).length > 0) {
    throw new OperatorError(`Directory ${outputDirectory} is not empty.`);
  }

  const filesByUrl: Record<string, string> = {};
  const results: RecordingResult[] = [];
  for (const source of [...sources, ...newsSources]) {
    const result: RecordingResult = { sourceId: source.id, fileCount: 0 };
    const session = openDownloadSession(
      {},
      AbortSignal.timeout(READ_TIMEOUT_MS),
    );
    const download: Download = async (url, options) => {
      const body = await session.download(url, options);
      result.fileCount += 1;
      const file = `${source.id}/${result.fileCount}-${getFileName(url)}`;
      await mkdir(join(outputDirectory, source.id), { recursive: true });
      await pipeline(body, createWriteStream(join(outputDirectory, file)));
      filesByUrl[url] = file;
      // A query may hold the date, so a replay on another day matches without it.
      filesByUrl[removeQuery(url)] ??= file;
      return createReadStream(join(outputDirectory, file));
    };
    try {
      await source.read({
        download,
        today,
        storedPeriodEnds: new Set(),
        reportDroppedRow: () => {},
      });
      if ('series' in source) {
        await source.readReleaseDate?.({ download, today });
      }
    } catch (error) {
      result.error = (error as Error).message;
    }
    results.push(result);
  }
  await writeFile(
    join(outputDirectory, RECORDING_INDEX_FILE),
    JSON.stringify(filesByUrl, null, 2),
  );
  return results;
};
