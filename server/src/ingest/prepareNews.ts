import type { NewsSource } from '../outbreaks/news.types';
import { storeReports } from '../outbreaks/storeReports';
import { guardBody } from '../sources/download/guardBody';
import type { PreparedRelease } from './import.types';
import type { ReleaseContext } from './prepareRelease';

/** A news feed is parsed in memory whole. */
const MAX_NEWS_BODY_BYTES = 8 * 1024 * 1024;

export const prepareNews = async (
  source: NewsSource,
  { download, droppedRows, reportDroppedRow }: ReleaseContext,
): Promise<PreparedRelease> => {
  const items = await source.read({
    download: async (url, options) =>
      guardBody(await download(url, options), url, MAX_NEWS_BODY_BYTES),
    reportDroppedRow,
  });
  return {
    summary: null,
    droppedRows,
    store: async (transaction, now) =>
      (await storeReports(transaction, { source, items, now })).changedCount,
  };
};
