import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createRecordedDownload } from '../../dev/recordedDownload';
import { spawnServer } from './childProcess';
import { createImportedFixture } from './importFixture';
import { serveEndlessBody } from './loopbackPublisher';
import { buildCsv, CSV_HEADER, getReleaseTime } from './testSources';

const runCommand = (fixture, ...command: string[]) =>
  spawnServer(fixture, command, { LOG_LEVEL: 'silent' }).exit;

const createHeldFixture = async (csv: string) => {
  const fixture = await createImportedFixture();
  fixture.publishCsv(csv);
  await fixture.importAt(getReleaseTime(1));
  return fixture;
};

const createTemporaryDirectory = async () => {
  const directory = await mkdtemp(join(tmpdir(), 'tidemark-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
};

test('status shows the last success, newest week, lateness and hold', async () => {
  const fixture = await createHeldFixture(buildCsv(0));
  expect((await runCommand(fixture, 'status')).output).toMatch(
    /official +held +2026-01-29T12:00:00.000Z +2026-01-25 +0 +0 +Week ending 2026-02-01 not reported/,
  );
});

describe('import', () => {
  test('stores one source now', async () => {
    const fixture = await createImportedFixture();
    fixture.publishCsv(buildCsv(61));
    expect(await runCommand(fixture, 'import', 'official')).toEqual({
      exitCode: 0,
      output: expect.stringMatching(/official +stored +5/),
    });
  });

  test('refuses an unknown source in one line', async () => {
    const fixture = await createImportedFixture();
    expect(await runCommand(fixture, 'import', 'oficial')).toEqual({
      exitCode: 1,
      output:
        'Unknown source "oficial". The status command lists the sources.\n',
    });
  });

  test.each([
    ['valid rows', 'DE,2026-02-01,200\n'],
    ['one line', 'DE'],
  ])('holds an endless body of %s within a 192 MB heap', async (_, row) => {
    const fixture = await createImportedFixture();
    fixture.publisher.setHandler('official', serveEndlessBody(CSV_HEADER, row));
    const settings = { NODE_OPTIONS: '--max-old-space-size=192' };
    expect(await spawnServer(fixture, ['import'], settings).exit).toEqual({
      exitCode: 1,
      output: expect.stringMatching(/official +held/),
    });
  });
});

describe('accept', () => {
  test('stores a held release', async () => {
    const fixture = await createHeldFixture(buildCsv(0));
    await runCommand(fixture, 'accept', 'official');
    expect((await fixture.readPoints()).at(-1).value).toBe(0);
  });

  test.each([
    ['a source that is not held', buildCsv(61), /is not held/],
    ['an unreadable release', '', /unreadable and cannot be accepted/],
  ])('refuses %s', async (_, csv, expectedOutput) => {
    const fixture = await createHeldFixture(csv);
    expect(await runCommand(fixture, 'accept', 'official')).toEqual({
      exitCode: 1,
      output: expect.stringMatching(expectedOutput),
    });
  });
});

describe('record', () => {
  test('writes a directory that the recorded downloader can replay', async () => {
    const fixture = await createImportedFixture();
    const directory = await createTemporaryDirectory();
    await runCommand(fixture, 'record', directory);
    const body = await createRecordedDownload(directory)(
      `${fixture.publisher.url}/official`,
    );
    expect(await text(body)).toBe(buildCsv());
  });

  test('refuses a directory that is not empty', async () => {
    const fixture = await createImportedFixture();
    const directory = await createTemporaryDirectory();
    await writeFile(join(directory, 'recordings.json'), '{}');
    expect((await runCommand(fixture, 'record', directory)).output).toMatch(
      /is not empty/,
    );
  });
});
