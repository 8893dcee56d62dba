import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/routes';
import { useListLibraryItemsQuery } from '@/store/api/generated/publicApi';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { QueryView } from '../common/QueryView';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollBody } from '../common/ScrollBody';

import { LibraryFilters } from './LibraryFilters';
import { LibraryGrid } from './LibraryGrid';
import type { LibraryFilter } from './libraryTypes';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>): ReactElement {
  const { t } = useTranslation();
  const query = useListLibraryItemsQuery();
  const [filter, setFilter] = useState<LibraryFilter>('all');
  const isEmpty = query.currentData?.length === 0;
  const items = query.currentData?.filter(({ type }) => filter === 'all' || type === filter) ?? [];

  const emptyState = isEmpty ? (
    <EmptyState art="library" title={t('library.empty.title')} message={t('library.empty.message')}>
      <Button
        label={t('news.empty.action')}
        onPress={() => navigation.popTo('Main', { screen: 'Crops' })}
      />
    </EmptyState>
  ) : (
    <EmptyState art="library" title={t('library.noMatch.title')}>
      <Button label={t('library.noMatch.action')} onPress={() => setFilter('all')} />
    </EmptyState>
  );

  return (
    <Screen hasGrid>
      <ScreenHeader title={t('library.title')} />
      <QueryView query={query} skeleton={{ rowCount: 3, rowHeight: 180, columnCount: 2 }}>
        {() => (
          <>
            {!isEmpty && <LibraryFilters value={filter} onChange={setFilter} />}
            {items.length > 0 ? (
              <LibraryGrid key={filter} items={items} onRefresh={query.refetch} />
            ) : (
              <ScrollBody className="" onRefresh={query.refetch}>
                {emptyState}
              </ScrollBody>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
