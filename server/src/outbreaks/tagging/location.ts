import { WORLD_AREAS, type WorldArea } from '@tidemark/core';
import type { NewsItem, NewsSource, ReportLocation } from '../news.types';
import {
  AREA_TERMS,
  COUNTRIES_BY_NAME,
  MISLEADING_TERMS,
  US_STATE_NAMES,
} from './gazetteer';
import { createTermPattern, normalizeText } from './termPattern';

const MISLEADING_PHRASE = createTermPattern(MISLEADING_TERMS, 'gi');

// Longest first, so that "Guinea Bissau" is not read as "Guinea".
const PLACE_NAME = createTermPattern(
  [...COUNTRIES_BY_NAME.keys(), ...US_STATE_NAMES]
    .sort((first, second) => second.length - first.length)
    .map(name => name.replace(/[.()]/g, '\\$&')),
  'gi',
);

/** Ordinary words that equal a place name in all but letter case. */
const COMMON_WORDS = new Set(['us', 'Us', 'turkey', 'reunion', 'jersey']);

const SEVERAL_COUNTRIES = createTermPattern([
  'multi ?(country|locations?)',
  '(several|multiple) countries',
]);

const LIST_SEPARATOR = /^(,|,? and) (the )?$/i;

const AREA_PATTERNS = WORLD_AREAS.map(area => ({
  area,
  pattern: createTermPattern(AREA_TERMS[area]),
}));

const removeMisleadingPhrases = (text: string): string =>
  normalizeText(text).replace(MISLEADING_PHRASE, ' ');

const findArea = (text: string): WorldArea | undefined =>
  AREA_PATTERNS.find(({ pattern }) => pattern.test(text))?.area;

/** The distinct countries in `text`, in order of first mention. */
const findCountries = (text: string, homeCountry?: string): string[] => {
  const countries = (text.match(PLACE_NAME) ?? [])
    .filter(name => !COMMON_WORDS.has(name))
    .map(name => name.toLowerCase())
    // To a US publisher, Georgia is the state.
    .map(name =>
      homeCountry === 'US' && US_STATE_NAMES.has(name)
        ? 'US'
        : COUNTRIES_BY_NAME.get(name) ?? 'US',
    );
  return [...new Set(countries)];
};

/** True for "A and B" and "A, B, C", and false for "Mayotte, France". */
const isFirstPlaceInList = (text: string): boolean => {
  const [, firstGap = '', secondGap = ''] = text.split(PLACE_NAME).slice(0, -1);
  return (
    LIST_SEPARATOR.test(firstGap) &&
    (/and/i.test(firstGap) || LIST_SEPARATOR.test(secondGap))
  );
};

/**
 * The title decides where it names a location. Otherwise the source's default
 * applies, or else the first country of the description: later ones tend to be
 * travel history and earlier outbreaks.
 */
export const findLocation = (
  item: Pick<NewsItem, 'title' | 'description'>,
  source: Pick<NewsSource, 'defaultLocation' | 'homeCountry'>,
): ReportLocation => {
  const title = removeMisleadingPhrases(item.title);
  const titleArea = findArea(title);
  if (SEVERAL_COUNTRIES.test(title)) {
    return { area: titleArea ?? source.defaultLocation?.area };
  }
  const titleCountries = findCountries(title, source.homeCountry);
  if (titleCountries.length === 1) {
    return { country: titleCountries[0] };
  }
  if (titleCountries.length > 1 || titleArea) {
    return { area: titleArea };
  }
  if (source.defaultLocation) {
    return source.defaultLocation;
  }
  const description = removeMisleadingPhrases(item.description);
  const [country, otherCountry] = findCountries(
    description,
    source.homeCountry,
  );
  return !country || (otherCountry && isFirstPlaceInList(description))
    ? { area: findArea(description) }
    : { country };
};
