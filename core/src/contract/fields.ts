import { z } from 'zod';
import { MAX_SCORE } from '../levels';
import { REGION_ID_PATTERN } from '../regionId';
import { LEVELS, PATHOGENS } from '../vocabulary';

export const regionIdSchema = z
  .string()
  .regex(REGION_ID_PATTERN)
  .describe('ISO 3166 country or subdivision code, such as DE or DE-BY');
export const calendarDateSchema = z.iso.date();
export const timestampSchema = z.iso.datetime();
export const scoreSchema = z.number().min(0).max(MAX_SCORE);
export const pathogenSchema = z.enum(PATHOGENS);
export const levelSchema = z.enum(LEVELS);
export const httpsUrlSchema = z.string().startsWith('https://');
export const localizedNameSchema = z
  .object({ en: z.string() })
  .catchall(z.string())
  .describe('Name by language; a missing language falls back to en');

export type LocalizedName = z.infer<typeof localizedNameSchema>;
