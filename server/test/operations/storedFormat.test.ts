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
const restoreDump = async (
  hi = STORED_HI,
  fileNames = ['storedFormat.sql'],
) => {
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

describe('data stored on an earlier scale', () => {
  /** The dump's newest figure scores 78 (Very high) and 33 (Moderate) against these. */
  const [LOWER_HI, HIGHER_HI] = [35, 100];
  const STORED_CHANGE = { from_level: 'moderate', to_level: 'high' };

  /** Imports one release per entry of `values`, each adding a week to the dump's. */
  const importWeeks = async (fixture, values: number[]) => {
    let csv = `${CSV_HEADER}DE,${getPeriodEnd(1)},62\n`;
    for (const [index, value] of values.entries()) {
      const week = index + 2;
      csv += `DE,${getPeriodEnd(week)},${value}\n`;
      fixture.publishCsv(csv);
      await fixture.importAt(getReleaseTime(week));
    }
  };

  test.each([LOWER_HI, HIGHER_HI])(
    'records no level change for flat figures and a usual high of %d',
    async hi => {
      const fixture = await restoreDump(hi);
      await importWeeks(fixture, [62, 62, 62]);
      expect(await fixture.readLevelChanges()).toEqual([STORED_CHANGE]);
    },
  );

  test.each([
    [LOWER_HI, 78],
    [HIGHER_HI, 33],
  ])(
    'keeps the score behind personal alerts when a usual high of %d rescores to %d',
    async (hi, baseScore) => {
      const fixture = await restoreDump(hi);
      await importWeeks(fixture, [62, 62, 62]);
      expect(await fixture.readNewestSnapshot()).toMatchObject({
        date: getPeriodEnd(4),
        baseScore,
        confirmationScore: 54,
      });
    },
  );

  test('records a rise that arrives with the first import', async () => {
    const fixture = await restoreDump(LOWER_HI);
    await importWeeks(fixture, [70]);
    expect(await fixture.readLevelChanges()).toEqual([
      STORED_CHANGE,
      { from_level: 'high', to_level: 'veryHigh' },
    ]);
  });

  test('continues from a stored change of scale', async () => {
    const fixture = await restoreDump(LOWER_HI, [
      'storedFormat.sql',
      'storedFormat004.sql',
    ]);
    await importWeeks(fixture, [62]);
    expect(await fixture.readNewestSnapshot()).toMatchObject({
      baseLevel: 'veryHigh',
      confirmedLevel: 'high',
    });
  });
});
