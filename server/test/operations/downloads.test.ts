import { text } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { HOUR_MS } from '@tidemark/core';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createHttpDownloader } from '../../src/sources/download/httpDownloader';
import { NotModifiedError } from '../../src/sources/errors';
import { createImportedFixture } from './importFixture';
import {
  serveEndlessBody,
  serveFile,
  serveStatus,
  startPublisher,
} from './loopbackPublisher';
import { buildCsv, CSV_HEADER, getReleaseTime } from './testSources';

const MINUTE_MS = 60_000;
const MAX_BODY_BYTES = 1_000_000;
const risingCsv = buildCsv(200);

const serveGzip = (bytes: Buffer) => (_, response) =>
  response.writeHead(200, { 'content-encoding': 'gzip' }).end(bytes);

const serveInTurn =
  (...handlers) =>
  (request, response) =>
    handlers.shift()(request, response);

const FAULTS = [
  ['404', serveStatus(404), 'failing', /HTTP 404/],
  ['429', serveStatus(429), 'failing', /HTTP 429/],
  ['500', serveStatus(500), 'failing', /HTTP 500/],
  ['206', serveStatus(206), 'failing', /HTTP 206/],
  [
    'a 500 with an endless body',
    serveEndlessBody('', 'error', 500),
    'failing',
    /HTTP 500/,
  ],
  [
    'a redirect loop',
    serveStatus(302, { location: '/official' }),
    'failing',
    /TOO_MANY_REDIRECTS/,
  ],
  [
    'a reset before the headers',
    request => request.socket.resetAndDestroy(),
    'failing',
    /ECONNRESET/,
  ],
  [
    'a reset inside the body',
    (request, response) =>
      response.write(risingCsv, () => request.socket.destroy()),
    'failing',
    /ECONNRESET/,
  ],
  [
    'a body shorter than its Content-Length',
    (_, response) =>
      response
        .writeHead(200, {
          'content-length': risingCsv.length + 100,
          connection: 'close',
        })
        .end(risingCsv),
    'failing',
    /ECONNRESET|CONTENT_LENGTH/,
  ],
  [
    'a truncated gzip stream',
    serveGzip(gzipSync(risingCsv).subarray(0, -20)),
    'failing',
    /Z_BUF_ERROR/,
  ],
  [
    'an endless body',
    serveEndlessBody(CSV_HEADER, 'DE,2026-02-01,200\n'),
    'held',
    /limit of 1000000 bytes/,
  ],
  [
    'a body that unpacks beyond the limit',
    serveGzip(
      gzipSync(CSV_HEADER + 'DE,2026-02-01,200\n'.repeat(MAX_BODY_BYTES)),
    ),
    'held',
    /limit of 1000000 bytes/,
  ],
];

describe('a misbehaving publisher', () => {
  test.each(FAULTS)(
    'is named and changes nothing: %s',
    async (_, handler, state, expectedReason) => {
      const fixture = await createImportedFixture({
        limits: { maxBodyBytes: MAX_BODY_BYTES },
      });
      const storedBefore = await fixture.readStoredData();
      fixture.publisher.setHandler('official', handler);
      await fixture.importAt(getReleaseTime(1));
      expect(await fixture.readStatus()).toMatchObject({
        state,
        reason: expect.stringMatching(expectedReason),
      });
      expect(await fixture.readStoredData()).toEqual(storedBefore);
    },
  );

  test.each([
    ['never answers', () => {}],
    ['never ends its body', (_, response) => response.write(risingCsv)],
  ])('that %s is cut off by the read timeout', async (_, handler) => {
    const fixture = await createImportedFixture();
    const storedBefore = await fixture.readStoredData();
    fixture.publisher.setHandler('official', handler);
    const result = await fixture.importAt(getReleaseTime(1), {
      readTimeoutMs: 300,
    });
    expect(result).toMatchObject({
      outcome: 'failing',
      reason: 'Timeout after 300 ms',
    });
    expect(await fixture.readStoredData()).toEqual(storedBefore);
  });
});

describe('the schedule', () => {
  const isCheckedAt = async (fixture, time: number) =>
    (await fixture.importAt(time, {
      onlyDue: true,
      sourceIds: ['official'],
    })) !== undefined;

  test('checks a source once an hour', async () => {
    const fixture = await createImportedFixture();
    expect(await isCheckedAt(fixture, getReleaseTime(0) + 45 * MINUTE_MS)).toBe(
      false,
    );
    expect(await isCheckedAt(fixture, getReleaseTime(0) + 55 * MINUTE_MS)).toBe(
      true,
    );
  });

  test('retries a failure in the next run, and then hourly', async () => {
    const fixture = await createImportedFixture();
    fixture.publisher.setHandler('official', serveStatus(500));
    await fixture.importAt(getReleaseTime(1));
    expect(await isCheckedAt(fixture, getReleaseTime(1) + 5 * MINUTE_MS)).toBe(
      true,
    );
    expect(await isCheckedAt(fixture, getReleaseTime(1) + 10 * MINUTE_MS)).toBe(
      false,
    );
  });

  test.each([
    ['seconds', () => '10800'],
    ['a date', () => new Date(Date.now() + 3 * HOUR_MS).toUTCString()],
  ])('honours a long Retry-After given as %s', async (_, getRetryAfter) => {
    const fixture = await createImportedFixture();
    fixture.publisher.setHandler(
      'official',
      serveStatus(429, { 'retry-after': getRetryAfter() }),
    );
    await fixture.importAt(Date.now());
    expect(await isCheckedAt(fixture, Date.now() + 2 * HOUR_MS)).toBe(false);
    expect(await isCheckedAt(fixture, Date.now() + 4 * HOUR_MS)).toBe(true);
  });
});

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
