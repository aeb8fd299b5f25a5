import { text } from 'node:stream/consumers';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createHttpDownloader } from '../../src/sources/download/httpDownloader';
import { NotModifiedError } from '../../src/sources/errors';
import { serveFile, serveStatus, startPublisher } from './loopbackPublisher';

const serveInTurn =
  (...handlers) =>
  (request, response) =>
    handlers.shift()(request, response);

describe('the downloader', () => {
  const createDownloadFixture = async (handler, limits = {}) => {
    const publisher = await startPublisher();
    publisher.setHandler('file', handler);
    const openSession = createHttpDownloader({
      operatorContact: 'operator@example.org',
      limits: { requestIntervalMs: 0, retryDelayMs: 1, ...limits },
    });
    const controller = new AbortController();
    onTestFinished(() => controller.abort());
    const session = openSession({}, controller.signal);
    const nextSession = openSession(
      session.receivedValidators,
      controller.signal,
    );
    const url = `${publisher.url}/file`;
    return {
      requests: publisher.requests,
      downloadText: async () => text(await session.download(url)),
      downloadAgain: (options?) => nextSession.download(url, options),
    };
  };

  test('names the product and the operator in its User-Agent', async () => {
    const { downloadText, requests } = await createDownloadFixture(
      serveFile('data'),
    );
    await downloadText();
    expect(requests[0].headers['user-agent']).toMatch(
      /^Tidemark\/.*\+operator@example\.org/,
    );
  });

  test('reports an unchanged ETag as not modified', async () => {
    const { downloadText, downloadAgain } = await createDownloadFixture(
      serveFile('data'),
    );
    await downloadText();
    await expect(downloadAgain()).rejects.toThrow(NotModifiedError);
  });

  test('sends Last-Modified back as If-Modified-Since', async () => {
    const lastModified = 'Tue, 27 Jan 2026 01:30:00 GMT';
    const { downloadText, downloadAgain, requests } =
      await createDownloadFixture((_, response) =>
        response.writeHead(200, { 'last-modified': lastModified }).end('data'),
      );
    await downloadText();
    await downloadAgain();
    expect(requests[1].headers['if-modified-since']).toBe(lastModified);
  });

  test('sends no validator for an unconditional download', async () => {
    const { downloadText, downloadAgain } = await createDownloadFixture(
      serveFile('data'),
    );
    await downloadText();
    expect(await text(await downloadAgain({ unconditional: true }))).toBe(
      'data',
    );
  });

  test('retries a transient failure', async () => {
    const { downloadText } = await createDownloadFixture(
      serveInTurn(serveStatus(503), serveStatus(500), serveFile('data')),
    );
    expect(await downloadText()).toBe('data');
  });

  test.each([
    [500, 3],
    [403, 1],
  ])(
    'gives up on HTTP %i after %i requests',
    async (statusCode, expectedCount) => {
      const { downloadText, requests } = await createDownloadFixture(
        serveStatus(statusCode),
      );
      await expect(downloadText()).rejects.toThrow(`HTTP ${statusCode}`);
      expect(requests).toHaveLength(expectedCount);
    },
  );

  test('waits out a short Retry-After', async () => {
    const { downloadText, requests } = await createDownloadFixture(
      serveInTurn(serveStatus(429, { 'retry-after': '1' }), serveFile('data')),
    );
    await downloadText();
    expect(requests[1].receivedAt - requests[0].receivedAt).toBeGreaterThan(
      900,
    );
  });

  test('sends a host nothing during a long Retry-After', async () => {
    const { downloadText, downloadAgain, requests } =
      await createDownloadFixture(serveStatus(429, { 'retry-after': '3600' }));
    await expect(downloadText()).rejects.toThrow('HTTP 429');
    await expect(downloadAgain()).rejects.toThrow('Retry-After');
    expect(requests).toHaveLength(1);
  });

  test('spaces concurrent requests to one host', async () => {
    const { downloadText, requests } = await createDownloadFixture(
      serveFile('data'),
      { requestIntervalMs: 200 },
    );
    const startedAt = Date.now();
    await Promise.all([downloadText(), downloadText(), downloadText()]);
    expect(requests[2].receivedAt - startedAt).toBeGreaterThan(350);
  });

  test('refuses more downloads in one read than the limit', async () => {
    const { downloadText } = await createDownloadFixture(serveFile('data'), {
      maxDownloadsPerRead: 1,
    });
    await downloadText();
    await expect(downloadText()).rejects.toThrow('limit of 1 downloads');
  });

  test('times out a silent connection', async () => {
    const { downloadText } = await createDownloadFixture(
      (_, response) => response.write('data'),
      { idleTimeoutMs: 100 },
    );
    await expect(downloadText()).rejects.toThrow(/ETIMEDOUT/);
  });
});
