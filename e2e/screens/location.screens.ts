import { fillField } from '../support/accounts';
import { expect, test } from '../support/fixtures';

const TANGIER = { latitude: 35.76, longitude: -5.83 };

test('first launch', async ({ app, capture, context }) => {
  const { t } = app;
  await context.grantPermissions([]);
  await app.open();
  await app.press(t('auth.welcome.browse'));
  await capture('location-intro');
  await app.press(t('location.useDevice'));
  await expect(app.page.getByText(t('location.denied'))).toBeVisible();
  await capture('location-denied');

  await fillField(app, t('location.search'), 'valen');
  await expect(app.page.getByText(t('location.towns'), { exact: true })).toBeVisible();
  await capture('location-search');
  await fillField(app, t('location.search'), 'Atlantis');
  await expect(app.page.getByText('Atlantis')).toBeVisible();
  await capture('location-unknown-place');
  await app.abortRequests('/places');
  await fillField(app, t('location.search'), 'Serpa');
  await expect(app.page.getByText(t('location.searchFailed'))).toBeVisible();
  await capture('location-search-offline');
});

test('change and nearest region', async ({ app, capture, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(TANGIER);
  await app.browseAsGuest();
  await app.open('/location');
  await capture('location-change');
  await app.press(app.t('location.useDevice'));
  await expect(app.page.getByText(app.t('location.nearest.title'))).toBeVisible();
  await capture('location-nearest');
});

test('deleted region', async ({ app, capture }) => {
  await app.browseAsGuest({ regionId: 'deleted-region' });
  await app.open('/location');
  await capture('location-deleted-region');
});

test('no regions', async ({ app, capture }) => {
  const { t } = app;
  await app.abortRequests('/regions');
  await app.open();
  await app.press(t('auth.welcome.browse'));
  await app.press(t('location.chooseManually'));
  await capture('location-offline');
  await app.mockResponse('/regions', []);
  await app.press(t('common.retry'));
  await capture('location-no-regions');
});

test('loading regions', async ({ app, capture }) => {
  await app.stallRequests('/regions');
  await app.browseAsGuest();
  await app.open('/location');
  await capture('location-loading');
});
