import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Query } from '@/store/api/queries';

import { Notice } from '../common/Notice';
import { Skeleton } from '../common/Skeleton';

interface PendingSectionProps {
  query: Query<unknown>;
  failureMessage: string;
}

/** Stands for one section without data, so that the rest of the screen stays usable. */
export function PendingSection({ query, failureMessage }: PendingSectionProps): ReactElement {
  const { t } = useTranslation();
  return query.error && !query.isFetching ? (
    <Notice
      tone="warning"
      message={failureMessage}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
  ) : (
    <View className="-mx-gutter">
      <Skeleton rowCount={1} rowHeight={84} />
    </View>
  );
}
