import { describe, expect, test } from 'vitest';
import { createImportedFixture } from './importFixture';
import {
  buildCsv,
  getPeriodEnd,
  getReleaseTime,
  replaceValue,
} from './testSources';

/** Sets Germany's weeks 1, 2 and so on. */
const replaceGermanValues = (csv: string, values: number[]) =>
  values.reduce(
    (text, value, index) => replaceValue(text, 'DE', index + 1, value),
    csv,
  );

/** Imports one release per value, with every other region staying at 61. */
const importGermanWeeks = async (...values: number[]) => {
  const fixture = await createImportedFixture();
  for (let week = 1; week <= values.length; week += 1) {
    const csv = buildCsv(...Array(week).fill(61));
    fixture.publishCsv(replaceGermanValues(csv, values));
    await fixture.importAt(getReleaseTime(week));
  }
  return fixture;
};

const readNewValues = async (fixture, regionId = 'DE') =>
  (await fixture.readPoints(regionId))
    .filter(point => point.periodEnd > getPeriodEnd(0))
    .map(point => point.value);

describe('one region that falls from High to 0', () => {
  test('is missing for as long as the zeros last', async () => {
    const fixture = await importGermanWeeks(0, 0, 0, 0, 0, 0);
    expect(await readNewValues(fixture)).toEqual([]);
  });

  test('sends neither a drop nor, on its return, a rise', async () => {
    const fixture = await importGermanWeeks(0, 0, 0, 61);
    expect(await fixture.readLevelChanges()).toEqual([]);
  });

  test('does not hold the other regions', async () => {
    const fixture = await importGermanWeeks(0, 0);
    expect(await readNewValues(fixture, 'FR')).toEqual([61, 61]);
  });

  test('is counted once for the operator', async () => {
    const fixture = await importGermanWeeks(0, 0);
    expect(await fixture.readStatus()).toMatchObject({
      state: 'ok',
      droppedRowCount: 1,
    });
  });

  test('is missing again after one reported week', async () => {
    const fixture = await importGermanWeeks(0, 62, 0);
    expect(await readNewValues(fixture)).toEqual([62]);
  });

  test('is missing although a stray outlier remains in the file', async () => {
    const fixture = await importGermanWeeks(6_100, 62, 0);
    expect(await readNewValues(fixture)).toEqual([62]);
  });
});

test('a region that stays at 0 after the others recover is missing', async () => {
  const fixture = await createImportedFixture();
  fixture.publishCsv(replaceGermanValues(buildCsv(0, 62), [0, 0]));
  await fixture.importAt(getReleaseTime(2));
  expect(await readNewValues(fixture, 'FR')).toEqual([62]);
  expect(await readNewValues(fixture)).toEqual([]);
});

test('a season that fades to 0 everywhere is stored', async () => {
  const fixture = await createImportedFixture();
  fixture.publishCsv(buildCsv(30, 12, 4, 1, 0));
  await fixture.importAt(getReleaseTime(5));
  expect(await readNewValues(fixture)).toEqual([30, 12, 4, 1, 0]);
});
