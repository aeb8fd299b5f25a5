import { getWeekday, type CalendarDate, type Pathogen } from '@tidemark/core';
import { z } from 'zod';
import { defineSource, describeSeries } from '../defineSource';
import { parseJson } from '../parsing/body';
import { jsonRowsSchema, readJsonPages } from '../parsing/jsonPages';
import {
  createWeekStartParser,
  MONDAY,
  parseIsoDate,
  SUNDAY,
} from '../parsing/weeks';
import type { ReadContext } from '../source.types';

interface DashboardMetric {
  pathogen: Pathogen;
  topic: string;
  metricName: string;
  /** Null for a row that does not describe a Monday-to-Sunday week. */
  parsePeriodEnd(text: string): CalendarDate | null;
}

const TOPICS_URL =
  'https://api.ukhsa-dashboard.data.gov.uk/themes/infectious_disease/sub_themes/respiratory/topics';
const WHOLE_POPULATION = { age: 'all', sex: 'all', stratum: 'default' };

const pageSchema = z.object({
  next: z.url().nullable(),
  results: jsonRowsSchema,
});

const parseWeekStart = createWeekStartParser(MONDAY);

const parseRollingWeekEnd = (text: string) => {
  const date = parseIsoDate(text);
  return getWeekday(date) === SUNDAY ? date : null;
};

const METRICS: DashboardMetric[] = [
  {
    pathogen: 'flu',
    topic: 'Influenza',
    metricName: 'influenza_testing_positivityByWeek',
    parsePeriodEnd: parseWeekStart,
  },
  {
    pathogen: 'rsv',
    topic: 'RSV',
    metricName: 'RSV_testing_positivityByWeek',
    parsePeriodEnd: parseWeekStart,
  },
  {
    pathogen: 'covid',
    topic: 'COVID-19',
    metricName: 'COVID-19_testing_positivity7DayRolling',
    parsePeriodEnd: parseRollingWeekEnd,
  },
];

const readMetric = (
  context: ReadContext,
  { pathogen, topic, metricName, parsePeriodEnd }: DashboardMetric,
) => {
  const url = `${TOPICS_URL}/${topic}/geography_types/Nation/geographies/England/metrics/${metricName}`;
  let query = new URLSearchParams({
    ...WHOLE_POPULATION,
    page_size: '365',
    format: 'json',
  });

  const fetchNextPage = async () => {
    // Rows are oldest first, so an unchanged page says nothing about the next.
    const body = await context.download(`${url}?${query}`, {
      unconditional: true,
    });
    const { next, results } = await parseJson(body, pageSchema);
    if (next) {
      // Only the query is taken, so a reply cannot point us at another host.
      query = new URL(next).searchParams;
    }
    return { rows: results, hasNextPage: next !== null };
  };

  return readJsonPages(context, fetchNextPage, {
    columns: ['date', 'metric_value'],
    where: WHOLE_POPULATION,
    parseRow: row => {
      const periodEnd = parsePeriodEnd(row.getText('date'));
      const value = row.getNumber('metric_value');
      return periodEnd
        ? [{ regionId: 'GB-ENG', metric: pathogen, periodEnd, value }]
        : [];
    },
  });
};

export const UKHSA_SOURCES = METRICS.map(metric =>
  defineSource({
    id: `ukhsa-dashboard-${metric.pathogen}`,
    name: `UKHSA test positivity in England: ${metric.topic}`,
    publisher: 'UK Health Security Agency',
    link: 'https://ukhsa-dashboard.data.gov.uk/',
    licence: 'Open Government Licence v3.0',
    licenceLink:
      'https://www.nationalarchives.gov.uk/doc/open-government-licence/version/3/',
    credit:
      'UK Health Security Agency, under the Open Government Licence v3.0. Figures processed by Tidemark.',
    lagDays: 4,
    scope: 'national',
    verification: 'recording',
    series: describeSeries(['GB-ENG'], [metric.pathogen], {
      role: 'official',
      unit: 'positivityPercent',
    }),
    read: context => readMetric(context, metric),
  }),
);
