import { z } from 'zod';
import { OUTBREAK_PATHOGENS, WORLD_AREAS } from '../vocabulary';
import {
  httpsUrlSchema,
  levelSchema,
  localizedNameSchema,
  timestampSchema,
} from './fields';

export const outbreakPathogenSchema = z.enum(OUTBREAK_PATHOGENS);

const outbreakReportSchema = z.object({
  id: z.string(),
  country: z
    .string()
    .describe('ISO 3166 code; empty when the report is not about one country'),
  countryName: localizedNameSchema.optional(),
  area: z
    .enum(WORLD_AREAS)
    .optional()
    .describe('Set when the report is about a continent or the world'),
  pathogen: outbreakPathogenSchema.describe('The first of pathogens'),
  pathogens: z.array(outbreakPathogenSchema),
  isBirdFlu: z.boolean(),
  title: z.string(),
  summary: z.string(),
  language: z.string().describe('Language of title and summary'),
  isHeadlineOnly: z
    .boolean()
    .describe("The summary is our own line and not the publisher's text"),
  levelRise: z
    .object({ level: levelSchema, authority: z.string() })
    .optional()
    .describe('Set on a confirmed rise, which the app words in its language'),
  publishedAt: timestampSchema,
  sourceName: z.string(),
  sourceUrl: httpsUrlSchema.nullable(),
});

export const outbreakPageSchema = z.object({
  items: z.array(outbreakReportSchema),
  nextCursor: z.string().nullable(),
});

export type OutbreakReport = z.infer<typeof outbreakReportSchema>;
export type OutbreakPage = z.infer<typeof outbreakPageSchema>;
