import type { WorldArea } from '@tidemark/core';
import { getRegionNames, REGION_IDS } from '../../regions/regionNames';
import { normalizeText } from './termPattern';

/** Formal, former and partial names that differ from the region names. */
const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ['UAE'],
  CD: [
    'Democratic Republic of the Congo',
    'Democratic Republic of Congo',
    'DR Congo',
    'DRC',
  ],
  CG: ['Republic of the Congo', 'Congo'],
  CI: ['Ivory Coast'],
  CV: ['Cabo Verde'],
  CZ: ['Czech Republic'],
  GB: [
    'United Kingdom of Great Britain and Northern Ireland',
    'UK',
    'Britain',
    'England',
    'Scotland',
    'Wales',
    'Northern Ireland',
  ],
  HK: ['Hong Kong SAR, China', 'Hong Kong, China'],
  KG: ['Kyrgyz Republic'],
  KP: ["Democratic People's Republic of Korea"],
  KR: ['Republic of Korea', 'Korea'],
  LA: ["Lao People's Democratic Republic", 'Lao PDR'],
  MM: ['Myanmar'],
  MO: ['Macau'],
  PS: ['occupied Palestinian territory', 'Palestine', 'Gaza', 'West Bank'],
  RU: ['Russian Federation'],
  SK: ['Slovak Republic'],
  SY: ['Syrian Arab Republic'],
  TR: ['Turkey'],
  US: ['USA', 'US', 'U.S.'],
  VC: ['Saint Vincent and the Grenadines'],
  VN: ['Viet Nam'],
};

/** Phrases that contain a place name and do not refer to that place. */
export const MISLEADING_TERMS = [
  'Sudan (ebola ?)?(virus|strain|species)',
  'Ebola Sudan',
  'Crimean Congo',
  'Congo Basin',
  'guinea (worm|pigs?|fowl)',
  'turkey (farms?|flocks?|meat|products?)',
  '(commercial|ground|deli|raw) turkey',
  'Canada (goose|geese)',
  'Salmonella (Panama|Uganda|Kentucky|Indiana|Tennessee)',
  'New (England|South Wales)',
  '(Lake|Gulf of) \\w+',
  'Niger (State|Delta|River)',
  'European Centre',
];

export const AREA_TERMS: Record<WorldArea, string[]> = {
  world: ['global(ly)?', 'worldwide', '(northern|southern) hemisphere'],
  africa: ['(?<!South )Africa', 'African (Region|countries)'],
  americas: ['Americas', '(Central|South|Latin|North) America', 'Caribbean'],
  asia: ['Asia', 'Asian countries'],
  europe: ['Europe', 'European (Region|Union|countries)', 'EU'],
  oceania: ['Oceania', 'Pacific islands?'],
};

const toLookupKey = (name: string): string => normalizeText(name).toLowerCase();

const listNames = (regionIds: string[]): [string, string][] =>
  regionIds.flatMap(regionId => {
    const name = getRegionNames(regionId)?.name.en;
    return name ? [[toLookupKey(name), regionId]] : [];
  });

export const US_STATE_NAMES: ReadonlySet<string> = new Set(
  listNames(REGION_IDS.filter(id => id.startsWith('US-'))).map(
    ([name]) => name,
  ),
);

export const COUNTRIES_BY_NAME: ReadonlyMap<string, string> = new Map([
  ...listNames(REGION_IDS.filter(id => !id.includes('-'))),
  ...Object.entries(COUNTRY_ALIASES).flatMap(([country, aliases]) =>
    aliases.map((alias): [string, string] => [toLookupKey(alias), country]),
  ),
]);
