import {
  levelChangeSchema,
  outbreakPageSchema,
  regionSchema,
  riskSnapshotSchema,
  sourceInfoSchema,
} from '@tidemark/core/schemas';

export const FEED_SCHEMAS = {
  regions: regionSchema.array(),
  snapshots: riskSnapshotSchema.array(),
  alerts: levelChangeSchema.array(),
  outbreaks: outbreakPageSchema,
  sources: sourceInfoSchema.array(),
};

export type Resource = keyof typeof FEED_SCHEMAS;

export type ResourceBody<Name extends Resource> = ReturnType<
  (typeof FEED_SCHEMAS)[Name]['parse']
>;
