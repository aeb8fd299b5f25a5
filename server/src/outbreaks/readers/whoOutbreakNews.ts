import { z } from 'zod';
import { parseJson } from '../../sources/parsing/body';
import type { NewsItem, NewsReadContext } from '../news.types';
import { parseNewsItems, type RawNewsItem } from './newsItems';

const ITEM_BASE_URL =
  'https://www.who.int/emergencies/disease-outbreak-news/item';

const optionalText = z.string().trim().nullish();

const itemSchema = z.object({
  Title: optionalText,
  OverrideTitle: optionalText,
  UseOverrideTitle: z.boolean().nullish(),
  Summary: optionalText,
  PublicationDate: optionalText,
  PublicationDateAndTime: optionalText,
  ItemDefaultUrl: optionalText,
});

const responseSchema = z.object({ value: z.array(itemSchema) });

const SELECTED_FIELDS = Object.keys(itemSchema.shape).join(',');
const LIST_URL = `https://www.who.int/api/news/diseaseoutbreaknews?$orderby=PublicationDateAndTime%20desc&$top=50&$select=${SELECTED_FIELDS}`;

const toRawItem = (item: z.infer<typeof itemSchema>): RawNewsItem => ({
  // DonId is not unique and does not always match the page's slug.
  link: item.ItemDefaultUrl?.startsWith('/')
    ? ITEM_BASE_URL + item.ItemDefaultUrl
    : undefined,
  title: (item.UseOverrideTitle && item.OverrideTitle) || item.Title,
  description: item.Summary,
  date: item.PublicationDateAndTime || item.PublicationDate,
});

export const readWhoOutbreakNews = async ({
  download,
  reportDroppedRow,
}: NewsReadContext): Promise<NewsItem[]> => {
  const response = await parseJson(await download(LIST_URL), responseSchema);
  return parseNewsItems(response.value.map(toRawItem), reportDroppedRow);
};
