import type { Kysely } from 'kysely';

export interface ScaleVersionTables {
  snapshot_histories: {
    scale_version: number;
  };
}

export const up = async (db: Kysely<unknown>): Promise<void> => {
  await db.schema
    .alterTable('snapshot_histories')
    // The default also covers rows that an older worker writes during a rollout.
    .addColumn('scale_version', 'integer', column =>
      column.notNull().defaultTo(1),
    )
    .execute();
};
