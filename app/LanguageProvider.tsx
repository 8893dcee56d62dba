import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/i18n/createI18n';
import { useLanguage } from '@/i18n/useLanguage';

import { useDocumentLanguage } from './useDocumentLanguage';

export function LanguageProvider({ children }: { children: ReactNode }): ReactElement {
  const language = useLanguage();
  const i18n = useMemo(() => createI18n(language), [language]);
  useDocumentLanguage(i18n.language);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
