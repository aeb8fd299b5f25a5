import type { CalendarDate } from '@tidemark/core';
import { sql, type Kysely } from 'kysely';
import type { Database } from '../db/database';
import type { HistoryPoint } from '../scoring/history.types';
import { getSeriesKey } from '../sources/defineSource';
import type { Observation, Source } from '../sources/source.types';
import { getPublicationDate, type PublicationWindow } from './publicationDate';
import type { ReleaseSeries } from './releaseSeries';

interface StoreRequest {
  source: Source;
  series: ReleaseSeries[];
  storedPointsByKey: Map<string, HistoryPoint[]>;
  publicationWindow: PublicationWindow;
  now: number;
}

export const loadPeriodEnds = async (
  db: Kysely<Database>,
  source: Source,
): Promise<Set<CalendarDate>> => {
  const rows = await db
    .selectFrom('observations')
    .select('period_end')
    .distinct()
    .where('source_id', '=', source.id)
    .execute();
  return new Set(rows.map(row => row.period_end));
};

const diffObservations = ({ series, storedPointsByKey }: StoreRequest) => {
  const changed: Observation[] = [];
  const absent: Observation[] = [];
  for (const { regionId, metric, observations } of series) {
    const points = storedPointsByKey.get(getSeriesKey({ regionId, metric }));
    const unmatched = new Map(points?.map(point => [point.periodEnd, point]));
    for (const row of observations) {
      const stored = unmatched.get(row.periodEnd);
      unmatched.delete(row.periodEnd);
      if (stored?.value !== row.value || stored.testCount !== row.testCount) {
        changed.push(row);
      }
    }
    for (const point of unmatched.values()) {
      absent.push({ regionId, metric, ...point });
    }
  }
  return { changed, absent };
};

/** The observations as a relation. Arrays keep it to a few parameters. */
const toRelation = (rows: Observation[], window: PublicationWindow) => {
  const publicationDates = new Map(
    [...new Set(rows.map(row => row.periodEnd))].map(periodEnd => [
      periodEnd,
      getPublicationDate(periodEnd, window),
    ]),
  );
  return sql`unnest(
    ${rows.map(row => row.regionId)}::text[],
    ${rows.map(row => row.metric)}::text[],
    ${rows.map(row => row.periodEnd)}::date[],
    ${rows.map(row => row.value)}::float8[],
    ${rows.map(row => row.testCount)}::float8[],
    ${rows.map(row => publicationDates.get(row.periodEnd))}::date[]
  ) as incoming (region_id, metric, period_end, value, test_count, published_on)`;
};

/** Resolves to the number of observations added, revised or withdrawn. */
export const storeObservations = async (
  db: Kysely<Database>,
  request: StoreRequest,
): Promise<number> => {
  const { source, publicationWindow } = request;
  const storedAt = new Date(request.now);
  const { changed, absent } = diffObservations(request);
  // Other publishers trim old weeks from their files, and those stay valid.
  const withdrawn = source.restatesHistory ? absent : [];

  // Every part of the statement sees the rows as they were before it.
  await sql`
    with changed as (select * from ${toRelation(changed, publicationWindow)}),
    superseded as (
      insert into superseded_observations
      select source_id, region_id, metric, period_end,
        stored.value, stored.test_count, stored_at, ${storedAt}
      from observations as stored
      join changed using (region_id, metric, period_end)
      where source_id = ${source.id}
    )
    insert into observations (source_id, region_id, metric, period_end,
      value, test_count, stored_at, first_value, published_on)
    select ${source.id}, region_id, metric, period_end,
      value, test_count, ${storedAt}, value, published_on
    from changed
    on conflict (source_id, region_id, metric, period_end) do update
    set value = excluded.value, test_count = excluded.test_count,
      stored_at = excluded.stored_at, is_withdrawn = false`.execute(db);

  if (withdrawn.length > 0) {
    await sql`
      update observations set is_withdrawn = true
      where source_id = ${source.id} and (region_id, metric, period_end) in (
        select region_id, metric, period_end
        from ${toRelation(withdrawn, publicationWindow)}
      )`.execute(db);
  }
  return changed.length + withdrawn.length;
};
