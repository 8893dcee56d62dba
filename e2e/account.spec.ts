import { createUniqueEmail, fillField } from './support/accounts';
import { SAMPLE_PASSWORD } from './support/AppDriver';
import { expect, test } from './support/fixtures';

const EVORA = { latitude: 38.57, longitude: -7.9 };
const NEW_PASSWORD = 'vineyard & olives 7';

test('an account keeps its location across sign-ins until it is deleted', async ({
  app,
  context,
  page,
}) => {
  const email = createUniqueEmail();
  async function signIn() {
    await expect(page.getByText('Browse without an account')).toBeVisible();
    await app.press('Sign in');
    await fillField(app, 'Email', email);
    await fillField(app, 'Password', NEW_PASSWORD);
    await app.press('Sign in');
  }
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(EVORA);

  await app.open('/register');
  await fillField(app, 'Name', 'Inês Figueiredo');
  await fillField(app, 'Email', email);
  await fillField(app, 'Password', SAMPLE_PASSWORD);
  await app.press('Create account');
  await app.press('Use my location');

  await app.press('Profile');
  await app.press('Change password');
  await fillField(app, 'Current password', SAMPLE_PASSWORD);
  await fillField(app, 'New password', NEW_PASSWORD);
  await app.press('Save');
  await app.press('Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await context.clearPermissions();
  await signIn();
  await app.press('Profile');
  await expect(page.getByRole('button', { name: 'Location Évora · Alentejo' })).toBeVisible();

  await app.press('Delete account');
  await fillField(app, 'Current password', NEW_PASSWORD);
  await app.press('Delete my account');
  await signIn();
  await expect(page.getByText('The email or password is not right.')).toBeVisible();
});
