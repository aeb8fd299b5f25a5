import { expect, it } from 'vitest';
import { readFixture } from '../../../test/sources/readFixture';
import { MAX_PAGE_COUNT } from '../parsing/limits';

const NEXT_URL = 'https://other.example/metrics?page=2';

const createRow = (date, value, age = 'all') => ({
  date,
  metric_value: value,
  age,
  sex: 'all',
  stratum: 'default',
});
const createPage = (results, next = null) => JSON.stringify({ next, results });

const replyWithTwoPages = url =>
  url.endsWith('page=2')
    ? createPage([
        createRow('2026-12-28', 21.5),
        createRow('2026-12-28', 40, '05-14'),
      ])
    : createPage([createRow('2026-12-21', 18)], NEXT_URL);

it('reads the all-ages weeks of every page', async () => {
  const { values } = await readFixture(
    'ukhsa-dashboard-flu',
    replyWithTwoPages,
  );

  expect(values).toEqual({
    'GB-ENG flu 2026-12-27': 18,
    'GB-ENG flu 2027-01-03': 21.5,
  });
});

it("stays on the publisher's host whatever the next link says", async () => {
  const { requests } = await readFixture(
    'ukhsa-dashboard-rsv',
    replyWithTwoPages,
  );

  expect(new URL(requests[1].url).host).toBe('api.ukhsa-dashboard.data.gov.uk');
});

it('takes Sundays from the daily COVID series', async () => {
  const { values } = await readFixture(
    'ukhsa-dashboard-covid',
    createPage([createRow('2027-01-02', 3), createRow('2027-01-03', 4)]),
  );

  expect(values).toEqual({ 'GB-ENG covid 2027-01-03': 4 });
});

it('refuses endless pages', async () => {
  await expect(
    readFixture(
      'ukhsa-dashboard-flu',
      createPage([createRow('2026-12-21', 18)], NEXT_URL),
    ),
  ).rejects.toThrow(`limit of ${MAX_PAGE_COUNT} pages`);
});
