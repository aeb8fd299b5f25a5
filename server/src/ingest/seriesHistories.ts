import type { CalendarDate } from '@tidemark/core';
import { sql, type Kysely } from 'kysely';
import type { Database } from '../db/database';
import type { HistoryPoint, SeriesHistory } from '../scoring/history.types';

type PointTuple = [
  periodEnd: CalendarDate,
  value: number,
  testCount: number | null,
  publishedOn: CalendarDate,
  revisedFrom: number | null,
];

const toHistoryPoint = (tuple: PointTuple): HistoryPoint => {
  const [periodEnd, value, testCount, publishedOn, revisedFrom] = tuple;
  return {
    periodEnd,
    value,
    testCount: testCount ?? undefined,
    publishedOn,
    revisedFrom: revisedFrom ?? undefined,
  };
};

/** `regionIds` matches a series' own region, and not that region's country. */
export const loadSeriesHistories = async (
  db: Kysely<Database>,
  sources: readonly { id: string }[],
  regionIds?: readonly string[],
): Promise<SeriesHistory[]> => {
  const sourceIds = sources.map(source => source.id);
  const rows = await db
    .selectFrom('observations')
    .select([
      'source_id as sourceId',
      'region_id as regionId',
      'metric',
      sql<PointTuple[]>`json_agg(
        json_build_array(
          period_end, value, test_count, published_on, nullif(first_value, value)
        ) order by period_end
      )`.as('points'),
    ])
    .where(sql<boolean>`source_id = any(${sourceIds})`)
    .$if(regionIds !== undefined, query =>
      query.where(sql<boolean>`region_id = any(${regionIds})`),
    )
    .where('is_withdrawn', '=', false)
    .groupBy(['source_id', 'region_id', 'metric'])
    .orderBy('source_id')
    .orderBy('region_id')
    .orderBy('metric')
    .execute();
  return rows.map(row => ({ ...row, points: row.points.map(toHistoryPoint) }));
};
