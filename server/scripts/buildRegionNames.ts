// Usage: npm run generate:region-names -- CLDR_COMMON_DIRECTORY
// Country names come from the CLDR copy inside Node. That copy has no
// subdivisions, so those are read from the XML files of a CLDR release.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { getCountryCode, LANGUAGES, type Language } from '@tidemark/core';
import { XMLParser } from 'fast-xml-parser';
import { Converter } from 'opencc-js';
import type { RegionNames } from '../src/regions/regionNames';
import { SUBREGION_IDS, US_TERRITORIES } from '../src/regions/subregions';
import { LOCAL_LANGUAGES, NAME_OVERRIDES } from './regionNameOverrides';

const OUTPUT_URL = new URL('../src/regions/regionNames.json', import.meta.url);
const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
// CLDR regions that ISO 3166-1 does not assign. XK (Kosovo) is kept.
const NON_COUNTRY_CODES = 'AC CP CQ DG EA EU EZ IC QO TA UN XA XB ZZ'.split(
  ' ',
);

const cldrDirectory = process.argv[2];
if (!cldrDirectory) {
  throw new Error('Pass the path of the "common" directory of a CLDR release');
}

const convertToTraditional = Converter({ from: 'cn', to: 'tw' });

const getCountryName = (countryCode: string, locale: string) =>
  new Intl.DisplayNames([locale, 'en'], {
    type: 'region',
    style: ['HK', 'MO'].includes(countryCode) ? 'short' : 'long',
    fallback: 'none',
  }).of(countryCode);

const readSubdivisionNames = (language: Language): Map<string, string> => {
  const fileName = `${language === 'zh-Hant' ? 'zh' : language}.xml`;
  const { ldml } = new XMLParser({ ignoreAttributes: false }).parse(
    readFileSync(join(cldrDirectory, 'subdivisions', fileName)),
  );
  const elements: { '@_type': string; '#text': string }[] =
    ldml.localeDisplayNames.subdivisions.subdivision;
  return new Map(
    elements.map(element => [element['@_type'], element['#text']]),
  );
};

const subdivisionNames = new Map<string, Map<string, string>>(
  LANGUAGES.map(language => [language, readSubdivisionNames(language)]),
);

const getSubregionName = (regionId: string, language: string) => {
  const cldrId = regionId.replace('-', '').toLowerCase();
  if (US_TERRITORIES.includes(regionId)) {
    return getCountryName(regionId.slice(3), language);
  }
  // CLDR's translations add "prefecture" to some names and not to others.
  if (regionId.startsWith('JP-') && !['ja', 'zh-Hant'].includes(language)) {
    return subdivisionNames
      .get('en')
      ?.get(cldrId)
      ?.normalize('NFD')
      .replace(/\p{M}/gu, '');
  }
  // A superscript digit marks a name that another CLDR entry also has.
  const name = subdivisionNames
    .get(language)
    ?.get(cldrId)
    ?.replace(/[¹²³]/, '');
  return name && language === 'zh-Hant' ? convertToTraditional(name) : name;
};

const getName = (regionId: string, language: string): string | undefined =>
  NAME_OVERRIDES[regionId]?.[language] ??
  (regionId.includes('-')
    ? getSubregionName(regionId, language)
    : getCountryName(regionId, language));

const getLocalLanguage = (regionId: string): string => {
  const { language, script } = new Intl.Locale(
    `und-${getCountryCode(regionId)}`,
  ).maximize();
  return (
    LOCAL_LANGUAGES[regionId] ?? (script === 'Hant' ? 'zh-Hant' : language)
  );
};

const buildNames = (regionId: string): RegionNames => {
  const en = getName(regionId, 'en');
  if (!en) {
    throw new Error(`CLDR has no English name for ${regionId}`);
  }
  const translations = LANGUAGES.map(language => [
    language,
    getName(regionId, language) ?? en,
  ]).filter(([, name]) => name !== en);
  return {
    name: { en, ...Object.fromEntries(translations) },
    localName: getName(regionId, getLocalLanguage(regionId)) ?? en,
  };
};

const isCountryCode = (code: string): boolean =>
  !NON_COUNTRY_CODES.includes(code) &&
  // A retired code, such as DD, is canonicalised to its successor.
  new Intl.Locale(`und-${code}`).region === code &&
  getCountryName(code, 'en') !== undefined;

const countryCodes = LETTERS.flatMap(first =>
  LETTERS.map(second => first + second),
).filter(isCountryCode);

const lines = [...countryCodes, ...SUBREGION_IDS]
  .sort()
  .map(regionId => `"${regionId}":${JSON.stringify(buildNames(regionId))}`);
writeFileSync(OUTPUT_URL, `{\n${lines.join(',\n')}\n}\n`);
console.log(
  `Wrote ${countryCodes.length} countries and ${SUBREGION_IDS.length} subregions`,
);
