import {
  addDays,
  type CalendarDate,
  type Language,
  type Level,
  type LocalizedName,
} from '@tidemark/core';
import type { i18n } from 'i18next';
import moment from 'moment';
import { getLocalizedName } from '../domain/language';

/** A calendar date is shown as written, epoch ms in the phone's time zone. */
type DateValue = CalendarDate | number;

const NO_BREAK_SPACE = '\u00a0';

export type Locale = ReturnType<typeof createLocale>;

/** The translator and formatters of one language. */
export const createLocale = (instance: i18n, language: Language) => {
  const t = instance.getFixedT(language);
  const momentLocale = language === 'zh-Hant' ? 'zh-tw' : language;

  const formatDate = (date: DateValue, pattern: string) =>
    (typeof date === 'string' ? moment.utc(Date.parse(date)) : moment(date))
      .locale(momentLocale)
      .format(pattern);
  const formatDay = (date: DateValue) =>
    formatDate(date, t('format.dayMonth')).replaceAll(' ', NO_BREAK_SPACE);

  return {
    t,
    language,
    formatDay,
    formatFullDate: (date: DateValue) => formatDate(date, t('format.fullDate')),
    formatTime: (epochMs: number) => formatDate(epochMs, 'LT'),
    formatWeek: (lastDay: CalendarDate) =>
      t('format.range', {
        start: formatDay(addDays(lastDay, -6)),
        end: formatDay(lastDay),
      }),
    /** `weekday` 0 is Sunday. */
    formatWeekday: (weekday: number) =>
      moment.utc(0).day(weekday).locale(momentLocale).format('dddd'),
    /** Keeps enough digits that a small positive figure never reads as 0. */
    formatNumber: (value: number) =>
      value.toLocaleString(
        language,
        value < 1
          ? { maximumSignificantDigits: 3 }
          : { maximumFractionDigits: 2 },
      ),
    formatPercent: (share: number) =>
      share.toLocaleString(language, {
        style: 'percent',
        maximumFractionDigits: 1,
      }),
    formatLevel: (level: Level | null | undefined) =>
      t(`level.${level ?? 'noData'}`),
    formatName: (name: LocalizedName) => getLocalizedName(name, language),
    formatPair: (label: string, value: string | number) =>
      t('format.labelValue', { label, value }),
    joinList: (items: string[]) => items.join(t('format.listSeparator')),
    joinSentences: (sentences: string[]) =>
      sentences.join(t('format.sentenceSeparator')),
  };
};
