import {
  INPUT_KINDS,
  MAX_SNAPSHOT_WEEKS,
  type InputDetail,
  type PublishedFigure,
} from '@tidemark/core';
import { findContradictedInput } from './contradiction';
import type { Figure, InputSeries, ScoredFigure } from './figure.types';
import type { InputDetails } from './week.types';
import { findLatest } from './weekIndex';

/** Shortens a computed ratio, and keeps the digits that publishers print. */
const roundValue = (value: number): number =>
  Number(value >= 1 ? value.toFixed(3) : value.toPrecision(4));

const describeFigure = ({ series, point }: Figure): PublishedFigure => {
  const { regionId, unit, syndrome, area } = series.description;
  const value = roundValue(point.value);
  const firstValue = roundValue(point.revisedFrom ?? point.value);
  return {
    sourceId: series.sourceId,
    value,
    unit,
    syndrome,
    periodEnd: point.periodEnd,
    publishedOn: point.publishedOn,
    area: area ?? [regionId],
    revisedFrom: firstValue === value ? undefined : firstValue,
  };
};

const describeProduct = (
  rate: Figure,
  positivity: Figure,
): PublishedFigure & Pick<InputDetail, 'factors'> => {
  const { point } = rate;
  const product = describeFigure({
    ...rate,
    point: {
      periodEnd: rate.periodEnd,
      publishedOn: rate.publishedOn,
      value: (point.value * positivity.point.value) / 100,
      revisedFrom:
        ((point.revisedFrom ?? point.value) *
          (positivity.point.revisedFrom ?? positivity.point.value)) /
        100,
    },
  });
  return {
    ...product,
    syndrome: undefined,
    factors: [rate, positivity].map(describeFigure),
  };
};

const describeInput = ({ figure, scale }: ScoredFigure): InputDetail => ({
  ...(figure.positivity
    ? describeProduct(figure, figure.positivity)
    : describeFigure(figure)),
  usualLow: roundValue(scale.lo),
  usualHigh: roundValue(scale.hi),
  pooled:
    figure.pooledWeekCount > 1
      ? { value: roundValue(figure.value), weekCount: figure.pooledWeekCount }
      : undefined,
});

/** Each input's latest figure up to `weekIndex`, whether or not it is in use. */
export const describeInputs = (
  inputs: InputSeries,
  weekIndex: number,
): InputDetails => {
  const contradicted = findContradictedInput(inputs, weekIndex);
  const details: InputDetails = {};
  for (const kind of INPUT_KINDS) {
    const latest = findLatest(inputs[kind], weekIndex, MAX_SNAPSHOT_WEEKS);
    if (latest) {
      details[kind] = {
        ...describeInput(latest),
        isContradicted: kind === contradicted || undefined,
      };
    }
  }
  return details;
};
