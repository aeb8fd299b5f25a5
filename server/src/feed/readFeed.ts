import {
  buildRecord,
  getCountryCode,
  listSourceIds,
  PATHOGENS,
  toUtcDate,
  type CalendarDate,
  type LevelChange,
  type Region,
  type RiskSnapshot,
} from '@tidemark/core';
import type { Kysely } from 'kysely';
import type { Database } from '../db/database';
import { groupBy } from '../groupBy';
import { readSourceStatuses } from '../ingest/sourceStatus';
import { getRegionNames } from '../regions/regionNames';
import type { SeriesDescription, Source } from '../sources/source.types';
import { getCoverage } from './coverage';
import { loadSnapshotHistories, type StoredHistory } from './historyStore';
import { listSupplyingRegionIds } from './inheritance';
import { loadLevelChanges } from './levelChanges';
import { buildSnapshots, getUpdatedAt } from './snapshots';

/** Both maps have an entry for each of `regions`. */
export interface Feed {
  regions: Region[];
  snapshotsByRegion: Map<string, RiskSnapshot[]>;
  levelChangesByRegion: Map<string, LevelChange[]>;
}

interface ReadOptions {
  sources: readonly Source[];
  now: number;
}

const groupByRegion = <Item extends { regionId: string }>(items: Item[]) =>
  groupBy(items, item => item.regionId);

/** Reads in one transaction, so that an import is seen whole or not at all. */
const loadFeedRows = (db: Kysely<Database>, { sources, now }: ReadOptions) => {
  const loadRows = async (transaction: Kysely<Database>) => ({
    histories: await loadSnapshotHistories(transaction),
    changes: await loadLevelChanges(transaction, now),
    statuses: await readSourceStatuses(transaction, sources, now),
  });
  return db.isTransaction
    ? loadRows(db)
    : db.transaction().setIsolationLevel('repeatable read').execute(loadRows);
};

const buildRegion = (
  id: string,
  histories: readonly StoredHistory[],
  descriptions: readonly SeriesDescription[],
  today: CalendarDate,
): Region => ({
  id,
  ...(getRegionNames(id) ?? { name: { en: id }, localName: id }),
  country: getCountryCode(id),
  hasWastewater: histories.some(history => history.inputs.wastewater),
  coverage: buildRecord(PATHOGENS, pathogen =>
    getCoverage(
      histories.find(history => history.pathogen === pathogen),
      descriptions.filter(description => description.pathogen === pathogen),
      today,
    ),
  ),
});

/** Every region that has had a score from a source that is still enabled. */
export const readFeed = async (
  db: Kysely<Database>,
  options: ReadOptions,
): Promise<Feed> => {
  const { sources, now } = options;
  const rows = await loadFeedRows(db, options);
  const enabledIds = new Set(sources.map(source => source.id));
  const historiesByRegion = groupByRegion(
    rows.histories.filter(history =>
      listSourceIds(history).some(id => enabledIds.has(id)),
    ),
  );
  const changesByRegion = groupByRegion(rows.changes);
  const descriptionsByRegion = groupByRegion(
    sources.flatMap(source => source.series),
  );
  const feed: Feed = {
    regions: [],
    snapshotsByRegion: new Map(),
    levelChangesByRegion: new Map(),
  };
  for (const [regionId, histories] of historiesByRegion) {
    const descriptions = listSupplyingRegionIds(regionId).flatMap(
      id => descriptionsByRegion.get(id) ?? [],
    );
    const updatedAt = getUpdatedAt(histories, rows.statuses);
    feed.regions.push(
      buildRegion(regionId, histories, descriptions, toUtcDate(now)),
    );
    feed.snapshotsByRegion.set(regionId, buildSnapshots(histories, updatedAt));
    feed.levelChangesByRegion.set(
      regionId,
      changesByRegion.get(regionId) ?? [],
    );
  }
  return feed;
};
