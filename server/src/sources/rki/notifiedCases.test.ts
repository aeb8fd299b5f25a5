import { expect, it } from 'vitest';
import { joinLines, readFixture } from '../../../test/sources/readFixture';

const HEADER = 'Meldewoche\tRegion_Id\tAltersgruppe\tFallzahl\tInzidenz';
const BREMEN = 4;

const createRow = (regionNumber, caseCount, week = '2027-W01') =>
  `${week}\t${regionNumber}\t00+\t${caseCount}\t0.5`;

const NATIONAL_ROW = createRow(0, 160);
const ROWS_WITHOUT_BREMEN = Array.from({ length: 16 }, (_, index) => index + 1)
  .filter(regionNumber => regionNumber !== BREMEN)
  .map(regionNumber => createRow(regionNumber, 10));

const readValues = async (sourceId, rows) =>
  (await readFixture(sourceId, joinLines([HEADER, ...rows]))).values;

it('reads a state that the flu file omits as 0', async () => {
  const values = await readValues('rki-influenza', [
    NATIONAL_ROW,
    ...ROWS_WITHOUT_BREMEN,
  ]);

  expect(values['DE-HB flu 2027-01-10']).toBe(0);
});

it('reads many omitted states as 0 when the rest hold every case', async () => {
  const values = await readValues('rki-influenza', [
    createRow(0, 3),
    createRow(9, 3),
  ]);

  expect(Object.values(values).filter(value => value === 0)).toHaveLength(15);
});

it.each([
  ['the week has no national row', ROWS_WITHOUT_BREMEN],
  ['the file is cut off between rows', [NATIONAL_ROW, createRow(1, 10)]],
  [
    'its row is malformed',
    [NATIONAL_ROW, createRow(BREMEN, 'ten'), ...ROWS_WITHOUT_BREMEN],
  ],
  [
    'its incidence is NA',
    [
      NATIONAL_ROW,
      createRow(BREMEN, 10).replace('0.5', 'NA'),
      ...ROWS_WITHOUT_BREMEN,
    ],
  ],
])('leaves a state missing when %s', async (_, rows) => {
  expect(await readValues('rki-influenza', rows)).not.toHaveProperty(
    'DE-HB flu 2027-01-10',
  );
});

it('leaves a state that the RSV file omits missing', async () => {
  expect(
    await readValues('rki-rsv', [NATIONAL_ROW, ...ROWS_WITHOUT_BREMEN]),
  ).not.toHaveProperty('DE-HB rsv 2027-01-10');
});
