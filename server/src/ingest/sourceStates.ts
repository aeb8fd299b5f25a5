import type { Kysely } from 'kysely';
import type { Database } from '../db/database';
import type { SourceStateRow } from './sourceState.types';

/** By source id. A source that was never attempted has no entry. */
export const loadSourceStates = async (
  db: Kysely<Database>,
): Promise<Map<string, SourceStateRow>> => {
  const rows = await db.selectFrom('source_states').selectAll().execute();
  return new Map(rows.map(row => [row.source_id, row]));
};

export const saveSourceState = async (
  db: Kysely<Database>,
  row: SourceStateRow,
): Promise<void> => {
  await db
    .insertInto('source_states')
    .values(row)
    .onConflict(conflict => conflict.column('source_id').doUpdateSet(row))
    .execute();
};
