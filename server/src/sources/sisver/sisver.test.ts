import { zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { joinLines, readFixture } from '../../../test/sources/readFixture';
import { MAX_UNPACKED_BYTES } from '../parsing/limits';

const CSV = joinLines([
  'FECHA_ACTUALIZACION,FECHA_SINTOMAS,RESULTADO_PCR,RESULTADO_PCR_COINFECCION,CLASIFICACION_FINAL_COVID,CLASIFICACION_FINAL_FLU,NOTE',
  '2027-01-12,2027-01-03,1,998,7,3,flu',
  '2027-01-12,2027-01-09,3,20,7,3,flu and RSV',
  '2027-01-12,2027-01-05,34,998,3,7,COVID',
  '2027-01-12,2027-01-05,5,998,7,7,negative',
  '2027-01-12,2027-01-05,999,999,6,6,pending',
  '2027-01-12,2027-01-10,1,998,7,3,running week',
]);

const createArchive = (csv = CSV, fileName = 'COVID19MEXICO.csv') =>
  Buffer.from(zipSync({ [fileName]: Buffer.from(csv) }));

const createArchiveDeclaring = unpackedSize => {
  const archive = createArchive();
  const sizeOffset = archive.lastIndexOf('PK\x01\x02') + 24;
  archive.writeUInt32LE(unpackedSize, sizeOffset);
  return archive;
};

it('totals the patients with a result in each finished onset week', async () => {
  const { values } = await readFixture('mx-sisver', createArchive());

  expect(values).toEqual({
    'MX flu 2027-01-09': '50% of 4',
    'MX rsv 2027-01-09': '25% of 4',
    'MX covid 2027-01-09': '25% of 4',
  });
});

it.each([
  [
    'a renamed column',
    createArchive(CSV.replace('FECHA_SINTOMAS', 'INICIO')),
    'Missing column "FECHA_SINTOMAS"',
  ],
  [
    'a cut-off archive',
    createArchive().subarray(0, 150),
    'malformed or cut off',
  ],
  [
    'an archive with no CSV file',
    createArchive(CSV, 'notes.txt'),
    'has 0 CSV files',
  ],
  [
    'a member over the size limit',
    createArchiveDeclaring(MAX_UNPACKED_BYTES + 1),
    `limit of ${MAX_UNPACKED_BYTES} bytes`,
  ],
  [
    'a member larger than it declares',
    createArchiveDeclaring(10),
    'too many bytes',
  ],
])('refuses %s', async (_, archive, expectedMessage) => {
  await expect(readFixture('mx-sisver', archive)).rejects.toThrow(
    expectedMessage,
  );
});
