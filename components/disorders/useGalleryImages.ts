import { useTranslation } from 'react-i18next';

import { useLocalize } from '@/i18n/useLanguage';
import type { DisorderResponse } from '@/store/api/generated/publicApi';

import type { GalleryImage } from '../media/ZoomableImage';

import { useDisorderName } from './useDisorderName';

/** The disorder's images, each captioned with the disorder's name, its caption and its credit. */
export function useGalleryImages(disorder: DisorderResponse): GalleryImage[] {
  const { t } = useTranslation();
  const localize = useLocalize();
  const name = useDisorderName()(disorder);
  return disorder.images.map(({ url, thumbUrl, caption, credit }) => ({
    url,
    thumbUrl,
    caption: [name, localize(caption), credit && t('disorders.detail.credit', { credit })]
      .filter(Boolean)
      .join('\n'),
  }));
}
