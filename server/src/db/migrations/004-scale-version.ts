import type { JSONColumnType, Kysely } from 'kysely';
import type { ScaleChange } from '../../scoring/week.types';

export interface ScaleVersionTables {
  snapshot_histories: {
    scale_version: number;
    scale_change: JSONColumnType<ScaleChange | null, string | null>;
  };
}

export const up = async (db: Kysely<unknown>): Promise<void> => {
  await db.schema
    .alterTable('snapshot_histories')
    // The default also covers rows that an older worker writes during a rollout.
    .addColumn('scale_version', 'integer', column =>
      column.notNull().defaultTo(1),
    )
    .addColumn('scale_change', 'json')
    .execute();
};
