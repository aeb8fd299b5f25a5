import {
  buildRegionOptions,
  listCountries,
  listCountryRegions,
  searchRegions,
} from './regionSearch';

const REGIONS = [
  ['AT', 'Austria', 'Österreich', 'Österreich'],
  ['DE', 'Germany', 'Deutschland', 'Deutschland'],
  ['DE-BY', 'Bavaria', 'Bayern', 'Bayern'],
  ['DE-TH', 'Thuringia', 'Thüringen', 'Thüringen'],
  ['FR', 'France', 'Frankreich', 'France'],
  ['FR-IDF', 'Île-de-France', 'Île-de-France', 'Île-de-France'],
  ['GB-ENG', 'England', 'England', 'England'],
  ['JP', 'Japan', 'Japan', '日本'],
].map(([id, en, de, localName]) => ({
  id,
  country: id.slice(0, 2),
  name: { en, de },
  localName,
}));

const listNames = options => options.map(option => option.displayName);

describe('searchRegions', () => {
  it.each([
    ['oster', 'de', ['Österreich']],
    ['oester', 'de', ['Österreich']],
    ['THURINGEN ', 'de', ['Thüringen']],
    ['thueringen', 'de', ['Thüringen']],
    ['Frank', 'de', ['Frankreich']],
    ['bavaria', 'de', ['Bayern']],
    ['Österr', 'en', ['Austria']],
    ['日本', 'en', ['Japan']],
    ['ile de', 'en', ['Île-de-France']],
    ['france', 'en', ['France', 'Île-de-France']],
    ['(.*', 'en', []],
  ])('finds "%s" in %s', (query, language, expectedNames) => {
    expect(
      listNames(searchRegions(buildRegionOptions(REGIONS, language), query)),
    ).toEqual(expectedNames);
  });
});

describe('browsing regions', () => {
  const options = buildRegionOptions(REGIONS, 'de');

  it("lists countries and England in the language's order", () => {
    expect(listNames(listCountries(options))).toEqual([
      'Deutschland',
      'England',
      'Frankreich',
      'Japan',
      'Österreich',
    ]);
  });

  it('lists the whole country before its subregions', () => {
    expect(listNames(listCountryRegions(options, 'DE'))).toEqual([
      'Deutschland',
      'Bayern',
      'Thüringen',
    ]);
  });
});
