import { rebuildFeed } from '../feed/rebuildFeed';
import type { ImportContext, ImportResult } from './import.types';
import { getNextSourceState, type SourceRead } from './nextSourceState';
import { saveSourceState } from './sourceStates';

interface CommitOptions {
  isFirstImport?: boolean;
}

const LOG_LEVELS = {
  unchanged: 'debug',
  stored: 'info',
  held: 'warn',
  failing: 'warn',
} as const;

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
    droppedRows:
      result.kind === 'release' ? result.release.droppedRows : undefined,
  };
};

const commitTogether = async (
  { db, sources, clock, logger }: ImportContext,
  reads: SourceRead[],
  { isFirstImport = false }: CommitOptions,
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

const commitOrHold = (
  context: ImportContext,
  read: SourceRead,
  options: CommitOptions,
): Promise<ImportResult[]> =>
  commitTogether(context, [read], options).catch(error => {
    context.logger.error(
      { err: error, sourceId: read.sourceId },
      'commit failed',
    );
    const heldRead: SourceRead = {
      ...read,
      result: { kind: 'held', reason: 'Storage error; see the log' },
    };
    return commitTogether(context, [heldRead], options);
  });

/**
 * Commits the observations, the source states and the feed in one transaction.
 * If that fails, commits each source alone, so that one cannot block the rest.
 */
export const commitReads = async (
  context: ImportContext,
  reads: SourceRead[],
  options: CommitOptions = {},
): Promise<ImportResult[]> => {
  try {
    return await commitTogether(context, reads, options);
  } catch (error) {
    context.logger.warn({ err: error }, 'committing each source separately');
    const results: ImportResult[] = [];
    for (const read of reads) {
      results.push(...(await commitOrHold(context, read, options)));
    }
    return results;
  }
};
