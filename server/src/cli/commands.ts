import { toUtcDate } from '@tidemark/core';
import type {
  ImportContext,
  ImportOptions,
  Publishers,
} from '../ingest/import.types';
import { importSources } from '../ingest/importSources';
import { loadSourceStates } from '../ingest/sourceStates';
import { readSourceStatuses } from '../ingest/sourceStatus';
import { OperatorError } from '../operatorError';
import { formatTable } from './formatTable';
import { recordSources } from './recordSources';

const assertSourcesExist = (context: ImportContext, sourceIds: string[]) => {
  const knownIds = [...context.sources, ...context.newsSources].map(
    source => source.id,
  );
  const unknownId = sourceIds.find(id => !knownIds.includes(id));
  if (unknownId !== undefined) {
    throw new OperatorError(
      `Unknown source "${unknownId}". The status command lists the sources.`,
    );
  }
};

const importAndPrint = async (
  context: ImportContext,
  options: ImportOptions,
) => {
  const results = await importSources(context, {
    ...options,
    unconditional: true,
  });
  const rows = results.map(result => ({
    SOURCE: result.sourceId,
    OUTCOME: result.outcome,
    CHANGED: result.changedCount,
    DROPPED: result.droppedRows?.count,
    REASON: result.reason ?? result.droppedRows?.firstReason,
  }));
  console.log(formatTable(rows));
  process.exitCode = results.some(result => result.reason) ? 1 : 0;
};

export const runStatusCommand = async (context: ImportContext) => {
  const statuses = await readSourceStatuses(
    context.db,
    [...context.sources, ...context.newsSources],
    context.clock(),
  );
  const rows = statuses.map(status => ({
    SOURCE: status.sourceId,
    STATE: status.state,
    'LAST SUCCESS': status.lastSuccessAt,
    'NEWEST WEEK': status.newestPeriodEnd,
    'DAYS LATE': status.daysLate,
    DROPPED: status.droppedRowCount,
    REASON: status.reason,
  }));
  console.log(formatTable(rows));
};

export const runImportCommand = async (
  context: ImportContext,
  sourceIds: string[],
) => {
  assertSourcesExist(context, sourceIds);
  await importAndPrint(context, sourceIds.length > 0 ? { sourceIds } : {});
};

export const runAcceptCommand = async (
  context: ImportContext,
  sourceId: string,
) => {
  assertSourcesExist(context, [sourceId]);
  const row = (await loadSourceStates(context.db)).get(sourceId);
  if (row?.state !== 'held') {
    throw new OperatorError(`Source "${sourceId}" is not held.`);
  }
  if (!row.held_release) {
    throw new OperatorError(
      `The release of "${sourceId}" is unreadable and cannot be accepted: ${row.reason}`,
    );
  }
  await importAndPrint(context, { sourceIds: [sourceId], acceptHeld: true });
};

export const runRecordCommand = async (
  publishers: Publishers,
  outputDirectory: string,
  now: number,
) => {
  const results = await recordSources(
    publishers,
    outputDirectory,
    toUtcDate(now),
  );
  const rows = results.map(result => ({
    SOURCE: result.sourceId,
    FILES: result.fileCount,
    ERROR: result.error,
  }));
  console.log(formatTable(rows));
  process.exitCode = results.some(result => result.error) ? 1 : 0;
};
