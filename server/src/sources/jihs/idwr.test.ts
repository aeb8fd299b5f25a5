import { addWeeks } from '@tidemark/core';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import {
  createTestContext,
  joinLines,
  readFixture,
} from '../../../test/sources/readFixture';
import { getRegionNames } from '../../regions/regionNames';
import { JAPANESE_PREFECTURES } from '../../regions/subregions';
import { NotFoundError, NotModifiedError } from '../errors';
import { createJihsIdwr } from './idwr';

const createTable = (weekLabel = '2026年53週') =>
  joinLines([
    '報告数・定点当り報告数,,,,,,',
    `${weekLabel},2027年01月06日作成,,,,,`,
    ',インフルエンザ,,ＲＳウイルス感染症,,COVID-19,',
    ',報告,定当,報告,定当,報告,定当',
    '総数,40000,10.5,1000,0.4,8000,2.1',
    ...JAPANESE_PREFECTURES.map(
      regionId => `${getRegionNames(regionId).localName},800,8.25,-,-,150,1.5`,
    ),
  ]);

const encodeTable = table => iconv.encode(table, 'shift_jis');

const listStoredWeeks = newest =>
  new Set(Array.from({ length: 20 }, (_, index) => addWeeks(newest, -index)));

const readAfterWeek52 = (reply, today = '2027-01-12') =>
  readFixture('jihs-idwr', reply, {
    today,
    storedPeriodEnds: listStoredWeeks('2026-12-27'),
  });

describe('the weekly table', () => {
  const readTable = table => readAfterWeek52(encodeTable(table));

  it('gives cases per clinic for Japan and each prefecture, with "-" as 0', async () => {
    const { values } = await readTable(createTable());

    expect(Object.keys(values)).toHaveLength(48 * 3);
    expect(values).toMatchObject({
      'JP flu 2027-01-03': 10.5,
      'JP-13 rsv 2027-01-03': 0,
      'JP-47 covid 2027-01-03': 1.5,
    });
  });

  it('leaves a prefecture that reported no disease at all missing', async () => {
    const { values } = await readTable(
      createTable().replace(/石川県.*/, '石川県,-,-,-,-,-,-'),
    );

    expect(values).not.toHaveProperty('JP-17 flu 2027-01-03');
  });

  it('drops and reports a prefecture with a malformed rate', async () => {
    const { observations, droppedRows } = await readTable(
      createTable().replace('8.25', '8.2.5'),
    );

    expect(observations).toHaveLength(47 * 3);
    expect(droppedRows).toEqual([expect.stringContaining('JP-01 2027-01-03')]);
  });

  it.each([
    [
      'a renamed disease',
      createTable().replace('COVID-19', '新型コロナ'),
      'Missing column "COVID-19 定当"',
    ],
    [
      'swapped count and rate',
      createTable().replace('報告,定当', '定当,報告'),
      'Missing column "インフルエンザ 定当"',
    ],
    ['another week', createTable('2026年52週'), 'expected 2026年53週'],
    ['a cut between rows', createTable().replace(/沖縄県.*\n/, ''), 'cut off'],
    ['a cut in the last rate', createTable().slice(0, -3), 'cut off'],
  ])('is refused for %s', async (_, table, expectedMessage) => {
    await expect(readTable(table)).rejects.toThrow(expectedMessage);
  });
});

describe('fetching', () => {
  it('requests only the weeks that are not stored', async () => {
    const { requests } = await readAfterWeek52(encodeTable(createTable()));

    expect(requests.map(({ url }) => url)).toEqual([
      'https://id-info.jihs.go.jp/surveillance/idwr/provisional/2026/53/2026-53-teiten.csv',
    ]);
  });

  it('tries the directory without zero padding after a 404', async () => {
    const { values } = await readAfterWeek52(
      url =>
        url.endsWith('/2027/1/2027-01-teiten.csv')
          ? encodeTable(createTable('2027年01週'))
          : undefined,
      '2027-01-19',
    );

    expect(values['JP flu 2027-01-10']).toBe(10.5);
  });

  it('stops a first import where the old files are gone', async () => {
    const { requests } = await readFixture('jihs-idwr', url =>
      url.includes('2026-53') ? encodeTable(createTable()) : undefined,
    );

    expect(requests).toHaveLength(5);
  });

  it('reports "not modified" while the next file is late', async () => {
    await expect(readAfterWeek52(undefined)).rejects.toThrow(NotModifiedError);
  });

  it('fails once no file has appeared for five weeks', async () => {
    await expect(readAfterWeek52(undefined, '2027-02-02')).rejects.toThrow(
      NotFoundError,
    );
  });

  it('uses the configured base URL', async () => {
    const { context, requests } = createTestContext(
      encodeTable(createTable()),
      { storedPeriodEnds: listStoredWeeks('2026-12-27') },
    );

    await createJihsIdwr('https://jihs.example/rapid/').read(context);

    expect(requests[0].url).toBe(
      'https://jihs.example/rapid/2026/53/2026-53-teiten.csv',
    );
  });
});
