import { listSourceIds, type SourceInfo } from '@tidemark/core';
import type { PersonalRisk } from './personalRisk';

export const listSourcesOf = (
  risks: PersonalRisk[],
  sources: SourceInfo[],
): SourceInfo[] => {
  const sourceIds = risks
    .flatMap(risk => risk.snapshots)
    .flatMap(listSourceIds);
  return sources.filter(source => sourceIds.includes(source.id));
};
