import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const END_THRESHOLD = 160;

interface StickToEnd<Item> {
  listRef: RefObject<FlashListRef<Item> | null>;
  isAwayFromEnd: boolean;
  scrollToEnd(): void;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  /** Keeps the last message in view when the keyboard or the composer takes space. */
  onLayout(): void;
}

/** Scrolls to the end whenever `ownLastMessageId` changes, wherever the user had scrolled to. */
export function useStickToEnd<Item>(ownLastMessageId: string | undefined): StickToEnd<Item> {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [isAwayFromEnd, setIsAwayFromEnd] = useState(false);
  const scrollToEnd = (): void => listRef.current?.scrollToEnd({ animated: false });

  useEffect(() => {
    if (ownLastMessageId) listRef.current?.scrollToEnd({ animated: false });
  }, [ownLastMessageId]);

  return {
    listRef,
    isAwayFromEnd,
    scrollToEnd,
    onScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) =>
      setIsAwayFromEnd(
        contentSize.height - contentOffset.y - layoutMeasurement.height > END_THRESHOLD,
      ),
    onLayout: () => {
      if (!isAwayFromEnd) scrollToEnd();
    },
  };
}
