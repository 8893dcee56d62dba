import { screen, waitFor } from '@testing-library/react-native';

import { createEnvironment, type Environment } from '@/test/environment';
import { enterText, press, renderApp, signIn } from '@/test/renderApp';
import { NO_LOCATION } from '@/test/server/accountRoutes';
import { EVORA, FUNCHAL, PARIS } from '@/test/server/locationRoutes';

const SEARCH_LABEL = 'Search a town or region';

let environment: Environment;

beforeEach(() => {
  environment = createEnvironment();
});

async function openFirstSetup() {
  const user = signIn(environment, NO_LOCATION);
  await renderApp(environment);
  return user;
}

test('the device’s position is saved with its town and region', async () => {
  environment.services.geolocation.moveTo(EVORA);
  const user = await openFirstSetup();

  await press('Use my location');

  const expected = { placeName: 'Évora', regionId: 'pt-alentejo', isLocationManual: false };
  await waitFor(() => expect(user).toMatchObject(expected));
});

test('a position outside every region is saved only after confirmation', async () => {
  environment.services.geolocation.moveTo(PARIS);
  const user = await openFirstSetup();
  await press('Use my location');
  await screen.findByText(/^The nearest is Alentejo, whose centre is 1\s4\d\d\skm away/);
  expect(user.regionId).toBeNull();

  await press('Use Alentejo');

  await waitFor(() => expect(user).toMatchObject({ regionId: 'pt-alentejo', lat: PARIS.lat }));
});

test('declining the nearest region shows the list', async () => {
  environment.services.geolocation.moveTo(PARIS);
  await openFirstSetup();
  await press('Use my location');

  await press('Pick another region');

  expect(await screen.findByRole('button', { name: /Madeira/ })).toBeOnTheScreen();
});

test('a denial offers the system settings', async () => {
  await openFirstSetup();
  await press('Use my location');

  await press('Open settings');

  expect(environment.services.geolocation.openSettings).toHaveBeenCalled();
});

test('a typed town is saved as a manual location', async () => {
  const user = await openFirstSetup();
  await press('Choose a region instead');

  await enterText(SEARCH_LABEL, 'evora');
  await press(/Évora.*Alentejo/);

  await waitFor(() => expect(user).toMatchObject({ placeName: 'Évora', isLocationManual: true }));
});

test('an unknown place keeps the text and offers every region', async () => {
  await openFirstSetup();
  await press('Choose a region instead');

  await enterText(SEARCH_LABEL, 'Atlantis');

  expect(await screen.findByText(/could not find “Atlantis”/)).toBeOnTheScreen();
  expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('Atlantis');
  expect(screen.getByRole('button', { name: /Madeira/ })).toBeOnTheScreen();
});

test('without any region the app still opens', async () => {
  environment.catalogue.regions = [];
  await openFirstSetup();
  await press('Choose a region instead');
  await screen.findByText('No regions yet');

  await press('Continue without a location');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a deleted region is named as missing', async () => {
  environment.catalogue.regions.shift();
  signIn(environment, { regionId: null });

  await renderApp(environment, 'location');

  expect(await screen.findByText(/^No current region covers/)).toBeOnTheScreen();
});

test('using the device’s position clears a manual location', async () => {
  environment.services.geolocation.moveTo(FUNCHAL);
  const user = signIn(environment, { isLocationManual: true });
  await renderApp(environment, 'location');

  await press(/Use my location/);

  await waitFor(() =>
    expect(user).toMatchObject({ regionId: 'pt-madeira', isLocationManual: false }),
  );
});
