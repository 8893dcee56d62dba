

import { isAboutFavourites } from '@/domain/news';
import type { AlertResponse, UserResponse } from '@/store/api/generated/accountApi';
import type { LibraryItemResponse, NewsItemResponse } from '@/store/api/generated/publicApi';

import type { FakeNotifications } from '../fakes/FakeNotifications';

import { getToken } from './accountRoutes';
import { createErrorResponse, type FakeRequest, type FakeServer } from './FakeServer';



export const PAGE_SIZE = 6;

function buildPage<Item>(items: Item[], cursor = '0') {
  const end = Number(cursor) + PAGE_SIZE;
  return { items: items.slice(Number(cursor), end), nextCursor: end < items.length ? `${end}` : null };
}

/** Serves news, alerts and the library. Lists are newest first. */
export function addNewsRoutes(
  server: FakeServer,
  accounts: { users: UserResponse[] },
  phone: FakeNotifications,
) {
  const news = {
    items: [] as NewsItemResponse[],
    libraryItems: [] as LibraryItemResponse[],
    alerts: [] as (AlertResponse & { userId: string })[],

    /** Alerts the users whose favourites match, and pushes if the phone's token is theirs. */
    publish(newsItem: NewsItemResponse) {
      news.items.unshift(newsItem);
      for (const user of accounts.users) {
        const favourites = { cropIds: user.favouriteCropIds, productIds: user.favouriteProductIds };
        if (!isAboutFavourites(newsItem, favourites)) continue;
        news.alerts.unshift({ userId: user.id, newsItem, isRead: false });
        if ('pushToken' in user && user.pushToken === phone.token) {
          phone.receivePush({ type: 'news', newsItemId: newsItem.id });
        }
      }
    },
  };

  function listAlerts({ token }: FakeRequest) {
    const user = accounts.users.find((candidate) => getToken(candidate) === token);
    return news.alerts.filter(({ userId }) => userId === user?.id);
  }

  function markRead(request: FakeRequest) {
    listAlerts(request)
      .filter(({ newsItem }) => newsItem.id === (request.params.id ?? newsItem.id))
      .forEach((alert) => (alert.isRead = true));
  }

  server.addRoute('GET /library-items', () => news.libraryItems);
  server.addRoute('GET /news', ({ params }) => buildPage(news.items, params.cursor));
  server.addRoute(
    'GET /news/:id',
    ({ params }) =>
      news.items.find(({ id }) => id === params.id) ??
      createErrorResponse(404, 'news_item_not_found'),
  );
  server.addRoute('GET /alerts', (request) => ({
    ...buildPage(listAlerts(request), request.params.cursor),
    unreadCount: listAlerts(request).filter(({ isRead }) => !isRead).length,
  }));
  server.addRoute('POST /alerts/read', markRead);
  server.addRoute('POST /alerts/:id/read', markRead);
  return news;
}
