import type { CalendarDate, Unit } from '@tidemark/core';
import {
  COVID_CASE_HISTORY_START,
  HISTORY_START,
} from '../sources/defineSource';
import type { SeriesDescription } from '../sources/source.types';
import type { Figure, Series } from './figure.types';
import type { HistoryPoint } from './history.types';
import { getWeekIndex } from './weekIndex';

const CASE_UNITS: readonly Unit[] = ['cases', 'casesPer100k'];

const MAX_POOLED_WEEKS = 3;
const SUFFICIENT_TEST_COUNT = 100;
const MIN_TEST_COUNT = 30;

const getHistoryStart = ({
  pathogen,
  unit,
  historyStart = HISTORY_START,
}: SeriesDescription): CalendarDate => {
  const earliest =
    pathogen === 'covid' && CASE_UNITS.includes(unit)
      ? COVID_CASE_HISTORY_START
      : HISTORY_START;
  return historyStart > earliest ? historyStart : earliest;
};

/** Pools earlier weeks into a positivity with few tests; null with too few. */
const poolPositivity = (
  pointsByWeek: ReadonlyMap<number, HistoryPoint>,
  weekIndex: number,
): { value: number; weekCount: number } | null => {
  let testCount = 0;
  let weightedSum = 0;
  let weekCount = 0;
  for (
    let weeksBack = 0;
    weeksBack < MAX_POOLED_WEEKS && testCount < SUFFICIENT_TEST_COUNT;
    weeksBack++
  ) {
    const point = pointsByWeek.get(weekIndex - weeksBack);
    if (point?.testCount) {
      testCount += point.testCount;
      weightedSum += point.value * point.testCount;
      weekCount++;
    } else if (weeksBack === 0) {
      return null;
    }
  }
  return testCount < MIN_TEST_COUNT
    ? null
    : { value: weightedSum / testCount, weekCount };
};

/** The weeks of `series` that can be scored, in ascending order. */
export const buildFigures = (series: Series): Figure[] => {
  const historyStart = getHistoryStart(series.description);
  const pointsByWeek = new Map<number, HistoryPoint>();
  for (const point of series.points) {
    if (point.periodEnd >= historyStart) {
      pointsByWeek.set(getWeekIndex(point.periodEnd), point);
    }
  }
  const figures: Figure[] = [];
  for (const [weekIndex, point] of pointsByWeek) {
    const pooled =
      point.testCount === undefined || point.testCount >= SUFFICIENT_TEST_COUNT
        ? { value: point.value, weekCount: 1 }
        : poolPositivity(pointsByWeek, weekIndex);
    if (pooled) {
      figures.push({
        weekIndex,
        value: pooled.value,
        pooledWeekCount: pooled.weekCount,
        periodEnd: point.periodEnd,
        publishedOn: point.publishedOn,
        series,
        point,
      });
    }
  }
  return figures;
};

/** The unreported estimate: a symptom rate times the same week's positivity. */
export const estimateUnreported = (
  symptomRates: Series,
  positivities: Series,
): Figure[] => {
  const positivityByWeek = new Map(
    buildFigures(positivities).map(figure => [figure.weekIndex, figure]),
  );
  return buildFigures(symptomRates).flatMap(rate => {
    const positivity = positivityByWeek.get(rate.weekIndex);
    if (!positivity) {
      return [];
    }
    const later = positivity.publishedOn > rate.publishedOn ? positivity : rate;
    return {
      ...rate,
      value: (rate.value * positivity.value) / 100,
      pooledWeekCount: positivity.pooledWeekCount,
      publishedOn: later.publishedOn,
      positivity,
    };
  });
};

export const listFigureSourceIds = ({ series, positivity }: Figure): string[] =>
  positivity && positivity.series.sourceId !== series.sourceId
    ? [series.sourceId, positivity.series.sourceId]
    : [series.sourceId];
