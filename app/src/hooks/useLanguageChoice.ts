import { LANGUAGES, type Language } from '@tidemark/core';
import { LANGUAGE_NAMES } from '../domain/language';
import type { ChoiceProps } from '../types/choice.types';
import { useLocale } from '../contexts/LocaleContext';
import { usePreferences } from './usePreferences';

export const useLanguageChoice = (): ChoiceProps<Language> => {
  const locale = useLocale();
  const { updatePreferences } = usePreferences();
  return {
    label: locale.t('settings.language'),
    choices: LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] })),
    value: locale.language,
    onChange: language => updatePreferences({ language }),
  };
};
