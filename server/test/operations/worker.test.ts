import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { dropSchema } from '../../dev/temporaryDatabase';
import { ImportInProgressError } from '../../src/ingest/importLock';
import { getJobSchema } from '../../src/worker/startWorker';
import { fetchJson, spawnServer, waitUntil } from './childProcess';
import { createImportedFixture } from './importFixture';
import { buildCsv, getReleaseTime } from './testSources';

const ONE_RISE = [{ from_level: 'high', to_level: 'veryHigh' }];

/** Flu is stored as High, and a release that reads Very high is published. */
const createWorkerFixture = async () => {
  const fixture = await createImportedFixture();
  const jobSchema = getJobSchema(fixture.schema);
  onTestFinished(() => dropSchema(fixture.db, jobSchema));
  fixture.publishCsv(buildCsv(200));
  fixture.publisher.requests.length = 0;
  return {
    ...fixture,
    jobSchema,
    startRole: (role: string, settings = {}) =>
      spawnServer(fixture, ['serve'], { ROLE: role, ...settings }),
    waitForRise: () =>
      waitUntil(async () =>
        expect(await fixture.readLevelChanges()).toEqual(ONE_RISE),
      ),
    waitForRequest: () =>
      waitUntil(() => expect(fixture.publisher.requests).not.toEqual([])),
  };
};

/** Blocks a worker at its last write, runs `interrupt`, then unblocks it. */
const interruptCommit = (fixture, interrupt) =>
  fixture.db.transaction().execute(async transaction => {
    await sql`lock table level_changes in share mode`.execute(transaction);
    const worker = fixture.startRole('worker');
    const backendPid = await waitUntil(async () => {
      const { rows } = await sql`
        select pid from pg_locks
        where relation = 'level_changes'::regclass and not granted`.execute(
        transaction,
      );
      expect(rows).toHaveLength(1);
      return rows[0].pid;
    });
    await interrupt(worker, backendPid);
    return worker;
  });

describe('the worker', () => {
  test('brings a new release to a running API process', async () => {
    const fixture = await createWorkerFixture();
    const apiUrl = await fixture.startRole('api').waitForUrl();
    fixture.startRole('worker');
    await waitUntil(async () =>
      expect(await fetchJson(`${apiUrl}/v1/regions/DE/alerts`)).toMatchObject([
        { toLevel: 'veryHigh' },
      ]),
    );
  });

  test('schedules a run every five minutes', async () => {
    const fixture = await createWorkerFixture();
    await fixture.startRole('worker').waitForOutput(/started/);
    const schedules = await fixture.db
      .withSchema(fixture.jobSchema)
      .selectFrom('schedule')
      .select('cron')
      .execute();
    expect(schedules).toEqual([{ cron: '*/5 * * * *' }]);
  });

  test('downloads and alerts once when two are running', async () => {
    const fixture = await createWorkerFixture();
    const workers = [fixture.startRole('worker'), fixture.startRole('worker')];
    await Promise.all(workers.map(worker => worker.waitForOutput(/started/)));
    const selectOpenJobs = fixture.db
      .withSchema(fixture.jobSchema)
      .selectFrom('job')
      .select('id')
      .where('state', '!=', 'completed');
    await waitUntil(async () =>
      expect(await selectOpenJobs.execute()).toEqual([]),
    );
    expect(fixture.publisher.requests).toHaveLength(1);
    expect(await fixture.readLevelChanges()).toEqual(ONE_RISE);
  });

  test('excludes another import while it is downloading', async () => {
    const fixture = await createWorkerFixture();
    fixture.publisher.setHandler('official', () => {});
    fixture.startRole('worker');
    await fixture.waitForRequest();
    await expect(fixture.importAt(getReleaseTime(1))).rejects.toThrow(
      ImportInProgressError,
    );
  });

  test('leaves the old feed whole when killed in mid-import', async () => {
    const fixture = await createWorkerFixture();
    const storedBefore = await fixture.readStoredData();
    await interruptCommit(fixture, worker => worker.sendSignal('SIGKILL'));
    expect(await fixture.readStoredData()).toEqual(storedBefore);
  });

  test('leaves the release to the next import when killed in mid-import', async () => {
    const fixture = await createWorkerFixture();
    await interruptCommit(fixture, worker => worker.sendSignal('SIGKILL'));
    await waitUntil(() =>
      fixture.importAt(getReleaseTime(1), { onlyDue: true }),
    );
    expect(await fixture.readLevelChanges()).toEqual(ONE_RISE);
  });

  test('imports in its next run after losing PostgreSQL in mid-import', async () => {
    const fixture = await createWorkerFixture();
    const worker = await interruptCommit(fixture, (_, backendPid) =>
      sql`select pg_terminate_backend(${backendPid}, 60000)`.execute(
        fixture.db,
      ),
    );
    await worker.waitForOutput(/import failed/);
    await fixture.db
      .withSchema(fixture.jobSchema)
      .insertInto('job')
      .values({ name: 'import-due-sources' })
      .execute();
    await fixture.waitForRise();
  });
});

describe('SIGTERM', () => {
  test('cancels a download without marking the source as failing', async () => {
    const fixture = await createWorkerFixture();
    fixture.publisher.setHandler('official', () => {});
    const server = fixture.startRole('all');
    await server.waitForOutput(/started/);
    await fixture.waitForRequest();
    expect((await server.sendSignal('SIGTERM')).exitCode).toBe(0);
    expect((await fixture.readStatus()).state).toBe('ok');
  });

  test('lets a running commit finish', async () => {
    const fixture = await createWorkerFixture();
    const server = await interruptCommit(fixture, async worker => {
      void worker.sendSignal('SIGTERM');
      await worker.waitForOutput(/draining/);
    });
    expect((await server.exit).exitCode).toBe(0);
    expect(await fixture.readLevelChanges()).toEqual(ONE_RISE);
  });
});
