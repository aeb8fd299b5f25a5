import { z } from 'zod';
import { INPUT_KINDS, SYNDROMES, TRENDS, UNITS } from '../vocabulary';
import {
  calendarDateSchema,
  levelSchema,
  pathogenSchema,
  regionIdSchema,
  scoreSchema,
  timestampSchema,
} from './fields';

const inputKindSchema = z.enum(INPUT_KINDS);

const publishedFigureSchema = z.object({
  sourceId: z.string(),
  value: z.number(),
  unit: z.enum(UNITS),
  syndrome: z
    .enum(SYNDROMES)
    .optional()
    .describe('Set when the figure counts symptoms and not the pathogen'),
  periodEnd: calendarDateSchema.describe("Last day of the publisher's week"),
  publishedOn: calendarDateSchema,
  area: z.array(regionIdSchema).describe('The regions that the figure covers'),
  revisedFrom: z
    .number()
    .optional()
    .describe('The value first published, when it has since changed'),
});

const inputDetailSchema = publishedFigureSchema.extend({
  usualLow: z.number().describe('Lower end of the scale, in the same unit'),
  usualHigh: z.number().describe('Upper end of the scale, in the same unit'),
  pooled: z
    .object({ value: z.number(), weekCount: z.int() })
    .optional()
    .describe('The value scored, when few tests made us pool several weeks'),
  factors: z
    .array(publishedFigureSchema)
    .optional()
    .describe('The symptom rate and positivity whose product is the value'),
  isContradicted: z
    .boolean()
    .optional()
    .describe('Independent inputs contradict this one, so its score is null'),
});

export const riskSnapshotSchema = z.object({
  regionId: regionIdSchema,
  pathogen: pathogenSchema,
  date: calendarDateSchema.describe('Sunday of the ISO week described'),
  officialScore: scoreSchema.nullable(),
  wastewaterScore: scoreSchema.nullable(),
  underreportScore: scoreSchema.nullable(),
  baseScore: scoreSchema,
  baseLevel: levelSchema,
  confirmedLevel: levelSchema,
  weeksBelow: z.int().min(0),
  sourceDates: z
    .partialRecord(inputKindSchema, calendarDateSchema)
    .describe('Day of publication of each input with a score'),
  updatedAt: timestampSchema.describe(
    'When the server last confirmed the region against its sources',
  ),
  trend: z.enum(TRENDS).nullable(),
  confirmationScore: scoreSchema
    .optional()
    .describe(
      'The score that confirmedLevel was judged on, when an expired input, a later revision or a change of scale makes it differ from baseScore',
    ),
  hasEarlySignal: z
    .boolean()
    .optional()
    .describe('Wastewater is climbing while official cases are still low'),
  inputs: z
    .partialRecord(inputKindSchema, inputDetailSchema)
    .optional()
    .describe("Each input's newest figure, expired ones too; newest week only"),
});

export const levelChangeSchema = z.object({
  id: z.string().describe('Stable across requests and restarts'),
  regionId: regionIdSchema,
  pathogen: pathogenSchema,
  date: calendarDateSchema.describe('Sunday of the week that confirmed it'),
  fromLevel: levelSchema,
  toLevel: levelSchema,
  confirmedAt: timestampSchema,
});

export type PublishedFigure = z.infer<typeof publishedFigureSchema>;
export type InputDetail = z.infer<typeof inputDetailSchema>;
export type RiskSnapshot = z.infer<typeof riskSnapshotSchema>;
export type LevelChange = z.infer<typeof levelChangeSchema>;
