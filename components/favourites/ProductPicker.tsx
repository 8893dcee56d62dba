import { useMemo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { formatComposition } from '@/domain/productGrade';
import { createProductSearch } from '@/domain/productSearch';
import { useLanguage } from '@/i18n/useLanguage';
import { useListProductsQuery } from '@/store/api/generated/publicApi';

import { Icon } from '../common/Icon';
import type { SearchQuery } from '../common/SearchField';
import { Text } from '../common/Text';
import { useNutrientLabels } from '../nutrients/useNutrientLabels';
import { ProductPack } from '../products/ProductPack';

import { PickerList } from './PickerList';

export function ProductPicker({ search }: { search: SearchQuery }): ReactElement {
  const language = useLanguage();
  const query = useListProductsQuery();
  const { getName } = useNutrientLabels();
  const findGroups = useMemo(
    () => createProductSearch(query.currentData ?? [], getName),
    [query.currentData, getName],
  );
  return (
    <PickerList
      kind="product"
      query={query}
      search={search}
      columnCount={1}
      matches={findGroups(search.query).flatMap(({ products }) => products)}
      renderItem={(product, isSelected, onPress) => (
        <Pressable
          role="checkbox"
          aria-label={product.name}
          aria-checked={isSelected}
          onPress={onPress}
          className={`mx-[5px] my-1 flex-row items-center gap-3 rounded-card border-2 py-2 pl-2 pr-3.5 active:opacity-70 ${isSelected ? 'border-primary bg-primary-tint' : 'border-border bg-white'}`}
        >
          <ProductPack product={product} size={48} />
          <View className="flex-1">
            <Text weight="bold">{product.name}</Text>
            <Text variant="caption" color="secondary" numberOfLines={1}>
              {formatComposition(product.composition, language) || product.line}
            </Text>
          </View>
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color={isSelected ? 'primary' : 'inactive'}
          />
        </Pressable>
      )}
    />
  );
}
