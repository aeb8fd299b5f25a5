import { addDays } from '@tidemark/core';
import { NotModifiedError } from '../src/sources/errors';
import type { Source } from '../src/sources/source.types';

/** Hides the recorded weeks that the usual lag puts after `today`. */
export const hideUnpublishedWeeks = (source: Source): Source => ({
  ...source,
  read: async context => {
    const newestPeriodEnd = addDays(context.today, -source.lagDays);
    const recorded = await source.read(context);
    const published = recorded.filter(row => row.periodEnd <= newestPeriodEnd);
    if (published.length === 0 && recorded.length > 0) {
      throw new NotModifiedError(source.id);
    }
    return published;
  },
});
