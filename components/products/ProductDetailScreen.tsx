import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listProductDocuments } from '@/domain/productDocuments';
import { useFormat } from '@/i18n/useFormat';
import type { ScreenProps } from '@/navigation/routes';
import {
  useListCropsQuery,
  useListDocumentsQuery,
  useListProductsQuery,
} from '@/store/api/generated/publicApi';
import { combineQueries } from '@/store/api/queries';
import { getTintColor } from '@/theme';

import { DetailLayout } from '../common/DetailLayout';
import { MissingRecordScreen } from '../common/MissingRecordScreen';
import { RetryBanner } from '../common/RetryBanner';
import { Text } from '../common/Text';
import { useSortedCrops } from '../crops/useSortedCrops';
import { FavouriteButton } from '../favourites/FavouriteButton';

import { AdvantagesSection } from './AdvantagesSection';
import { CharacteristicsSection } from './CharacteristicsSection';
import { CompositionSection } from './CompositionSection';
import { CorrectedDisordersSection } from './CorrectedDisordersSection';
import { DocumentsSection } from './DocumentsSection';
import { getProductHue } from './getProductHue';
import { ProductHeader } from './ProductHeader';
import { SafetySheetButton } from './SafetySheetButton';
import { SuitedCropsSection } from './SuitedCropsSection';
import { UsageSection } from './UsageSection';

export function ProductDetailScreen({ route }: ScreenProps<'ProductDetail'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const queries = {
    products: useListProductsQuery(),
    crops: useListCropsQuery(),
    documents: useListDocumentsQuery(),
  };
  const { refetch } = combineQueries(queries);
  const crops = useSortedCrops();

  const product = queries.products.currentData?.find(({ id }) => id === route.params.productId);
  if (!product) return <MissingRecordScreen title={t('products.title')} query={queries.products} />;
  const safetySheet = listProductDocuments(product, queries.documents.currentData ?? []).find(
    ({ kind }) => kind === 'safety',
  );

  return (
    <DetailLayout
      title={product.name}
      tint={getTintColor(getProductHue(product))}
      renderActions={(isCollapsed) => (
        <>
          {safetySheet && (
            <SafetySheetButton
              document={safetySheet}
              productName={product.name}
              isCompact={isCollapsed}
            />
          )}
          <FavouriteButton kind="product" id={product.id} name={product.name} />
        </>
      )}
      header={<ProductHeader product={product} />}
      onRefresh={refetch}
    >
      {queries.products.error !== undefined && (
        <View className="pt-3">
          <RetryBanner error={queries.products.error} onRetry={refetch} />
        </View>
      )}
      <View className="gap-3 px-gutter pt-2">
        <CompositionSection product={product} />
        <CharacteristicsSection product={product} />
        <AdvantagesSection product={product} />
        <SuitedCropsSection product={product} crops={crops} />
        <UsageSection product={product} crops={crops} />
        <CorrectedDisordersSection product={product} crops={crops} />
        <DocumentsSection product={product} query={queries.documents} />
        <Text variant="caption" color="secondary" className="text-center">
          {t('products.updated', { date: formatDate(product.updatedAt) })}
        </Text>
      </View>
    </DetailLayout>
  );
}
