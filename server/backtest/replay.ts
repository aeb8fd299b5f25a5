import {
  buildRecord,
  INPUT_KINDS,
  PATHOGENS,
  type CalendarDate,
  type Pathogen,
} from '@tidemark/core';
import { scoreRegion } from '../src/feed/inheritance';
import type { SeriesByRegion } from '../src/scoring/candidates';
import type {
  InputCandidates,
  InputSeries,
  ScoredFigure,
} from '../src/scoring/figure.types';
import { selectInputs } from '../src/scoring/selection';
import {
  updateSnapshotHistory,
  type ConfirmedChange,
} from '../src/scoring/snapshotHistory';
import type {
  BlendedWeek,
  ConfirmedWeek,
  SnapshotHistory,
} from '../src/scoring/week.types';

/** No rule looks further back than this from the newest week. */
const REPLAYED_FIGURE_COUNT = 12;

/** What the feed served from `day` until the next release. */
export interface Release {
  day: CalendarDate;
  /** Holds the newest week only. */
  history: SnapshotHistory;
  newest: ConfirmedWeek;
  change?: ConfirmedChange;
}

export interface Replay {
  regionId: string;
  pathogen: Pathogen;
  /** Each input with all its figures, as known in hindsight. */
  finalInputs: InputSeries;
  releases: Release[];
}

/**
 * Runs the product's update on each day that brought a figure. A figure's score
 * depends only on earlier weeks, so each series needs scoring only once.
 */
const replayReleases = (candidates: InputCandidates): Release[] => {
  const entries = buildRecord(INPUT_KINDS, kind =>
    candidates[kind].map(series => [...series]),
  );
  const days = new Set(
    Object.values(entries)
      .flat(2)
      .map(([, { figure }]) => figure.publishedOn),
  );
  let stored: SnapshotHistory | undefined;
  return [...days].sort().map(day => {
    const listPublished = (series: [number, ScoredFigure][]) => {
      const end =
        1 + series.findLastIndex(([, { figure }]) => figure.publishedOn <= day);
      return new Map(
        series.slice(Math.max(0, end - REPLAYED_FIGURE_COUNT), end),
      );
    };
    const { history, change } = updateSnapshotHistory(
      buildRecord(INPUT_KINDS, kind => entries[kind].map(listPublished)),
      stored,
      day,
    )!;
    stored = history;
    const newest = history.weeks.at(-1)!;
    return { day, history: { ...history, weeks: [newest] }, newest, change };
  });
};

export const replayRegions = (seriesByRegion: SeriesByRegion): Replay[] =>
  [...seriesByRegion.keys()].flatMap(regionId => {
    const candidates = scoreRegion(seriesByRegion, regionId);
    if (!candidates) {
      return [];
    }
    return PATHOGENS.map(pathogen => ({
      regionId,
      pathogen,
      finalInputs: selectInputs(candidates[pathogen]),
      releases: replayReleases(candidates[pathogen]),
    })).filter(replay => replay.releases.length > 0);
  });

/** Each week as it stood when it was last served as the newest. */
export const listServedWeeks = ({ releases }: Replay): BlendedWeek[] => [
  ...new Map(
    releases.map(({ newest: { blend } }) => [blend.date, blend]),
  ).values(),
];
