import { expect, it } from 'vitest';
import { createTestContext } from '../../../test/sources/readFixture';
import { MAX_BUFFERED_BYTES } from '../parsing/limits';
import { PAGE_SIZE, readSocrata } from './socrata';

const QUERY = {
  datasetId: 'abcd-1234',
  clauses: { $select: 'count', $where: "county='All'", $order: 'count' },
};

const readCounts = async reply => {
  const { context, requests } = createTestContext(reply);
  const counts = await readSocrata(context, QUERY, {
    columns: ['count'],
    parseRow: row => [row.getNumber('count')],
  });
  return { counts, requests };
};

const getOffset = url => Number(new URL(url).searchParams.get('$offset'));

it('requests later pages unconditionally until one is short', async () => {
  const { counts, requests } = await readCounts(url =>
    JSON.stringify(
      Array(getOffset(url) === 0 ? PAGE_SIZE : 2).fill({ count: '1.0' }),
    ),
  );

  expect(counts).toHaveLength(PAGE_SIZE + 2);
  expect(
    requests.map(({ url, unconditional }) => [getOffset(url), unconditional]),
  ).toEqual([
    [0, false],
    [PAGE_SIZE, true],
  ]);
});

it('reads an absent key as missing', async () => {
  expect((await readCounts('\uFEFF[{"count":"4"},{}]')).counts).toEqual([
    4,
    null,
  ]);
});

it.each([
  ['[{"total":"4"}]', 'Missing column "count"'],
  ['[{"count":"4"},{"cou', 'malformed or cut off'],
  ['{"error":true}', 'expected array'],
  ['[]', 'no data rows'],
])('refuses the reply %s', async (body, expectedMessage) => {
  await expect(readCounts(body)).rejects.toThrow(expectedMessage);
});

it('refuses a page over the size limit', async () => {
  await expect(
    readCounts(Buffer.alloc(MAX_BUFFERED_BYTES + 1, ' ')),
  ).rejects.toThrow(`limit of ${MAX_BUFFERED_BYTES} bytes`);
});
