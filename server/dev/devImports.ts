import type { ImportContext } from '../src/ingest/import.types';
import { importSources } from '../src/ingest/importSources';
import type { DevMode } from './modes';

export const importPastDays = async (
  context: ImportContext,
  mode: DevMode,
): Promise<void> => {
  for (const dayCount of mode.pastImportDays) {
    mode.shiftClock(-dayCount);
    await importSources(context);
    mode.shiftClock(dayCount);
  }
};

/** Advances the clock one day at a time and imports what each day publishes. */
export const importNextDays = async (
  context: ImportContext,
  mode: DevMode,
  dayCount: number,
): Promise<void> => {
  for (let day = 0; day < dayCount; day += 1) {
    mode.shiftClock(1);
    await importSources(context);
  }
};

export const importWithProgress = async (
  context: ImportContext,
  mode: DevMode,
): Promise<void> => {
  const sourceCount = context.sources.length + context.newsSources.length;
  let readCount = 0;
  const results = await importSources(context, {
    onlyDue: true,
    onSourceRead: sourceId => {
      readCount += 1;
      console.log(`Importing ${readCount}/${sourceCount}: ${sourceId}`);
    },
  });
  for (const { sourceId, outcome, reason } of results) {
    if (outcome === 'failing' && mode.name === 'recorded') {
      console.log(`${sourceId} has no recording`);
    } else if (reason) {
      console.log(`${sourceId} is ${outcome}: ${reason}`);
    }
  }
};
