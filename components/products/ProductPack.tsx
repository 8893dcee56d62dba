import type { ReactElement } from 'react';

import { formatGrade, isLiquidProduct } from '@/domain/productGrade';
import { useLanguage } from '@/i18n/useLanguage';
import type { ProductResponse } from '@/store/api/generated/publicApi';
import { colors } from '@/theme';

import { RemoteImage } from '../common/RemoteImage';

import { getProductHue } from './getProductHue';
import { PackDrawing } from './PackDrawing';

interface ProductPackProps {
  product: ProductResponse;
  size: number;
}

/** The product's photograph, or else a bag or can with its grade. */
export function ProductPack({ product, size }: ProductPackProps): ReactElement {
  const language = useLanguage();
  return (
    <RemoteImage
      url={product.imageUrl}
      contentFit="contain"
      style={{ width: size, height: size }}
      placeholder={
        <PackDrawing
          isLiquid={isLiquidProduct(product)}
          color={colors[getProductHue(product)]}
          grade={formatGrade(product.composition, language)}
          size={size}
        />
      }
    />
  );
}
