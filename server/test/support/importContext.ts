import pino from 'pino';
import { openOfflineSession } from '../../dev/recordedDownload';
import type { ImportContext } from '../../src/ingest/import.types';
import type { Download } from '../../src/sources/source.types';

/** By default it has no sources, no network and no log. */
export const createImportContext = (
  overrides: Pick<ImportContext, 'db' | 'clock'> & Partial<ImportContext>,
): ImportContext => ({
  sources: [],
  newsSources: [],
  openDownloadSession: openOfflineSession,
  logger: pino({ level: 'silent' }),
  ...overrides,
});

/** Sessions that use `download` and store no validators. */
export const createStubDownloader = (download: Download) => () => ({
  download,
  receivedValidators: {},
});
