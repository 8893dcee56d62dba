import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { MediaResponse } from '@/store/api/generated/accountApi';
import type { Attachment } from '@/store/outbox/types';

import { AttachmentThumbnail, formatDuration, StoredThumbnail } from './MediaThumbnail';

/** The item indexes in each row, by item count. */
const ROW_LAYOUTS: Record<number, number[][]> = {
  1: [[0]],
  2: [[0, 1]],
  3: [[0], [1, 2]],
  4: [
    [0, 1],
    [2, 3],
  ],
  5: [
    [0, 1],
    [2, 3, 4],
  ],
};

interface MediaGridProps {
  items: readonly (MediaResponse | Attachment)[];
  onPressItem: (index: number) => void;
}

export function MediaGrid({ items, onPressItem }: MediaGridProps): ReactElement {
  const { t } = useTranslation();

  function renderItem(index: number, aspectRatio: number): ReactElement | null {
    const item = items[index];
    if (!item) return null;
    const duration = 'fileName' in item ? item.durationSeconds : item.durationS;
    const videoLabel = `${t('chat.media.play')} ${duration ? formatDuration(duration) : ''}`.trim();
    const photoLabel = t('chat.media.photo', { number: index + 1, total: items.length });
    return (
      <Pressable
        key={index}
        role="button"
        aria-label={item.type === 'video' ? videoLabel : photoLabel}
        onPress={() => onPressItem(index)}
        className="flex-1 overflow-hidden rounded-[17px] active:opacity-80"
        style={{ aspectRatio }}
      >
        {'fileName' in item ? (
          <AttachmentThumbnail attachment={item} />
        ) : (
          <StoredThumbnail media={item} />
        )}
      </Pressable>
    );
  }

  return (
    <View className="gap-[3px] p-[3px]">
      {ROW_LAYOUTS[items.length]?.map((indexes) => (
        <View key={indexes.join()} className="flex-row gap-[3px]">
          {indexes.map((index) => renderItem(index, indexes.length === 1 ? 4 / 3 : 1))}
        </View>
      ))}
    </View>
  );
}
