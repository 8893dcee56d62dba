import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createProductSearch, type ProductGroup } from '@/domain/productSearch';
import type { ApplicationMethod, ProductResponse } from '@/store/api/generated/publicApi';

import { CatalogueEmptyState } from '../common/CatalogueEmptyState';
import type { SearchQuery } from '../common/SearchField';
import { Text } from '../common/Text';
import { useBottomPadding } from '../common/useBottomPadding';
import { useColumnCount } from '../common/useColumnCount';
import { usePullToRefresh } from '../common/usePullToRefresh';
import { useNutrientLabels } from '../nutrients/useNutrientLabels';

import { MethodFilter } from './MethodFilter';
import { ProductRow } from './ProductRow';

const MIN_COLUMN_WIDTH = 350;

type ListItem = ProductGroup | ProductResponse;

function isGroup(item: ListItem): item is ProductGroup {
  return 'products' in item;
}

function GroupHeader({ method, products }: ProductGroup): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center justify-between gap-3 pb-1 pt-4">
      <Text role="heading" variant="heading" className="shrink">
        {t(`products.groups.${method}`)}
      </Text>
      <Text variant="caption" color="secondary">
        {t('products.count', { count: products.length })}
      </Text>
    </View>
  );
}

function renderItem({ item }: { item: ListItem }): ReactElement {
  return (
    <View className="px-gutter">
      {isGroup(item) ? <GroupHeader {...item} /> : <ProductRow product={item} />}
    </View>
  );
}

interface ProductListProps {
  products: ProductResponse[];
  search: SearchQuery;
  onRefresh: () => unknown;
}

export function ProductList({ products, search, onRefresh }: ProductListProps): ReactElement {
  const { getName } = useNutrientLabels();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const [chosenMethod, setChosenMethod] = useState<ApplicationMethod>();
  const pullToRefresh = usePullToRefresh(onRefresh);
  const paddingBottom = useBottomPadding();
  const columnCount = useColumnCount(MIN_COLUMN_WIDTH, 1);

  const searchProducts = useMemo(() => createProductSearch(products, getName), [products, getName]);
  const groups = useMemo(() => searchProducts(search.query), [searchProducts, search.query]);
  const methods = groups.map((group) => group.method);
  // A chosen method without matches must not hide the matches of the other methods.
  const method = methods.find((it) => it === chosenMethod);
  const items = useMemo(
    () =>
      groups
        .filter((group) => method === undefined || group.method === method)
        .flatMap((group) => [group, ...group.products]),
    [groups, method],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search.query]);

  function showAll(): void {
    search.setText('');
    setChosenMethod(undefined);
  }

  return (
    <FlashList
      {...pullToRefresh}
      ref={listRef}
      data={items}
      renderItem={renderItem}
      numColumns={columnCount}
      overrideItemLayout={(layout, item) => {
        layout.span = isGroup(item) ? columnCount : 1;
      }}
      keyExtractor={(item) => (isGroup(item) ? `group:${item.method}` : item.id)}
      getItemType={(item) => (isGroup(item) ? 'group' : 'product')}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={
        methods.length > 1 ? (
          <MethodFilter methods={methods} value={method} onChange={setChosenMethod} />
        ) : null
      }
      ListEmptyComponent={
        <CatalogueEmptyState
          kind="products"
          isCatalogueEmpty={products.length === 0}
          onRefresh={onRefresh}
          onShowAll={showAll}
        />
      }
    />
  );
}
