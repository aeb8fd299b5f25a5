import { expect, it } from 'vitest';
import { getRegionNames, REGION_IDS } from './regionNames';
import { SUBREGION_IDS } from './subregions';

it('names the 249 ISO countries, Kosovo and every subregion served', () => {
  expect(REGION_IDS).toEqual(expect.arrayContaining(SUBREGION_IDS));
  expect(REGION_IDS).toHaveLength(250 + SUBREGION_IDS.length);
});

it.each([
  ['AT', 'Austria', 'Österreich'],
  ['DE-TH', 'Thuringia', 'Thüringen'],
  ['CA-QC', 'Quebec', 'Québec'],
  ['JP-13', 'Tokyo', '東京都'],
  ['TW', 'Taiwan', '台灣'],
])('names %s %s, locally %s', (regionId, en, localName) => {
  expect(getRegionNames(regionId)).toMatchObject({ name: { en }, localName });
});

it.each(['ja', 'zh-Hant'])('has every name in %s', language => {
  expect(REGION_IDS.filter(id => !getRegionNames(id).name[language])).toEqual(
    [],
  );
});

it.each(['ZZ', 'constructor'])('has no names for %s', regionId => {
  expect(getRegionNames(regionId)).toBeUndefined();
});
