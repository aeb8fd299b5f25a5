import { HOUR_MS } from '@tidemark/core';
import type { Clock } from '../src/clock';
import type { NewsItem, NewsSource } from '../src/outbreaks/news.types';

interface SampleTemplate {
  /** `{place}` stands for each of `places` in turn. */
  title: string;
  /** Absent from a headline-only report. */
  description?: string;
  places: string[];
}

const PLACES_PER_TEMPLATE = 4;
const NEWEST_REPORT_AGE_MS = 3 * HOUR_MS;
const REPORT_INTERVAL_MS = 31 * HOUR_MS;

const TEMPLATES: SampleTemplate[] = [
  {
    title: 'Flu admissions climb for a third week in {place}',
    description:
      'Hospitals admitted about a third more flu patients than a week earlier. Most were over 65.',
    places: ['France', 'Canada', 'Spain', 'Japan'],
  },
  {
    title: 'More infants treated for RSV in {place}',
    description:
      'Children’s wards report a steady rise in bronchiolitis, mainly among babies under six months.',
    places: ['Germany', 'Italy', 'the United States', 'Ireland'],
  },
  {
    title: 'Weekly overview of respiratory viruses in {place}',
    description:
      'Flu is increasing in most reporting countries, RSV is close to its usual seasonal level and COVID continues to decline.',
    places: ['Europe', 'the Americas', 'Asia', 'Oceania'],
  },
  {
    title: 'Bird flu confirmed in a poultry worker in {place}',
    description:
      'The worker had mild symptoms and has recovered. No close contact tested positive for H5N1.',
    places: ['Cambodia', 'Mexico', 'Vietnam', 'Egypt'],
  },
  {
    title: 'Measles outbreak reaches a second province in {place}',
    places: ['Canada', 'Indonesia', 'the Netherlands', 'Argentina'],
  },
  {
    title: 'COVID levels in wastewater keep falling in {place}',
    description:
      'Readings fell at four in five treatment plants and are now about half of their recent peak.',
    places: ['the Netherlands', 'Austria', 'Sweden', 'New Zealand'],
  },
  {
    title: 'Schools in {place} close classes as flu spreads',
    description:
      'More than 200 classes were sent home for a few days. Parents are asked to keep children with a fever at home.',
    places: ['Japan', 'Czechia', 'South Korea', 'Bulgaria'],
  },
  {
    title: 'Dengue cases rise after heavy rain in {place}',
    description:
      'Coastal districts report twice as many cases as last month. Residents are asked to empty standing water.',
    places: ['Brazil', 'Sri Lanka', 'the Philippines', 'Peru'],
  },
  {
    title: 'Care homes in {place} report flu and COVID clusters',
    description:
      'Twelve homes have reported clusters this month. Visits continue, with masks offered at the door.',
    places: ['Spain', 'Belgium', 'Denmark', 'Australia'],
  },
  {
    title: 'New COVID variant detected in {place}',
    places: ['Singapore', 'Denmark', 'India', 'South Africa'],
  },
  {
    title: 'RSV season starts two weeks early in {place}',
    description:
      'The share of positive tests passed the seasonal threshold, led by children under five.',
    places: ['Poland', 'Portugal', 'Norway', 'Taiwan'],
  },
  {
    title: 'Whooping cough cases decline in {place}',
    description:
      'Weekly notifications have fallen for six weeks, but remain above the five-year average.',
    places: ['Czechia', 'Australia', 'Finland', 'Croatia'],
  },
  {
    title: 'Flu activity appears to have peaked in {place}',
    places: ['Hong Kong', 'Thailand', 'Chile', 'Uruguay'],
  },
  {
    title: 'Fewer COVID patients in intensive care in {place}',
    description:
      'Admissions are at their lowest in three months. People over 75 still account for most of them.',
    places: ['Italy', 'Greece', 'Switzerland', 'Germany'],
  },
  {
    title: 'Flu and RSV keep emergency departments busy in {place}',
    description:
      'Visits for respiratory illness rose by a fifth in one week, and waiting times are longer than usual.',
    places: ['the United States', 'Ireland', 'France', 'Iceland'],
  },
];

const listSampleItems = (now: number): NewsItem[] =>
  Array.from({ length: PLACES_PER_TEMPLATE }, (_, placeIndex) =>
    TEMPLATES.map(({ title, description = '', places }) => ({
      title: title.replace('{place}', places[placeIndex] ?? ''),
      description,
    })),
  )
    .flat()
    .map((text, index) => ({
      ...text,
      link: `https://example.org/sample-reports/${index + 1}`,
      publishedAt: now - NEWEST_REPORT_AGE_MS - index * REPORT_INTERVAL_MS,
    }));

const createSampleSource = (
  description: Pick<NewsSource, 'id' | 'name' | 'allowsExcerpts'>,
  items: NewsItem[],
): NewsSource => ({
  ...description,
  publisher: 'Sample data',
  shortName: description.name,
  link: null,
  licence: 'Invented reports',
  licenceLink: null,
  credit: 'Sample data. These reports are invented.',
  language: 'en',
  selection: 'all',
  read: async () => items,
});

/** Invented reports, dated back from the clock's time at this call. */
export const createSampleNewsSources = (clock: Clock): NewsSource[] => {
  const items = listSampleItems(clock());
  return [
    createSampleSource(
      { id: 'sample-bulletin', name: 'Sample Bulletin', allowsExcerpts: true },
      items.filter(item => item.description),
    ),
    createSampleSource(
      { id: 'sample-newswire', name: 'Sample Newswire', allowsExcerpts: false },
      items.filter(item => !item.description),
    ),
  ];
};
