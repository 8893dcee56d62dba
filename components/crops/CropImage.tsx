import type { ReactElement } from 'react';

import type { CropResponse } from '@/store/api/generated/publicApi';

import { Art } from '../common/Art';
import { RemoteImage } from '../common/RemoteImage';

interface CropImageProps {
  crop: Pick<CropResponse, 'imageUrl'>;
  size: number;
}

export function CropImage({ crop, size }: CropImageProps): ReactElement {
  return (
    <RemoteImage
      url={crop.imageUrl}
      contentFit="contain"
      placeholder={<Art name="crops" size={size * 0.8} />}
      style={{ width: size, height: size, borderRadius: size / 8 }}
    />
  );
}
