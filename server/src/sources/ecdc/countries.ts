import type { Pathogen, Unit } from '@tidemark/core';

/**
 * `laboratories`, `sentinel` and `hospitals` are the positivity in that file.
 * `laboratoryCounts` is the detections of a country that states no tests.
 */
export type Stream =
  | 'laboratories'
  | 'laboratoryCounts'
  | 'sentinel'
  | 'hospitals';

export type RateMetric = 'ili' | 'ari';

interface Country {
  /** The stream behind each pathogen's official input. */
  official: Partial<Record<Pathogen, Stream>>;
  /** The pathogens whose official stream stops for the summer. */
  summerPause?: Pathogen[];
  /** Consultation rates, listed only where there are sentinel swabs to match. */
  rates?: RateMetric[];
  rateUnit?: Unit;
  /** What those swabs are tested for. Every pathogen by default. */
  swabbedPathogens?: Pathogen[];
}

const selectForAll = (stream: Stream) => ({
  flu: stream,
  rsv: stream,
  covid: stream,
});

const LABORATORIES = selectForAll('laboratories');
const COUNTS = selectForAll('laboratoryCounts');
const SENTINEL = selectForAll('sentinel');
const HOSPITALS = selectForAll('hospitals');

export const COUNTRIES: Record<string, Country> = {
  AT: { official: LABORATORIES, rates: ['ili'], swabbedPathogens: ['flu'] },
  // Belgium's laboratory counts are first published at about 40% of their final value.
  BE: { official: HOSPITALS, summerPause: ['rsv'], rates: ['ili', 'ari'] },
  BG: {
    official: { ...LABORATORIES, covid: 'laboratoryCounts' },
    rates: ['ari'],
  },
  CY: {
    official: { ...SENTINEL, covid: 'laboratories' },
    rates: ['ari'],
    rateUnit: 'consultationPercent',
  },
  // Czechia states its RSV tests for only some weeks.
  CZ: {
    official: { ...LABORATORIES, rsv: 'laboratoryCounts' },
    summerPause: ['flu', 'rsv'],
  },
  DE: { official: HOSPITALS, rates: ['ari'] },
  DK: { official: LABORATORIES, rates: ['ili'] },
  EE: { official: HOSPITALS, rates: ['ili', 'ari'] },
  ES: {
    official: { ...LABORATORIES, covid: 'sentinel' },
    rates: ['ili', 'ari'],
  },
  FI: { official: COUNTS },
  FR: { official: LABORATORIES, rates: ['ili', 'ari'] },
  GR: { official: { ...SENTINEL, covid: 'laboratories' }, rates: ['ili'] },
  HR: { official: LABORATORIES },
  HU: {
    official: { ...SENTINEL, covid: 'laboratories' },
    rates: ['ili', 'ari'],
  },
  IE: { official: LABORATORIES, rates: ['ili', 'ari'] },
  IS: { official: LABORATORIES },
  IT: {
    official: LABORATORIES,
    summerPause: ['flu', 'rsv', 'covid'],
    rates: ['ili', 'ari'],
  },
  LI: { official: { flu: 'laboratoryCounts', covid: 'laboratoryCounts' } },
  LT: {
    official: SENTINEL,
    summerPause: ['flu', 'rsv', 'covid'],
    rates: ['ili', 'ari'],
  },
  LU: {
    official: { ...COUNTS, covid: 'laboratories' },
    rates: ['ili', 'ari'],
    rateUnit: 'consultationPercent',
  },
  LV: { official: HOSPITALS, summerPause: ['flu', 'rsv', 'covid'] },
  MT: { official: LABORATORIES },
  NL: { official: COUNTS, rates: ['ili', 'ari'] },
  NO: { official: LABORATORIES, rates: ['ili'] },
  PL: {
    official: { ...SENTINEL, covid: 'laboratories' },
    summerPause: ['flu', 'rsv'],
    rates: ['ili'],
  },
  PT: { official: { ...LABORATORIES, covid: 'sentinel' } },
  RO: {
    official: {
      flu: 'laboratoryCounts',
      rsv: 'hospitals',
      covid: 'laboratories',
    },
    summerPause: ['rsv'],
  },
  SE: { official: LABORATORIES, summerPause: ['flu', 'rsv'] },
  SI: { official: LABORATORIES, rates: ['ili', 'ari'] },
  // Slovakia's flu and RSV "tests" are mostly the positive ones.
  SK: { official: { ...COUNTS, covid: 'laboratories' }, rates: ['ili', 'ari'] },
};
