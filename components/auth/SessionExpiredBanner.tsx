import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAppSelector } from '@/store/hooks';
import { selectIsSessionExpired } from '@/store/session/sessionSlice';

import { Notice } from '../common/Notice';

export function SessionExpiredBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isExpired = useAppSelector(selectIsSessionExpired);
  if (!isExpired) return null;

  return (
    <Notice
      isBanner
      tone="warning"
      icon="lock-closed-outline"
      message={t('auth.expired.banner')}
      action={{ label: t('auth.signIn'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
