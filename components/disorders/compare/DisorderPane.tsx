import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView } from 'react-native';

import type { DisorderResponse } from '@/store/api/generated/publicApi';

import { Icon } from '../../common/Icon';
import { RemoteImage } from '../../common/RemoteImage';
import { ZoomableImage } from '../../media/ZoomableImage';
import { DisorderLabel } from '../DisorderLabel';
import { FullScreenButton } from '../FullScreenButton';
import { MissingImage } from '../MissingImage';
import { useDisorderName } from '../useDisorderName';
import { useGalleryImages } from '../useGalleryImages';

import { PaneFrame } from './PaneFrame';

interface DisorderPaneProps {
  disorder: DisorderResponse;
  onChangePress: () => void;
}

export function DisorderPane({ disorder, onChangePress }: DisorderPaneProps): ReactElement {
  const { t } = useTranslation();
  const name = useDisorderName()(disorder);
  const images = useGalleryImages(disorder);
  const [chosenIndex, setChosenIndex] = useState(0);
  const index = Math.min(chosenIndex, images.length - 1);
  const image = images[index];

  const thumbnails = images.map(({ url, thumbUrl }, imageIndex) => (
    <Pressable
      key={imageIndex}
      role="radio"
      aria-label={`${name}, ${t('media.position', { position: imageIndex + 1, total: images.length })}`}
      aria-checked={imageIndex === index}
      onPress={() => setChosenIndex(imageIndex)}
      className={`h-11 w-11 overflow-hidden rounded-tile border-2 bg-specimen active:opacity-60 ${imageIndex === index ? 'border-primary' : 'border-white'}`}
    >
      <RemoteImage url={thumbUrl ?? url} className="flex-1" />
    </Pressable>
  ));

  return (
    <PaneFrame
      header={
        <Pressable
          role="button"
          accessibilityHint={t('disorders.compare.choose')}
          onPress={onChangePress}
          className="grow flex-row items-center gap-1 rounded-tile border border-outline py-1.5 pl-3 pr-2 active:opacity-60"
        >
          <DisorderLabel disorder={disorder} />
          <Icon name="chevron-down" size={16} />
        </Pressable>
      }
      toolbar={
        image && (
          <>
            <ScrollView horizontal showsHorizontalScrollIndicator={false}>
              {images.length > 1 && thumbnails}
            </ScrollView>
            <FullScreenButton images={images} index={index} />
          </>
        )
      }
    >
      {image ? (
        <ZoomableImage
          key={index}
          image={image}
          label={image.caption ?? name}
          testID={`compare-${disorder.id}`}
        />
      ) : (
        <MissingImage disorder={disorder} />
      )}
    </PaneFrame>
  );
}
