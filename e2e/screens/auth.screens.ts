import { createUniqueEmail, fillField } from '../support/accounts';
import { SAMPLE_PASSWORD } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

test('welcome, sign in and password reset', async ({ app, capture }) => {
  const { t } = app;
  await app.open();
  await capture('auth-welcome');
  await app.press(/English|Français/);
  await capture('auth-language');
  await app.press(t('common.close'));

  await app.press(t('auth.signIn'));
  await capture('auth-sign-in');
  await fillField(app, t('auth.fields.email'), createUniqueEmail());
  await fillField(app, t('auth.fields.password'), 'wrong-password-1');
  await app.press(t('auth.signIn'));
  await expect(app.page.getByText(t('auth.errors.credentials'))).toBeVisible();
  await capture('auth-sign-in-refused');

  await app.press(t('auth.signInForm.forgot'));
  await capture('auth-reset');
  await app.press(t('auth.reset.send'));
  await fillField(app, t('auth.fields.code'), '123 456');
  await fillField(app, t('auth.fields.newPassword'), SAMPLE_PASSWORD);
  await app.press(t('auth.reset.confirm'));
  await expect(app.page.getByText(t('auth.errors.codeInvalid'))).toBeVisible();
  await capture('auth-reset-code');
});

test('register', async ({ app, capture }) => {
  const { t } = app;
  await app.open('/register');
  await capture('auth-register');
  await fillField(app, t('auth.fields.email'), 'ana@example');
  await fillField(app, t('auth.fields.password'), 'olives');
  await app.press(t('auth.createAccount'));
  await capture('auth-register-invalid');

  await fillField(app, t('auth.fields.name'), 'Inês Figueiredo');
  await fillField(app, t('auth.fields.email'), createUniqueEmail());
  await fillField(app, t('auth.fields.password'), SAMPLE_PASSWORD);
  await app.abortRequests('/auth/register');
  await app.press(t('auth.createAccount'));
  await app.page.getByText(t('auth.register.hasAccount')).scrollIntoViewIfNeeded();
  await capture('auth-register-offline');
  await app.press(t('common.back'));
  await capture('auth-register-discard');
});

test('expired session', async ({ app, capture }) => {
  await app.signIn();
  await app.mockResponse('/auth/renew', { code: 'unauthorized', message: '' }, 401);
  await app.open('/profile');
  await expect(app.page.getByText(app.t('auth.expired.banner')).last()).toBeVisible();
  await capture('auth-expired-banner');
  await app.press(app.t('auth.signIn'));
  await capture('auth-expired-sign-in');
});
