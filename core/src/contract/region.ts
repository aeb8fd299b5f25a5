import { z } from 'zod';
import { INPUT_KINDS } from '../vocabulary';
import { localizedNameSchema, pathogenSchema, regionIdSchema } from './fields';

const coverageSchema = z.object({
  status: z
    .enum(['current', 'seasonalPause', 'noRecentData', 'notReported'])
    .describe('Whether the pathogen has a score now, or why not'),
  inputs: z.array(z.enum(INPUT_KINDS)).describe('The inputs in use now'),
});

export const regionSchema = z.object({
  id: regionIdSchema,
  name: localizedNameSchema,
  localName: z.string().describe("The name in the region's own language"),
  country: z.string().describe('ISO 3166-1 code'),
  hasWastewater: z.boolean(),
  coverage: z.record(pathogenSchema, coverageSchema),
});

export type Coverage = z.infer<typeof coverageSchema>;
export type Region = z.infer<typeof regionSchema>;
