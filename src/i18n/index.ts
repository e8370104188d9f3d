import { createFormatters, type Formatters } from './formatters';
import { en, type Translations } from './locales/en';
import { fr } from './locales/fr';

export type { Formatters, Translations };

const LANGUAGES = {
  en: { t: en, locale: 'en-GB' },
  fr: { t: fr, locale: 'fr-FR' },
};

export type Language = keyof typeof LANGUAGES;

export interface I18n {
  language: Language;
  locale: string;
  t: Translations;
  format: Formatters;
}

export function createI18n(language: Language): I18n {
  const { t, locale } = LANGUAGES[language];
  return { language, locale, t, format: createFormatters(locale, t) };
}

/** Returns the first supported language of the phone's list, or English when it has none. */
export function selectLanguage(languageCodes: (string | null)[]): Language {
  return languageCodes.find((code) => code === 'fr' || code === 'en') ?? 'en';
}
