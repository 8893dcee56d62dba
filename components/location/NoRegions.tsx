import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Query } from '@/store/api/queries';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { QueryView } from '../common/QueryView';

interface NoRegionsProps {
  query: Query<unknown>;
  onSkip?: () => void;
}

/** Stands in for the region list while it is loading, failed or empty. */
export function NoRegions({ query, onSkip }: NoRegionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="-mx-gutter">
      <QueryView
        query={query}
        skeleton={{ rowHeight: 52 }}
        offlineTitle={t('location.offlineTitle')}
      >
        {() => (
          <EmptyState
            art="tractor"
            title={t('location.noRegions.title')}
            message={t('location.noRegions.message')}
          />
        )}
      </QueryView>
      {onSkip && !query.isFetching && (
        <Button
          label={t('location.skip')}
          variant="outline"
          className="mx-gutter -mt-5"
          onPress={onSkip}
        />
      )}
    </View>
  );
}
