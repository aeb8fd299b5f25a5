import { getFreshInputScores, HOUR_MS, toUtcDate } from '@tidemark/core';
import { describe, expect, test } from 'vitest';
import { createImportedFixture, createImportFixture } from './importFixture';
import { serveStatus } from './loopbackPublisher';
import {
  buildCsv,
  getPeriodEnd,
  getReleaseTime,
  replaceValue,
} from './testSources';

const getReleaseDate = (week: number, extraDays = 0) =>
  toUtcDate(getReleaseTime(week, extraDays));

const readPublicationDates = async (fixture, weekCount: number) =>
  (await fixture.readPoints())
    .slice(-weekCount)
    .map(point => point.publishedOn);

describe('publication dates', () => {
  test('a first import dates each week by the usual lag', async () => {
    const fixture = await createImportFixture();
    fixture.publishCsv(buildCsv());
    await fixture.importAt(getReleaseTime(0, 2));
    expect(await readPublicationDates(fixture, 2)).toEqual([
      '2026-01-22',
      '2026-01-29',
    ]);
  });

  test('a first import dates no week later than today', async () => {
    const fixture = await createImportFixture();
    fixture.publishCsv(buildCsv());
    await fixture.importAt(getReleaseTime(0, -2));
    expect(await readPublicationDates(fixture, 1)).toEqual(['2026-01-27']);
  });

  test('a late week is dated the day it is first seen', async () => {
    const fixture = await createImportedFixture();
    await fixture.importAt(getReleaseTime(1, 2));
    fixture.publishCsv(buildCsv(61));
    await fixture.importAt(getReleaseTime(1, 3));
    expect(await readPublicationDates(fixture, 1)).toEqual([
      getReleaseDate(1, 3),
    ]);
  });

  test('a week that one series gets later is dated later in that series', async () => {
    const fixture = await createImportedFixture();
    fixture.publishCsv(replaceValue(buildCsv(61), 'DE', 1, ''));
    await fixture.importAt(getReleaseTime(1));
    fixture.publishCsv(buildCsv(61));
    await fixture.importAt(getReleaseTime(1, 1));
    expect((await fixture.readPoints('FR')).at(-1).publishedOn).toBe(
      getReleaseDate(1),
    );
    expect((await fixture.readPoints('DE')).at(-1).publishedOn).toBe(
      getReleaseDate(1, 1),
    );
  });

  test('weeks found after weeks of downtime do not look fresh', async () => {
    const fixture = await createImportedFixture();
    fixture.publishCsv(buildCsv(100, 150, 200));
    await fixture.importAt(getReleaseTime(3, 10));
    expect(await readPublicationDates(fixture, 3)).toEqual(
      [1, 2, 3].map(week => getReleaseDate(week)),
    );
    expect(await fixture.readLevelChanges()).toEqual([]);
  });

  test('the same release on seven days moves weeksBelow once and no date', async () => {
    const fixture = await createImportedFixture();
    fixture.publishCsv(buildCsv(40));
    for (let day = 0; day < 7; day += 1) {
      await fixture.importAt(getReleaseTime(1, day), { unconditional: true });
    }
    expect(await fixture.readNewestSnapshot()).toMatchObject({
      confirmedLevel: 'high',
      weeksBelow: 1,
      sourceDates: { official: getReleaseDate(1) },
    });
  });

  test('a revision from 141 to 196 keeps the date and names the first value', async () => {
    const fixture = await createImportedFixture();
    fixture.publishCsv(buildCsv(141));
    await fixture.importAt(getReleaseTime(1));
    fixture.publishCsv(buildCsv(196));
    await fixture.importAt(getReleaseTime(1, 1));
    expect((await fixture.readNewestSnapshot()).inputs.official).toMatchObject({
      value: 196,
      revisedFrom: 141,
      publishedOn: getReleaseDate(1),
    });
  });

  test('a last row two years old in a file published today is not fresh', async () => {
    const fixture = await createImportedFixture();
    await fixture.importAt(getReleaseTime(105, -1));
    fixture.publishCsv(buildCsv(61));
    await fixture.importAt(getReleaseTime(105));
    const snapshot = await fixture.readNewestSnapshot();
    expect(
      getFreshInputScores(snapshot, getReleaseDate(105)).official,
    ).toBeNull();
  });
});

describe('a week that has not ended', () => {
  test('is ignored on its last day', async () => {
    const fixture = await createImportedFixture();
    fixture.publishCsv(buildCsv(9));
    await fixture.importAt(Date.parse(`${getPeriodEnd(1)}T23:59:00Z`));
    expect((await fixture.readPoints()).at(-1).periodEnd).toBe(getPeriodEnd(0));
  });

  test('stays ignored when the same release is read after it ends', async () => {
    const fixture = await createImportedFixture();
    fixture.publishCsv(buildCsv(9));
    await fixture.importAt(getReleaseTime(0, 1));
    await fixture.importAt(getReleaseTime(0, 5), { unconditional: true });
    expect((await fixture.readPoints()).at(-1).periodEnd).toBe(getPeriodEnd(0));
  });

  test('is stored, as no revision, from the release that completes it', async () => {
    const fixture = await createImportedFixture();
    fixture.publishCsv(buildCsv(9));
    await fixture.importAt(getReleaseTime(0, 1));
    fixture.publishCsv(buildCsv(62));
    await fixture.importAt(getReleaseTime(1));
    expect((await fixture.readPoints()).at(-1)).toEqual({
      periodEnd: getPeriodEnd(1),
      value: 62,
      publishedOn: getReleaseDate(1),
    });
  });
});

describe('updatedAt', () => {
  const readUpdatedAt = async fixture =>
    Date.parse((await fixture.readNewestSnapshot()).updatedAt);

  test('moves daily while a source answers 304', async () => {
    const fixture = await createImportedFixture();
    await fixture.importAt(getReleaseTime(0, 3));
    expect(await readUpdatedAt(fixture)).toBeGreaterThan(
      getReleaseTime(0, 3) - 24 * HOUR_MS,
    );
  });

  test('stands still while every source fails', async () => {
    const fixture = await createImportedFixture();
    fixture.publisher.setHandler('official', serveStatus(500));
    await fixture.importAt(getReleaseTime(0, 3));
    expect(await readUpdatedAt(fixture)).toBe(getReleaseTime(0));
  });

  test('stands still while the same release is held day after day', async () => {
    const fixture = await createImportedFixture();
    fixture.publishCsv(buildCsv(0));
    await fixture.importAt(getReleaseTime(1));
    await fixture.importAt(getReleaseTime(1, 1));
    expect(await readUpdatedAt(fixture)).toBe(getReleaseTime(0));
  });
});
