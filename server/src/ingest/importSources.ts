import { partition } from 'es-toolkit';
import pLimit from 'p-limit';
import type { NewsSource } from '../outbreaks/news.types';
import type { Source } from '../sources/source.types';
import { commitReads } from './commitReads';
import type {
  ImportContext,
  ImportOptions,
  ImportResult,
} from './import.types';
import { runWithImportLock } from './importLock';
import type { SourceRead } from './nextSourceState';
import { readSource } from './readSource';
import { loadSourceStates } from './sourceStates';

const READ_CONCURRENCY = 4;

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
    const [updates, firstImports] = partition(reads, read =>
      Boolean(read.previousState?.stored_release),
    );
    const results = [
      ...(await commitReads(context, updates)),
      ...(await commitReads(context, firstImports, { isFirstImport: true })),
    ];
    const newsReads = await readSources(context, context.newsSources, options);
    return [...results, ...(await commitReads(context, newsReads))];
  });
