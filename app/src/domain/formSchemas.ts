import { array, boolean, mixed, object, string, type InferType } from 'yup';
import { MAX_LABEL_LENGTH, type AlertPrefs, type PlaceRegion } from './place';
import { AGE_BANDS, CONDITIONS } from './profile';

const regionSchema = mixed<PlaceRegion>().required();

const profileSchema = object({
  ageBand: string().oneOf(AGE_BANDS).nullable().defined(),
  conditions: array(string().oneOf(CONDITIONS).required()).required(),
});

export const onboardingSchema = object({
  disclaimerAccepted: boolean().required().oneOf([true]),
  region: regionSchema,
  profile: profileSchema,
});

export const placeSchema = object({
  label: string().trim().max(MAX_LABEL_LENGTH).defined(),
  region: regionSchema,
  profile: profileSchema,
  alertPrefs: mixed<AlertPrefs>().required(),
});

export type OnboardingValues = InferType<typeof onboardingSchema>;
