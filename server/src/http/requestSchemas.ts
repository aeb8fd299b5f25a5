import {
  DEFAULT_SNAPSHOT_WEEKS,
  MAX_SNAPSHOT_WEEKS,
  OUTBREAK_PATHOGENS,
} from '@tidemark/core';
import { z } from 'zod';
import { isValidCursor } from '../outbreaks/paging';

// Any string: an id that is malformed is unknown too, and so a 404.
export const regionParamsSchema = z.object({
  regionId: z.string().describe('An id from /v1/regions, such as DE-BY'),
});

export const snapshotsQuerySchema = z.object({
  weeks: z.coerce
    .number(`expected an integer from 1 to ${MAX_SNAPSHOT_WEEKS}`)
    .int()
    .min(1)
    .max(MAX_SNAPSHOT_WEEKS)
    .default(DEFAULT_SNAPSHOT_WEEKS)
    .describe("Weeks counted back from each pathogen's newest snapshot"),
});

export const outbreaksQuerySchema = z.object({
  pathogen: z
    .enum(
      ['', ...OUTBREAK_PATHOGENS],
      `expected one of ${OUTBREAK_PATHOGENS.join(', ')}`,
    )
    .default('')
    .describe('Empty for all'),
  cursor: z
    .string()
    .refine(
      cursor => !cursor || isValidCursor(cursor),
      'expected the nextCursor of an earlier page',
    )
    .default('')
    .describe('nextCursor of the previous page; empty for the first page'),
});
