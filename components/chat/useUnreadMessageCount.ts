import { useConversations } from './useConversations';

export function useUnreadMessageCount(): number {
  return useConversations().totalUnreadCount;
}
