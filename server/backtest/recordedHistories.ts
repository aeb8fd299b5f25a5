import { addDays, toUtcDate } from '@tidemark/core';
import { groupIntoSeries } from '../src/ingest/releaseSeries';
import type { SeriesHistory } from '../src/scoring/history.types';
import { ignoreNotFound } from '../src/sources/errors';
import type { Download, Source } from '../src/sources/source.types';

const ignoreDroppedRow = (): void => {};

/** Each week is dated by the source's usual lag. Empty without a recording. */
const readSourceHistories = async (
  source: Source,
  download: Download,
): Promise<SeriesHistory[]> => {
  const today = toUtcDate(Date.now());
  const observations = await source
    .read({
      download,
      today,
      storedPeriodEnds: new Set(),
      reportDroppedRow: ignoreDroppedRow,
    })
    .catch(ignoreNotFound);
  return groupIntoSeries(source, observations ?? [], today, ignoreDroppedRow)
    .filter(series => series.observations.length > 0)
    .map(series => ({
      sourceId: source.id,
      regionId: series.regionId,
      metric: series.metric,
      points: series.observations.map(({ periodEnd, value, testCount }) => ({
        periodEnd,
        value,
        testCount,
        publishedOn: addDays(periodEnd, source.lagDays),
      })),
    }));
};

export const readRecordedHistories = async (
  sources: readonly Source[],
  download: Download,
): Promise<SeriesHistory[]> => {
  const histories = await Promise.all(
    sources.map(source => readSourceHistories(source, download)),
  );
  return histories.flat();
};
