import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/store/api/errors';

import { Notice } from './Notice';

interface RetryBannerProps {
  error: unknown;
  onRetry: () => void;
}

/** Shown over cached content whose refresh failed. */
export function RetryBanner({ error, onRetry }: RetryBannerProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = getErrorCode(error) === 'network_error';
  return (
    <Notice
      isBanner
      tone="warning"
      icon="cloud-offline-outline"
      message={t(isOffline ? 'common.banner.offline' : 'common.banner.failed')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
