import { Image, type ImageSource } from 'expo-image';
import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MediaResponse, MediaType } from '@/store/api/generated/accountApi';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/network/networkSlice';
import type { Attachment } from '@/store/outbox/types';

import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

import { useAttachmentUri, usePrivateImageSource } from './useMediaSource';

interface ThumbnailProps {
  type: MediaType;
  source: ImageSource | null;
  durationSeconds: number | null;
  onError?: () => void;
}

export function formatDuration(durationSeconds: number): string {
  return moment.utc(Math.max(1, durationSeconds) * 1000).format('m:ss');
}

function Thumbnail({ type, source, durationSeconds, onError }: ThumbnailProps): ReactElement {
  const isVideo = type === 'video';
  return (
    <View
      className={`flex-1 items-center justify-center ${isVideo ? 'bg-inverse' : 'bg-specimen'}`}
    >
      {!isVideo && <Icon name="image-outline" size={28} color="inactive" />}
      {source && (
        <Image
          source={source}
          recyclingKey={source.uri}
          accessibilityLabel=""
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isVideo && (
        <View className="h-11 w-11 items-center justify-center rounded-full bg-white/90 pl-0.5">
          <Icon name="play" />
        </View>
      )}
      {durationSeconds ? (
        <View className="absolute bottom-1.5 left-1.5 rounded-full bg-inverse px-2 py-0.5">
          <Text variant="small" color="white">
            {formatDuration(durationSeconds)}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

/** Fills its parent with the thumbnail of a sent photo or video. */
export function StoredThumbnail({ media }: { media: MediaResponse }): ReactElement {
  const source = usePrivateImageSource(media.thumbUrl);
  const isOnline = useAppSelector(selectIsOnline);
  const [failedUrl, setFailedUrl] = useState<string>();
  // Removing the image while offline makes it load again when the connection returns.
  const isUnavailable = !isOnline && failedUrl === media.thumbUrl;
  return (
    <Thumbnail
      type={media.type}
      source={isUnavailable ? null : source}
      durationSeconds={media.durationS}
      onError={() => setFailedUrl(media.thumbUrl)}
    />
  );
}

/** Fills its parent with the preview of a file that is still on the phone. */
export function AttachmentThumbnail({ attachment }: { attachment: Attachment }): ReactElement {
  const { type, fileName, durationSeconds } = attachment;
  const uri = useAttachmentUri(fileName);
  const source = uri && type === 'photo' ? { uri } : null;
  return <Thumbnail type={type} source={source} durationSeconds={durationSeconds} />;
}
