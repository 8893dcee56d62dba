

import type { ClientEvents, ServerEventHandlers } from '@/services/chatSocket';
import type {
  ConversationResponse,
  MediaResponse,
  MessageResponse,
  UserResponse,
} from '@/store/api/generated/accountApi';
import type { ErrorAcknowledgement, SendMessageRequest } from '@/store/api/generated/socketEvents';

import { buildConversation, buildMessage } from '../factories/chat';

import { getToken } from './accountRoutes';



type EventHandlers = {
  [Event in keyof ClientEvents]: (
    userId: string,
    payload: ClientEvents[Event]['payload'],
  ) => ClientEvents[Event]['result'] | ErrorAcknowledgement;
};

function buildError(status: number, code: string) {
  return { error: { status, code, message: code } };
}

/** Conversations in memory, with the real server's idempotency, sequences and unread counts. */
export class FakeChatServer {
  conversations: ConversationResponse[] = [];
  messages: MessageResponse[] = [];
  uploads: MediaResponse[] = [];
  subscribers = new Map<string, { events: ServerEventHandlers; joinedIds: Set<string> }>();
  private readSequences = new Map<string, number>();

  constructor(private accounts: { users: UserResponse[] }) {}

  eventHandlers: EventHandlers = {
    join: (userId, conversationId) => {
      this.subscribers.get(userId)?.joinedIds.add(conversationId);
      return this.getUnreadUpdate(userId, conversationId);
    },
    read: (userId, { conversationId, sequence }) => {
      this.readSequences.set(userId + conversationId, sequence);
      const event = this.getUnreadUpdate(userId, conversationId);
      this.subscribers.get(userId)?.events['unread:update'](event);
      return event;
    },
    'message:send': (userId, request) => this.sendMessage(userId, request),
  };

  findUserId(token?: string) {
    return this.accounts.users.find((user) => getToken(user) === token)?.id;
  }

  addUpload(uri: string) {
    const id = uri.replace(/\W/g, '-');
    const type = uri.endsWith('.mp4') ? 'video' : 'photo';
    const url = `/api/v1/media/${id}`;
    const media: MediaResponse = { id, type, url, thumbUrl: `${url}/thumbnail`, durationS: null };
    this.uploads.push(media);
    return media;
  }

  /** Stores and emits a message in the open conversation, which it starts if there is none. */
  addMessage(fields: Partial<MessageResponse> = {}) {
    const conversation =
      this.conversations.find(({ id, isOpen }) => (fields.conversationId ? id === fields.conversationId : isOpen)) ??
      this.addConversation();
    const sequence = this.listMessages(conversation.id).length + 1;
    const id = `message-${this.messages.length + 1}`;
    const message = buildMessage({ id, ...fields, conversationId: conversation.id, sequence });
    this.messages.push(message);
    Object.assign(conversation, { lastMessage: message, lastMessageAt: message.createdAt });

    for (const [userId, { events, joinedIds }] of this.subscribers) {
      if (joinedIds.has(conversation.id)) events['message:new'](message);
      if (userId === message.senderId) events['message:status']({ status: 'sent', message });
      else events['unread:update'](this.getUnreadUpdate(userId, conversation.id));
    }
    return message;
  }

  addConversation(fields: Partial<ConversationResponse> = {}) {
    const id = `conversation-${this.conversations.length + 1}`;
    const conversation = buildConversation({ id, ...fields });
    this.conversations.unshift(conversation);
    return conversation;
  }

  listMessages(conversationId: string) {
    return this.messages.filter((message) => message.conversationId === conversationId);
  }

  listConversations(userId: string) {
    return this.conversations
      .filter(({ grower, representative }) => [grower.id, representative?.id].includes(userId))
      .map((it) => ({ ...it, unreadCount: this.getUnreadUpdate(userId, it.id).unreadCount }));
  }

  private getUnreadUpdate(userId: string, conversationId: string) {
    const messages = this.listMessages(conversationId);
    const unreadMessages = messages
      .slice(this.readSequences.get(userId + conversationId))
      .filter(({ senderId }) => senderId !== userId);
    return { conversationId, unreadCount: unreadMessages.length, lastSequence: messages.length };
  }

  private sendMessage(senderId: string, { id, conversationId, text, mediaIds = [] }: SendMessageRequest) {
    const storedMessage = this.messages.find((message) => message.id === id);
    if (storedMessage) return { status: 'sent' as const, message: storedMessage };

    const media = mediaIds.flatMap((mediaId) => this.uploads.find((it) => it.id === mediaId) ?? []);
    if (media.length < mediaIds.length) return buildError(404, 'media_not_found');
    const conversation = this.conversations.find((it) => it.id === conversationId);
    if (conversation?.representative?.id === senderId && !conversation.isOpen) {
      return buildError(409, 'conversation_closed');
    }
    const message = this.addMessage({
      id,
      conversationId: conversation?.isOpen ? conversation.id : undefined,
      senderId,
      text: text || null,
      media,
      createdAt: new Date().toISOString(),
    });
    return { status: 'sent' as const, message };
  }
}
