import { Readable } from 'node:stream';
import { expect, it } from 'vitest';
import { createTestContext } from '../../../test/sources/readFixture';
import { MAX_VALUE_COUNT } from './limits';
import { readTable } from './table';

const readCounts = async (body, format = {}) => {
  const { context, droppedRows } = createTestContext(body);
  const counts = await readTable(context, 'https://publisher.example/a.csv', {
    columns: ['count'],
    parseRow: row => [row.getNumber('count')],
    ...format,
  });
  return { counts, droppedRows };
};

const createEndlessBody = (start, repeated) =>
  Readable.from(
    (function* generateChunks() {
      yield start;
      while (true) {
        yield repeated;
      }
    })(),
  );

it.each(['', 'NA', 'N/A'])('reads "%s" as missing, not zero', async cell => {
  expect(await readCounts(`count,note\n${cell},a\n`)).toEqual({
    counts: [null],
    droppedRows: [],
  });
});

it.each(['-3', '12abc', '0x10', 'Infinity', '1e999', '"1,234"', '5%'])(
  'drops and reports a row whose number is %s',
  async cell => {
    const { counts, droppedRows } = await readCounts(
      `count,note\n1,a\n${cell},b\n3,c\n`,
    );

    expect(counts).toEqual([1, 3]);
    expect(droppedRows).toEqual([
      expect.stringContaining('Row 3: column "count" holds'),
    ]);
  },
);

it('drops and reports a row with the wrong number of cells', async () => {
  expect(
    await readCounts('count,note\n1,a\nProvisional data\n2,5,b\n3,c\n'),
  ).toEqual({
    counts: [1, 3],
    droppedRows: ['Row 3: 1 cells, expected 2', 'Row 4: 3 cells, expected 2'],
  });
});

it.each([
  ['a short row', 'count,note\n1,a\n2'],
  ['a needed cell', 'note,count\na,1\nb,2'],
  ['a quoted cell', 'count,note\n1,a\n2,"b'],
])('refuses a file that ends in %s as cut off', async (_, body) => {
  await expect(readCounts(body)).rejects.toThrow('cut off');
});

it('accepts a file that ends in an unused cell with no line break', async () => {
  expect((await readCounts('count,note\n1,a\n2,b')).counts).toEqual([1, 2]);
});

it('refuses a needed column that occurs twice', async () => {
  await expect(readCounts('count,Count\n1,2\n')).rejects.toThrow(
    'Duplicate column "count"',
  );
});

it('names the filter that no row matches', async () => {
  await expect(
    readCounts('count,age\n1,all\n', { where: { age: 'total' } }),
  ).rejects.toThrow('no data rows that match {"age":"total"}');
});

it('rejects with the error of a body that fails', async () => {
  const error = new Error('Connection reset');
  const body = new Readable({ read: () => body.destroy(error) });
  body.push('count,note\n1,a\n');

  await expect(readCounts(body)).rejects.toBe(error);
});

it('closes the body after refusing its header', async () => {
  const body = createEndlessBody('total,note\n', '1,a\n');

  await expect(readCounts(body)).rejects.toThrow('Missing column "count"');
  expect(body.destroyed).toBe(true);
});

it.each(['x', ','])('refuses an endless record of "%s"', async character => {
  await expect(
    readCounts(createEndlessBody('count,note\n', character.repeat(10_000))),
  ).rejects.toThrow(/record/i);
});

it('refuses an endless file', async () => {
  const parseRow = () => Array(1000).fill(1);

  await expect(
    readCounts(createEndlessBody('count,note\n', '1,a\n'), { parseRow }),
  ).rejects.toThrow(`limit of ${MAX_VALUE_COUNT} values`);
});
