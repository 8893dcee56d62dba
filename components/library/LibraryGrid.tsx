import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';

import { selectViewer } from '@/domain/library';
import { useLocalize } from '@/i18n/useLanguage';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { LibraryItemResponse } from '@/store/api/generated/publicApi';
import { sizes } from '@/theme';

import { useBottomPadding } from '../common/useBottomPadding';
import { useColumnCount } from '../common/useColumnCount';
import { usePullToRefresh } from '../common/usePullToRefresh';
import { ImageViewer } from '../media/ImageViewer';

import { LibraryCard } from './LibraryCard';

const CARD_PADDING = 6;
const MIN_COLUMN_WIDTH = 160;
const MAX_COLUMN_COUNT = 4;

interface LibraryGridProps {
  items: LibraryItemResponse[];
  onRefresh: () => unknown;
}

export function LibraryGrid({ items, onRefresh }: LibraryGridProps): ReactElement {
  const localize = useLocalize();
  const navigation = useAppNavigation();
  const paddingBottom = useBottomPadding();
  const pullToRefresh = usePullToRefresh(onRefresh);
  const [viewedImage, setViewedImage] = useState<LibraryItemResponse | null>(null);
  const columnCount = Math.min(useColumnCount(MIN_COLUMN_WIDTH, 1), MAX_COLUMN_COUNT);

  function openItem(item: LibraryItemResponse): void {
    const viewer = selectViewer(item);
    const params = { url: item.url, title: localize(item.title) };
    if (viewer === 'image') setViewedImage(item);
    else navigation.navigate(viewer === 'video' ? 'Video' : 'Document', params);
  }

  return (
    <>
      <FlashList
        {...pullToRefresh}
        data={items}
        numColumns={columnCount}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <LibraryCard item={item} onPress={() => openItem(item)} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: sizes.gutter - CARD_PADDING,
          paddingTop: 8,
          paddingBottom,
        }}
      />
      {viewedImage && (
        <ImageViewer
          isVisible
          images={[{ url: viewedImage.url, caption: localize(viewedImage.title) }]}
          onClose={() => setViewedImage(null)}
        />
      )}
    </>
  );
}
