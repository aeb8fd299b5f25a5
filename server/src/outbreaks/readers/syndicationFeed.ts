import { text } from 'node:stream/consumers';
import { parseFeed } from 'feedsmith';
import { InvalidReleaseError } from '../../sources/errors';
import type { NewsItem, NewsReadContext } from '../news.types';
import { parseNewsItems, type RawNewsItem } from './newsItems';

const CLOSING_ROOT_TAG = /<\/(\w+:)?(rss|feed)\s*>/i;

const parseXml = (xml: string) => {
  // The parser is lenient and would accept a truncated document.
  if (!CLOSING_ROOT_TAG.test(xml)) {
    throw new InvalidReleaseError(
      'Body is not a complete RSS or Atom feed: no closing rss or feed tag',
    );
  }
  try {
    return parseFeed(xml);
  } catch (cause) {
    throw new InvalidReleaseError('Body is not valid RSS or Atom', { cause });
  }
};

const extractRawItems = (xml: string): RawNewsItem[] => {
  const { format, feed } = parseXml(xml);
  if (format === 'rss') {
    return (feed.items ?? []).map(item => ({
      link: item.link,
      title: item.title,
      description: item.description,
      date: item.pubDate,
    }));
  }
  if (format === 'atom') {
    return (feed.entries ?? []).map(entry => ({
      link: entry.links?.find(({ rel = 'alternate' }) => rel === 'alternate')
        ?.href,
      title: entry.title?.value,
      description: entry.summary?.value,
      date: entry.published ?? entry.updated,
    }));
  }
  throw new InvalidReleaseError(`Expected RSS or Atom, got ${format}`);
};

/** Reads the RSS or Atom feed at `url`. */
export const readSyndicationFeed = async (
  url: string,
  { download, reportDroppedRow }: NewsReadContext,
): Promise<NewsItem[]> => {
  const xml = await text(await download(url));
  return parseNewsItems(extractRawItems(xml), reportDroppedRow);
};
