import { LANGUAGES, type Language, type LocalizedName } from '@tidemark/core';

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  it: 'Italiano',
  pt: 'Português',
  nl: 'Nederlands',
  pl: 'Polski',
  sv: 'Svenska',
  ja: '日本語',
  'zh-Hant': '繁體中文',
};

const getPrimarySubtag = (tag: string) => tag.toLowerCase().split(/[-_]/)[0];

/** The first of the device's languages that the app has, else English. */
export const pickLanguage = (localeTags: string[]): Language =>
  localeTags.flatMap(tag =>
    LANGUAGES.filter(
      language => getPrimarySubtag(language) === getPrimarySubtag(tag),
    ),
  )[0] ?? 'en';

export const getLocalizedName = (
  name: LocalizedName,
  language: Language,
): string => name[language] ?? name.en;
