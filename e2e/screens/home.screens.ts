import { registerAccount } from '../support/accounts';
import { test } from '../support/fixtures';

test('home and more', async ({ app, capture, page }) => {
  await app.signIn();
  await app.open();
  await page.getByText(app.t('home.favourites.crop')).waitFor();
  await page.getByText(app.t('common.today')).first().waitFor();
  await capture('home');
  await page.getByText(app.t('news.latest')).evaluate((heading) => heading.scrollIntoView());
  await capture('home-end');

  await app.press(app.t('common.tabs.more'), 'tab');
  await page.getByText(app.t('offline.status.complete.title')).waitFor();
  await capture('more');
  await app.press(app.t('offline.status.complete.title'));
  await capture('offline-content');
  await app.press(app.t('offline.clear.action'));
  await capture('offline-clear');

  await app.abortRequests();
  await app.open();
  await capture('home-offline');
  await app.open('/about');
  await capture('about');
});

test('home of a guest', async ({ app, capture, page }) => {
  await app.browseAsGuest();
  await app.open();
  await page.getByText(app.t('home.pick.action')).waitFor();
  await capture('home-guest');
});

test('home of a representative', async ({ app, capture, page }) => {
  await app.signIn('rui@example.com');
  await app.open();
  await page.getByText(app.t('home.pick.action')).waitFor();
  await capture('home-representative');
});

test('home with one favourite', async ({ app, capture, page }) => {
  const location = { lat: 38.02, lon: -7.86, regionId: 'pt-alentejo', isLocationManual: true };
  await app.signIn(await registerAccount(app, { ...location, favouriteCropIds: ['olive'] }));
  await app.open();
  await page.getByText(app.t('home.add.product')).scrollIntoViewIfNeeded();
  await capture('home-one-favourite');
});

test('home with an empty catalogue', async ({ app, capture, page }) => {
  await app.browseAsGuest({ regionId: null });
  for (const path of ['/regions', '/crops', '/products']) await app.mockResponse(path, []);
  await app.mockResponse('/news', { items: [], nextCursor: null });
  await app.open();
  await page.getByText(app.t('home.empty.title')).waitFor();
  await capture('home-empty');
});

test('home while loading', async ({ app, capture }) => {
  await app.browseAsGuest();
  await app.stallRequests();
  await app.open();
  await capture('home-loading');
  await app.open('/offline');
  await capture('offline-saving');
});

test('home when the server fails', async ({ app, capture }) => {
  await app.browseAsGuest();
  await app.failRequests();
  await app.open();
  await capture('home-error');
  await app.open('/offline');
  await capture('offline-interrupted');
});
