import { InvalidReleaseError } from '../errors';
import type { ReadContext } from '../source.types';
import { MAX_VALUE_COUNT } from './limits';
import { normalizeText, parseOrDrop, type Row } from './row';

export interface RowFormat<Value> {
  /** A release that lacks one of these, or a `where` column, is refused. */
  columns: readonly string[];
  /** Only rows with these cell values are parsed. */
  where?: Record<string, string>;
  /** Throws `InvalidRowError` to drop the row. */
  parseRow(row: Row): Value[];
}

/** Applies `format` to rows, whether they come from CSV or JSON. */
export const createRowCollector = <Value>(
  context: Pick<ReadContext, 'reportDroppedRow'>,
  { columns, where = {}, parseRow }: RowFormat<Value>,
) => {
  const conditions = Object.entries(where).map(([column, text]) => ({
    column,
    text: normalizeText(text),
  }));
  const values: Value[] = [];
  let hasMatch = false;

  const dropRow = (rowNumber: number, reason: string) =>
    context.reportDroppedRow(`Row ${rowNumber}: ${reason}`);

  const addRow = (rowNumber: number, row: Row) => {
    if (conditions.some(({ column, text }) => row.getText(column) !== text)) {
      return;
    }
    hasMatch = true;
    values.push(
      ...parseOrDrop(
        () => parseRow(row),
        reason => dropRow(rowNumber, reason),
      ),
    );
    if (values.length > MAX_VALUE_COUNT) {
      throw new InvalidReleaseError(
        `Release exceeds the limit of ${MAX_VALUE_COUNT} values`,
      );
    }
  };

  const getValues = (): Value[] => {
    if (!hasMatch) {
      const filter =
        conditions.length > 0 ? ` that match ${JSON.stringify(where)}` : '';
      throw new InvalidReleaseError(`Release has no data rows${filter}`);
    }
    return values;
  };

  return {
    requiredColumns: [...columns, ...Object.keys(where)],
    addRow,
    dropRow,
    getValues,
  };
};
