import { hash } from 'node:crypto';
import type { OutbreakPathogen } from '@tidemark/core';
import type { Insertable } from 'kysely';
import type { OutbreakTables } from '../db/migrations/003-outbreaks';
import type { NewsItem, NewsSource } from './news.types';
import { findLocation } from './tagging/location';
import { findPathogens, mentionsBirdFlu } from './tagging/pathogens';
import { composeHeadlineSummary } from './wording';

const MAX_TITLE_LENGTH = 300;
const MAX_SUMMARY_LENGTH = 450;

const truncateText = (text: string, maxLength: number): string =>
  text.length <= maxLength
    ? text
    : `${text.slice(0, maxLength - 1).replace(/[,;:]? \S*$/, '')}…`;

export const buildReport = (
  item: NewsItem,
  source: NewsSource,
): Insertable<OutbreakTables['outbreak_reports']> => {
  const title = truncateText(item.title, MAX_TITLE_LENGTH);
  const excerpt = source.allowsExcerpts
    ? truncateText(item.description, MAX_SUMMARY_LENGTH)
    : '';
  // Only text that the user sees is tagged. The rest of an article also names
  // the pathogens that were ruled out.
  const visibleText = `${title}. ${excerpt}`;
  const namedPathogens = findPathogens(visibleText);
  const pathogens: OutbreakPathogen[] =
    namedPathogens.length > 0 ? namedPathogens : ['other'];
  const isBirdFlu = mentionsBirdFlu(visibleText);
  const location = findLocation(item, source);

  return {
    id: hash('sha256', item.link).slice(0, 20),
    source_id: source.id,
    source_name: source.shortName,
    source_url: item.link,
    title,
    summary:
      excerpt ||
      composeHeadlineSummary({
        sourceName: source.shortName,
        pathogens,
        isBirdFlu,
      }),
    language: source.language,
    is_headline_only: !excerpt,
    country: location.country ?? null,
    area: location.area ?? null,
    pathogens,
    is_bird_flu: isBirdFlu,
    published_at: new Date(item.publishedAt),
  };
};
