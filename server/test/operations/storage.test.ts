import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { createImportedFixture, createImportFixture } from './importFixture';
import {
  buildCsv,
  CSV_HEADER,
  getPeriodEnd,
  getReleaseTime,
} from './testSources';

const removeWeek = (csv: string, week: number) =>
  csv.replace(new RegExp(`.*${getPeriodEnd(week)}.*\n`, 'g'), '');

const reverseRows = (csv: string) =>
  CSV_HEADER + csv.match(/.*\n/g).slice(1).reverse().join('');

const findPoint = async (fixture, week: number) =>
  (await fixture.readPoints()).find(
    point => point.periodEnd === getPeriodEnd(week),
  );

describe('stored observations', () => {
  test('every replaced value is kept', async () => {
    const fixture = await createImportedFixture();
    for (const [day, value] of [141, 170, 196].entries()) {
      fixture.publishCsv(buildCsv(value));
      await fixture.importAt(getReleaseTime(1, day));
    }
    const superseded = await fixture.db
      .selectFrom('superseded_observations')
      .select('value')
      .where('region_id', '=', 'DE')
      .orderBy('superseded_at')
      .execute();
    expect(superseded).toEqual([{ value: 141 }, { value: 170 }]);
  });

  test('a week that the publisher trims is still scored', async () => {
    const fixture = await createImportedFixture();
    fixture.publishCsv(removeWeek(buildCsv(61), -109));
    await fixture.importAt(getReleaseTime(1));
    expect(await findPoint(fixture, -109)).toMatchObject({ value: 60 });
  });

  test('a newest-first file that loses its oldest weeks is not cut off', async () => {
    const fixture = await createImportFixture();
    fixture.publishCsv(reverseRows(buildCsv()));
    await fixture.importAt(getReleaseTime(0));
    fixture.publishCsv(
      reverseRows(buildCsv(61).replace(/.*,202[34]-.*\n/g, '')),
    );
    expect((await fixture.importAt(getReleaseTime(1))).outcome).toBe('stored');
  });

  test('a file that restarts with a new season keeps the stored weeks', async () => {
    const fixture = await createImportedFixture();
    fixture.publishCsv(
      CSV_HEADER +
        buildCsv(61)
          .match(/.*,61\n/g)
          .join(''),
    );
    await fixture.importAt(getReleaseTime(1));
    expect(await fixture.readPoints()).toHaveLength(111);
  });

  test('a restating source is scored from its newest release alone', async () => {
    const fixture = await createImportedFixture({
      source: { restatesHistory: true },
    });
    fixture.publishCsv(removeWeek(buildCsv(61), -3));
    await fixture.importAt(getReleaseTime(1));
    expect(await findPoint(fixture, -3)).toBeUndefined();
  });

  test('a withdrawn week that returns keeps its publication date', async () => {
    const fixture = await createImportedFixture({
      source: { restatesHistory: true },
    });
    const expected = await findPoint(fixture, -3);
    fixture.publishCsv(removeWeek(buildCsv(61), -3));
    await fixture.importAt(getReleaseTime(1));
    fixture.publishCsv(buildCsv(61));
    await fixture.importAt(getReleaseTime(1, 1));
    expect(await findPoint(fixture, -3)).toEqual(expected);
  });

  test('the same rows in another order change nothing', async () => {
    const fixture = await createImportedFixture();
    fixture.publishCsv(reverseRows(buildCsv()));
    expect(await fixture.importAt(getReleaseTime(0, 1))).toMatchObject({
      outcome: 'unchanged',
    });
  });

  test('a value with 17 significant digits is not mistaken for a revision', async () => {
    const fixture = await createImportedFixture();
    fixture.publishCsv(buildCsv(185 / 3));
    await fixture.importAt(getReleaseTime(1));
    fixture.publishCsv(buildCsv(185 / 3, 60));
    expect(await fixture.importAt(getReleaseTime(2))).toMatchObject({
      changedCount: 5,
    });
  });
});

describe('a first import', () => {
  const publishBoth = fixture => {
    fixture.publishCsv(buildCsv(20, 20), 'official');
    fixture.publishCsv(buildCsv(150, 200), 'wastewater');
  };

  const importOneAfterTheOther = async () => {
    const fixture = await createImportFixture();
    publishBoth(fixture);
    await fixture.importAt(getReleaseTime(2), { sourceIds: ['official'] });
    await fixture.importAt(getReleaseTime(2), { sourceIds: ['wastewater'] });
    return fixture;
  };

  test('of sources in turn gives the history of both at once', async () => {
    const together = await createImportFixture();
    publishBoth(together);
    await together.importAt(getReleaseTime(2));
    const inTurn = await importOneAfterTheOther();
    expect(await inTurn.readSnapshots()).toEqual(
      await together.readSnapshots(),
    );
  });

  test('records no level change', async () => {
    const fixture = await importOneAfterTheOther();
    expect(await fixture.readLevelChanges()).toEqual([]);
  });
});

describe('a later import', () => {
  test('records a rise once', async () => {
    const fixture = await createImportedFixture();
    fixture.publishCsv(buildCsv(200));
    await fixture.importAt(getReleaseTime(1));
    await fixture.importAt(getReleaseTime(1, 1), { unconditional: true });
    expect(await fixture.readLevelChanges()).toEqual([
      { from_level: 'high', to_level: 'veryHigh' },
    ]);
  });
});

describe('a release that PostgreSQL refuses', () => {
  const createRefusedFixture = async () => {
    const fixture = await createImportFixture();
    fixture.publishCsv(buildCsv(200), 'official');
    fixture.publishCsv(buildCsv(61), 'wastewater');
    await sql`alter table observations add constraint refuse check (value < 200)`.execute(
      fixture.db,
    );
    await fixture.importAt(getReleaseTime(1));
    return fixture;
  };

  test('holds its source', async () => {
    const fixture = await createRefusedFixture();
    expect(await fixture.readStatus()).toMatchObject({
      state: 'held',
      reason: 'Storage error; see the log',
    });
  });

  test('does not stop the other sources', async () => {
    const fixture = await createRefusedFixture();
    expect((await fixture.readNewestSnapshot()).inputs.wastewater.value).toBe(
      61,
    );
  });

  test('saves no validator, so it is downloaded again', async () => {
    const fixture = await createRefusedFixture();
    await sql`alter table observations drop constraint refuse`.execute(
      fixture.db,
    );
    expect((await fixture.importAt(getReleaseTime(1))).outcome).toBe('stored');
  });
});
