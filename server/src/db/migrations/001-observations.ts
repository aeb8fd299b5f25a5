import type { CalendarDate } from '@tidemark/core';
import { sql, type Kysely } from 'kysely';
import type { SourceStateRow } from '../../ingest/sourceState.types';

interface ObservationColumns {
  source_id: string;
  region_id: string;
  metric: string;
  period_end: CalendarDate;
  value: number;
  test_count: number | null;
  stored_at: Date;
}

export interface ObservationTables {
  /** The current value of each week of each series. Rows are never deleted. */
  observations: ObservationColumns & {
    first_value: number;
    published_on: CalendarDate;
    /** Absent from the newest release of a source that restates its history. */
    is_withdrawn: boolean;
  };
  /** Every value that a revision replaced. */
  superseded_observations: ObservationColumns & { superseded_at: Date };
  source_states: SourceStateRow;
}

export const up = async (db: Kysely<unknown>): Promise<void> => {
  await sql`
    create table observations (
      source_id text collate "C" not null,
      region_id text collate "C" not null,
      metric text collate "C" not null,
      period_end date not null,
      value double precision not null,
      test_count double precision,
      stored_at timestamptz not null,
      first_value double precision not null,
      published_on date not null,
      is_withdrawn boolean not null default false,
      primary key (source_id, region_id, metric, period_end)
    )`.execute(db);
  await sql`
    create table superseded_observations (
      source_id text collate "C" not null,
      region_id text collate "C" not null,
      metric text collate "C" not null,
      period_end date not null,
      value double precision not null,
      test_count double precision,
      stored_at timestamptz not null,
      superseded_at timestamptz not null
    )`.execute(db);
  await sql`
    create table source_states (
      source_id text primary key,
      state text not null check (state in ('ok', 'held', 'failing')),
      reason text,
      last_attempt_at timestamptz not null,
      next_attempt_at timestamptz not null,
      last_success_at timestamptz,
      last_change_at timestamptz,
      dropped_row_count integer not null,
      validators jsonb not null,
      stored_release jsonb,
      held_release jsonb
    )`.execute(db);
};
