import type { FakeChatServer } from './FakeChatServer';
import { createErrorResponse, type FakeRequest, type FakeServer } from './FakeServer';

export const MESSAGE_PAGE_SIZE = 40;

export function addChatRoutes(server: FakeServer, chat: FakeChatServer) {
  const listConversations = ({ token }: FakeRequest) => chat.listConversations(chat.findUserId(token) ?? '');

  function addConversationRoute(path: string, handler: (id: string, request: FakeRequest) => unknown) {
    server.addRoute(`GET /conversations/:id${path}`, (request) =>
      listConversations(request).some(({ id }) => id === request.params.id)
        ? handler(String(request.params.id), request)
        : createErrorResponse(404, 'conversation_not_found'),
    );
  }

  server.addRoute('GET /conversations', (request) => {
    const items = listConversations(request);
    const totalUnreadCount = items.reduce((sum, { unreadCount }) => sum + unreadCount, 0);
    return { items, nextCursor: null, totalUnreadCount };
  });
  addConversationRoute('', (id, request) => listConversations(request).find((it) => it.id === id));
  addConversationRoute('/media-signature', () => ({ signature: 'signed', expiresAt: '2027-01-11T09:45:00Z' }));
  addConversationRoute('/messages', (id, { params }) => {
    const items = chat
      .listMessages(id)
      .filter(({ sequence }) => sequence < Number(params.cursor ?? Infinity))
      .slice(-MESSAGE_PAGE_SIZE);
    const firstSequence = items[0]?.sequence ?? 1;
    return { items, nextCursor: firstSequence > 1 ? firstSequence : null };
  });
}
