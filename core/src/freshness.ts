import type { InputScores } from './baseScore';
import { countDaysBetween, type CalendarDate } from './calendar';
import type { RiskSnapshot } from './contract/snapshot';
import { buildRecord } from './records';
import { INPUT_KINDS } from './vocabulary';

export const MAX_PUBLICATION_AGE_DAYS = 7;
export const MAX_PERIOD_AGE_DAYS = 21;

interface FigureDates {
  publishedOn: CalendarDate;
  periodEnd: CalendarDate;
}

export const isFresh = (figure: FigureDates, today: CalendarDate): boolean =>
  countDaysBetween(figure.publishedOn, today) <= MAX_PUBLICATION_AGE_DAYS &&
  countDaysBetween(figure.periodEnd, today) <= MAX_PERIOD_AGE_DAYS;

export const getInputScores = (snapshot: RiskSnapshot): InputScores =>
  buildRecord(INPUT_KINDS, kind => snapshot[`${kind}Score`]);

/** The snapshot's input scores, with null for each one expired on `today`. */
export const getFreshInputScores = (
  snapshot: RiskSnapshot,
  today: CalendarDate,
): InputScores =>
  buildRecord(INPUT_KINDS, kind => {
    const publishedOn = snapshot.sourceDates[kind];
    const periodEnd = snapshot.inputs?.[kind]?.periodEnd ?? snapshot.date;
    return publishedOn && isFresh({ publishedOn, periodEnd }, today)
      ? snapshot[`${kind}Score`]
      : null;
  });
