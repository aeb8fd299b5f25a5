import type { Readable } from 'node:stream';
import { fromBufferPromise } from 'yauzl';
import { InvalidReleaseError } from '../errors';
import { bufferBody } from './body';
import { MAX_UNPACKED_BYTES } from './limits';

const openCsvMember = async (bytes: Buffer): Promise<Readable> => {
  const archive = await fromBufferPromise(bytes);
  const members = [];
  for await (const entry of archive.eachEntry()) {
    if (
      /\.csv$/i.test(entry.fileName) &&
      !entry.fileName.startsWith('__MACOSX/')
    ) {
      members.push(entry);
    }
  }
  const [member] = members;
  if (!member || members.length > 1) {
    throw new InvalidReleaseError(
      `Zip archive has ${members.length} CSV files, expected 1`,
    );
  }
  // yauzl fails a stream that outgrows its declared size.
  if (member.uncompressedSize > MAX_UNPACKED_BYTES) {
    throw new InvalidReleaseError(
      `Unpacked size ${member.uncompressedSize} exceeds the limit of ${MAX_UNPACKED_BYTES} bytes`,
    );
  }
  return archive.openReadStreamPromise(member);
};

/** Streams the only CSV file in the zip archive `body` to `parseCsv`. */
export const parseZippedCsv = async <Result>(
  body: Readable,
  parseCsv: (csv: Readable) => Promise<Result>,
): Promise<Result> => {
  const bytes = await bufferBody(body);
  try {
    return await parseCsv(await openCsvMember(bytes));
  } catch (error) {
    throw error instanceof InvalidReleaseError
      ? error
      : new InvalidReleaseError(
          `Zip archive is malformed or cut off: ${error}`,
          { cause: error },
        );
  }
};
