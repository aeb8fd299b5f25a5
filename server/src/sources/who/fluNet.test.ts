import { expect, it } from 'vitest';
import { joinLines, readFixture } from '../../../test/sources/readFixture';

const HEADER =
  'COUNTRY_CODE,ISO_WEEKSTARTDATE,ORIGIN_SOURCE,SPEC_PROCESSED_NB,INF_ALL,INF_NEGATIVE,RSV_PROCESSED,RSV,LAB_RESULT_COMMENT';

const readValues = async (...rows) =>
  (await readFixture('who-flunet', joinLines([HEADER, ...rows]))).values;

const SENTINEL_ROWS = [
  'THA,2026-12-14,SENTINEL,200,20,,,,',
  'THA,2026-12-21,SENTINEL,200,30,,,,',
];
const SENTINEL_VALUES = {
  'TH flu 2026-12-20': '10% of 200',
  'TH flu 2026-12-27': '15% of 200',
};

it('divides RSV by its own tests where they are stated', async () => {
  expect(
    await readValues(
      'X12,2026-12-28,SENTINEL,2000,500,1500,800,80,"late,\nrevised"',
    ),
  ).toEqual({
    'GB-SCT flu 2027-01-03': '25% of 2000',
    'GB-SCT rsv 2027-01-03': '10% of 800',
  });
});

it('reads a blank flu count as 0 only when every test was negative', async () => {
  expect(
    await readValues(
      'KOR,2026-12-21,SENTINEL,400,,400,,4,',
      'KOR,2026-12-28,SENTINEL,400,,,,,',
    ),
  ).toEqual({
    'KR flu 2026-12-27': '0% of 400',
    'KR rsv 2026-12-27': '1% of 400',
  });
});

it.each([
  [
    'a smaller parallel stream',
    [
      'THA,2026-12-21,NONSENTINEL,40,1,,,,',
      'THA,2026-12-28,NONSENTINEL,40,1,,,,',
    ],
  ],
  [
    'a stream of known positives',
    ['07', '14', '21'].map(day => `THA,2026-12-${day},NONSENTINEL,900,800,,,,`),
  ],
  ['positives without tests', ['THA,2026-12-28,SENTINEL,,50,,,,']],
  ['more positives than tests', ['THA,2026-12-28,SENTINEL,10,50,,,,']],
  [
    'a country that another source serves',
    ['DEU,2026-12-28,SENTINEL,200,50,,,,'],
  ],
])('omits %s', async (_, rows) => {
  expect(await readValues(...rows, ...SENTINEL_ROWS)).toEqual(SENTINEL_VALUES);
});

it('follows a stream whose label changes', async () => {
  expect(
    await readValues(...SENTINEL_ROWS, 'THA,2026-12-28,NOTDEFINED,200,40,,,,'),
  ).toEqual({ ...SENTINEL_VALUES, 'TH flu 2027-01-03': '20% of 200' });
});
