import pLimit from 'p-limit';
import { rebuildFeed } from '../feed/rebuildFeed';
import type { NewsSource } from '../outbreaks/news.types';
import type { Source } from '../sources/source.types';
import type {
  ImportContext,
  ImportOptions,
  ImportResult,
} from './import.types';
import { runWithImportLock } from './importLock';
import { getNextSourceState, type SourceRead } from './nextSourceState';
import { readSource } from './readSource';
import { loadSourceStates, saveSourceState } from './sourceStates';

const READ_CONCURRENCY = 4;
const LOG_LEVELS = {
  unchanged: 'debug',
  stored: 'info',
  held: 'warn',
  failing: 'warn',
} as const;

const readSources = async (
  context: ImportContext,
  sources: readonly (Source | NewsSource)[],
  options: ImportOptions,
): Promise<SourceRead[]> => {
  const states = await loadSourceStates(context.db);
  const isDue = (sourceId: string): boolean =>
    (states.get(sourceId)?.next_attempt_at.getTime() ?? 0) <= context.clock();
  const selected = sources
    .filter(({ id }) => options.sourceIds?.includes(id) ?? true)
    .filter(({ id }) => !options.onlyDue || isDue(id));

  const reads = await pLimit(READ_CONCURRENCY).map(selected, async source => {
    options.signal?.throwIfAborted();
    const previousState = states.get(source.id);
    const result = await readSource(context, source, previousState, options);
    options.onSourceRead?.(source.id);
    return { sourceId: source.id, previousState, result };
  });
  options.signal?.throwIfAborted();
  return reads;
};

const toImportResult = (
  { sourceId, result }: SourceRead,
  changedCount: number,
): ImportResult => {
  if (result.kind === 'held' || result.kind === 'failing') {
    return {
      sourceId,
      outcome: result.kind,
      changedCount,
      reason: result.reason,
    };
  }
  return {
    sourceId,
    outcome: changedCount > 0 ? 'stored' : 'unchanged',
    changedCount,
    droppedRows: result.kind === 'release' ? result.droppedRows : undefined,
  };
};

/** Commits the observations, the source states and the feed together. */
const commitReads = async (
  { db, sources, clock, logger }: ImportContext,
  reads: SourceRead[],
  { isFirstImport } = { isFirstImport: false },
): Promise<ImportResult[]> => {
  const results: ImportResult[] = [];
  await db.transaction().execute(async transaction => {
    const now = clock();
    for (const read of reads) {
      const changedCount =
        read.result.kind === 'release'
          ? await read.result.release.store(transaction, now)
          : 0;
      await saveSourceState(
        transaction,
        getNextSourceState(read, changedCount, now),
      );
      results.push(toImportResult(read, changedCount));
    }
    const changedSourceIds = results
      .filter(result => result.outcome === 'stored')
      .map(result => result.sourceId)
      .filter(sourceId => sources.some(source => source.id === sourceId));
    if (changedSourceIds.length > 0) {
      await rebuildFeed(transaction, {
        sources,
        changedSourceIds,
        now,
        isFirstImport,
      });
    }
  });
  for (const result of results) {
    logger[LOG_LEVELS[result.outcome]](result, 'source checked');
  }
  return results;
};

/**
 * One import run. Releases found in the same run are scored together, so the
 * order of the sources never causes a level change. Rejects with
 * `ImportInProgressError` while another process is importing.
 */
export const importSources = (
  poolContext: ImportContext,
  options: ImportOptions = {},
): Promise<ImportResult[]> =>
  runWithImportLock(poolContext.db, async db => {
    const context = { ...poolContext, db };
    const reads = await readSources(context, context.sources, options);
    const updates = reads.filter(read => read.previousState?.stored_release);
    const firstImports = reads.filter(read => !updates.includes(read));
    const results = [
      ...(await commitReads(context, updates)),
      ...(await commitReads(context, firstImports, { isFirstImport: true })),
    ];
    const newsReads = await readSources(context, context.newsSources, options);
    return [...results, ...(await commitReads(context, newsReads))];
  });
