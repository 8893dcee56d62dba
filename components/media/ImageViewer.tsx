import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

import { DarkModal } from './DarkModal';
import { ImageGallery } from './ImageGallery';
import type { GalleryImage } from './ZoomableImage';

interface ImageViewerProps {
  images: readonly GalleryImage[];
  initialIndex?: number;
  isVisible: boolean;
  onClose: () => void;
}

function OpenImageViewer({ images, initialIndex = 0, onClose }: ImageViewerProps): ReactElement {
  const { t } = useTranslation();
  const [index, setIndex] = useState(initialIndex);
  return (
    <DarkModal label={t('media.fullScreen')} onClose={onClose}>
      <View className="flex-row items-center gap-3 px-gutter py-2">
        <IconButton icon="close" label={t('common.close')} surface="onDark" onPress={onClose} />
        {images.length > 1 && (
          <Text aria-live="polite" weight="bold" color="white" className="mr-14 flex-1 text-center">
            {t('media.position', { position: index + 1, total: images.length })}
          </Text>
        )}
      </View>
      <ImageGallery
        images={images}
        index={index}
        onIndexChange={setIndex}
        testID="viewer"
        isFullScreen
      />
      <View className="min-h-[60px] justify-center px-gutter py-3">
        <Text variant="caption" color="on-inverse" className="text-center">
          {images[index]?.caption}
        </Text>
      </View>
    </DarkModal>
  );
}

/** A full-screen zoomable gallery. It starts at `initialIndex` each time that it opens. */
export function ImageViewer(props: ImageViewerProps): ReactElement | null {
  return props.isVisible ? <OpenImageViewer {...props} /> : null;
}
