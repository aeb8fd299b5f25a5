import { describe, expect, it } from 'vitest';
import {
  createInputs,
  createSeries,
  toWeekIndex,
} from '../../test/scoring/fixtures';
import { estimateUnreported } from './figures';
import { describeInputs } from './inputDetails';
import { scoreFigures } from './scale';

describe('describeInputs', () => {
  it('gives an estimate its factors, its pooled value and its first value', () => {
    const rates = createSeries([100, { value: 200, revisedFrom: 150 }], {
      syndrome: 'fluLikeIllness',
      area: ['DE-BW', 'DE-BY'],
    });
    const positivities = createSeries(
      [
        { value: 10, testCount: 50 },
        { value: 30, testCount: 50 },
      ],
      { sourceId: 'swabs', unit: 'positivityPercent' },
    );
    const inputs = {
      ...createInputs({}),
      underreport: scoreFigures(estimateUnreported(rates, positivities)),
    };
    expect(describeInputs(inputs, toWeekIndex(1)).underreport).toMatchObject({
      value: 60,
      revisedFrom: 45,
      pooled: { value: 40, weekCount: 2 },
      factors: [
        { value: 200, syndrome: 'fluLikeIllness', area: ['DE-BW', 'DE-BY'] },
        { value: 30, sourceId: 'swabs', area: ['DE'] },
      ],
    });
  });

  it('marks a contradicted input and keeps its figure', () => {
    const inputs = createInputs({
      official: [2],
      wastewater: [60],
      underreport: [40],
    });
    const { official, wastewater } = describeInputs(inputs, toWeekIndex(0));
    expect(official).toMatchObject({ value: 3.6, isContradicted: true });
    expect(wastewater.isContradicted).toBeUndefined();
  });
});
