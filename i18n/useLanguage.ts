import { getLocales } from 'expo-localization';
import { useCallback } from 'react';

import {
  findSupportedLanguage,
  selectTranslation,
  type Language,
  type LanguageMap,
} from '@/domain/language';
import { useAppSelector } from '@/store/hooks';
import { selectChosenLanguage } from '@/store/preferences/preferencesSlice';

const deviceLanguage = findSupportedLanguage(getLocales().map((locale) => locale.languageCode));

export function useLanguage(): Language {
  return useAppSelector(selectChosenLanguage) ?? deviceLanguage;
}

export type Localize = (languageMap: LanguageMap | null | undefined) => string;

/** Returns the function that picks the user's language from catalogue text. */
export function useLocalize(): Localize {
  const language = useLanguage();
  return useCallback((languageMap) => selectTranslation(languageMap, language), [language]);
}
