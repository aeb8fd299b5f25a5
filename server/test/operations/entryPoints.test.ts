import { once } from 'node:events';
import { createServer } from 'node:net';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../support/database';
import { describeWithRecordings } from '../support/recordings';
import { fetchJson, spawnNode } from './childProcess';

const spawnDevServer = (settings = {}) =>
  spawnNode(['--import', 'tsx', 'server/dev/main.ts'], {
    SOURCES: 'sample',
    REPLAY_DATE: '2026-12-28',
    ...settings,
  });

const advanceClock = (url: string, advanceDays: unknown) =>
  fetch(`${url}/dev/clock`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ advanceDays }),
  });

const fetchNewestFlu = async (url: string, regionId: string) =>
  (await fetchJson(`${url}/v1/regions/${regionId}/snapshots?weeks=1`)).find(
    snapshot => snapshot.pathogen === 'flu',
  );

describe('the dev entry', () => {
  test("advances one server's feed and leaves another's alone", async () => {
    const [advancedUrl, otherUrl] = await Promise.all([
      spawnDevServer().waitForUrl(),
      spawnDevServer().waitForUrl(),
    ]);
    await advanceClock(advancedUrl, 14);
    await advanceClock(otherUrl, 0);
    expect((await fetchNewestFlu(advancedUrl, 'DE-BY')).confirmedLevel).toBe(
      'high',
    );
    expect((await fetchNewestFlu(otherUrl, 'DE-BY')).confirmedLevel).toBe(
      'moderate',
    );
  });

  test('says in one line what to set when PostgreSQL is unusable', async () => {
    const server = createServer(socket => socket.destroy());
    await once(server.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => server.close());
    const DATABASE_URL = `postgres://app:secret@127.0.0.1:${
      server.address().port
    }/feed`;
    const { exitCode, output } = await spawnDevServer({ DATABASE_URL }).exit;
    expect(exitCode).toBe(1);
    expect(output).toMatch(
      /^Cannot use PostgreSQL at 127\.0\.0\.1.*set DATABASE_URL=.*\n$/,
    );
    expect(output).not.toContain('secret');
  });
});

describeWithRecordings('the dev entry on recordings', () => {
  test('reveals a week only once it would have been published', async () => {
    const url = await spawnDevServer({
      SOURCES: 'recorded',
      REPLAY_DATE: '2026-01-21',
    }).waitForUrl();
    expect((await fetchNewestFlu(url, 'DE')).inputs.official.periodEnd).toBe(
      '2026-01-11',
    );
    await advanceClock(url, 1);
    expect((await fetchNewestFlu(url, 'DE')).inputs.official).toMatchObject({
      periodEnd: '2026-01-18',
      publishedOn: '2026-01-22',
    });
  }, 300_000);
});

test('the release build serves the API', async () => {
  const { url, schema } = await createTestDatabase();
  const build = await spawnNode(['--import', 'tsx', 'server/scripts/build.ts'])
    .exit;
  expect(build).toMatchObject({ exitCode: 0 });
  const server = spawnNode(['server/dist/main.js', 'serve'], {
    DATABASE_URL: url,
    DATABASE_SCHEMA: schema,
    ROLE: 'api',
    LOG_LEVEL: 'info',
  });
  const health = await fetchJson(`${await server.waitForUrl()}/health`);
  expect(health.sources).toContainEqual(
    expect.objectContaining({ sourceId: 'rki-influenza', state: 'pending' }),
  );
});
