import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { IconButton } from '../common/IconButton';
import { RemoteImage } from '../common/RemoteImage';

import { useZoom } from './useZoom';

export interface GalleryImage {
  url: string;
  thumbUrl?: string | null;
  headers?: Record<string, string>;
  caption?: string;
}

interface ZoomableImageProps {
  image: GalleryImage;
  label: string;
  testID: string;
  /** Adds a button that zooms without a gesture, and omits the blurred backdrop. */
  isFullScreen?: boolean;
  onZoomChange?: (isZoomed: boolean) => void;
}

/** Fills its parent and shows the whole image until it is zoomed. */
export function ZoomableImage({
  image,
  label,
  testID,
  isFullScreen = false,
  onZoomChange,
}: ZoomableImageProps): ReactElement {
  const { t } = useTranslation();
  const zoom = useZoom(testID, onZoomChange);
  const [isSquare, setIsSquare] = useState(true);
  return (
    <View className="flex-1 overflow-hidden">
      {/* Inline frames are nearly square, so any other shape leaves bars to fill. */}
      {!isFullScreen && !isSquare && (
        <RemoteImage
          url={image.thumbUrl ?? image.url}
          blurRadius={24}
          placeholder={null}
          className="absolute -inset-6 opacity-70"
        />
      )}
      <GestureDetector gesture={zoom.gesture} touchAction={zoom.isZoomed ? 'none' : 'pan-y'}>
        <View
          accessible
          role="img"
          aria-label={label}
          collapsable={false}
          onLayout={zoom.measureViewport}
          className="flex-1"
        >
          <Animated.View testID={testID} style={[styles.content, zoom.animatedStyle]}>
            <RemoteImage
              url={image.url}
              thumbUrl={image.thumbUrl}
              headers={image.headers}
              contentFit="contain"
              allowDownscaling={false}
              onLoad={({ source }) => {
                zoom.measureImage(source);
                setIsSquare(source.width === source.height);
              }}
              className="flex-1"
            />
          </Animated.View>
        </View>
      </GestureDetector>
      {isFullScreen && (
        <View className="absolute bottom-3 right-3">
          <IconButton
            icon={zoom.isZoomed ? 'remove' : 'add'}
            label={t(zoom.isZoomed ? 'media.zoomOut' : 'media.zoomIn')}
            surface="white"
            onPress={zoom.toggleZoom}
          />
        </View>
      )}
    </View>
  );
}

// Without pointer events, a mouse drag pans instead of starting the browser's image drag.
const styles = StyleSheet.create({ content: { flex: 1, pointerEvents: 'none' } });
