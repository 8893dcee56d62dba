import { screen, waitFor } from '@testing-library/react-native';

import { findComposer } from '@/test/chatActions';
import { createEnvironment } from '@/test/environment';
import { buildUser } from '@/test/factories/account';
import { fillRegistration, submitSignIn } from '@/test/forms';
import { browseAsGuest, enterText, press, renderApp, signIn } from '@/test/renderApp';
import { getToken, PASSWORD, RESET_CODE } from '@/test/server/accountRoutes';

function createEnvironmentWithAccount(fields = {}) {
  const environment = createEnvironment();
  environment.accounts.users.push(buildUser(fields));
  return environment;
}

test('the language picker on Welcome translates the app', async () => {
  await renderApp(createEnvironment());

  await press('Language: English');
  await press('Português', 'radio');

  expect(await screen.findByRole('button', { name: 'Criar conta' })).toBeOnTheScreen();
});

test('signing in opens Home in the account’s language and stores the token', async () => {
  const environment = createEnvironmentWithAccount({ language: 'fr' });
  await renderApp(environment, 'sign-in');

  await submitSignIn(' ANA@example.com', PASSWORD);

  expect(await screen.findByRole('tab', { name: 'Accueil' })).toBeSelected();
  expect(environment.services.tokenStorage.token).toBe(getToken(buildUser()));
});

test('a password with form delimiters reaches the server unchanged', async () => {
  const environment = createEnvironment();
  await renderApp(environment, 'sign-in');

  await submitSignIn('ana+farm@example.com', 'a&b=c+d %é1');

  await screen.findByText('The email or password is not right.');
  expect(
    environment.server.requests.find(({ path }) => path === '/auth/token')?.body,
  ).toMatchObject({ username: 'ana+farm@example.com', password: 'a&b=c+d %é1' });
});

test('a weak password is refused beside its field', async () => {
  const environment = createEnvironment();
  await renderApp(environment, 'register');

  await fillRegistration({ password: 'olives' });
  await press('Create account');

  expect(await screen.findByText(/^Use at least 8 characters/)).toBeOnTheScreen();
  expect(environment.accounts.users).toEqual([]);
});

test('a taken email is reported and carries over to Sign in', async () => {
  await renderApp(createEnvironmentWithAccount(), 'register');
  await fillRegistration({ email: 'ana@example.com' });
  await press('Create account');
  await screen.findByText(/already has an account/);

  await press('Sign in');
  await enterText('Password', PASSWORD);
  await press('Sign in');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a server error keeps what was typed', async () => {
  const environment = createEnvironment();
  environment.server.failRoute('POST /auth/register');
  await renderApp(environment, 'register');

  await fillRegistration();
  await press('Create account');

  expect(await screen.findByText(/^Our server had a problem/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(PASSWORD);
});

test('leaving a filled registration form asks first', async () => {
  await renderApp(createEnvironment(), 'register');
  await enterText('Name', 'Inês');

  await press('Back');
  await press('Leave');

  expect(await screen.findByRole('button', { name: /without an account/ })).toBeOnTheScreen();
});

test('a guest’s location carries over to the new account', async () => {
  const environment = createEnvironment();
  browseAsGuest(environment);
  await renderApp(environment, 'crops/olive');

  await press('Add Olive to favourites');
  await press('Create account');
  await fillRegistration();
  await press('Create account');

  await waitFor(() => expect(environment.accounts.users[0]?.regionId).toBe('pt-alentejo'));
});

describe('a guest who is invited to register', () => {
  async function openAsGuest(path: string) {
    const environment = createEnvironment();
    browseAsGuest(environment);
    await renderApp(environment, path);
    return environment;
  }

  async function register() {
    await press('Create account');
    await fillRegistration();
    await press('Create account');
  }

  test('by a star returns to the crop, which is now a favourite', async () => {
    const { accounts } = await openAsGuest('crops/olive');
    await press('Add Olive to favourites');

    await register();

    expect(await screen.findByRole('button', { name: /^Remove Olive/ })).toBeOnTheScreen();
    await waitFor(() => expect(accounts.users[0]?.favouriteCropIds).toEqual(['olive']));
  });

  test('by a star and turns back gets no favourite', async () => {
    await openAsGuest('crops/olive');
    await press('Add Olive to favourites');
    await press('Create account');

    await press('Back');

    expect(await screen.findByRole('button', { name: /^Add Olive/ })).toBeOnTheScreen();
  });

  test('by "Ask my representative" returns to the draft', async () => {
    await openAsGuest('conversation?draftText=Olive&draftPhotoUri=leaf.jpg');

    await register();

    expect(await screen.findByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
    expect(await findComposer()).toHaveDisplayValue('Olive');
  });
});

test('a mailed code sets a new password after a wrong one was refused', async () => {
  const environment = createEnvironmentWithAccount();
  await renderApp(environment, 'sign-in');
  await enterText('Email', 'ana@example.com');
  await press('Forgot your password?');
  await press('Send code');
  await enterText('6-digit code', '000000');
  await enterText('New password', 'vineyard-2027');
  await press('Save and sign in');
  await screen.findByText(/^This code is wrong/);

  await enterText('6-digit code', RESET_CODE);
  await press('Save and sign in');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  expect(environment.accounts.passwords.get('user-ana')).toBe('vineyard-2027');
});

test('an expired session asks only for the password and returns to the screen', async () => {
  const environment = createEnvironment();
  signIn(environment);
  environment.services.tokenStorage.token = 'revoked';
  await renderApp(environment, 'profile');

  await press('Sign in');
  await enterText('Password', PASSWORD);
  await press('Sign in');

  expect(await screen.findByRole('button', { name: /Change password/ })).toBeOnTheScreen();
  expect(screen.queryByText(/^Your session has ended/)).toBeNull();
});
