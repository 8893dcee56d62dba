import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { shadows } from '@/theme';

import { Text } from '../common/Text';

import { MediaGrid } from './MediaGrid';

interface MessageBubbleProps {
  isOwn: boolean;
  /** Announced by screen readers, which do not convey the bubble's side. */
  senderName: string;
  text: string | null;
  media: ComponentProps<typeof MediaGrid>['items'];
  onPressMedia: (index: number) => void;
}

function getWidthClass(mediaCount: number, hasText: boolean): string {
  if (mediaCount === 0) return 'max-w-[82%]';
  return mediaCount === 1 && !hasText ? 'w-[60%] max-w-[260px]' : 'w-[80%] max-w-[360px]';
}

export function MessageBubble({
  isOwn,
  senderName,
  text,
  media,
  onPressMedia,
}: MessageBubbleProps): ReactElement {
  const surfaceClass = isOwn ? 'bg-primary-strong' : 'bg-white';
  const tailClass = isOwn ? 'rounded-br-md' : 'rounded-bl-md';
  return (
    <View
      className={`rounded-card ${surfaceClass} ${text ? tailClass : ''} ${getWidthClass(media.length, Boolean(text))}`}
      style={isOwn ? undefined : shadows.card}
    >
      {media.length > 0 && <MediaGrid items={media} onPressItem={onPressMedia} />}
      {text ? (
        <Text
          selectable
          accessibilityHint={senderName}
          color={isOwn ? 'white' : 'ink'}
          className="px-3.5 py-2.5"
        >
          {text}
        </Text>
      ) : null}
    </View>
  );
}
