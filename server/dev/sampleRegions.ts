import type { InputKind, Pathogen } from '@tidemark/core';

/** The current season's wave. Week 0 is the newest week at start-up. */
export interface Wave {
  peakWeek: number;
  /** Relative to the peaks of earlier seasons. */
  height: number;
}

export interface SampleRegion {
  id: string;
  inputs: InputKind[];
  /** A pathogen with no wave is not reported. */
  waves: Partial<Record<Pathogen, Wave>>;
  /** Nothing is published after this week. */
  lastWeek?: number;
}

const ALL_INPUTS: InputKind[] = ['official', 'wastewater', 'underreport'];

/** With no shift: flu Moderate and rising, RSV about to rise, COVID fading. */
const createWaves = (shiftWeeks: number, heightFactor: number) => ({
  flu: { peakWeek: 8.25 + shiftWeeks, height: 2.4 * heightFactor },
  rsv: { peakWeek: 8.5 + shiftWeeks, height: 0.9 * heightFactor },
  covid: { peakWeek: -8 - shiftWeeks, height: heightFactor },
});

const createRegion = (
  id: string,
  shiftWeeks: number,
  heightFactor: number,
  inputs = ALL_INPUTS,
): SampleRegion => ({
  id,
  inputs,
  waves: createWaves(shiftWeeks, heightFactor),
});

/** Subregions with their own case counts. They inherit the other inputs. */
const createSubregions = (
  country: SampleRegion['id'],
  shiftWeeks: number,
  codes: string,
): SampleRegion[] =>
  codes
    .split(' ')
    .map((code, index) =>
      createRegion(
        `${country}-${code}`,
        shiftWeeks + ((index * 2) % 5) - 2,
        0.6 + (index % 4) * 0.15,
        ['official'],
      ),
    );

export const SAMPLE_REGIONS: SampleRegion[] = [
  createRegion('DE', 0, 1),
  createRegion('DE-BY', 0, 1, ['official', 'wastewater']),
  {
    id: 'DE-BE',
    inputs: ['official', 'wastewater'],
    waves: { ...createWaves(6, 0.5), rsv: { peakWeek: 9.25, height: 1.5 } },
  },
  ...createSubregions('DE', 0, 'BB BW HB HE HH MV NI NW RP SH SL SN ST TH'),
  createRegion('AT', -2, 0.8, ['official', 'underreport']),
  createRegion('FR', -6, 1),
  ...createSubregions('FR', -6, 'IDF ARA BRE'),
  createRegion('IT', -4, 0.6),
  createRegion('ES', -13, 0.6),
  createRegion('NL', 1, 0.7),
  createRegion('PL', 4, 0.8),
  { ...createRegion('SE', -10, 0.5), lastWeek: -3 },
  {
    id: 'PT',
    inputs: ALL_INPUTS,
    waves: { ...createWaves(-3, 0.5), rsv: undefined },
  },
  createRegion('US', -5, 0.7),
  ...createSubregions('US', -5, 'CA NY TX'),
  createRegion('CA', -8, 0.6),
  ...createSubregions('CA', -8, 'ON QC'),
  createRegion('MX', 2, 0.5, ['official']),
  createRegion('JP', -14, 0.9, ['official']),
  ...createSubregions('JP', -14, '13 27'),
  createRegion('TW', 3, 0.6, ['official', 'underreport']),
];
