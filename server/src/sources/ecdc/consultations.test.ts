import { expect, it } from 'vitest';
import { ervissConsultations } from './consultations';

it('gives the rates of Cyprus and Luxembourg per 100 consultations', () => {
  const regionIds = ervissConsultations.series
    .filter(({ unit }) => unit === 'consultationPercent')
    .map(({ regionId }) => regionId);

  expect(new Set(regionIds)).toEqual(new Set(['CY', 'LU']));
});
