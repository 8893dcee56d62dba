import type { CropResponse } from '@/store/api/generated/publicApi';
import { colors } from '@/theme';

export function getCropTint(crop: Pick<CropResponse, 'tintColour'>): string {
  return crop.tintColour ?? colors.specimen;
}
