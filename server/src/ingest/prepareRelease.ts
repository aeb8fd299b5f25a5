import { toUtcDate } from '@tidemark/core';
import type { Kysely } from 'kysely';
import type { Database } from '../db/database';
import { getSeriesKey } from '../sources/defineSource';
import { InvalidReleaseError } from '../sources/errors';
import type { ReadContext, Source } from '../sources/source.types';
import { findCollapses, removeUnreportedZeros } from './collapse';
import type { DroppedRows, PreparedRelease } from './import.types';
import { findHoldReason } from './releaseChecks';
import { filterObservations, groupIntoSeries } from './releaseSeries';
import { identifyRelease, summarizeRelease } from './releaseSummary';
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
  const storedSummary = state?.stored_release ?? null;
  if (identity.digest === storedSummary?.digest) {
    return { summary: storedSummary, store: async () => 0 };
  }

  // A week that was running when the release appeared stays partial in it.
  const series = filterObservations(
    allWeeks,
    row => row.periodEnd < identity.firstSeenOn,
  );
  const summary = summarizeRelease(series, identity);
  const histories = await loadSeriesHistories(db, [source]);
  const storedPointsByKey = new Map(
    histories.map(history => [getSeriesKey(history), history.points]),
  );
  const collapses = findCollapses(series, storedPointsByKey);
  const holdReason = findHoldReason({
    source,
    series,
    summary,
    collapses,
    droppedRows,
    storedSummary,
    storedDroppedRowCount: state?.dropped_row_count ?? 0,
    storedPointsByKey,
  });
  const isAccepted =
    context.acceptHeld && identity.digest === state?.held_release?.digest;
  if (holdReason && !isAccepted) {
    throw new ImplausibleReleaseError(holdReason, identity);
  }

  const lastSuccessAt = storedSummary && state?.last_success_at;
  return {
    summary,
    store: (transaction, now) =>
      storeObservations(transaction, {
        source,
        series: removeUnreportedZeros(series, collapses),
        storedPointsByKey,
        publicationWindow: {
          lagDays: source.lagDays,
          lastSuccessOn: lastSuccessAt
            ? toUtcDate(lastSuccessAt.getTime())
            : null,
          firstSeenOn: identity.firstSeenOn,
        },
        now,
      }),
  };
};
