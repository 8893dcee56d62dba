import { fillField, registerAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';

test('profile and favourites', async ({ app, capture }) => {
  const { t } = app;
  await app.signIn();
  await app.open('/profile');
  await capture('profile');
  await app.press(t('profile.editDetails'));
  await capture('profile-details');
  await app.press(t('common.close'));

  await app.press(t('profile.favourites.crop'));
  await capture('profile-favourite-crops');
  await app.press(t('common.tabs.products'), 'tab');
  await fillField(app, t('profile.favourites.search.product'), 'folia');
  await capture('profile-favourite-products');
  await fillField(app, t('profile.favourites.search.product'), 'guano');
  await capture('profile-favourites-no-match');
  await app.press(t('common.done'));

  await app.abortRequests('/users/me');
  await app.press(t('auth.fields.consent'), 'switch');
  await app.page.getByText(t('profile.delete.title')).scrollIntoViewIfNeeded();
  await capture('profile-consent-offline');
  await app.press(t('profile.signOut.action'));
  await capture('profile-sign-out');
});

test('password and deletion', async ({ app, capture }) => {
  const { t } = app;
  await app.signIn(await registerAccount(app, { regionId: 'pt-norte' }));
  await app.open('/profile/password');
  await fillField(app, t('auth.fields.currentPassword'), 'wrong-password-1');
  await fillField(app, t('auth.fields.newPassword'), 'vineyard-2027');
  await app.press(t('common.save'));
  await expect(app.page.getByText(t('auth.errors.passwordWrong'))).toBeVisible();
  await capture('profile-password');
  await app.open('/profile/delete');
  await capture('profile-delete');
});

test('guest profile', async ({ app, capture }) => {
  await app.browseAsGuest();
  await app.open('/profile');
  await capture('profile-guest');
  await app.open('/profile/favourites');
  await capture('profile-favourites-guest');
});

test('favourites without a catalogue', async ({ app, capture }) => {
  await app.signIn();
  await app.mockResponse('/crops', []);
  await app.abortRequests('/products');
  await app.open('/profile/favourites');
  await capture('profile-favourites-empty');
  await app.press(app.t('common.tabs.products'), 'tab');
  await capture('profile-favourites-offline');
});
