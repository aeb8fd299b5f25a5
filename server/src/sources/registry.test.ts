import { sourceInfoSchema } from '@tidemark/core/schemas';
import { describe, expect, it } from 'vitest';
import { ALL_SOURCES, readFixture } from '../../test/sources/readFixture';
import { getRegionNames } from '../regions/regionNames';
import { InvalidReleaseError } from './errors';
import { createSources } from './registry';

const listIds = sources => sources.map(({ id }) => id);

it('gives each source its own id', () => {
  expect(new Set(listIds(ALL_SOURCES)).size).toBe(ALL_SOURCES.length);
});

it.each([true, false])('follows includeFluNet = %s', includeFluNet => {
  expect(listIds(createSources({ includeFluNet })).includes('who-flunet')).toBe(
    includeFluNet,
  );
});

it('uses FluNet only where no other source serves', () => {
  const listUses = isWorldwide =>
    ALL_SOURCES.filter(
      ({ scope }) => (scope === 'worldwide') === isWorldwide,
    ).flatMap(({ series }) =>
      series.map(({ regionId, pathogen }) => `${regionId} ${pathogen}`),
    );
  const servedUses = new Set(listUses(false));

  expect(listUses(true).filter(use => servedUses.has(use))).toEqual([]);
});

it("says that Taiwan's flu figures count flu-like illness", () => {
  const series = ALL_SOURCES.flatMap(source => source.series).filter(
    ({ regionId, pathogen }) => regionId === 'TW' && pathogen === 'flu',
  );

  expect(series.map(({ syndrome }) => syndrome)).toEqual([
    'fluLikeIllness',
    'fluLikeIllness',
  ]);
});

describe.each(ALL_SOURCES)('$id', source => {
  it('satisfies the feed contract and describes only named regions', () => {
    expect(sourceInfoSchema.safeParse(source).error).toBeUndefined();
    expect(
      source.series.filter(({ regionId }) => !getRegionNames(regionId)),
    ).toEqual([]);
  });

  it.each([
    ['an empty body', ''],
    [
      'an HTML page',
      '<!doctype html>\n<html lang="en"><p>Maintenance</p></html>\n',
    ],
  ])('refuses %s', async (_, body) => {
    await expect(readFixture(source.id, body)).rejects.toThrow(
      InvalidReleaseError,
    );
  });
});
