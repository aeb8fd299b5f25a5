import moment from 'moment';
import { InvalidReleaseError } from '../../sources/errors';
import type { NewsItem, NewsReadContext } from '../news.types';
import { toPlainText } from './plainText';

const MAX_ITEM_COUNT = 10_000;
const MAX_LINK_LENGTH = 2_000;

/** An item's fields as the publisher wrote them. */
export interface RawNewsItem {
  link?: string | null;
  title?: string | null;
  description?: string | null;
  date?: string | null;
}

const parseHttpsLink = (link: string): string | undefined => {
  const url = link.length <= MAX_LINK_LENGTH ? URL.parse(link) : null;
  return url?.protocol === 'https:' && !url.username && !url.password
    ? url.href
    : undefined;
};

const parseItem = (raw: RawNewsItem): NewsItem | { error: string } => {
  const title = toPlainText(raw.title ?? '');
  if (!title) {
    return { error: 'missing title' };
  }
  const link = parseHttpsLink(raw.link ?? '');
  if (!link) {
    return { error: 'missing or non-https link' };
  }
  const date = moment.utc(
    raw.date?.trim() ?? '',
    [moment.RFC_2822, moment.ISO_8601],
    true,
  );
  if (!date.isValid()) {
    return { error: 'missing or invalid publication date' };
  }
  const description = toPlainText(raw.description ?? '');
  return { link, title, description, publishedAt: date.valueOf() };
};

/** Drops and counts invalid items. Rejects a release that is mostly invalid. */
export const parseNewsItems = (
  rawItems: RawNewsItem[],
  reportDroppedRow: NewsReadContext['reportDroppedRow'],
): NewsItem[] => {
  if (rawItems.length > MAX_ITEM_COUNT) {
    throw new InvalidReleaseError(
      `${rawItems.length} items exceed the limit of ${MAX_ITEM_COUNT}`,
    );
  }
  const items: NewsItem[] = [];
  const errors: string[] = [];
  for (const result of rawItems.map(parseItem)) {
    if ('error' in result) {
      errors.push(result.error);
      reportDroppedRow(result.error);
    } else {
      items.push(result);
    }
  }
  if (errors.length > items.length) {
    throw new InvalidReleaseError(
      `${errors.length} of ${rawItems.length} items are invalid: ${errors[0]}`,
    );
  }
  return items;
};
