import { expect, test } from 'vitest';
import { importSources } from '../../src/ingest/importSources';
import { NEWS_SOURCES } from '../../src/outbreaks/newsSources';
import { createHttpDownloader } from '../../src/sources/download/httpDownloader';
import { createSources } from '../../src/sources/registry';
import { createTestDatabase } from '../support/database';
import { createImportContext } from '../support/importContext';
import {
  serveEndlessBody,
  serveFile,
  serveStatus,
  startPublisher,
} from './loopbackPublisher';

/** Runs the real readers, with every one of their URLs answered by `handler`. */
const importFromHandler = async (handler, sources) => {
  const { db } = await createTestDatabase();
  const publisher = await startPublisher();
  publisher.setHandler('file', handler);
  const openSession = createHttpDownloader({
    limits: { requestIntervalMs: 0, retryDelayMs: 1 },
  });
  const context = createImportContext({
    db,
    sources,
    newsSources: NEWS_SOURCES,
    clock: () => Date.parse('2026-01-23T12:00:00Z'),
    openDownloadSession: (validators, signal) => {
      const session = openSession(validators, signal);
      return {
        ...session,
        download: () => session.download(`${publisher.url}/file`),
      };
    },
  });
  return importSources(context);
};

test.each([
  ['an HTML page', serveFile('<!doctype html><p>Moved'), /HTML page/],
  ['an empty body', serveFile(''), /is empty/],
  ['HTTP 503', serveStatus(503), /HTTP 503/],
  [
    'a reset',
    (request, response) => response.write('a', () => request.socket.destroy()),
    /ECONNRESET/,
  ],
])('every source names %s as the cause', async (_, handler, expectedReason) => {
  const results = await importFromHandler(
    handler,
    createSources({ includeFluNet: true }),
  );
  expect(results.length).toBeGreaterThan(NEWS_SOURCES.length);
  expect(results.filter(result => !expectedReason.test(result.reason))).toEqual(
    [],
  );
});

test('every news source refuses an endless body at 8 MiB', async () => {
  const results = await importFromHandler(
    serveEndlessBody('<rss>', '<item></item>'),
    [],
  );
  expect(results.map(result => result.reason)).toEqual(
    NEWS_SOURCES.map(() => expect.stringMatching(/limit of 8388608 bytes/)),
  );
});
