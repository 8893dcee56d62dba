import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, type IconButtonProps } from '../common/IconButton';
import { ImageViewer } from '../media/ImageViewer';
import type { GalleryImage } from '../media/ZoomableImage';

interface FullScreenButtonProps extends Pick<IconButtonProps, 'surface'> {
  images: GalleryImage[];
  index?: number;
}

export function FullScreenButton({ images, index, surface }: FullScreenButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="expand-outline"
        label={t('media.fullScreen')}
        surface={surface}
        onPress={() => setIsOpen(true)}
      />
      <ImageViewer
        images={images}
        initialIndex={index}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
