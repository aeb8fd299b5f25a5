import type { RiskSnapshot } from './contract/snapshot';

/** The source of each published figure in `inputs`. An estimate has two. */
export const listSourceIds = ({
  inputs = {},
}: Pick<RiskSnapshot, 'inputs'>): string[] =>
  Object.values(inputs)
    .flatMap(detail => detail.factors ?? detail)
    .map(figure => figure.sourceId);
