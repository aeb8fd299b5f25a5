import { PATHOGENS, toUtcDate } from '@tidemark/core';
import { chunk } from 'es-toolkit';
import { sql, type Kysely } from 'kysely';
import type { Database } from '../db/database';
import { loadSeriesHistories } from '../ingest/seriesHistories';
import { groupSeriesByRegion } from '../scoring/candidates';
import { usesAnySource } from '../scoring/selection';
import { updateSnapshotHistory } from '../scoring/snapshotHistory';
import type { Source } from '../sources/source.types';
import { loadSnapshotHistories, storeUpdates } from './historyStore';
import { listSupplyingRegionIds, scoreRegion } from './inheritance';

/** Keeps memory use independent of the number of regions. */
const REGIONS_PER_BATCH = 25;

interface RebuildOptions {
  sources: readonly Source[];
  changedSourceIds: readonly string[];
  now: number;
  /** Histories that use a changed source start afresh and record no change. */
  isFirstImport: boolean;
}

const listRegionIds = (sources: readonly Source[]): Set<string> =>
  new Set(
    sources.flatMap(({ series }) => series.map(({ regionId }) => regionId)),
  );

const listAffectedRegionIds = ({
  sources,
  changedSourceIds,
}: RebuildOptions): string[] => {
  const changedRegionIds = listRegionIds(
    sources.filter(source => changedSourceIds.includes(source.id)),
  );
  return [...listRegionIds(sources)]
    .filter(regionId =>
      listSupplyingRegionIds(regionId).some(id => changedRegionIds.has(id)),
    )
    .sort();
};

const rebuildRegions = async (
  db: Kysely<Database>,
  regionIds: readonly string[],
  { sources, changedSourceIds, now, isFirstImport }: RebuildOptions,
): Promise<void> => {
  const seriesByRegion = groupSeriesByRegion(
    sources,
    await loadSeriesHistories(
      db,
      sources,
      regionIds.flatMap(listSupplyingRegionIds),
    ),
  );
  const storedHistories = await loadSnapshotHistories(db, regionIds);
  const updates = regionIds.flatMap(regionId => {
    const candidatesByPathogen = scoreRegion(seriesByRegion, regionId);
    if (!candidatesByPathogen) {
      return [];
    }
    return PATHOGENS.flatMap(pathogen => {
      const candidates = candidatesByPathogen[pathogen];
      const stored = storedHistories.find(
        history =>
          history.regionId === regionId && history.pathogen === pathogen,
      );
      const isRestarted =
        stored && isFirstImport && usesAnySource(candidates, changedSourceIds);
      const update = updateSnapshotHistory(
        candidates,
        isRestarted ? undefined : stored,
        toUtcDate(now),
      );
      return update ? { regionId, pathogen, ...update } : [];
    });
  });
  await storeUpdates(db, regionIds, updates, now);
};

/**
 * Rescores the regions that the changed sources feed. Call it in the
 * transaction that stored their observations.
 */
export const rebuildFeed = async (
  db: Kysely<Database>,
  options: RebuildOptions,
): Promise<void> => {
  await sql`select pg_advisory_xact_lock(hashtext(current_schema() || ':feed'))`.execute(
    db,
  );
  const regionIds = listAffectedRegionIds(options);
  for (const batch of chunk(regionIds, REGIONS_PER_BATCH)) {
    await rebuildRegions(db, batch, options);
  }
};
