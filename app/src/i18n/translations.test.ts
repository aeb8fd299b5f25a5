import { LANGUAGES } from '@tidemark/core';
import { createI18n } from './createI18n';
import { createLocale } from './locale';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

const readTranslation = language => require(`./locales/${language}.json`);

const flattenTexts = (node, prefix = '') =>
  Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenTexts(value, `${prefix}${name}.`),
  );

const listPlaceholders = text => [...new Set(text.match(/{{.*?}}/g))].sort();

/** Each key that `language` needs, with the English text behind it. */
const listExpectedTexts = language =>
  flattenTexts(readTranslation('en')).flatMap(([key, text]) =>
    PLURAL_SUFFIX.test(key)
      ? new Intl.PluralRules(language)
          .resolvedOptions()
          .pluralCategories.map(category => [
            key.replace(PLURAL_SUFFIX, `_${category}`),
            text,
          ])
      : [[key, text]],
  );

const mapPlaceholders = texts =>
  Object.fromEntries(texts.map(([key, text]) => [key, listPlaceholders(text)]));

describe.each(LANGUAGES)('translation %s', language => {
  const texts = flattenTexts(readTranslation(language));

  it('has every key, plural form and placeholder, and no others', () => {
    expect(mapPlaceholders(texts)).toEqual(
      mapPlaceholders(listExpectedTexts(language)),
    );
  });

  it('has no empty text', () => {
    const emptyKeys = texts.filter(
      ([key, text]) => text === '' && key !== 'format.sentenceSeparator',
    );
    expect(emptyKeys).toEqual([]);
  });

  it('names the five level states differently', () => {
    expect(new Set(Object.values(readTranslation(language).level)).size).toBe(
      5,
    );
  });
});

describe('locale', () => {
  const loadLocale = async language => {
    const i18n = createI18n();
    await i18n.changeLanguage(language);
    return createLocale(i18n, language);
  };

  it.each(LANGUAGES)('loads the texts of %s', async language => {
    const { t } = await loadLocale(language);
    expect(t('home.footnote')).toBe(readTranslation(language).home.footnote);
  });

  it.each([
    ['en', 'Monday'],
    ['de', 'Montag'],
    ['fr', 'lundi'],
    ['es', 'lunes'],
    ['it', 'lunedì'],
    ['pt', 'Segunda-feira'],
    ['nl', 'maandag'],
    ['pl', 'poniedziałek'],
    ['sv', 'måndag'],
    ['ja', '月曜日'],
    ['zh-Hant', '星期一'],
  ])('loads the calendar names of %s', async (language, expected) => {
    expect((await loadLocale(language)).formatWeekday(1)).toBe(expected);
  });

  it('falls back to English for a missing text', async () => {
    const i18n = createI18n();
    await i18n.changeLanguage('de');
    i18n.removeResourceBundle('de', 'translation');
    expect(i18n.t('level.high')).toBe('High');
  });

  it('uses the Polish plural forms', async () => {
    const { t } = await loadLocale('pl');
    const texts = [1, 2, 5].map(
      count =>
        t('billing.state.trial', { count, returnDetails: true }).exactUsedKey,
    );
    expect(texts).toEqual([
      'billing.state.trial_one',
      'billing.state.trial_few',
      'billing.state.trial_many',
    ]);
  });

  it.each([
    ['en', '3\u00a0Jan'],
    ['de', '3.\u00a0Jan.'],
    ['ja', '1月3日'],
    ['zh-Hant', '1月3日'],
  ])('formats 2027-01-03 in %s as %s', async (language, expected) => {
    expect((await loadLocale(language)).formatDay('2027-01-03')).toBe(expected);
  });

  it.each([
    ['en', 16924.94, '16,924.94'],
    ['de', 16924.94, '16.924,94'],
    ['en', 0.0042, '0.0042'],
  ])('formats a number in %s: %d as %s', async (language, value, expected) => {
    expect((await loadLocale(language)).formatNumber(value)).toBe(expected);
  });
});
