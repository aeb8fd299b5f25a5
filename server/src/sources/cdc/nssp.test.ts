import { expect, it } from 'vitest';
import { readFixture } from '../../../test/sources/readFixture';

const createRow = (geography, [flu, rsv, covid], fields = {}) => ({
  week_end: '2027-01-02T00:00:00.000',
  geography,
  county: 'All',
  percent_visits_influenza: flu,
  percent_visits_rsv: rsv,
  percent_visits_covid: covid,
  ...fields,
});

it.each([
  ['a county', createRow('Iowa', ['5', '1', '1'], { county: 'Polk' })],
  ['three zeros', createRow('Iowa', ['0', '0.0', '0'])],
  [
    'a share marked unavailable',
    createRow('Iowa', ['0.1'], { ed_trends_influenza: 'Data Unavailable' }),
  ],
])('keeps a true zero and omits %s', async (_, omittedRow) => {
  const rows = [
    createRow('District of Columbia', ['4.5', '0.0', '0.25']),
    omittedRow,
  ];

  const { values } = await readFixture('cdc-nssp', JSON.stringify(rows));

  expect(values).toEqual({
    'US-DC flu 2027-01-02': 4.5,
    'US-DC rsv 2027-01-02': 0,
    'US-DC covid 2027-01-02': 0.25,
  });
});
