import { Readable } from 'node:stream';
import { InvalidReleaseError } from '../errors';
import { DownloadError, toDownloadError } from './downloadError';
import { removeQuery } from './recordingIndex';

const HTML_PATTERN = /^\s*<(!doctype\s+html|html|head|body)\b/i;
const HTML_PROBE_BYTES = 512;

async function* checkChunks(body: Readable, url: string, maxBytes: number) {
  const createError = (problem: string) =>
    new InvalidReleaseError(`Body of ${removeQuery(url)} ${problem}`);
  let byteCount = 0;
  try {
    for await (const chunk of body as AsyncIterable<Buffer>) {
      if (
        byteCount === 0 &&
        HTML_PATTERN.test(chunk.toString('utf8', 0, HTML_PROBE_BYTES))
      ) {
        throw createError('is an HTML page');
      }
      byteCount += chunk.length;
      if (byteCount > maxBytes) {
        throw createError(`exceeds the limit of ${maxBytes} bytes`);
      }
      yield chunk;
    }
  } catch (error) {
    throw error instanceof InvalidReleaseError || error instanceof DownloadError
      ? error
      : toDownloadError(error, url);
  } finally {
    // got keeps its abort listener until the stream is destroyed.
    body.destroy();
  }
  if (byteCount === 0) {
    throw createError('is empty');
  }
}

/** Passes `body` on, and fails it if it is empty, HTML or over `maxBytes`. */
export const guardBody = (
  body: Readable,
  url: string,
  maxBytes: number,
): Readable =>
  Readable.from(checkChunks(body, url, maxBytes), { objectMode: false });
