import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/useFormat';
import { useLanguage, useLocalize } from '@/i18n/useLanguage';

import type { LabelContext } from './planLabels';

export function useLabelContext(): LabelContext {
  const { t } = useTranslation();
  return { ...useFormat(), t, language: useLanguage(), localize: useLocalize() };
}
