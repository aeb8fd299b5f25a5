import { InvalidReleaseError } from '../errors';

/** One row is unusable. It is dropped and counted, and reading continues. */
export class InvalidRowError extends InvalidReleaseError {}

export interface Row {
  /** Trimmed and in lower case. Empty when the cell is absent. */
  getText(column: string): string;
  /** Null for a missing value. Throws `InvalidRowError` for other non-numbers. */
  getNumber(column: string): number | null;
}

const MISSING_VALUES = new Set(['', 'na', 'n/a']);
const NUMBER_PATTERN = /^(\d+(\.\d*)?|\.\d+)(e[+-]?\d{1,2})?$/;
const MAX_QUOTED_LENGTH = 120;

/** NFKC folds full-width characters and decomposed accents. */
export const normalizeText = (text: string): string =>
  text.normalize('NFKC').trim().toLowerCase();

/** Publisher text made safe for a one-line error message. */
export const quoteText = (text: string): string =>
  JSON.stringify(text.slice(0, MAX_QUOTED_LENGTH));

/** `text` must be normalised. `column` is named in the error. */
export const parseNumber = (text: string, column: string): number | null => {
  if (MISSING_VALUES.has(text)) {
    return null;
  }
  if (!NUMBER_PATTERN.test(text)) {
    throw new InvalidRowError(
      `column "${column}" holds ${quoteText(
        text,
      )}, expected a non-negative number`,
    );
  }
  return Number(text);
};

export const createRow = (
  getCell: (column: string) => string | undefined,
): Row => {
  const getText = (column: string) => normalizeText(getCell(column) ?? '');
  return { getText, getNumber: column => parseNumber(getText(column), column) };
};

/** Looks up `Row.getText` results, whatever the letter case of the keys. */
export const createLookup = <Value>(
  values: Record<string, Value>,
): ReadonlyMap<string, Value> =>
  new Map(
    Object.entries(values).map(([key, value]) => [normalizeText(key), value]),
  );

/** The values of one row, or none when `parseRow` throws `InvalidRowError`. */
export const parseOrDrop = <Value>(
  parseRow: () => Value[],
  dropRow: (reason: string) => void,
): Value[] => {
  try {
    return parseRow();
  } catch (error) {
    if (!(error instanceof InvalidRowError)) {
      throw error;
    }
    dropRow(error.message);
    return [];
  }
};
