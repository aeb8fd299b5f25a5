import { describe, expect, it } from 'vitest';
import { readFixture } from '../../../test/sources/readFixture';

const createRow = (date, fields = {}) => ({
  weekendingdate: `${date}T00:00:00.000`,
  jurisdiction: 'USA',
  totalconfflunewadm: '300.0',
  totalconfrsvnewadm: '200.0',
  totalconfc19newadm: '100.0',
  ...fields,
});

const readValues = async rows =>
  (await readFixture('cdc-nhsn', JSON.stringify(rows))).values;

it('reads states and skips HHS regions', async () => {
  expect(
    await readValues([
      createRow('2027-01-02', { jurisdiction: 'TX' }),
      createRow('2027-01-02', { jurisdiction: 'Region 6' }),
    ]),
  ).toEqual({
    'US-TX flu 2027-01-02': 300,
    'US-TX rsv 2027-01-02': 200,
    'US-TX covid 2027-01-02': 100,
  });
});

it('omits the weeks in which reporting was voluntary', async () => {
  expect(
    await readValues([createRow('2024-01-06'), createRow('2024-11-02')]),
  ).toEqual({ 'US flu 2024-01-06': 300, 'US covid 2024-01-06': 100 });
});

it.each([
  ['0.04', '0.95'],
  ['4.0', '95.0'],
])(
  'omits a count that a share of %s of hospitals reported',
  async (lowShare, highShare) => {
    const values = await readValues([
      createRow('2027-01-02', {
        totalconfrsvnewadmperchosprep: lowShare,
        totalconfflunewadmperchosprep: highShare,
      }),
    ]);

    expect(values).toEqual({
      'US flu 2027-01-02': 300,
      'US covid 2027-01-02': 100,
    });
  },
);

describe('the preliminary dataset', () => {
  const preliminaryRows = ['2026-12-12', '2026-12-19'].map(date =>
    createRow(date, { totalconfflunewadm: '250' }),
  );
  const readOn = today =>
    readFixture(
      'cdc-nhsn',
      url =>
        JSON.stringify(
          url.includes('mpgq-jmmr')
            ? preliminaryRows
            : [createRow('2026-12-12')],
        ),
      {
        today,
        storedPeriodEnds: new Set(['2026-12-12']),
      },
    );

  it('is not requested until a release is overdue', async () => {
    const { requests } = await readOn('2026-12-25');

    expect(requests).toEqual([
      { url: expect.stringContaining('ua7e-t2fy'), unconditional: false },
    ]);
  });

  it('supplies only the overdue week', async () => {
    const { values } = await readOn('2026-12-26');

    expect(values).toMatchObject({
      'US flu 2026-12-12': 300,
      'US flu 2026-12-19': 250,
    });
  });
});
