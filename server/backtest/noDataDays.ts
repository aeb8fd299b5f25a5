import {
  addDays,
  buildRecord,
  listSourceIds,
  PATHOGENS,
  type CalendarDate,
} from '@tidemark/core';
import { groupBy } from '../src/groupBy';
import type { SeriesHistory } from '../src/scoring/history.types';
import { listFreshInputs } from '../src/scoring/snapshotHistory';
import { isWinter } from './levelOutcomes';
import type { Replay } from './replay';
import { computePercent, type Outcome } from './statistics';

/** The last day that the recordings of the replay's sources cover. */
const getRecordingEnd = (
  { releases }: Replay,
  histories: readonly SeriesHistory[],
): CalendarDate => {
  const sourceIds = listSourceIds(releases.at(-1)!.history);
  return histories
    .filter(history => sourceIds.includes(history.sourceId))
    .map(history => history.points.at(-1)!.publishedOn)
    .sort()
    .at(-1)!;
};

/** One outcome per winter day after the first score: whether it had none. */
const listWinterDays = (
  { releases }: Replay,
  lastDay: CalendarDate,
): Outcome[] => {
  const outcomes: Outcome[] = [];
  for (let date = releases[0]!.day; date <= lastDay; date = addDays(date, 1)) {
    if (isWinter(date)) {
      const { history } = releases.findLast(({ day }) => day <= date)!;
      outcomes.push({
        date,
        isCounted: listFreshInputs(history, date).length === 0,
      });
    }
  }
  return outcomes;
};

/** Percent of winter days by country and pathogen; null where none has a score. */
export const measureNoDataDays = (
  replays: readonly Replay[],
  histories: readonly SeriesHistory[],
) => {
  const countries = replays.filter(
    ({ regionId }) => !regionId.includes('-') || regionId.startsWith('GB-'),
  );
  const rows = [...groupBy(countries, replay => replay.regionId)].map(
    ([regionId, regionReplays]) => {
      const percents = buildRecord(PATHOGENS, pathogen => {
        const replay = regionReplays.find(one => one.pathogen === pathogen);
        const days =
          replay && listWinterDays(replay, getRecordingEnd(replay, histories));
        return days?.length ? Math.round(computePercent(days)) : null;
      });
      return [regionId, percents] as const;
    },
  );
  return Object.fromEntries(rows.sort());
};
