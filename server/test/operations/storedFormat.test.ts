import { readFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { dropSchema } from '../../dev/temporaryDatabase';
import { migrateDatabase } from '../../src/db/migrate';
import { createApi } from '../../src/http/createApi';
import { describeSeries } from '../../src/sources/defineSource';
import { createImportFixture } from './importFixture';
import expectedResponses from './storedFormat.responses.json';
import { CSV_HEADER, getPeriodEnd, getReleaseTime } from './testSources';

/** The dump's newest figure, 62, scores 54 (High) against this usual high. */
const STORED_HI = 60;

/** Loads the dump of version 1.0, or `fileNames`, into an empty schema and migrates it. */
const restoreDump = async ({
  hi = STORED_HI,
  fileNames = ['storedFormat.sql'],
} = {}) => {
  const series = describeSeries(['DE'], ['flu'], {
    role: 'official',
    unit: 'casesPer100k',
    fallbackScale: { lo: 5, hi },
  });
  const fixture = await createImportFixture({ source: { series } });
  const { db, schema } = fixture;
  await dropSchema(db, schema);
  await db.schema.createSchema(schema).execute();
  for (const fileName of fileNames) {
    const dump = await readFile(new URL(fileName, import.meta.url), 'utf8');
    await sql.raw(dump).execute(db);
  }
  await migrateDatabase(db, schema);
  return fixture;
};

describe.each([
  ['1.0', ['storedFormat.sql']],
  ['1.1', ['storedFormat.sql', 'storedFormat004.sql']],
])('data stored by version %s', (_, fileNames) => {
  test.each(Object.entries(expectedResponses))(
    'serves %s',
    async (url, expectedBody) => {
      const { context } = await restoreDump({ fileNames });
      const api = await createApi({
        ...context,
        clock: () => getReleaseTime(1, 2),
      });
      onTestFinished(() => api.close());
      expect((await api.inject(url)).json()).toMatchObject(expectedBody);
    },
  );
});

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

describe('data stored on an earlier scale', () => {
  /** The dump's newest figure scores 78 (Very high) against this usual high. */
  const LOWER_HI = 35;
  const STORED_CHANGE = { from_level: 'moderate', to_level: 'high' };

  const importWeek = async (week: number, value: number) => {
    const fixture = await restoreDump({ hi: LOWER_HI });
    fixture.publishCsv(
      `${CSV_HEADER}DE,${getPeriodEnd(1)},62\nDE,${getPeriodEnd(
        week,
      )},${value}\n`,
    );
    await fixture.importAt(getReleaseTime(2));
    return fixture;
  };

  test('is rescored without a new confirmation when an older week is revised', async () => {
    const fixture = await importWeek(0, 42);
    expect(await fixture.readNewestSnapshot()).toMatchObject({
      baseScore: 78,
      confirmationScore: 54,
      confirmedLevel: 'high',
    });
  });

  test('records a rise with the first new week', async () => {
    const fixture = await importWeek(2, 62);
    expect(await fixture.readLevelChanges()).toEqual([
      STORED_CHANGE,
      { from_level: 'high', to_level: 'veryHigh' },
    ]);
  });
});
