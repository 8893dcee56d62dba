import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import { Button } from '../common/Button';

interface AccountButtonsProps {
  isOnDark?: boolean;
  onBeforeNavigate?: () => void;
}

export function AccountButtons({ isOnDark, onBeforeNavigate }: AccountButtonsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function openScreen(name: 'Register' | 'SignIn'): void {
    onBeforeNavigate?.();
    navigation.navigate(name);
  }

  return (
    <>
      <Button
        label={t('auth.createAccount')}
        variant={isOnDark ? 'gradient' : 'dark'}
        onPress={() => openScreen('Register')}
      />
      <Button
        label={t('auth.signIn')}
        variant={isOnDark ? 'outlineOnDark' : 'outline'}
        onPress={() => openScreen('SignIn')}
      />
    </>
  );
}
