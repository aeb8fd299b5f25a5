import type { SourceInfo } from '@tidemark/core';
import type { PersonalRisk } from './personalRisk';

/** The sources behind the newest snapshot of each risk. */
export const listSourcesOf = (
  risks: PersonalRisk[],
  sources: SourceInfo[],
): SourceInfo[] => {
  const sourceIds = risks
    .flatMap(risk => Object.values(risk.snapshots.at(-1)?.inputs ?? {}))
    .flatMap(input => [input, ...(input.factors ?? [])])
    .map(figure => figure.sourceId);
  return sources.filter(source => sourceIds.includes(source.id));
};
