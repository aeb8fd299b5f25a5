import { toUtcDate } from '@tidemark/core';
import type { Kysely } from 'kysely';
import type { Database } from '../db/database';
import { getSeriesKey } from '../sources/defineSource';
import { InvalidReleaseError } from '../sources/errors';
import type { ReadContext, Source } from '../sources/source.types';
import type { DroppedRows, PreparedRelease } from './import.types';
import { filterObservations, groupIntoSeries } from './releaseSeries';
import { identifyRelease, summarizeRelease } from './releaseSummary';
import { reviewRelease } from './reviewRelease';
import { loadSeriesHistories } from './seriesHistories';
import type { ReleaseIdentity, SourceStateRow } from './sourceState.types';
import { loadPeriodEnds, storeObservations } from './storeObservations';

/** The release is readable but implausible. The operator may accept it. */
export class ImplausibleReleaseError extends InvalidReleaseError {
  constructor(message: string, readonly release: ReleaseIdentity) {
    super(message);
  }
}

export interface ReleaseContext extends Omit<ReadContext, 'storedPeriodEnds'> {
  db: Kysely<Database>;
  state: SourceStateRow | undefined;
  droppedRows: DroppedRows;
  acceptHeld: boolean;
}

/** Reads and checks the source's current release. Writes nothing. */
export const prepareRelease = async (
  source: Source,
  context: ReleaseContext,
): Promise<PreparedRelease> => {
  const { db, state, download, today, droppedRows, reportDroppedRow } = context;
  const observations = await source.read({
    download,
    today,
    reportDroppedRow,
    storedPeriodEnds: await loadPeriodEnds(db, source),
  });
  const allWeeks = groupIntoSeries(
    source,
    observations,
    today,
    reportDroppedRow,
  );
  const identity = identifyRelease(allWeeks, droppedRows.count, state, today);
  if (identity.digest === state?.stored_release?.digest) {
    return {
      summary: state.stored_release,
      droppedRows: { ...droppedRows, count: state.dropped_row_count },
      store: async () => 0,
    };
  }

  // A week that was running when the release appeared stays partial in it.
  const releasedOn = (await source.readReleaseDate?.(context)) ?? today;
  const endedWeeks = filterObservations(
    allWeeks,
    ({ periodEnd }) =>
      periodEnd < identity.firstSeenOn && periodEnd < releasedOn,
  );
  const summary = summarizeRelease(endedWeeks, observations, identity);
  const histories = await loadSeriesHistories(db, [source]);
  const storedPointsByKey = new Map(
    histories.map(history => [getSeriesKey(history), history.points]),
  );
  const { holdReason, series, dropReasons } = reviewRelease({
    source,
    series: endedWeeks,
    summary,
    droppedRows,
    storedPointsByKey,
    storedSummary: state?.stored_release ?? null,
    storedDroppedRowCount: state?.dropped_row_count ?? 0,
  });
  const isAccepted =
    context.acceptHeld && identity.digest === state?.held_release?.digest;
  if (holdReason && !isAccepted) {
    throw new ImplausibleReleaseError(holdReason, identity);
  }
  dropReasons.forEach(reportDroppedRow);

  const lastSuccessAt = state?.stored_release && state.last_success_at;
  const publicationWindow = {
    lagDays: source.lagDays,
    lastSuccessOn: lastSuccessAt ? toUtcDate(lastSuccessAt.getTime()) : null,
    firstSeenOn: identity.firstSeenOn,
  };
  return {
    summary,
    droppedRows,
    store: (transaction, now) =>
      storeObservations(transaction, {
        source,
        series,
        storedPointsByKey,
        publicationWindow,
        now,
      }),
  };
};
