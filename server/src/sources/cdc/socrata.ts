import { parseJson } from '../parsing/body';
import { jsonRowsSchema, readJsonPages } from '../parsing/jsonPages';
import type { RowFormat } from '../parsing/rowCollector';
import type { ReadContext } from '../source.types';

interface SocrataQuery {
  datasetId: string;
  unconditional?: boolean;
  /** `$order` must be total, or pages may overlap. */
  clauses: { $select: string; $where: string; $order: string; $group?: string };
}

export const PAGE_SIZE = 50_000;

export const readSocrata = <Value>(
  context: ReadContext,
  { datasetId, clauses, unconditional = false }: SocrataQuery,
  format: RowFormat<Value>,
): Promise<Value[]> => {
  const fetchPage = async (pageIndex: number) => {
    const query = new URLSearchParams({
      ...clauses,
      $limit: String(PAGE_SIZE),
      $offset: String(pageIndex * PAGE_SIZE),
    });
    // Validators cover the whole dataset, so the first page answers for all.
    const body = await context.download(
      `https://data.cdc.gov/resource/${datasetId}.json?${query}`,
      {
        unconditional: unconditional || pageIndex > 0,
      },
    );
    const rows = await parseJson(body, jsonRowsSchema);
    return { rows, hasNextPage: rows.length >= PAGE_SIZE };
  };
  return readJsonPages(context, fetchPage, format);
};
