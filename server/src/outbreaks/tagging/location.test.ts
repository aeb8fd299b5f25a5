import { expect, test } from 'vitest';
import { getRegionNames, REGION_IDS } from '../../regions/regionNames';
import { findLocation } from './location';

const locateText = (title: string, description = '', source = {}) => {
  const { country, area } = findLocation({ title, description }, source);
  return country ?? area;
};

test('every country is found by its English name', () => {
  const codes = REGION_IDS.filter(id => id.length === 2);
  const titles = codes.map(
    code => `Measles - ${getRegionNames(code)?.name.en}`,
  );
  expect(titles.map(title => locateText(title))).toEqual(codes);
});

test.each([
  ['Sudan virus disease in Uganda', 'UG'],
  ['Crimean-Congo haemorrhagic fever - Iraq', 'IQ'],
  ['Guinea worm disease – Chad', 'TD'],
  ['Ebola, Democratic Republic of the Congo', 'CD'],
  ['Mpox - Republic of the Congo', 'CG'],
  ['Marburg virus disease- Ethiopia', 'ET'],
  ['Pneumonia - the Russian Federation', 'RU'],
  ["DENGUE IN COTE D'IVOIRE", 'CI'],
  ['Measles in Northern Ireland', 'GB'],
  ['Measles in New Mexico', 'US'],
  ['Avian flu hits Minnesota turkey farms', 'US'],
  ['What Japan’s flu season tells us', 'JP'],
  ['U.S. flu activity climbs', 'US'],
  ['Measles in Georgia', 'GE'],
  ['Diphtheria - African Region (AFRO)', 'africa'],
  ['Yellow fever - Global', 'world'],
  ['Rift Valley fever- Mauritania and Senegal', undefined],
  ['Ebola, Democratic Republic of the Congo & Uganda', undefined],
  ['Hantavirus, Multi-country', undefined],
])('the title "%s" gives %s, whatever the description', (title, expected) => {
  expect(locateText(title, 'One case was reported in France.')).toBe(expected);
});

test.each([
  ['Kenya reported a case with travel to Uganda and Rwanda.', 'KE'],
  ['Cases rose in Mayotte, France.', 'YT'],
  ['Cases rose in Texas and Ohio.', 'US'],
  ['Austria and the Netherlands reported cases.', undefined],
  ['In Europe, Austria, Denmark, Sweden and others saw cases.', 'europe'],
  ['More cases were reported.', undefined],
])('the description "%s" gives %s', (description, expected) => {
  expect(locateText('Outbreak update', description)).toBe(expected);
});

test('Georgia is the state to a US publisher', () => {
  expect(locateText('Measles in Georgia', '', { homeCountry: 'US' })).toBe(
    'US',
  );
});

test("a source's default location outranks the description", () => {
  const source = { defaultLocation: { area: 'europe' } };
  expect(locateText('Weekly report', 'A case in Germany', source)).toBe(
    'europe',
  );
});
