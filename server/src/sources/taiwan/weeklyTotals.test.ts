import { expect, it } from 'vitest';
import { joinLines, readFixture } from '../../../test/sources/readFixture';

const readAfterWeek31 = (rows: string[]) =>
  readFixture(
    'taiwan-cdc-emergency-flu',
    joinLines([
      '年,週,年齡別,縣市,類流感急診就診人次',
      '2026,31,0~6,台中市,50',
      '2026,31,0~6,台北市,40',
      '2026,31,0~6,連江縣,9',
      ...rows,
    ]),
  );

it('drops a newest week that is cut between two rows', async () => {
  const { values, droppedRows } = await readAfterWeek31([
    '2026,32,0~6,台中市,55',
  ]);

  expect(values).toEqual({ 'TW flu 2026-08-08': 99 });
  expect(droppedRows).toEqual([expect.stringContaining('2026-08-15')]);
});

it('reads the absent row of a small county as no visits', async () => {
  const { values } = await readAfterWeek31([
    '2026,32,0~6,台中市,55',
    '2026,32,0~6,台北市,45',
  ]);

  expect(values['TW flu 2026-08-15']).toBe(100);
});
