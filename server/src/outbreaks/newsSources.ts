import type { NewsSource } from './news.types';
import { readSyndicationFeed } from './readers/syndicationFeed';
import { readWhoOutbreakNews } from './readers/whoOutbreakNews';

type FeedDescription = Pick<
  NewsSource,
  'id' | 'name' | 'selection' | 'defaultLocation'
>;

const HEADLINE_ONLY_LICENCE = 'Headline and link only';
const MMWR_BOILERPLATE = /\(MMWR\) Series is prepared by/i;
/** Notices of reports that are not out yet. */
const UKHSA_ANNOUNCEMENT_PATH = '/government/statistics/announcements/';

const who: NewsSource = {
  id: 'news-who-don',
  name: 'Disease Outbreak News',
  publisher: 'World Health Organization',
  shortName: 'WHO',
  link: 'https://www.who.int/emergencies/disease-outbreak-news',
  licence: HEADLINE_ONLY_LICENCE,
  licenceLink: null,
  credit:
    'Headlines from the World Health Organization, which does not endorse Tidemark.',
  language: 'en',
  allowsExcerpts: false,
  selection: 'all',
  read: readWhoOutbreakNews,
};

const createEcdcSource = (
  termId: number,
  description: FeedDescription,
): NewsSource => ({
  ...description,
  publisher: 'European Centre for Disease Prevention and Control',
  shortName: 'ECDC',
  link: 'https://www.ecdc.europa.eu/en/rss-feeds',
  licence: 'CC BY 4.0',
  licenceLink: 'https://creativecommons.org/licenses/by/4.0/',
  credit:
    'Source: European Centre for Disease Prevention and Control (ECDC). Texts are shortened.',
  language: 'en',
  allowsExcerpts: true,
  read: context =>
    readSyndicationFeed(
      `https://www.ecdc.europa.eu/en/taxonomy/term/${termId}/feed`,
      context,
    ),
});

const createCdcSource = (
  feedPath: string,
  description: FeedDescription & Pick<NewsSource, 'link'>,
): NewsSource => ({
  ...description,
  publisher: 'US Centers for Disease Control and Prevention',
  shortName: 'CDC',
  licence: 'US public domain',
  licenceLink: 'https://www.cdc.gov/other/agencymaterials.html',
  credit:
    'Source: CDC, which does not endorse Tidemark. The originals are free at cdc.gov.',
  language: 'en',
  allowsExcerpts: true,
  homeCountry: 'US',
  read: async context => {
    const items = await readSyndicationFeed(
      `https://tools.cdc.gov/api/v2/resources/media/${feedPath}`,
      context,
    );
    return items.map(item =>
      MMWR_BOILERPLATE.test(item.description)
        ? { ...item, description: '' }
        : item,
    );
  },
});

const ukhsa: NewsSource = {
  id: 'news-ukhsa',
  name: 'UKHSA news',
  publisher: 'UK Health Security Agency',
  shortName: 'UKHSA',
  link: 'https://www.gov.uk/government/organisations/uk-health-security-agency',
  licence: 'Open Government Licence v3.0',
  licenceLink:
    'https://www.nationalarchives.gov.uk/doc/open-government-licence/version/3/',
  credit:
    'Contains public sector information licensed under the Open Government Licence v3.0.',
  language: 'en',
  allowsExcerpts: true,
  selection: 'anyDisease',
  defaultLocation: { country: 'GB' },
  read: async context => {
    const items = await readSyndicationFeed(
      'https://www.gov.uk/search/news-and-communications.atom?organisations%5B%5D=uk-health-security-agency',
      context,
    );
    return items.filter(item => !item.link.includes(UKHSA_ANNOUNCEMENT_PATH));
  },
};

const cidrap: NewsSource = {
  id: 'news-cidrap',
  name: 'CIDRAP News',
  publisher:
    'Center for Infectious Disease Research and Policy, University of Minnesota',
  shortName: 'CIDRAP',
  link: 'https://www.cidrap.umn.edu/news',
  licence: HEADLINE_ONLY_LICENCE,
  licenceLink: null,
  credit: 'Headlines from CIDRAP, which does not endorse Tidemark.',
  language: 'en',
  allowsExcerpts: false,
  selection: 'anyDisease',
  homeCountry: 'US',
  read: context =>
    readSyndicationFeed('https://www.cidrap.umn.edu/news/all/rss', context),
};

/** One source per feed address, so that a failing feed holds no other. */
export const NEWS_SOURCES: readonly NewsSource[] = [
  who,
  createEcdcSource(1505, {
    id: 'news-ecdc-threats',
    name: 'Communicable Disease Threats Report',
    selection: 'all',
    defaultLocation: { area: 'europe' },
  }),
  createEcdcSource(1295, {
    id: 'news-ecdc-assessments',
    name: 'ECDC risk assessments',
    selection: 'all',
    defaultLocation: { area: 'europe' },
  }),
  createEcdcSource(1310, {
    id: 'news-ecdc-updates',
    name: 'ECDC epidemiological updates',
    selection: 'all',
  }),
  createEcdcSource(1307, {
    id: 'news-ecdc',
    name: 'ECDC news',
    selection: 'anyDisease',
  }),
  createCdcSource('342778.rss', {
    id: 'news-cdc-mmwr',
    name: 'Morbidity and Mortality Weekly Report',
    link: 'https://www.cdc.gov/mmwr/index.html',
    selection: 'trackedPathogens',
  }),
  createCdcSource('132608.rss?max=20', {
    id: 'news-cdc',
    name: 'CDC Newsroom',
    link: 'https://www.cdc.gov/media/',
    selection: 'anyDisease',
    defaultLocation: { country: 'US' },
  }),
  ukhsa,
  cidrap,
];
