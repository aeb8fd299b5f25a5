import { expect, it } from 'vitest';
import { readFixture } from '../../../test/sources/readFixture';
import { getRegionNames } from '../../regions/regionNames';
import { US_STATES } from '../../regions/subregions';

const createRow = (state, wval, siteCount = 10) => ({
  state_territory: state,
  week_end: '2027-01-02',
  pathogen_target: 'Influenza A virus',
  wval: String(wval),
  n_sites: String(siteCount),
});

const readRows = rows => readFixture('cdc-nwss', JSON.stringify(rows));

it('asks CDC to leave out WastewaterSCAN sites', async () => {
  const { requests } = await readRows([createRow('Ohio', 6.5)]);

  expect(new URL(requests[0].url).searchParams.get('$where')).toBe(
    "source not like '%WastewaterSCAN%'",
  );
});

it('omits a state with too few sites, and the nation with too few states', async () => {
  const { values } = await readRows([
    createRow('Ohio', 6.5),
    createRow('Utah', 1e21, 2),
  ]);

  expect(values).toEqual({ 'US-OH flu 2027-01-02': 6.5 });
});

it('takes the median of the states for the nation', async () => {
  const rows = US_STATES.slice(-26).map((regionId, index) =>
    createRow(getRegionNames(regionId).name.en, index ** 2),
  );

  const { values } = await readRows(rows);

  expect(values['US flu 2027-01-02']).toBe((12 ** 2 + 13 ** 2) / 2);
});
