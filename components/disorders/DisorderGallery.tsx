import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useLocalize } from '@/i18n/useLanguage';
import type { DisorderResponse } from '@/store/api/generated/publicApi';

import { Text } from '../common/Text';
import { ImageGallery } from '../media/ImageGallery';

import { FullScreenButton } from './FullScreenButton';
import { MissingImage } from './MissingImage';
import { useGalleryImages } from './useGalleryImages';

const MAX_HEIGHT_RATIO = 0.44;
const EMPTY_HEIGHT = 200;

export function DisorderGallery({ disorder }: { disorder: DisorderResponse }): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const { width, height } = useWindowDimensions();
  const images = useGalleryImages(disorder);
  const [chosenIndex, setChosenIndex] = useState(0);
  // A refresh can remove the chosen image.
  const index = Math.min(chosenIndex, images.length - 1);
  const image = disorder.images[index];

  const position =
    images.length > 1 && t('media.position', { position: index + 1, total: images.length });
  const caption = [localize(image?.caption), position].filter(Boolean).join(' · ');

  return (
    <View>
      <View style={{ height: image ? Math.min(width, height * MAX_HEIGHT_RATIO) : EMPTY_HEIGHT }}>
        {image ? (
          <>
            <ImageGallery
              images={images}
              index={index}
              onIndexChange={setChosenIndex}
              testID="disorder-image"
            />
            <View className="absolute bottom-2 right-gutter">
              <FullScreenButton images={images} index={index} surface="white" />
            </View>
          </>
        ) : (
          <MissingImage disorder={disorder} />
        )}
      </View>
      {caption || image?.credit ? (
        <View
          aria-live="polite"
          className="flex-row flex-wrap justify-between gap-x-3 px-gutter py-2"
        >
          <Text variant="small" weight="bold" color="secondary" className="shrink">
            {caption}
          </Text>
          {image?.credit ? (
            <Text variant="small" weight="medium" color="secondary" className="shrink">
              {image.credit}
            </Text>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}
