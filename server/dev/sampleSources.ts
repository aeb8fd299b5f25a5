import {
  addDays,
  addWeeks,
  countDaysBetween,
  getWeekEnd,
  INPUT_KINDS,
  PATHOGENS,
  type CalendarDate,
  type InputKind,
  type Pathogen,
} from '@tidemark/core';
import { NotModifiedError } from '../src/sources/errors';
import type {
  Observation,
  ReadContext,
  SeriesDescription,
  Source,
} from '../src/sources/source.types';
import { SAMPLE_REGIONS, type SampleRegion, type Wave } from './sampleRegions';

interface SampleMetric
  extends Pick<SeriesDescription, 'role' | 'unit' | 'syndrome'> {
  /** The value between waves, and what a wave of height 1 adds to it. */
  baseline: number;
  amplitude: number;
  leadWeeks?: number;
}

interface SampleSeries extends SampleMetric, SeriesDescription {
  wave: Wave;
  lastWeek: SampleRegion['lastWeek'];
}

const HISTORY_WEEKS = 156;
const SEASON_WEEKS = 52;
const WAVE_DEVIATION_WEEKS = 4.5;
const NOISE_SHARE = 0.03;
/** This series is first published too low, and revised a day later. */
const REVISED_SERIES = { regionId: 'DE-BY', metric: 'flu-official' };
const PROVISIONAL_SHARE = 0.92;

const SOURCE_NAMES: Record<InputKind, string> = {
  official: 'Sample case reports',
  wastewater: 'Sample wastewater readings',
  underreport: 'Sample symptom survey',
};

const listMetrics = (input: InputKind, pathogen: Pathogen): SampleMetric[] => {
  switch (input) {
    case 'official':
      return [
        pathogen === 'covid'
          ? {
              role: input,
              unit: 'positivityPercent',
              baseline: 2,
              amplitude: 18,
            }
          : { role: input, unit: 'casesPer100k', baseline: 0.4, amplitude: 40 },
      ];
    case 'wastewater':
      return [
        {
          role: input,
          unit: 'geneCopiesPerLitre',
          baseline: 2_500,
          amplitude: 60_000,
          leadWeeks: pathogen === 'rsv' ? 3 : 1,
        },
      ];
    case 'underreport':
      return [
        {
          role: 'symptomRate',
          unit: 'illnessesPer100k',
          syndrome:
            pathogen === 'flu' ? 'fluLikeIllness' : 'respiratoryIllness',
          baseline: pathogen === 'flu' ? 1_600 : 5_200,
          amplitude: 200,
        },
        {
          role: 'sentinelPositivity',
          unit: 'positivityPercent',
          baseline: 0.5,
          amplitude: 20,
        },
      ];
  }
};

const listSeries = (input: InputKind): SampleSeries[] =>
  SAMPLE_REGIONS.filter(region => region.inputs.includes(input)).flatMap(
    ({ id, waves, lastWeek }) =>
      PATHOGENS.flatMap(pathogen => {
        const wave = waves[pathogen];
        return wave
          ? listMetrics(input, pathogen).map(metric => ({
              ...metric,
              regionId: id,
              metric: `${pathogen}-${metric.role}`,
              pathogen,
              wave,
              lastWeek,
            }))
          : [];
      }),
  );

/** One bell curve per season, with deterministic noise. */
const computeValue = (series: SampleSeries, week: number): number => {
  const { wave, baseline, amplitude, leadWeeks = 0 } = series;
  const weeksFromPeak = week + leadWeeks - wave.peakWeek;
  const season = Math.round(weeksFromPeak / SEASON_WEEKS);
  const deviations =
    (weeksFromPeak - season * SEASON_WEEKS) / WAVE_DEVIATION_WEEKS;
  const height = season === 0 ? wave.height : 1;
  const noise = NOISE_SHARE * Math.sin(week * 2.4 + amplitude + wave.peakWeek);
  const activity = height * Math.exp(-(deviations ** 2) / 2);
  return (baseline + amplitude * activity) * (1 + noise);
};

/**
 * Invented seasons anchored to `startDate`. Whatever weekday that is, the
 * newest week was published the day before, and another follows every 7 days.
 */
export const createSampleSources = (startDate: CalendarDate): Source[] => {
  const anchorPublishedOn = addDays(startDate, -1);
  const anchorPeriodEnd = addWeeks(getWeekEnd(anchorPublishedOn), -1);

  const listObservations = (series: SampleSeries, today: CalendarDate) => {
    const { regionId, metric, lastWeek = Infinity } = series;
    const elapsedWeeks = countDaysBetween(anchorPublishedOn, today) / 7;
    const newestWeek = Math.min(elapsedWeeks, lastWeek);
    const observations: Observation[] = [];
    for (let week = -HISTORY_WEEKS; week <= newestWeek; week += 1) {
      const isProvisional =
        week === elapsedWeeks &&
        regionId === REVISED_SERIES.regionId &&
        metric === REVISED_SERIES.metric;
      const value =
        computeValue(series, week) * (isProvisional ? PROVISIONAL_SHARE : 1);
      observations.push({
        regionId,
        metric,
        periodEnd: addWeeks(anchorPeriodEnd, week),
        value: Number(value.toPrecision(3)),
      });
    }
    return observations;
  };

  /** A release appears on each publication day, and its revision a day later. */
  const hasNewRelease = ({ today, storedPeriodEnds }: ReadContext): boolean => {
    const elapsedDays = countDaysBetween(anchorPublishedOn, today);
    const newestWeek = Math.floor(elapsedDays / 7);
    return (
      !storedPeriodEnds.has(addWeeks(anchorPeriodEnd, newestWeek)) ||
      elapsedDays === newestWeek * 7 + 1
    );
  };

  return INPUT_KINDS.map(input => {
    const series = listSeries(input);
    return {
      id: `sample-${input}`,
      name: SOURCE_NAMES[input],
      publisher: 'Sample data',
      link: null,
      licence: 'Invented figures',
      licenceLink: null,
      credit: 'Sample data. These figures are invented.',
      lagDays: countDaysBetween(anchorPeriodEnd, anchorPublishedOn),
      scope: 'national',
      verification: 'description',
      series,
      read: async context => {
        if (!hasNewRelease(context)) {
          throw new NotModifiedError(input);
        }
        return series.flatMap(description =>
          listObservations(description, context.today),
        );
      },
    };
  });
};
