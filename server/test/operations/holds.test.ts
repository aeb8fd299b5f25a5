import { toUtcDate } from '@tidemark/core';
import { describe, expect, test } from 'vitest';
import { createImportedFixture } from './importFixture';
import {
  buildCsv,
  CSV_HEADER,
  getPeriodEnd,
  getReleaseTime,
  replaceValue,
} from './testSources';

const goodCsv = buildCsv(61);
const cutBefore = (text: string) => goodCsv.slice(0, goodCsv.indexOf(text));
const sortByRegion = (csv: string) =>
  CSV_HEADER +
  csv
    .match(/^[A-Z].*\n/gm)
    .sort()
    .join('');

const BAD_RELEASES = [
  ['an empty body', '', /is empty/],
  ['an HTML page', '\n<!DOCTYPE html><title>Maintenance</title>', /HTML page/],
  ['a header with no rows', CSV_HEADER, /no data rows/],
  ['binary data', '\0\x1b[2J\0\n', /Missing column "region"/],
  ['a renamed column', goodCsv.replace('value', 'rate'), /column "value"/],
  ['a file cut inside a number', goodCsv.slice(0, -2), /cut off/],
  [
    'a file cut between weeks',
    cutBefore(`AT,${getPeriodEnd(-20)}`),
    /Truncated release: its newest week/,
  ],
  [
    'a file sorted by region and cut between two rows of the last',
    sortByRegion(goodCsv).replace(/^IT,2026-[^]*/m, ''),
    /lacks the last row of the stored one, IT flu 2026-01-25/,
  ],
  [
    'a file that lost regions',
    goodCsv.replace(/^(FR|IT).*\n/gm, ''),
    /3 series, down from 5/,
  ],
  ['a negative week', buildCsv(-1), /5 rows are invalid.*"-1"/],
  ['more cases than people', buildCsv(250_000), /impossible value 250000/],
  ['a misplaced decimal point', buildCsv(6_100), /6100 is over 20 times/],
  ['a collapse to zero', buildCsv(0), /not reported: flu fell .* in 5 series/],
  ['five weeks of zeros', buildCsv(0, 0, 0, 0, 0), /not reported/],
  [
    'a region revised to zeros',
    goodCsv.replace(/^(IT,.*),\d+$/gm, '$1,0'),
    /IT flu: 110 stored weeks were revised to 0/,
  ],
];

describe('a bad release', () => {
  test.each(BAD_RELEASES)(
    'is held by name and changes nothing: %s',
    async (_, csv, expectedReason) => {
      const fixture = await createImportedFixture();
      const storedBefore = await fixture.readStoredData();
      fixture.publishCsv(csv);
      await fixture.importAt(getReleaseTime(5));
      expect(await fixture.readStatus()).toMatchObject({
        state: 'held',
        reason: expect.stringMatching(expectedReason),
      });
      expect(await fixture.readStoredData()).toEqual(storedBefore);
    },
  );

  test('of a restating source is held when most of its history is missing', async () => {
    const fixture = await createImportedFixture({
      source: { restatesHistory: true },
    });
    fixture.publishCsv(goodCsv.replace(/.*,2024-.*\n/g, ''));
    expect((await fixture.importAt(getReleaseTime(1))).reason).toMatch(
      /observations, down from 550/,
    );
  });

  test('does not stop the other sources', async () => {
    const fixture = await createImportedFixture();
    fixture.publishCsv(goodCsv.replace('value', 'rate'), 'official');
    fixture.publishCsv(goodCsv, 'wastewater');
    await fixture.importAt(getReleaseTime(1));
    expect((await fixture.readNewestSnapshot()).inputs.wastewater.value).toBe(
      61,
    );
  });

  test("does not publish a reader's internal error", async () => {
    const fixture = await createImportedFixture({
      source: { read: () => Promise.reject(new TypeError('/srv/secret.ts')) },
    });
    expect(await fixture.readStatus()).toMatchObject({
      state: 'held',
      reason: 'Reader error; see the log',
    });
  });
});

