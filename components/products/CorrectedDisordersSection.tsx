import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { canLinkProduct } from '@/domain/disorders';
import { useLocalize } from '@/i18n/useLanguage';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  publicApi,
  useListNutrientsQuery,
  type CropResponse,
  type DisorderResponse,
  type ProductResponse,
} from '@/store/api/generated/publicApi';
import { useAppSelector } from '@/store/hooks';

import { ListRow } from '../common/ListRow';
import { RemoteImage } from '../common/RemoteImage';
import { useDisorderName } from '../disorders/useDisorderName';
import { NutrientBadge } from '../nutrients/NutrientBadge';

import { TruncatedSection } from './TruncatedSection';

/** Each crop's cached list, in the order of `crops`. The offline sync is what requests them. */
function useCachedDisorderLists(crops: CropResponse[]): (DisorderResponse[] | undefined)[] {
  const selectors = useMemo(
    () => crops.map(({ id }) => publicApi.endpoints.listDisorders.select({ cropId: id })),
    [crops],
  );
  return useAppSelector((state) => selectors.map((select) => select(state).data), shallowEqual);
}

export function CorrectedDisordersSection({
  product,
  crops,
}: {
  product: ProductResponse;
  crops: CropResponse[];
}): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const navigation = useAppNavigation();
  const getDisorderName = useDisorderName();
  const { currentData: nutrients = [] } = useListNutrientsQuery();
  const disorderLists = useCachedDisorderLists(crops);

  function renderDisorder(crop: CropResponse, disorder: DisorderResponse): ReactElement {
    const [image] = disorder.images;
    return (
      <ListRow
        key={disorder.id}
        title={getDisorderName(disorder)}
        subtitle={localize(crop.name)}
        leading={
          <RemoteImage
            url={image?.thumbUrl ?? image?.url}
            placeholder={<NutrientBadge element={disorder.nutrient} size={44} />}
            className="h-11 w-11 rounded-tile bg-specimen"
          />
        }
        onPress={() =>
          navigation.push('DisorderDetail', { cropId: crop.id, disorderId: disorder.id })
        }
      />
    );
  }

  return (
    <TruncatedSection title={t('products.corrects')} limit={3}>
      {crops.flatMap((crop, index) =>
        (disorderLists[index] ?? [])
          .filter(({ correctiveProductId }) => correctiveProductId === product.id)
          .filter((disorder) => canLinkProduct(disorder, product, nutrients))
          .map((disorder) => renderDisorder(crop, disorder)),
      )}
    </TruncatedSection>
  );
}
