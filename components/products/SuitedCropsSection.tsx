import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalize } from '@/i18n/useLanguage';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { CropResponse, ProductResponse } from '@/store/api/generated/publicApi';

import { Chip } from '../common/Chip';
import { CropImage } from '../crops/CropImage';

import { TruncatedSection } from './TruncatedSection';

export function SuitedCropsSection({
  product,
  crops,
}: {
  product: ProductResponse;
  crops: CropResponse[];
}): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const navigation = useAppNavigation();
  return (
    <TruncatedSection title={t('products.suits')} limit={10} className="flex-row flex-wrap gap-2">
      {crops
        .filter(({ id }) => product.cropIds.includes(id))
        .map((crop) => (
          <Chip
            key={crop.id}
            label={localize(crop.name)}
            leading={<CropImage crop={crop} size={22} />}
            onPress={() => navigation.push('CropDetail', { cropId: crop.id })}
          />
        ))}
    </TruncatedSection>
  );
}
