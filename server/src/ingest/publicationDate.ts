import { addDays, countDaysBetween, type CalendarDate } from '@tidemark/core';

export interface PublicationWindow {
  lagDays: number;
  /** The last day on which the week was seen to be absent; null on a first import. */
  lastSuccessOn: CalendarDate | null;
  firstSeenOn: CalendarDate;
}

/**
 * A week is published on the day it is first seen, provided that the source
 * was checked that day or the day before. After a longer gap that day would
 * make old figures look fresh, so the usual lag is used, clamped to the gap.
 */
export const getPublicationDate = (
  periodEnd: CalendarDate,
  { lagDays, lastSuccessOn, firstSeenOn }: PublicationWindow,
): CalendarDate => {
  if (lastSuccessOn && countDaysBetween(lastSuccessOn, firstSeenOn) <= 1) {
    return firstSeenOn;
  }
  const usualDate = addDays(periodEnd, lagDays);
  if (usualDate > firstSeenOn) {
    return firstSeenOn;
  }
  return lastSuccessOn && usualDate < lastSuccessOn ? lastSuccessOn : usualDate;
};
