import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '@/navigation/useGoBack';

import { IconButton, type IconButtonProps } from './IconButton';

type BackButtonProps = Partial<Pick<IconButtonProps, 'surface' | 'onPress'>>;

export function BackButton({ surface, onPress }: BackButtonProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <IconButton
      icon="chevron-back"
      label={t('common.back')}
      surface={surface}
      onPress={onPress ?? goBack}
    />
  );
}
