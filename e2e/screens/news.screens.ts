import { buildLibraryItem, buildNewsItem } from '@/test/factories/news';

import { API_URL } from '../support/addresses';
import { expect, test } from '../support/fixtures';

const LISTS = [
  { name: 'news', path: '/news', apiPath: '/news', emptyBody: { items: [], nextCursor: null } },
  {
    name: 'alerts',
    path: '/alerts',
    apiPath: '/alerts',
    emptyBody: { items: [], nextCursor: null, unreadCount: 0 },
  },
  { name: 'library', path: '/library', apiPath: '/library-items', emptyBody: [] },
  { name: 'analyses', path: '/services', apiPath: '/analysis-types', emptyBody: [] },
];

for (const { name, path, apiPath, emptyBody } of LISTS) {
  test(`${name} without content`, async ({ app, capture }) => {
    await app.signIn();
    await app.failRequests(apiPath);
    await app.open(path);
    await capture(`${name}-error`);
    await app.abortRequests(apiPath);
    await app.press(app.t('common.retry'));
    await capture(`${name}-offline`);
    await app.stallRequests(apiPath);
    await app.press(app.t('common.retry'));
    await capture(`${name}-loading`);
    await app.mockResponse(apiPath, emptyBody);
    await app.open(path);
    await capture(`${name}-empty`);
  });
}

test('news feed and item', async ({ app, page, capture }) => {
  await app.signIn();
  await app.mockResponse('/alerts/', {});
  await app.open();
  await page.getByRole('button', { name: app.t('news.latest') }).waitFor();
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 2000);
  await capture('news-home');
  await app.press(app.t('news.latest'));
  await capture('news-feed');
  await app.press(app.t('news.recommendation'));
  await capture('news-item');
  await app.abortRequests('/news');
  await page.reload();
  await page.getByText(app.t('common.banner.offline')).last().waitFor();
  await capture('news-item-offline');
});

test('news with only the required fields', async ({ app, capture }) => {
  const items = [
    buildNewsItem(),
    buildNewsItem({ id: 'older', publishedAt: '2026-11-02T09:00:00Z' }),
  ];
  await app.browseAsGuest();
  await app.mockResponse('/news', { items, nextCursor: null });
  await app.mockResponse('/news/', { code: 'news_item_not_found', message: '' }, 404);
  await app.open('/news');
  await capture('news-minimal');
  await app.press(app.t('alerts.title'));
  await capture('alerts-guest');
  await app.press(app.t('common.back'));
  await app.press(/Boron/);
  await capture('news-withdrawn');
});

test('alerts list and permission prompt', async ({ app, page, capture }) => {
  const { items } = await (await page.request.get(`${API_URL}/api/v1/news?limit=5`)).json();
  const alerts = items.map((newsItem: unknown, index: number) => ({ newsItem, isRead: index > 1 }));
  await app.signIn();
  await app.seedSlice('notifications', { prompt: 'due' });
  await app.mockResponse('/alerts', { items: alerts, nextCursor: null, unreadCount: 2 });
  await app.open('/alerts');
  await capture('alerts-prompt');
  await app.press(app.t('alerts.prompt.decline'));
  await capture('alerts-list');
});

test('library and viewers', async ({ app, page, capture }) => {
  await app.browseAsGuest();
  await app.open('/library');
  await capture('library-list');
  await app.press(app.t('library.types.infographic'));
  await capture('library-image');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: app.t('common.close') })
    .click();
  await app.press(app.t('library.filters.video'), 'radio');
  await capture('library-filtered');
  await app.press(app.t('library.types.video'));
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await capture('library-video');
});

test('library with only the required fields', async ({ app, page, capture }) => {
  await app.browseAsGuest();
  await app.mockResponse('/library-items', [
    buildLibraryItem(),
    buildLibraryItem({ id: 'trial', type: 'trial', title: { en: 'Sulphur' }, url: '/files/a.pdf' }),
  ]);
  await app.open('/library');
  await capture('library-minimal');
  await app.press(app.t('library.filters.infographic'), 'radio');
  await capture('library-no-match');
  await app.press(app.t('library.noMatch.action'));
  await app.press(/Factory tour/);
  await page.getByText(app.t('media.video.failedTitle')).waitFor();
  await capture('library-video-unplayable');
});

test('analyses with documents', async ({ app, page, capture }) => {
  await app.browseAsGuest();
  await app.open('/services');
  await capture('analyses-soil');
  await app.press(app.t('analyses.kinds.water'), 'tab');
  await page.mouse.wheel(0, 2000);
  await capture('analyses-water-forms');
});
