import type { CalendarDate } from '@tidemark/core';
import type { SeriesHistory } from '../src/scoring/history.types';

type Pause = [lastRelease: CalendarDate, nextRelease: CalendarDate];

/** Gaps between releases, as seen in the publishers' repositories and mirrors. */
const PAUSES_BY_SOURCE_PREFIX: Record<string, Pause[]> = {
  'cdc-nhsn': [
    ['2025-09-26', '2025-11-14'],
    ['2025-12-19', '2026-01-05'],
  ],
  'cdc-nssp': [['2025-09-24', '2025-11-19']],
  'ecdc-erviss': [
    ['2024-03-22', '2024-04-05'],
    ['2025-04-11', '2025-04-25'],
    ['2025-12-19', '2026-01-09'],
    ['2026-03-27', '2026-04-10'],
  ],
  'phac-rvdss': [
    ['2025-12-19', '2026-01-09'],
    ['2026-05-29', '2026-06-26'],
  ],
  'rki-amelag': [
    ['2024-12-18', '2025-01-22'],
    ['2025-06-18', '2025-08-13'],
    ['2025-09-03', '2025-10-16'],
    ['2025-12-24', '2026-01-07'],
  ],
  'rki-grippeweb': [
    ['2024-12-19', '2025-01-09'],
    ['2025-12-18', '2026-01-08'],
  ],
  'rki-influenza': [['2024-01-25', '2024-02-09']],
};

/** Delays each figure that was due during a pause until the pause's end. */
export const applyPauses = (history: SeriesHistory): SeriesHistory => {
  const pauses = Object.entries(PAUSES_BY_SOURCE_PREFIX).flatMap(
    ([prefix, sourcePauses]) =>
      history.sourceId.startsWith(prefix) ? sourcePauses : [],
  );
  const points = history.points.map(point => {
    const pause = pauses.find(
      ([last, next]) => point.publishedOn > last && point.publishedOn < next,
    );
    return pause ? { ...point, publishedOn: pause[1] } : point;
  });
  return { ...history, points };
};
