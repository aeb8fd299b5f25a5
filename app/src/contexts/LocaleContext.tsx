import type { Language } from '@tidemark/core';
import type { i18n as I18n } from 'i18next';
import {
  createContext,
  useDeferredValue,
  useMemo,
  type PropsWithChildren,
} from 'react';
import { useTranslation } from 'react-i18next';
import { createLocale, type Locale } from '../i18n/locale';
import { useRequiredContext } from './useRequiredContext';

const LocaleContext = createContext<Locale | null>(null);

export const LocaleProvider = ({
  i18n,
  children,
}: PropsWithChildren<{ i18n: I18n }>) => {
  const language = useTranslation(undefined, { i18n }).i18n
    .language as Language;
  const locale = useMemo(() => createLocale(i18n, language), [i18n, language]);
  return (
    <LocaleContext value={useDeferredValue(locale)}>{children}</LocaleContext>
  );
};

export const useLocale = () =>
  useRequiredContext(LocaleContext, 'LocaleContext');
