import type { Readable } from 'node:stream';
import { InvalidReleaseError } from '../errors';
import { MAX_BUFFERED_BYTES } from './limits';

export const bufferBody = async (body: Readable): Promise<Buffer> => {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of body) {
    byteCount += chunk.length;
    if (byteCount > MAX_BUFFERED_BYTES) {
      throw new InvalidReleaseError(
        `Body exceeds the limit of ${MAX_BUFFERED_BYTES} bytes`,
      );
    }
    chunks.push(Buffer.from(chunk));
  }
  return Buffer.concat(chunks);
};
