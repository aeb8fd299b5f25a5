import { DAY_MS, type LevelChange } from '@tidemark/core';
import type { Kysely } from 'kysely';
import type { Database } from '../db/database';

const RECENT_CHANGE_MS = 28 * DAY_MS;

/** Newest first: the recent changes, and each pathogen's newest however old. */
export const loadLevelChanges = async (
  db: Kysely<Database>,
  now: number,
): Promise<LevelChange[]> => {
  const newestIds = db
    .selectFrom('level_changes')
    .select(({ fn }) => fn.max('id').as('id'))
    .groupBy(['region_id', 'pathogen']);
  const rows = await db
    .selectFrom('level_changes')
    .selectAll()
    .where(expression =>
      expression.or([
        expression('confirmed_at', '>=', new Date(now - RECENT_CHANGE_MS)),
        expression('id', 'in', newestIds),
      ]),
    )
    .orderBy('id', 'desc')
    .execute();
  return rows.map(row => ({
    // Not the row's id, which a restored backup would hand out a second time.
    id: [row.region_id, row.pathogen, row.date, row.to_level].join(':'),
    regionId: row.region_id,
    pathogen: row.pathogen,
    date: row.date,
    fromLevel: row.from_level,
    toLevel: row.to_level,
    confirmedAt: row.confirmed_at.toISOString(),
  }));
};
