import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../common/Button';
import { IconButton } from '../../common/IconButton';
import { Text } from '../../common/Text';
import { useIsNarrow } from '../../common/useIsNarrow';
import type { MediaCapture } from '../../media/useMediaCapture';
import { ZoomableImage } from '../../media/ZoomableImage';
import { FullScreenButton } from '../FullScreenButton';

import { PaneFrame } from './PaneFrame';

interface PhotoPaneProps {
  photoUri?: string;
  capture: MediaCapture;
}

export function PhotoPane({ photoUri, capture }: PhotoPaneProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const title = t('disorders.compare.myPhoto');
  const image = photoUri === undefined ? undefined : { url: photoUri, caption: title };
  return (
    <PaneFrame
      header={
        <View className="grow justify-center px-2">
          <Text weight="bold">{title}</Text>
          <Text variant="caption" color="secondary">
            {t('disorders.compare.onThisPhone')}
          </Text>
        </View>
      }
      toolbar={
        image && (
          <>
            <View className={`flex-row ${isNarrow ? 'gap-0' : 'gap-1.5'}`}>
              <IconButton
                icon="camera-outline"
                label={t('disorders.compare.retake')}
                onPress={capture.openCamera}
              />
              <IconButton
                icon="images-outline"
                label={t('disorders.compare.repick')}
                isDisabled={capture.isProcessing}
                onPress={capture.openGallery}
              />
            </View>
            <FullScreenButton images={[image]} />
          </>
        )
      }
    >
      {image ? (
        <ZoomableImage key={image.url} image={image} label={title} testID="compare-photo" />
      ) : (
        <View className="flex-1 justify-center gap-2 p-2.5">
          <Button
            label={t('disorders.compare.camera')}
            icon={isNarrow ? undefined : 'camera-outline'}
            variant="gradient"
            isCompact
            onPress={capture.openCamera}
          />
          <Button
            label={t('disorders.compare.gallery')}
            icon={isNarrow ? undefined : 'images-outline'}
            variant="outline"
            isCompact
            isLoading={capture.isProcessing}
            onPress={capture.openGallery}
          />
        </View>
      )}
    </PaneFrame>
  );
}
