import { screen, waitFor } from '@testing-library/react-native';

import { createEnvironment, type Environment } from '@/test/environment';
import { browseAsGuest, enterText, press, renderApp, setOnline, signIn } from '@/test/renderApp';
import { PASSWORD } from '@/test/server/accountRoutes';
import { buildSliceEntry } from '@/test/storedState';

let environment: Environment;

beforeEach(() => {
  environment = createEnvironment();
});

async function openProfile(path = 'profile') {
  const user = signIn(environment);
  await renderApp(environment, path);
  return user;
}

async function submitPasswordChange(currentPassword: string) {
  await enterText('Current password', currentPassword);
  await enterText('New password', 'vineyard-2027');
  await press('Save');
}

test('name and profession are saved and shown', async () => {
  const user = await openProfile();

  await press('Edit name and profession');
  await enterText('Name', 'Ana Sofia');
  await press('Technician', 'radio');
  await press('Save');

  expect(await screen.findByText('Ana Sofia')).toBeOnTheScreen();
  expect(user).toMatchObject({ name: 'Ana Sofia', profession: 'technician' });
});

test('the language is saved to the account', async () => {
  const user = await openProfile();

  await press(/Language/);
  await press('Español', 'radio');

  await waitFor(() => expect(user.language).toBe('es'));
});

test('marketing consent is saved', async () => {
  const user = await openProfile();

  await press(/Offers/, 'switch');

  await waitFor(() => expect(user.marketingConsent).toBe(true));
});

test('a consent change that was not saved is reported and undone', async () => {
  await openProfile();
  await setOnline(environment, false);

  await press(/Offers/, 'switch');

  expect(await screen.findByText(/^No connection. Check/)).toBeOnTheScreen();
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('a product is picked from the search results', async () => {
  const user = await openProfile('profile/favourites?kind=product');

  await enterText('Search products', 'magnes');
  await press('Folia Magnesium', 'checkbox');

  await waitFor(() => expect(user.favouriteProductIds).toEqual(['folia-magnesium']));
});

test('the password is changed', async () => {
  const user = await openProfile('profile/password');

  await submitPasswordChange(PASSWORD);

  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  expect(environment.accounts.passwords.get(user.id)).toBe('vineyard-2027');
});

test('a wrong current password is reported and the new one stays typed', async () => {
  await openProfile('profile/password');

  await submitPasswordChange('wrong-password-1');

  expect(await screen.findByText('This is not your current password.')).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('vineyard-2027');
});

test('signing out warns of unsent messages', async () => {
  const message = {
    id: 'message-1',
    senderId: 'user-ana',
    attachments: [],
    failureCode: 'refused',
  };
  environment.services.storage.values.set(...buildSliceEntry('outbox', { messages: [message] }));
  await openProfile();

  await press(/Sign out/);
  await screen.findByText('1 message has not been sent. Signing out deletes it.');
  await press('Delete and sign out');

  expect(await screen.findByRole('button', { name: /without an account/ })).toBeOnTheScreen();
});

test('a guest sees the location and language, and no account settings', async () => {
  browseAsGuest(environment);

  await renderApp(environment, 'profile');

  expect(await screen.findByRole('button', { name: /Beja · Alentejo/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Delete account/ })).toBeNull();
});
