// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/domain/language';

import { LOCALE_BY_LANGUAGE } from './locale';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { pt } from './locales/pt';

const CHEMICAL_SYMBOL = /^[A-Z][a-z]?$/;

/** Lower-cases a name inside a phrase. A chemical symbol keeps its case, which is significant. */
function toLowerCaseName(name: string): string {
  return CHEMICAL_SYMBOL.test(name) ? name : name.toLowerCase();
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: LOCALE_BY_LANGUAGE[language],
    fallbackLng: LOCALE_BY_LANGUAGE.en,
    resources: {
      [LOCALE_BY_LANGUAGE.en]: { translation: en },
      [LOCALE_BY_LANGUAGE.es]: { translation: es },
      [LOCALE_BY_LANGUAGE.pt]: { translation: pt },
      [LOCALE_BY_LANGUAGE.fr]: { translation: fr },
    },
    initAsync: false,
    // React renders translations as text, never as markup.
    interpolation: { escapeValue: false },
  });
  instance.services.formatter?.add('lowerCase', toLowerCaseName);
  return instance;
}
