import type { CalendarDate, Level, Pathogen } from '@tidemark/core';
import type { Generated, JSONColumnType, Kysely } from 'kysely';
import type { EncodedWeek } from '../../feed/weekEncoding';
import type { InputDetails } from '../../scoring/week.types';

export interface FeedTables {
  /** One row per region and pathogen, since it is always read and written whole. */
  snapshot_histories: {
    region_id: string;
    pathogen: Pathogen;
    weeks: JSONColumnType<EncodedWeek[]>;
    inputs: JSONColumnType<InputDetails>;
    announced_level: Level;
    built_at: Date;
  };
  level_changes: {
    id: Generated<number>;
    region_id: string;
    pathogen: Pathogen;
    date: CalendarDate;
    from_level: Level;
    to_level: Level;
    confirmed_at: Date;
  };
}

export const up = async (db: Kysely<unknown>): Promise<void> => {
  await db.schema
    .createTable('snapshot_histories')
    .addColumn('region_id', 'text')
    .addColumn('pathogen', 'text')
    .addColumn('weeks', 'json', column => column.notNull())
    .addColumn('inputs', 'json', column => column.notNull())
    .addColumn('announced_level', 'text', column => column.notNull())
    .addColumn('built_at', 'timestamptz', column => column.notNull())
    .addPrimaryKeyConstraint('snapshot_histories_pkey', [
      'region_id',
      'pathogen',
    ])
    .execute();
  await db.schema
    .createTable('level_changes')
    .addColumn('id', 'integer', column =>
      column.primaryKey().generatedAlwaysAsIdentity(),
    )
    .addColumn('region_id', 'text', column => column.notNull())
    .addColumn('pathogen', 'text', column => column.notNull())
    .addColumn('date', 'date', column => column.notNull())
    .addColumn('from_level', 'text', column => column.notNull())
    .addColumn('to_level', 'text', column => column.notNull())
    .addColumn('confirmed_at', 'timestamptz', column => column.notNull())
    .execute();
};
