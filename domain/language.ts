import type { Language, LanguageMap } from '@/store/api/generated/publicApi';

export type { Language, LanguageMap };

export const LANGUAGES: readonly Language[] = ['en', 'es', 'pt', 'fr'];

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  pt: 'Português',
  fr: 'Français',
};

/** The text of `languageMap` in `language`, or in English when that is missing or empty. */
export function selectTranslation(
  languageMap: LanguageMap | null | undefined,
  language: Language,
): string {
  return languageMap?.[language] || (languageMap?.en ?? '');
}

/** The first supported language among `languageCodes`, or English. */
export function findSupportedLanguage(languageCodes: readonly (string | null)[]): Language {
  return (
    languageCodes.find((code): code is Language => LANGUAGES.some((it) => it === code)) ?? 'en'
  );
}
