export const PATHOGENS = ['flu', 'rsv', 'covid'] as const;
export type Pathogen = (typeof PATHOGENS)[number];

/** In ascending order. */
export const LEVELS = ['low', 'moderate', 'high', 'veryHigh'] as const;
export type Level = (typeof LEVELS)[number];

export const INPUT_KINDS = ['official', 'wastewater', 'underreport'] as const;
export type InputKind = (typeof INPUT_KINDS)[number];

export const TRENDS = ['up', 'steady', 'down'] as const;
export type Trend = (typeof TRENDS)[number];

export const OUTBREAK_PATHOGENS = [...PATHOGENS, 'other'] as const;
export type OutbreakPathogen = (typeof OUTBREAK_PATHOGENS)[number];

export const LANGUAGES = [
  'en',
  'de',
  'fr',
  'es',
  'it',
  'pt',
  'nl',
  'pl',
  'sv',
  'ja',
  'zh-Hant',
] as const;
export type Language = (typeof LANGUAGES)[number];

/** Units of published figures. The app has a translation for each. */
export const UNITS = [
  'cases',
  'casesPer100k',
  'casesPerClinic',
  'admissions',
  'admissionsPer100k',
  'positivityPercent',
  'emergencyVisits',
  'emergencyVisitPercent',
  'per100kEmergencyVisits',
  'consultationsPer100k',
  'consultationPercent',
  'per1kConsultations',
  'per100kConsultations',
  'illnessesPer100k',
  'geneCopiesPerLitre',
  'wastewaterIndex',
] as const;
export type Unit = (typeof UNITS)[number];

/** What a figure counts when it is not a laboratory-confirmed pathogen. */
export const SYNDROMES = [
  'fluLikeIllness',
  'respiratoryIllness',
  'infantBronchiolitis',
] as const;
export type Syndrome = (typeof SYNDROMES)[number];

export const WORLD_AREAS = [
  'world',
  'africa',
  'americas',
  'asia',
  'europe',
  'oceania',
] as const;
export type WorldArea = (typeof WORLD_AREAS)[number];
