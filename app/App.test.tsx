import { screen } from '@testing-library/react-native';

import { createEnvironment } from '@/test/environment';
import { press, renderApp, restartApp, setOnline, signIn } from '@/test/renderApp';

test('the tab bar selects the pressed tab', async () => {
  const environment = createEnvironment();
  signIn(environment);
  await renderApp(environment);

  await press('Crops', 'tab');

  expect(screen.getByRole('tab', { name: 'Crops' })).toBeSelected();
});

test('a deep link opens its tab', async () => {
  const environment = createEnvironment();
  signIn(environment);

  await renderApp(environment, 'products');

  expect(await screen.findByRole('tab', { name: 'Products' })).toBeSelected();
});

test('the user stays signed in after a restart without a connection', async () => {
  const environment = createEnvironment();
  signIn(environment, { language: 'fr' });
  await renderApp(environment);
  await setOnline(environment, false);

  await restartApp(environment);

  expect(await screen.findByRole('tab', { name: 'Accueil' })).toBeSelected();
});

test('a link to the product list opens it for a first-time visitor', async () => {
  await renderApp(createEnvironment(), 'products');

  expect(await screen.findByRole('tab', { name: 'Products' })).toBeSelected();
});

test('an unknown link offers the way to Home', async () => {
  const environment = createEnvironment();
  signIn(environment);
  await renderApp(environment, 'no/such/page');

  await press('Go to Home');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});
