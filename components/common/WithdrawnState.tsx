import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '@/navigation/useGoBack';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Shown when a screen's record is no longer in the catalogue. */
export function WithdrawnState(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <EmptyState
      art="identifier"
      title={t('common.withdrawn.title')}
      message={t('common.withdrawn.message')}
    >
      <Button label={t('common.withdrawn.action')} onPress={goBack} />
    </EmptyState>
  );
}
