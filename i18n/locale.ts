import type { Language } from '@/domain/language';

/** Plain `pt` has Brazilian plural rules, in which zero is singular. */
export const LOCALE_BY_LANGUAGE: Record<Language, string> = {
  en: 'en',
  es: 'es',
  pt: 'pt-PT',
  fr: 'fr',
};
