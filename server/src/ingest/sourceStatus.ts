import {
  addDays,
  countDaysBetween,
  toUtcDate,
  type CalendarDate,
} from '@tidemark/core';
import { calendarDateSchema, timestampSchema } from '@tidemark/core/schemas';
import type { Kysely } from 'kysely';
import { z } from 'zod';
import type { Database } from '../db/database';
import { loadSourceStates } from './sourceStates';

export const sourceStatusSchema = z.object({
  sourceId: z.string(),
  state: z
    .enum(['pending', 'ok', 'held', 'failing'])
    .describe('held: a release was refused. failing: none could be fetched'),
  reason: z.string().nullable().describe('The cause of held or failing'),
  lastAttemptAt: timestampSchema.nullable(),
  lastSuccessAt: timestampSchema
    .nullable()
    .describe('When the stored data was last confirmed to be the newest'),
  lastChangeAt: timestampSchema.nullable(),
  newestPeriodEnd: calendarDateSchema.nullable(),
  daysLate: z.int().describe('Days since the next week was due, or 0'),
  droppedRowCount: z.int().describe('Invalid rows in the stored release'),
});

export type SourceStatus = z.infer<typeof sourceStatusSchema>;

const countDaysLate = (
  newestPeriodEnd: CalendarDate,
  lagDays: number,
  now: number,
): number => {
  const nextWeekDueOn = addDays(newestPeriodEnd, 7 + lagDays);
  return Math.max(0, countDaysBetween(nextWeekDueOn, toUtcDate(now)));
};

/** One status per entry of `sources`, which may include news sources. */
export const readSourceStatuses = async (
  db: Kysely<Database>,
  sources: readonly { id: string; lagDays?: number }[],
  now: number,
): Promise<SourceStatus[]> => {
  const states = await loadSourceStates(db);
  return sources.map(({ id, lagDays = 0 }) => {
    const row = states.get(id);
    const newestPeriodEnd = row?.stored_release?.newestPeriodEnd ?? null;
    return {
      sourceId: id,
      state: row?.state ?? 'pending',
      reason: row?.reason ?? null,
      lastAttemptAt: row?.last_attempt_at.toISOString() ?? null,
      lastSuccessAt: row?.last_success_at?.toISOString() ?? null,
      lastChangeAt: row?.last_change_at?.toISOString() ?? null,
      newestPeriodEnd,
      daysLate: newestPeriodEnd
        ? countDaysLate(newestPeriodEnd, lagDays, now)
        : 0,
      droppedRowCount: row?.dropped_row_count ?? 0,
    };
  });
};
