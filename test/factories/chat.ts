import type { ConversationResponse, MessageResponse } from '@/store/api/generated/accountApi';

export const buildMessage = (fields: Partial<MessageResponse> = {}): MessageResponse => ({
  id: `message-${fields.sequence ?? 1}`,
  conversationId: 'conversation-1',
  sequence: 1,
  senderId: 'user-ana',
  text: 'The lower leaves are yellow.',
  media: [],
  createdAt: '2027-01-11T08:52:00Z',
  ...fields,
});

export const buildConversation = (
  fields: Partial<ConversationResponse> = {},
): ConversationResponse => ({
  id: 'conversation-1',
  grower: { id: 'user-ana', name: 'Ana Moreira', cropIds: ['olive'] },
  representative: { id: 'user-rui', name: 'Rui Carvalho', jobTitle: null, photoUrl: null },
  isAwaitingRep: false,
  isOpen: true,
  regionId: 'pt-alentejo',
  regionName: { en: 'Alentejo' },
  lastMessage: buildMessage(),
  lastMessageAt: '2027-01-11T08:52:00Z',
  unreadCount: 0,
  ...fields,
});
