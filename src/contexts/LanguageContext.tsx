import { useLocales } from 'expo-localization';
import { createContext, useMemo, type PropsWithChildren, type ReactElement } from 'react';

import { usePreferences } from '@/hooks/usePreferences';
import { createI18n, selectLanguage, type I18n } from '@/i18n';

import { useRequiredContext } from './useRequiredContext';

const LanguageContext = createContext<I18n | null>(null);
LanguageContext.displayName = 'LanguageContext';

export function LanguageProvider({ children }: PropsWithChildren): ReactElement {
  const preference = usePreferences().language;
  const systemLanguageCodes = useLocales().map((locale) => locale.languageCode);
  const language = preference === 'system' ? selectLanguage(systemLanguageCodes) : preference;
  const i18n = useMemo(() => createI18n(language), [language]);
  return <LanguageContext value={i18n}>{children}</LanguageContext>;
}

export function useI18n(): I18n {
  return useRequiredContext(LanguageContext);
}
