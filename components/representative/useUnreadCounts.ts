import { useAppSelector } from '@/store/hooks';
import { selectLocation } from '@/store/location/locationSlice';

import { useConversations } from '../chat/useConversations';

/** A grower's unread messages: in the thread that Message opens, and in all their other threads. */
export function useUnreadCounts(): { currentCount: number; otherCount: number } {
  const regionId = useAppSelector(selectLocation)?.regionId ?? null;
  const { currentData: conversations, totalUnreadCount } = useConversations();
  const currentCount =
    conversations?.find((it) => it.isOpen && it.regionId === regionId)?.unreadCount ?? 0;
  return { currentCount, otherCount: totalUnreadCount - currentCount };
}
