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
