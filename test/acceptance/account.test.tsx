import { screen, waitFor } from '@testing-library/react-native';

import { createEnvironment } from '../environment';
import { fillRegistration, submitSignIn } from '../forms';
import { enterText, press, renderApp, signIn } from '../renderApp';
import { NO_LOCATION, PASSWORD } from '../server/accountRoutes';

test('1: registration leads to Location Setup, with marketing consent off', async () => {
  const environment = createEnvironment();
  await renderApp(environment);

  await press('Create account');
  await fillRegistration();
  await press('Create account');

  expect(await screen.findByText('Where do you grow?')).toBeOnTheScreen();
  expect(environment.accounts.users).toMatchObject([{ marketingConsent: false }]);
});

test('2: with location denied, choosing a region opens Home with its weather', async () => {
  const environment = createEnvironment();
  const user = signIn(environment, NO_LOCATION);
  await renderApp(environment);

  await press('Use my location');
  await screen.findByText(/^Location access is off/);
  await press(/Madeira/);

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  await waitFor(() =>
    expect(user).toMatchObject({ regionId: 'pt-madeira', isLocationManual: true }),
  );
  expect(environment.server.requests).toContainEqual(
    expect.objectContaining({ path: '/weather', params: { cell: '327_-170' } }),
  );
});

test('3: a crop picked in Profile replaces "Pick favourites" on Home', async () => {
  const environment = createEnvironment();
  signIn(environment);
  await renderApp(environment);
  await screen.findByRole('button', { name: 'Pick favourites' });

  await press(/^Profile/);
  await press(/Favourite crops/);
  await press('Olive', 'checkbox');
  await press('Done');
  await press('Back');

  expect(await screen.findByRole('button', { name: /^Olive/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Pick favourites' })).toBeNull();
});

test('12: after the account is deleted, its credentials are refused', async () => {
  const environment = createEnvironment();
  const { email } = signIn(environment);
  await renderApp(environment, 'profile');

  await press(/Delete account/);
  await enterText('Current password', PASSWORD);
  await press('Delete my account');
  await screen.findByRole('button', { name: 'Browse without an account' });
  await press('Sign in');
  await submitSignIn(email, PASSWORD);

  expect(await screen.findByText('The email or password is not right.')).toBeOnTheScreen();
});
