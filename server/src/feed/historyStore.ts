import type { Pathogen } from '@tidemark/core';
import type { Kysely } from 'kysely';
import type { Database } from '../db/database';
import type { HistoryUpdate } from '../scoring/snapshotHistory';
import type { SnapshotHistory } from '../scoring/week.types';
import { decodeWeek, encodeWeek } from './weekEncoding';

interface HistoryKey {
  regionId: string;
  pathogen: Pathogen;
}

export type StoredHistory = HistoryKey & SnapshotHistory & { builtAt: number };
type RegionalUpdate = HistoryKey & HistoryUpdate;

/** The histories of `regionIds`, or of all regions, ordered by region. */
export const loadSnapshotHistories = async (
  db: Kysely<Database>,
  regionIds?: readonly string[],
): Promise<StoredHistory[]> => {
  const query = db
    .selectFrom('snapshot_histories')
    .selectAll()
    .orderBy('region_id');
  const rows = await (regionIds
    ? query.where('region_id', 'in', regionIds)
    : query
  ).execute();
  return rows.map(row => ({
    regionId: row.region_id,
    pathogen: row.pathogen,
    weeks: row.weeks.map(decodeWeek),
    inputs: row.inputs,
    announcedLevel: row.announced_level,
    scaleVersion: row.scale_version,
    builtAt: row.built_at.getTime(),
  }));
};

/** Replaces the histories of `regionIds` and appends their level changes. */
export const storeUpdates = async (
  db: Kysely<Database>,
  regionIds: readonly string[],
  updates: readonly RegionalUpdate[],
  now: number,
): Promise<void> => {
  const historyRows = updates.map(({ regionId, pathogen, history }) => ({
    region_id: regionId,
    pathogen,
    weeks: JSON.stringify(history.weeks.map(encodeWeek)),
    inputs: JSON.stringify(history.inputs),
    announced_level: history.announcedLevel,
    scale_version: history.scaleVersion,
    built_at: new Date(now),
  }));
  const changeRows = updates.flatMap(({ regionId, pathogen, change }) =>
    change
      ? {
          region_id: regionId,
          pathogen,
          date: change.date,
          from_level: change.fromLevel,
          to_level: change.toLevel,
          confirmed_at: new Date(now),
        }
      : [],
  );
  await db
    .deleteFrom('snapshot_histories')
    .where('region_id', 'in', regionIds)
    .execute();
  if (historyRows.length > 0) {
    await db.insertInto('snapshot_histories').values(historyRows).execute();
  }
  if (changeRows.length > 0) {
    await db.insertInto('level_changes').values(changeRows).execute();
  }
};
