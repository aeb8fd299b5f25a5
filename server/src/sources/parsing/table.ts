import type { Readable } from 'node:stream';
import { InvalidReleaseError } from '../errors';
import type { ReadContext } from '../source.types';
import { scanRecords, type TableRecord } from './records';
import { createRow, normalizeText, quoteText } from './row';
import { createRowCollector, type RowFormat } from './rowCollector';

interface TableFormat<Value> extends RowFormat<Value> {
  delimiter?: string;
  /** Read as empty when the header lacks them. */
  optionalColumns?: readonly string[];
}

/** The index of `column` in `header`, or -1. */
export const findColumnIndex = (header: string[], column: string): number => {
  const normalizeName = (name: string) =>
    normalizeText(name).replaceAll('’', "'");
  const names = header.map(normalizeName);
  const index = names.indexOf(normalizeName(column));
  if (index !== names.lastIndexOf(normalizeName(column))) {
    throw new InvalidReleaseError(`Duplicate column "${column}"`);
  }
  return index;
};

/** Parses a table whose first record names its columns. */
export const parseTable = async <Value>(
  context: ReadContext,
  body: Readable,
  format: TableFormat<Value>,
): Promise<Value[]> => {
  const { delimiter = ',', optionalColumns = [] } = format;
  const collector = createRowCollector(context, format);
  const columnIndexes = new Map<string, number>();
  let columnCount = 0;

  const readHeader = ({ cells }: TableRecord) => {
    columnCount = cells.length;
    for (const column of [...collector.requiredColumns, ...optionalColumns]) {
      const index = findColumnIndex(cells, column);
      if (index < 0 && !optionalColumns.includes(column)) {
        throw new InvalidReleaseError(
          `Missing column "${column}" in header ${quoteText(
            cells.join(delimiter),
          )} (delimiter ${quoteText(delimiter)})`,
        );
      }
      columnIndexes.set(column, index);
    }
  };

  const readRow = ({ cells, rowNumber, isUnterminated }: TableRecord) => {
    const createCutOffError = () =>
      new InvalidReleaseError(
        `File is cut off: it ends in row ${rowNumber} without a line break`,
      );
    const getCell = (column: string) => {
      const index = columnIndexes.get(column) ?? -1;
      if (isUnterminated && index === columnCount - 1) {
        throw createCutOffError();
      }
      return cells[index];
    };

    if (cells.length === columnCount) {
      collector.addRow(rowNumber, createRow(getCell));
    } else if (isUnterminated && cells.length < columnCount) {
      throw createCutOffError();
    } else {
      collector.dropRow(
        rowNumber,
        `${cells.length} cells, expected ${columnCount}`,
      );
    }
  };

  await scanRecords(body, delimiter, record =>
    columnCount === 0 ? readHeader(record) : readRow(record),
  );
  return collector.getValues();
};

export const readTable = async <Value>(
  context: ReadContext,
  url: string,
  format: TableFormat<Value>,
): Promise<Value[]> => parseTable(context, await context.download(url), format);
