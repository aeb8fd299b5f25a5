import {
  INPUT_KINDS,
  type InputDetail,
  type PublishedFigure,
} from '@tidemark/core';
import type { Figure, InputSeries, ScoredFigure } from './figure.types';
import type { InputDetails } from './week.types';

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

/** Each input's newest figure, whether or not it is still in use. */
export const describeInputs = (inputs: InputSeries): InputDetails => {
  const details: InputDetails = {};
  for (const kind of INPUT_KINDS) {
    const newest = [...inputs[kind].values()].at(-1);
    if (newest) {
      details[kind] = describeInput(newest);
    }
  }
  return details;
};
