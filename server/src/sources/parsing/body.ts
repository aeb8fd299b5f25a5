import type { Readable } from 'node:stream';
import { z } from 'zod';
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

export const parseJson = async <Value>(
  body: Readable,
  schema: z.ZodType<Value>,
): Promise<Value> => {
  const text = new TextDecoder().decode(await bufferBody(body));
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    const issue = error instanceof z.ZodError ? error.issues[0] : undefined;
    throw new InvalidReleaseError(
      issue
        ? `Unexpected JSON at /${issue.path.join('/')}: ${issue.message}`
        : `JSON is malformed or cut off: ${error}`,
    );
  }
};
