import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { CsvError, parse } from 'csv-parse';
import { InvalidReleaseError } from '../errors';
import { MAX_RECORD_BYTES } from './limits';

export interface TableRecord {
  cells: string[];
  rowNumber: number;
  /** The file ends in this record with no line break, as a cut-off file does. */
  isUnterminated: boolean;
}

/** Streams the non-empty records of delimited text to `visitRecord`. */
export const scanRecords = async (
  body: Readable,
  delimiter: string,
  visitRecord: (record: TableRecord) => void,
): Promise<void> => {
  let endsWithLineBreak = false;
  // csv-parse's own max_record_size does not count delimiters.
  let bytesSinceRecord = 0;

  const inspectChunks = async function* (
    chunks: AsyncIterable<Buffer | string>,
  ) {
    for await (const chunk of chunks) {
      if (bytesSinceRecord > MAX_RECORD_BYTES) {
        throw new InvalidReleaseError(
          `Record exceeds the limit of ${MAX_RECORD_BYTES} bytes`,
        );
      }
      bytesSinceRecord += chunk.length;
      endsWithLineBreak = /[\r\n]/.test(chunk.slice(-1).toString());
      yield chunk;
    }
  };

  // Stays one record behind, to know which record is the last.
  const visitRecords = async (records: AsyncIterable<string[]>) => {
    let previous: TableRecord = {
      cells: [],
      rowNumber: 0,
      isUnterminated: false,
    };
    const visitPrevious = () => {
      if (previous.cells.some(cell => cell.trim() !== '')) {
        visitRecord(previous);
      }
    };
    for await (const cells of records) {
      bytesSinceRecord = 0;
      visitPrevious();
      previous = {
        cells,
        rowNumber: previous.rowNumber + 1,
        isUnterminated: false,
      };
    }
    previous.isUnterminated = !endsWithLineBreak;
    visitPrevious();
  };

  const parser = parse({
    delimiter,
    bom: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
  });
  try {
    await Promise.all([
      visitRecords(parser),
      pipeline(body, inspectChunks, parser),
    ]);
  } catch (error) {
    throw error instanceof CsvError
      ? new InvalidReleaseError(`CSV is malformed or cut off: ${error.message}`)
      : error;
  } finally {
    body.destroy();
  }
};
