import type { Language } from '@tidemark/core';
import { createInstance, type i18n } from 'i18next';
import resourcesToBackend from 'i18next-resources-to-backend';
import en from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

type LazyLanguage = Exclude<Language, 'en'>;

/** All are in the app's bundle, but only a language in use is evaluated. */
const LANGUAGE_IMPORTS: Record<
  LazyLanguage,
  () => [translation: Promise<object>, momentLocale: Promise<unknown>]
> = {
  de: () => [import('./locales/de.json'), import('moment/locale/de')],
  fr: () => [import('./locales/fr.json'), import('moment/locale/fr')],
  es: () => [import('./locales/es.json'), import('moment/locale/es')],
  it: () => [import('./locales/it.json'), import('moment/locale/it')],
  pt: () => [import('./locales/pt.json'), import('moment/locale/pt')],
  nl: () => [import('./locales/nl.json'), import('moment/locale/nl')],
  pl: () => [import('./locales/pl.json'), import('moment/locale/pl')],
  sv: () => [import('./locales/sv.json'), import('moment/locale/sv')],
  ja: () => [import('./locales/ja.json'), import('moment/locale/ja')],
  'zh-Hant': () => [
    import('./locales/zh-Hant.json'),
    import('moment/locale/zh-tw'),
  ],
};

const loadLanguage = async (language: LazyLanguage) => {
  const [translation] = await Promise.all(LANGUAGE_IMPORTS[language]());
  return translation;
};

/** Starts in English. `changeLanguage` loads any other language. */
export const createI18n = (): i18n => {
  const instance = createInstance().use(resourcesToBackend(loadLanguage));
  void instance.init({
    lng: 'en',
    fallbackLng: 'en',
    // Otherwise zh-Hant would also load zh.
    load: 'currentOnly',
    resources: { en: { translation: en } },
    partialBundledLanguages: true,
    initAsync: false,
    // Native text is never parsed as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
};
