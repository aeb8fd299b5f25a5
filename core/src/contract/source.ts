import { z } from 'zod';
import { httpsUrlSchema } from './fields';

export const sourceInfoSchema = z.object({
  id: z.string(),
  name: z.string(),
  publisher: z.string(),
  link: httpsUrlSchema.nullable(),
  licence: z.string(),
  licenceLink: httpsUrlSchema.nullable(),
  credit: z.string(),
});

export type SourceInfo = z.infer<typeof sourceInfoSchema>;