describe('a stray row', () => {
  test.each([
    ['text for a number', replaceValue(goodCsv, 'DE', 1, 'many')],
    ['an impossible value', replaceValue(goodCsv, 'DE', 1, 250_000)],
    ['a misplaced decimal point', replaceValue(goodCsv, 'DE', 1, 6_100)],
    ['a date in the future', goodCsv.replace('DE,2026-02-01', 'DE,2062-02-05')],
    [
      'a date that does not exist',
      goodCsv.replace('DE,2026-02-01', 'DE,2025-02-30'),
    ],
    ['a conflicting duplicate', `${goodCsv}DE,${getPeriodEnd(1)},7\n`],
  ])('is dropped and counted: %s', async (_, csv) => {
    const fixture = await createImportedFixture();
    fixture.publishCsv(csv);
    expect(await fixture.importAt(getReleaseTime(1))).toMatchObject({
      changedCount: 4,
    });
    expect(await fixture.readStatus()).toMatchObject({
      state: 'ok',
      droppedRowCount: 1,
    });
  });
});

describe('a hold', () => {
  const createHeldFixture = async () => {
    const fixture = await createImportedFixture();
    fixture.publishCsv(buildCsv(0));
    await fixture.importAt(getReleaseTime(1));
    return fixture;
  };

  test('is cleared by the next good release', async () => {
    const fixture = await createHeldFixture();
    fixture.publishCsv(goodCsv);
    await fixture.importAt(getReleaseTime(1, 1));
    expect(await fixture.readStatus()).toMatchObject({
      state: 'ok',
      reason: null,
      newestPeriodEnd: getPeriodEnd(1),
    });
  });

  test('is cleared when the publisher restores the stored release', async () => {
    const fixture = await createHeldFixture();
    fixture.publishCsv(buildCsv());
    await fixture.importAt(getReleaseTime(1, 1));
    expect((await fixture.readStatus()).state).toBe('ok');
  });

  test('leaves a gap when the next good release keeps the zeros', async () => {
    const fixture = await createHeldFixture();
    fixture.publishCsv(buildCsv(0, 0, 62));
    await fixture.importAt(getReleaseTime(3));
    expect((await fixture.readPoints()).slice(-2)).toMatchObject([
      { periodEnd: getPeriodEnd(0), value: 60 },
      { periodEnd: getPeriodEnd(3), value: 62 },
    ]);
  });

  test('counts the days that the next week is late', async () => {
    const fixture = await createHeldFixture();
    await fixture.importAt(getReleaseTime(1, 9));
    expect((await fixture.readStatus()).daysLate).toBe(9);
  });

  test('once accepted, dates the release by the day it was first seen', async () => {
    const fixture = await createHeldFixture();
    await fixture.importAt(getReleaseTime(1, 3), { acceptHeld: true });
    expect((await fixture.readPoints()).at(-1)).toMatchObject({
      value: 0,
      publishedOn: toUtcDate(getReleaseTime(1)),
    });
  });

  test('once accepted, does not return with the next release', async () => {
    const fixture = await createHeldFixture();
    await fixture.importAt(getReleaseTime(1), { acceptHeld: true });
    fixture.publishCsv(buildCsv(0, 0));
    expect((await fixture.importAt(getReleaseTime(2))).outcome).toBe('stored');
  });

  test('once accepted, stores values in a new unit', async () => {
    const fixture = await createImportedFixture();
    fixture.publishCsv(buildCsv(6_100));
    await fixture.importAt(getReleaseTime(1));
    await fixture.importAt(getReleaseTime(1), { acceptHeld: true });
    expect((await fixture.readPoints()).at(-1).value).toBe(6_100);
  });

  test('is not accepted for a release that has changed since', async () => {
    const fixture = await createHeldFixture();
    fixture.publishCsv(buildCsv(6_100));
    const result = await fixture.importAt(getReleaseTime(1), {
      acceptHeld: true,
    });
    expect(result.outcome).toBe('held');
  });
});
