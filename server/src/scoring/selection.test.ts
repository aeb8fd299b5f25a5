import { describe, expect, it } from 'vitest';
import { createSeries, toWeekIndex } from '../../test/scoring/fixtures';
import { scoreCandidates } from './candidates';
import { selectInputs } from './selection';

const listSelectedValues = (kind, ownSeries, countrySeries = []) => {
  const selected = selectInputs(scoreCandidates(ownSeries, countrySeries).flu)[
    kind
  ];
  const weekCount = Math.max(...selected.keys()) - toWeekIndex(0) + 1;
  return Array.from(
    { length: weekCount },
    (_, week) => selected.get(toWeekIndex(week))?.figure.value ?? null,
  );
};

const POSITIVITY = createSeries([50], { role: 'sentinelPositivity' });

describe('selectInputs', () => {
  it('falls back only before the preferred series starts and after three missing weeks', () => {
    const series = [
      createSeries([null, 1, null, 1]),
      createSeries(Array(8).fill(2)),
    ];
    expect(listSelectedValues('official', series)).toEqual([
      2,
      1,
      null,
      1,
      null,
      null,
      null,
      2,
    ]);
  });

  it("takes the country's series when the own counts are too few to score", () => {
    const own = [
      createSeries([1], { unit: 'cases', fallbackScale: { lo: 0, hi: 5 } }),
      createSeries([1], { role: 'wastewater' }),
    ];
    expect(listSelectedValues('official', own, [createSeries([2])])).toEqual([
      2,
    ]);
  });

  it('prefers flu-like illness for flu', () => {
    const series = [
      createSeries([800], {
        role: 'symptomRate',
        syndrome: 'respiratoryIllness',
      }),
      createSeries([60], { role: 'symptomRate', syndrome: 'fluLikeIllness' }),
      POSITIVITY,
    ];
    expect(listSelectedValues('underreport', series)).toEqual([30]);
  });

  it('prefers a series that names the pathogen to an estimate', () => {
    const series = [
      createSeries([60], { role: 'symptomRate' }),
      POSITIVITY,
      createSeries([7], { role: 'underreport' }),
    ];
    expect(listSelectedValues('underreport', series)).toEqual([7]);
  });

  it("multiplies a subregion's symptom rate by its country's positivity", () => {
    const own = [createSeries([60], { role: 'symptomRate' })];
    const country = [createSeries([90], { role: 'symptomRate' }), POSITIVITY];
    expect(listSelectedValues('underreport', own, country)).toEqual([30]);
  });

  it('does not count a figure as unreported while it is the official input', () => {
    const visits = createSeries([5, 6], { role: 'underreport' });
    const visitsAsOfficial = { ...createSeries([]), points: visits.points };
    const series = [createSeries([null, 1]), visits, visitsAsOfficial];
    expect(listSelectedValues('official', series)).toEqual([5, 1]);
    expect(listSelectedValues('underreport', series)).toEqual([null, 6]);
  });
});
