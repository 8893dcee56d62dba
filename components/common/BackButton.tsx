import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '@/navigation/useGoBack';

import { IconButton, type IconButtonProps } from './IconButton';

export function BackButton({ surface }: Pick<IconButtonProps, 'surface'>): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <IconButton icon="chevron-back" label={t('common.back')} surface={surface} onPress={goBack} />
  );
}
