import {
  buildRecord,
  INPUT_KINDS,
  PATHOGENS,
  type Pathogen,
  type Syndrome,
} from '@tidemark/core';
import type { SeriesRole, Source } from '../sources/source.types';
import type { InputCandidates, Series } from './figure.types';
import { buildFigures, estimateUnreported } from './figures';
import type { SeriesHistory } from './history.types';
import { scoreFigures } from './scale';

export type SeriesByRegion = ReadonlyMap<string, Series[]>;

const SCOPES_BY_PREFERENCE = ['national', 'continental', 'worldwide'] as const;

const PREFERRED_SYNDROMES: Record<Pathogen, Syndrome> = {
  flu: 'fluLikeIllness',
  rsv: 'respiratoryIllness',
  covid: 'respiratoryIllness',
};

/** The described series that have stored points, narrowest scope first. */
export const groupSeriesByRegion = (
  sources: readonly Pick<Source, 'id' | 'scope' | 'series'>[],
  histories: readonly SeriesHistory[],
): SeriesByRegion => {
  const pointsByKey = new Map(
    histories.map(({ sourceId, regionId, metric, points }) => [
      `${sourceId} ${regionId} ${metric}`,
      points,
    ]),
  );
  const orderedSources = SCOPES_BY_PREFERENCE.flatMap(scope =>
    sources.filter(source => source.scope === scope),
  );
  const seriesByRegion = new Map<string, Series[]>();
  for (const source of orderedSources) {
    for (const description of source.series) {
      const { regionId, metric } = description;
      const points = pointsByKey.get(`${source.id} ${regionId} ${metric}`);
      if (points) {
        seriesByRegion.set(regionId, [
          ...(seriesByRegion.get(regionId) ?? []),
          { sourceId: source.id, description, points },
        ]);
      }
    }
  }
  return seriesByRegion;
};

const filterSeries = (
  series: readonly Series[],
  pathogen: Pathogen,
  role: SeriesRole,
): Series[] =>
  series.filter(
    ({ description }) =>
      description.pathogen === pathogen && description.role === role,
  );

const getSyndromeRank = ({ description }: Series): number =>
  description.syndrome === PREFERRED_SYNDROMES[description.pathogen] ? 0 : 1;

/** A region's own symptom rate may be multiplied by its country's positivity. */
const scoreOwnCandidates = (
  ownSeries: readonly Series[],
  countrySeries: readonly Series[],
  pathogen: Pathogen,
): InputCandidates => {
  const positivities = filterSeries(
    [...ownSeries, ...countrySeries],
    pathogen,
    'sentinelPositivity',
  );
  const estimates = filterSeries(ownSeries, pathogen, 'symptomRate')
    .sort((first, second) => getSyndromeRank(first) - getSyndromeRank(second))
    .flatMap(rates =>
      positivities.map(positivity => estimateUnreported(rates, positivity)),
    );
  return buildRecord(INPUT_KINDS, kind =>
    [
      ...filterSeries(ownSeries, pathogen, kind).map(buildFigures),
      ...(kind === 'underreport' ? estimates : []),
    ]
      .map(scoreFigures)
      .filter(scored => scored.size > 0),
  );
};

type RegionCandidates = Record<Pathogen, InputCandidates>;

const countryCandidatesCache = new WeakMap<
  readonly Series[],
  RegionCandidates
>();

/** Scores a country once for all its subregions. */
const scoreCountryCandidates = (
  series: readonly Series[],
): RegionCandidates => {
  const candidates =
    countryCandidatesCache.get(series) ??
    buildRecord(PATHOGENS, pathogen =>
      scoreOwnCandidates(series, [], pathogen),
    );
  countryCandidatesCache.set(series, candidates);
  return candidates;
};

/**
 * Each pathogen's candidates: the region's own, then those of `countrySeries`.
 * Null when no series of the region's own has a score.
 */
export const scoreCandidates = (
  ownSeries: readonly Series[],
  countrySeries: readonly Series[],
): RegionCandidates | null => {
  const own = buildRecord(PATHOGENS, pathogen =>
    scoreOwnCandidates(ownSeries, countrySeries, pathogen),
  );
  const hasOwnScore = PATHOGENS.some(pathogen =>
    INPUT_KINDS.some(kind => own[pathogen][kind].length > 0),
  );
  if (!hasOwnScore) {
    return null;
  }
  const inherited = scoreCountryCandidates(countrySeries);
  return buildRecord(PATHOGENS, pathogen =>
    buildRecord(INPUT_KINDS, kind => [
      ...own[pathogen][kind],
      ...inherited[pathogen][kind],
    ]),
  );
};
