import type { RiskSnapshot, SourceInfo } from '@tidemark/core';
import type { PersonalRisk } from './personalRisk';

/** Only each pathogen's newest snapshot names its sources. */
export const listSourceIds = (snapshots: RiskSnapshot[]): string[] =>
  snapshots
    .flatMap(snapshot => Object.values(snapshot.inputs ?? {}))
    .flatMap(input => [input, ...(input.factors ?? [])])
    .map(figure => figure.sourceId);

export const listSourcesOf = (
  risks: PersonalRisk[],
  sources: SourceInfo[],
): SourceInfo[] => {
  const sourceIds = listSourceIds(risks.flatMap(risk => risk.snapshots));
  return sources.filter(source => sourceIds.includes(source.id));
};
