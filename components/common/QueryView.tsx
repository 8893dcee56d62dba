import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/i18n/useErrorMessage';
import { getErrorCode } from '@/store/api/errors';
import type { Query } from '@/store/api/queries';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { RetryBanner } from './RetryBanner';
import { Skeleton, type SkeletonProps } from './Skeleton';

interface QueryViewProps<Data> {
  query: Query<Data>;
  skeleton?: SkeletonProps;
  /** Replaces the general title for content that is not cached while offline. */
  offlineTitle?: string;
  children: (data: Data) => ReactNode;
}

/** Renders cached data at once, and otherwise the loading, offline or error state. */
export function QueryView<Data>({
  query,
  skeleton,
  offlineTitle,
  children,
}: QueryViewProps<Data>): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { currentData, error, isFetching } = query;
  const retry = (): void => void query.refetch();

  if (currentData !== undefined) {
    return (
      <>
        {error !== undefined && <RetryBanner error={error} onRetry={retry} />}
        {children(currentData)}
      </>
    );
  }
  if (error === undefined || isFetching) return <Skeleton {...skeleton} />;

  const isOffline = getErrorCode(error) === 'network_error';
  return (
    <EmptyState
      art={isOffline ? 'overcast' : 'tractor'}
      title={isOffline ? (offlineTitle ?? t('common.offline.title')) : t('common.failed.title')}
      message={isOffline ? t('common.offline.message') : getErrorMessage(error)}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={retry} />
    </EmptyState>
  );
}
