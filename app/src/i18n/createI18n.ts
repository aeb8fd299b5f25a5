// Hermes has no Intl.PluralRules, which i18next needs before it loads.
import 'intl-pluralrules';
import { buildRecord, LANGUAGES, type Language } from '@tidemark/core';
import { createInstance, type i18n } from 'i18next';
import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import it from './locales/it.json';
import ja from './locales/ja.json';
import nl from './locales/nl.json';
import pl from './locales/pl.json';
import pt from './locales/pt.json';
import sv from './locales/sv.json';
import zhHant from './locales/zh-Hant.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const TRANSLATIONS: Record<Language, object> = {
  en,
  de,
  fr,
  es,
  it,
  pt,
  nl,
  pl,
  sv,
  ja,
  'zh-Hant': zhHant,
};

export const createI18n = (language: Language): i18n => {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: buildRecord(LANGUAGES, code => ({
      translation: TRANSLATIONS[code],
    })),
    initAsync: false,
    // Native text is never parsed as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
};
