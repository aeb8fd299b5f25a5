import { readFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { dropSchema } from '../../dev/temporaryDatabase';
import { migrateDatabase } from '../../src/db/migrate';
import { createApi } from '../../src/http/createApi';
import { describeSeries } from '../../src/sources/defineSource';
import { createImportFixture } from './importFixture';
import expectedResponses from './storedFormat.responses.json';
import { CSV_HEADER, getReleaseTime } from './testSources';

const series = describeSeries(['DE'], ['flu'], {
  role: 'official',
  unit: 'casesPer100k',
  fallbackScale: { lo: 5, hi: 60 },
});

/** Loads the dump of version 1.0 into an empty schema, and migrates it. */
const restoreDump = async () => {
  const fixture = await createImportFixture({ source: { series } });
  const { db, schema } = fixture;
  const dump = await readFile(
    new URL('storedFormat.sql', import.meta.url),
    'utf8',
  );
  await dropSchema(db, schema);
  await db.schema.createSchema(schema).execute();
  await sql.raw(dump).execute(db);
  await migrateDatabase(db, schema);
  return fixture;
};

test.each(Object.entries(expectedResponses))(
  'data stored by version 1.0 serves %s',
  async (url, expectedBody) => {
    const { context } = await restoreDump();
    const api = await createApi({
      ...context,
      clock: () => getReleaseTime(1, 2),
    });
    onTestFinished(() => api.close());
    expect((await api.inject(url)).json()).toMatchObject(expectedBody);
  },
);

test('an import continues from data stored by version 1.0', async () => {
  const fixture = await restoreDump();
  fixture.publishCsv(`${CSV_HEADER}DE,2026-02-01,62\nDE,2026-02-08,40\n`);
  expect(await fixture.importAt(getReleaseTime(2))).toMatchObject({
    changedCount: 1,
  });
  expect(await fixture.readNewestSnapshot()).toMatchObject({
    confirmedLevel: 'high',
    weeksBelow: 1,
  });
});
