import { expect } from 'vitest';
import { formatValue } from './readFixture';

export const formatPositivity = (positiveCount, testCount) =>
  formatValue({ value: (100 * positiveCount) / testCount, testCount });

/** Matches a value that rounds to `published` at `digitCount` decimals. */
export const matchRounded = (published, digitCount = 1) =>
  expect.toSatisfy(
    value =>
      parseFloat(value).toFixed(digitCount) === published.toFixed(digitCount),
  );

/** Published values, by source and then by "regionId metric periodEnd". */
export const SPOT_VALUES = {
  'rki-influenza': {
    'DE flu 2026-01-18': 25.65,
    'DE-BY flu 2026-01-18': 30.59,
    'DE-BE flu 2026-01-18': 25.53,
  },
  'rki-rsv': {
    'DE rsv 2026-01-18': 2.11,
    'DE-BY rsv 2026-01-18': 2.77,
    'DE-BE rsv 2026-01-18': 2.48,
  },
  'rki-covid': {
    'DE covid 2025-10-12': matchRounded(8.1),
    'DE covid 2026-01-18': matchRounded(4.2),
    'DE covid 2026-08-16': matchRounded(0.1),
  },
  'rki-amelag': {
    'DE flu 2026-01-14': 16924.94,
    'DE rsv 2026-01-14': 12288.81,
    'DE covid 2025-12-17': 101990.52,
  },
  'rki-grippeweb': {
    'DE ari 2026-01-18': 6199,
    'DE ili 2026-01-18': 1957,
    'DE-BY ili 2026-01-18': 1964,
  },
  'ecdc-erviss-laboratories': {
    'SE covid 2026-01-18': formatPositivity(318, 6319),
  },
  'ecdc-erviss-sentinel': {
    'DE flu 2026-01-18': matchRounded(54.8),
    'ES rsv 2026-01-11': matchRounded(13.7),
  },
  'ecdc-erviss-hospitals': { 'EE flu 2026-01-18': formatPositivity(90, 202) },
  'ecdc-erviss-consultations': { 'ES ili 2026-01-18': 58.1 },
  'cdc-nhsn': { 'US flu 2026-01-03': 42626 },
  'cdc-nwss': { 'US-OH flu 2025-02-08': 71.39 },
  'cdc-nssp': {
    'US flu 2025-12-27': 8.57,
    'US-TX rsv 2025-12-27': 0.84,
    'US-CA covid 2025-12-27': 0.18,
  },
  'phac-rvdss': { 'CA flu 2026-01-17': formatPositivity(4727, 40506) },
  'phac-wastewater': {
    // Influenza A plus influenza B.
    'CA flu 2025-12-20': matchRounded(36.334424 + 0.642084, 4),
    'CA rsv 2025-12-27': matchRounded(5.813855, 6),
  },
  'mx-sisver': {
    'MX flu 2026-01-24': formatPositivity(669, 2815),
    'MX rsv 2026-01-24': formatPositivity(145, 2815),
    'MX covid 2026-01-24': formatPositivity(22, 2815),
  },
  'jihs-idwr': {
    'JP flu 2024-12-29': 64.39,
    'JP-13 rsv 2026-01-18': 0.25,
    'JP-01 covid 2026-01-18': 4.89,
  },
  'chp-flu-express': {
    'HK positivity 2025-02-08': 10.24,
    'HK ili 2025-10-18': 17.9,
  },
  'taiwan-cdc-emergency-flu': { 'TW flu 2023-06-24': 17716 },
  'ukhsa-dashboard-flu': { 'GB-ENG flu 2025-01-05': 23.56 },
  'ukhsa-dashboard-rsv': { 'GB-ENG rsv 2025-01-05': 6.04 },
  'ukhsa-dashboard-covid': { 'GB-ENG covid 2024-12-29': 2.39 },
  'foph-idd-flu': { 'CH flu 2023-02-05': 10.91 },
  'foph-idd-swabs': {
    'CH flu 2025-02-02': formatPositivity(71, 122),
    'CH rsv 2025-02-02': matchRounded(8.2),
    'CH covid 2025-02-02': matchRounded(0.8),
  },
  'foph-idd-consultations': { 'CH ili 2023-02-05': 83.57 },
  'spf-odisse-flu': { 'FR emergencyVisits 2025-01-26': 5137.0204688 },
  'spf-odisse-flu-regions': {
    'FR-IDF emergencyVisits 2025-01-26': 5576.0393288,
  },
  'spf-odisse-covid': { 'FR emergencyVisits 2025-10-05': 557.70978654 },
  'spf-odisse-covid-regions': {
    'FR-IDF emergencyVisits 2025-10-05': 253.56999867,
  },
  'spf-sumeau': {
    'FR covid 2024-10-27': matchRounded(1790.115045, 6),
    'FR covid 2024-02-25': matchRounded(1014.885346, 6),
  },
};
