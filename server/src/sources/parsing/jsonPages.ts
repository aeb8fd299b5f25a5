import { z } from 'zod';
import { InvalidReleaseError } from '../errors';
import type { ReadContext } from '../source.types';
import { MAX_PAGE_COUNT } from './limits';
import { createRow } from './row';
import { createRowCollector, type RowFormat } from './rowCollector';

export const jsonRowsSchema = z.array(z.record(z.string(), z.unknown()));

interface JsonPage {
  rows: z.infer<typeof jsonRowsSchema>;
  hasNextPage: boolean;
}

/** Reads pages 0, 1, 2… until one has no successor. */
export const readJsonPages = async <Value>(
  context: ReadContext,
  fetchPage: (pageIndex: number) => Promise<JsonPage>,
  format: RowFormat<Value>,
): Promise<Value[]> => {
  const collector = createRowCollector(context, format);
  // A null may drop its key, so a column is missing only if no row has it.
  let unseenColumns = collector.requiredColumns;
  let rowCount = 0;
  let hasNextPage = true;

  for (let pageIndex = 0; hasNextPage; pageIndex++) {
    if (pageIndex === MAX_PAGE_COUNT) {
      throw new InvalidReleaseError(
        `Result exceeds the limit of ${MAX_PAGE_COUNT} pages`,
      );
    }
    const page = await fetchPage(pageIndex);
    unseenColumns = unseenColumns.filter(
      column => !page.rows.some(fields => column in fields),
    );
    for (const fields of page.rows) {
      collector.addRow(
        ++rowCount,
        createRow(column => String(fields[column] ?? '')),
      );
    }
    hasNextPage = page.hasNextPage;
  }

  if (rowCount > 0 && unseenColumns.length > 0) {
    throw new InvalidReleaseError(`Missing column "${unseenColumns[0]}"`);
  }
  return collector.getValues();
};
