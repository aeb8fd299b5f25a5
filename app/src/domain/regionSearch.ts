import type { Language, Region } from '@tidemark/core';
import { getLocalizedName } from './language';

export interface RegionOption {
  region: Region;
  displayName: string;
  /** Absent for a country, and for England, whose country is not served. */
  countryName: string | undefined;
  hasSubregions: boolean;
  searchTerms: string[];
}

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
};
const DIGRAPHS: Record<string, string> = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  ø: 'oe',
  å: 'aa',
};

const replaceLetters = (
  text: string,
  replacements: Record<string, string>,
): string =>
  text
    .toLowerCase()
    .replace(/[^ -~]/g, letter => replacements[letter] ?? letter);

const normalizeText = (text: string): string =>
  replaceLetters(text, BASE_LETTERS)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\s'’.,-]/g, '');

/** One option per region, sorted by its name in `language`. */
export const buildRegionOptions = (
  regions: Region[],
  language: Language,
): RegionOption[] => {
  const namesById = new Map(
    regions.map(({ id, name }) => [id, getLocalizedName(name, language)]),
  );
  const parentIds = new Set(
    regions
      .filter(({ id, country }) => id !== country)
      .map(({ country }) => country),
  );
  const collator = new Intl.Collator(language);
  return regions
    .map(region => {
      const displayName = getLocalizedName(region.name, language);
      const names = [displayName, region.name.en, region.localName];
      const spellings = new Set(
        names.flatMap(name => [
          name.toLowerCase(),
          replaceLetters(name, DIGRAPHS),
        ]),
      );
      return {
        region,
        displayName,
        countryName:
          region.id === region.country
            ? undefined
            : namesById.get(region.country),
        hasSubregions: parentIds.has(region.id),
        searchTerms: [...spellings].map(normalizeText),
      };
    })
    .sort((first, second) =>
      collator.compare(first.displayName, second.displayName),
    );
};

/** Names that start with `query` come before names that only contain it. */
export const searchRegions = (
  options: RegionOption[],
  query: string,
): RegionOption[] => {
  const text = normalizeText(query);
  const isPrefixMatch = (option: RegionOption) =>
    option.searchTerms.some(term => term.startsWith(text));
  const matches = options.filter(option =>
    option.searchTerms.some(term => term.includes(text)),
  );
  return [
    ...matches.filter(isPrefixMatch),
    ...matches.filter(option => !isPrefixMatch(option)),
  ];
};

export const listCountries = (options: RegionOption[]): RegionOption[] =>
  options.filter(option => option.countryName === undefined);

/** The whole country, then its subregions. */
export const listCountryRegions = (
  options: RegionOption[],
  country: string,
): RegionOption[] => [
  ...options.filter(({ region }) => region.id === country),
  ...options.filter(
    ({ region }) => region.country === country && region.id !== country,
  ),
];
