import { useTranslation } from 'react-i18next';

import type { LabelContext } from './planLabels';

import { useFormat } from '@/i18n/useFormat';
import { useLanguage, useLocalize } from '@/i18n/useLanguage';

export function useLabelContext(): LabelContext {
  const { t } = useTranslation();
  return { ...useFormat(), t, language: useLanguage(), localize: useLocalize() };
}
