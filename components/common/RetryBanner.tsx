import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/i18n/useErrorMessage';
import { getErrorCode } from '@/store/api/errors';

import { Notice } from './Notice';

interface RetryBannerProps {
  error: unknown;
  /** False when nothing is cached, so the banner names the failure instead. */
  hasContent?: boolean;
  onRetry: () => void;
}

/** Shown over cached content whose refresh failed. */
export function RetryBanner({ error, hasContent = true, onRetry }: RetryBannerProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = getErrorCode(error) === 'network_error';
  const cachedMessage = t(isOffline ? 'common.banner.offline' : 'common.banner.failed');
  return (
    <Notice
      isBanner
      tone="warning"
      icon="cloud-offline-outline"
      message={hasContent ? cachedMessage : getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
