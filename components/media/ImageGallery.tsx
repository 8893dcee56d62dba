import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '../common/IconButton';

import { ZoomableImage, type GalleryImage } from './ZoomableImage';

const SWIPE_SLOP = 12;
/** A released swipe is projected this far ahead, so that a short flick turns the page. */
const PROJECTION_SECONDS = 0.25;

interface ImageGalleryProps {
  images: readonly GalleryImage[];
  index: number;
  onIndexChange: (index: number) => void;
  testID: string;
  isFullScreen?: boolean;
}

/** Fills its parent. It pages by swipe or by button, and only while the image is not zoomed. */
export function ImageGallery({
  images,
  index,
  onIndexChange,
  testID,
  isFullScreen = false,
}: ImageGalleryProps): ReactElement {
  const { t } = useTranslation();
  const [isZoomed, setIsZoomed] = useState(false);
  const pageWidth = useSharedValue(1);
  const pagePosition = useSharedValue(index);
  const lastIndex = images.length - 1;

  useEffect(() => pagePosition.set(withTiming(index)), [index, pagePosition]);

  const swipe = usePanGesture({
    testID: `${testID}-swipe`,
    enabled: !isZoomed && lastIndex > 0,
    maxPointers: 1,
    activeOffsetX: [-SWIPE_SLOP, SWIPE_SLOP],
    failOffsetY: [-SWIPE_SLOP, SWIPE_SLOP],
    onUpdate: ({ translationX }) => {
      pagePosition.set(clamp(index - translationX / pageWidth.get(), 0, lastIndex));
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      const pageOffset = (translationX + velocityX * PROJECTION_SECONDS) / pageWidth.get();
      const step = canceled ? 0 : clamp(Math.round(-pageOffset), -1, 1);
      const targetIndex = clamp(index + step, 0, lastIndex);
      pagePosition.set(withTiming(targetIndex));
      scheduleOnRN(onIndexChange, targetIndex);
    },
  });

  const stripStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -pagePosition.get() * pageWidth.get() }],
  }));

  const renderPageButton = (step: -1 | 1): ReactElement => (
    <View className={`absolute top-1/2 -mt-[22px] ${step < 0 ? 'left-3' : 'right-3'}`}>
      <IconButton
        icon={step < 0 ? 'arrow-back' : 'arrow-forward'}
        label={t(step < 0 ? 'media.previousImage' : 'media.nextImage')}
        surface="white"
        onPress={() => onIndexChange(index + step)}
      />
    </View>
  );

  return (
    <View className="flex-1">
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => pageWidth.set(nativeEvent.layout.width || 1)}
          className="flex-1 overflow-hidden"
        >
          <Animated.View
            style={[
              { flex: 1, flexDirection: 'row', width: `${images.length * 100}%` },
              stripStyle,
            ]}
          >
            {images.map((image, imageIndex) => (
              <View key={imageIndex} aria-hidden={imageIndex !== index} className="flex-1">
                {Math.abs(imageIndex - index) <= 1 && (
                  <ZoomableImage
                    image={image}
                    label={image.caption || t('media.image')}
                    testID={`${testID}-${imageIndex}`}
                    isFullScreen={isFullScreen && imageIndex === index}
                    onZoomChange={setIsZoomed}
                  />
                )}
              </View>
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      {!isZoomed && index > 0 && renderPageButton(-1)}
      {!isZoomed && index < lastIndex && renderPageButton(1)}
    </View>
  );
}
