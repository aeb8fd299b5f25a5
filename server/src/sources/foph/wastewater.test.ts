import { expect, it } from 'vitest';
import { joinLines, readFixture } from '../../../test/sources/readFixture';

const HEADER =
  'valueCategory,temporal,temporal_type,georegion1,georegion2,pop,value';
const CANTONS = ['BE', 'BS', 'GE', 'GR', 'LU'];

const createRows = (
  target,
  value,
  { date = '2026-12-28', cantons = CANTONS, population = 1000 } = {},
) =>
  cantons.map(
    canton =>
      `${target},${date},date,${canton},plant-${canton},${population},${value}`,
  );

const COVID_ROWS = createRows('sars-cov-2', 10e9);

const readValues = async (...rowLists) =>
  (
    await readFixture(
      'foph-idd-wastewater',
      joinLines([HEADER, ...rowLists.flat()]),
    )
  ).values;

it("weights each plant's weekly mean by its population", async () => {
  const zurich = { cantons: ['ZH'], population: 5000 };

  const values = await readValues(
    COVID_ROWS,
    createRows('sars-cov-2', 20e9, zurich),
    createRows('sars-cov-2', 40e9, { ...zurich, date: '2027-01-03' }),
  );

  expect(values).toEqual({ 'CH covid 2027-01-03': 20 });
});

it('adds influenza A and B', async () => {
  expect(
    await readValues(
      createRows('influenza_a', 3e9),
      createRows('influenza_b', 1e9),
    ),
  ).toEqual({ 'CH flu 2027-01-03': 4 });
});

it.each([
  ['Liechtenstein', createRows('sars-cov-2', 90e9, { cantons: ['FL'] })],
  [
    'days with no sample yet',
    createRows('sars-cov-2', 'NA', { date: '2027-01-04' }),
  ],
  [
    'a week with few plants',
    createRows('sars-cov-2', 1e9, { date: '2027-01-04', cantons: ['BE'] }),
  ],
])('omits %s', async (_, rows) => {
  expect(await readValues(COVID_ROWS, rows)).toEqual({
    'CH covid 2027-01-03': 10,
  });
});
