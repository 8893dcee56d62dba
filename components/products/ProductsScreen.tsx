import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useListProductsQuery } from '@/store/api/generated/publicApi';

import { QueryView } from '../common/QueryView';
import { Screen } from '../common/Screen';
import { TabHeader } from '../common/ScreenHeader';
import { SearchField, useSearchQuery } from '../common/SearchField';

import { ProductList } from './ProductList';

export function ProductsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useListProductsQuery();
  const search = useSearchQuery();
  return (
    <Screen hasGrid>
      <TabHeader title={t('products.title')} />
      <View className="px-gutter pb-2">
        <SearchField label={t('products.search')} search={search} />
      </View>
      <QueryView query={query} skeleton={{ rowCount: 7, rowHeight: 64 }}>
        {(products) => (
          <ProductList products={products} search={search} onRefresh={query.refetch} />
        )}
      </QueryView>
    </Screen>
  );
}
