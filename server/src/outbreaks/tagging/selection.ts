import { DAY_MS } from '@tidemark/core';
import type { NewsItem, NewsSource } from '../news.types';
import { findPathogens } from './pathogens';
import { createTermPattern, normalizeText } from './termPattern';

/** A report early in a year may still name the year before. */
const PREVIOUS_YEAR_GRACE_MS = 90 * DAY_MS;

const OUTBREAK = createTermPattern(['outbreaks?', 'epidemics?']);

const DISEASE_ACTIVITY = createTermPattern([
  'activity|levels?|season|surveillance|situation|wastewater|variants?',
  'cases?|clusters?|infect(s|ed|ions?)|illness(es)?|sickens?',
  'deaths?|dies|kills?|admissions?|hospitali[sz]\\w+',
  'detect(s|ed|ions?)|confirm(s|ed)|hits|strikes|circulat\\w+|transmission',
  'spread(s|ing)?|ris(e|es|ing)|increas\\w+|climb\\w*|surg(e|es|ing)|waves?',
  'peak(s|ed)?|declin\\w+|decreas\\w+|fall(s|ing)?',
]);

const RESEARCH_OR_POLICY = createTermPattern([
  'stud(y|ies)|trials?|research\\w*|meta analysis|survey|poll',
  'effectiveness|efficacy|long COVID',
  'guidance|guidelines?|toolkit|strategy|framework|preparedness|inquiry',
  'approv(es|ed|al)|funding|budget|lawsuit|appoint\\w+',
  'conference|webinar|workshop|training|exercise',
]);

/** A title's closing period, such as ", 2024" or ", 2024-25 Influenza Season". */
const CLOSING_PERIOD =
  /(?<!since )\b20(?:\d\d[-–/])?(\d\d)(?:[a-z ]* season)?$/i;

const describesPastPeriod = ({ title, publishedAt }: NewsItem): boolean => {
  const lastYearDigits = CLOSING_PERIOD.exec(title)?.[1];
  const earliestCurrentYear = new Date(
    publishedAt - PREVIOUS_YEAR_GRACE_MS,
  ).getUTCFullYear();
  return (
    lastYearDigits !== undefined &&
    Number(`20${lastYearDigits}`) < earliestCurrentYear
  );
};

export const isOutbreakNews = (
  item: NewsItem,
  selection: NewsSource['selection'],
): boolean => {
  if (selection === 'all') {
    return true;
  }
  const title = normalizeText(item.title);
  if (RESEARCH_OR_POLICY.test(title) || describesPastPeriod(item)) {
    return false;
  }
  const pathogens = findPathogens(title);
  if (
    selection === 'trackedPathogens' &&
    pathogens.every(pathogen => pathogen === 'other')
  ) {
    return false;
  }
  return (
    OUTBREAK.test(title) ||
    (pathogens.length > 0 && DISEASE_ACTIVITY.test(title))
  );
};
