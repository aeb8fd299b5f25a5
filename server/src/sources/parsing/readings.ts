import { sum } from 'es-toolkit';
import { groupBy } from '../../groupBy';
import type { Observation, ReadContext } from '../source.types';

/** An observation whose value may be missing. `defineSource` omits those. */
export interface Reading extends Omit<Observation, 'value'> {
  value: number | null;
}

type Measurement = Pick<Reading, 'value' | 'testCount'>;

export const computePercent = (
  part: number | null,
  total: number | null,
): number | null => (part === null || !total ? null : (100 * part) / total);

export const computePositivity = (
  positiveCount: number | null,
  testCount: number | null,
): Measurement => ({
  value: computePercent(positiveCount, testCount),
  testCount: testCount ?? undefined,
});

export const listGroups = <Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
) => [...groupBy(items, getKey).values()] as [Item, ...Item[]][];

/** One of several rows that together give a week's value. */
export interface ReadingPart extends Reading {
  partName: string;
}

/**
 * Joins the parts of each series and week into one reading. A repeated part
 * counts once; a week whose repeats disagree is dropped and counted.
 */
export const joinParts = (
  context: ReadContext,
  parts: readonly ReadingPart[],
  combine: (
    values: Record<string, number | null>,
    metric: string,
  ) => Measurement,
): Reading[] =>
  listGroups(
    parts,
    part => `${part.regionId} ${part.metric} ${part.periodEnd}`,
  ).flatMap(group => {
    const { regionId, metric, periodEnd } = group[0];
    const values = Object.fromEntries(
      group.map(part => [part.partName, part.value]),
    );
    if (group.some(part => part.value !== values[part.partName])) {
      context.reportDroppedRow(
        `Conflicting rows for ${regionId} ${metric} ${periodEnd}`,
      );
      return [];
    }
    return { regionId, metric, periodEnd, ...combine(values, metric) };
  });

/** Adds a pathogen's wastewater targets. Flu needs both of its two, A and B. */
export const sumViralTargets = (
  loadByTarget: Record<string, number | null>,
  metric: string,
): Measurement => {
  const loads = Object.values(loadByTarget).filter(load => load !== null);
  const targetCount = metric === 'flu' ? 2 : 1;
  return {
    value: loads.length === targetCount ? sum(loads) : null,
  };
};
