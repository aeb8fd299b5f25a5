export const AGE_BANDS = [
  '0-4',
  '5-17',
  '18-39',
  '40-59',
  '60-74',
  '75+',
] as const;
export type AgeBand = (typeof AGE_BANDS)[number];

export const CONDITIONS = [
  'chronicLung',
  'heart',
  'diabetes',
  'immunocompromised',
  'pregnancy',
  'kidney',
] as const;
export type Condition = (typeof CONDITIONS)[number];

export interface Profile {
  ageBand: AgeBand | null;
  conditions: Condition[];
}

export const EMPTY_PROFILE: Profile = { ageBand: null, conditions: [] };

export const isProfileEmpty = (profile: Profile): boolean =>
  profile.ageBand === null && profile.conditions.length === 0;
