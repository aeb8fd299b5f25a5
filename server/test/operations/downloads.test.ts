import { gzipSync } from 'node:zlib';
import { HOUR_MS } from '@tidemark/core';
import { describe, expect, test } from 'vitest';
import { createImportedFixture } from './importFixture';
import { serveEndlessBody, serveStatus } from './loopbackPublisher';
import { buildCsv, CSV_HEADER, getReleaseTime } from './testSources';

const MINUTE_MS = 60_000;
const MAX_BODY_BYTES = 1_000_000;
const risingCsv = buildCsv(200);

const serveGzip = (bytes: Buffer) => (_, response) =>
  response.writeHead(200, { 'content-encoding': 'gzip' }).end(bytes);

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
