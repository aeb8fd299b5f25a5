import {
  INPUT_KINDS,
  type CalendarDate,
  type OutbreakReport,
  type RiskSnapshot,
  type SourceInfo,
} from '@tidemark/core';
import type { Kysely } from 'kysely';
import type { Database } from '../db/database';
import type { Feed } from '../feed/readFeed';
import { composeLevelRiseText } from './wording';

const MAX_SERVED_RISE_COUNT = 2_000;
/** Countries, and the UK's nations, which publish their figures separately. */
const COUNTRY_ID_PATTERN = '^([A-Z]{2}|GB-.+)$';

const loadRises = (db: Kysely<Database>) =>
  db
    .selectFrom(
      db
        .selectFrom('level_changes')
        .selectAll()
        // Revisions can confirm the same rise twice in one week.
        .distinctOn(['region_id', 'pathogen', 'date', 'to_level'])
        .where('region_id', '~', COUNTRY_ID_PATTERN)
        .where('to_level', 'in', ['high', 'veryHigh'])
        .where('from_level', '<>', 'veryHigh')
        .orderBy('region_id')
        .orderBy('pathogen')
        .orderBy('date')
        .orderBy('to_level')
        .orderBy('id')
        .as('rises'),
    )
    .selectAll()
    .orderBy('confirmed_at', 'desc')
    .limit(MAX_SERVED_RISE_COUNT)
    .execute();

/** The current source of each input that had a score in the week `date`. */
const listScoreSources = (
  pathogenSnapshots: RiskSnapshot[],
  date: CalendarDate,
  sources: readonly SourceInfo[],
): SourceInfo[] => {
  const week = pathogenSnapshots.find(snapshot => snapshot.date === date);
  const inputs = pathogenSnapshots.at(-1)?.inputs;
  return INPUT_KINDS.filter(kind => week?.sourceDates[kind]).flatMap(
    kind => sources.find(({ id }) => id === inputs?.[kind]?.sourceId) ?? [],
  );
};

/** A report for each country's confirmed rise to High or Very high. */
export const readLevelRises = async (
  db: Kysely<Database>,
  feed: Feed,
  sources: readonly SourceInfo[],
): Promise<OutbreakReport[]> => {
  const regionsById = new Map(feed.regions.map(region => [region.id, region]));
  const rises = await loadRises(db);
  return rises.flatMap(({ region_id: regionId, pathogen, ...rise }) => {
    const region = regionsById.get(regionId);
    const snapshots = (feed.snapshotsByRegion.get(regionId) ?? []).filter(
      snapshot => snapshot.pathogen === pathogen,
    );
    const scoreSources = listScoreSources(snapshots, rise.date, sources);
    if (!region || !scoreSources[0]) {
      return [];
    }
    const publishers = new Set(scoreSources.map(source => source.publisher));
    const authority = [...publishers].join(', ');
    return {
      id: ['rise', regionId, pathogen, rise.date, rise.to_level].join(':'),
      country: regionId,
      countryName: region.name,
      pathogen,
      pathogens: [pathogen],
      isBirdFlu: false,
      ...composeLevelRiseText({
        countryName: region.name.en,
        pathogen,
        fromLevel: rise.from_level,
        toLevel: rise.to_level,
        authority,
      }),
      language: 'en',
      isHeadlineOnly: false,
      levelRise: { level: rise.to_level, authority },
      publishedAt: rise.confirmed_at.toISOString(),
      sourceName: 'Tidemark',
      sourceUrl: scoreSources[0].link,
    };
  });
};
