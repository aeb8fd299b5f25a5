import { addDays, type CalendarDate } from '@tidemark/core';
import { NotModifiedError } from '../src/sources/errors';
import type { ReadContext, Source } from '../src/sources/source.types';

/** Hides the recorded weeks that the usual lag puts after `today`. */
export const hideUnpublishedWeeks = (source: Source): Source => {
  let recordedPeriodEnds: CalendarDate[] = [];

  const read = async (context: ReadContext) => {
    const newestPeriodEnd = addDays(context.today, -source.lagDays);
    const isPublished = (periodEnd: CalendarDate): boolean =>
      periodEnd <= newestPeriodEnd;

    // Advancing the clock would otherwise parse every file once per day.
    const unstored = recordedPeriodEnds.filter(
      periodEnd => !context.storedPeriodEnds.has(periodEnd),
    );
    if (unstored.length > 0 && !unstored.some(isPublished)) {
      throw new NotModifiedError(source.id);
    }

    const recorded = await source.read(context);
    recordedPeriodEnds = [...new Set(recorded.map(row => row.periodEnd))];
    const published = recorded.filter(row => isPublished(row.periodEnd));
    if (published.length === 0) {
      throw new NotModifiedError(source.id);
    }
    return published;
  };

  return { ...source, read };
};
