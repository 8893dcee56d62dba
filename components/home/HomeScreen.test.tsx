import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createEnvironment, type Environment } from '@/test/environment';
import { press, renderApp, restartApp, setOnline, signIn } from '@/test/renderApp';

let environment: Environment;

beforeEach(() => {
  environment = createEnvironment();
});

async function openApp(fields = {}, path?: string) {
  signIn(environment, fields);
  await renderApp(environment, path);
}

describe('Home', () => {
  test('with only crops picked leads to the product picker', async () => {
    await openApp({ favouriteCropIds: ['olive'] });

    await press(/Add your products/);

    expect(await screen.findByRole('checkbox', { name: 'Folia Magnesium' })).toBeOnTheScreen();
  });

  test('with only products picked leads to the crop picker', async () => {
    await openApp({ favouriteProductIds: ['folia-magnesium'] });

    await press(/Add your crops/);

    expect(await screen.findByRole('checkbox', { name: 'Olive' })).toBeOnTheScreen();
  });

  test('asks for favourites again when the only one was withdrawn', async () => {
    await openApp({ favouriteCropIds: ['withdrawn'] });

    expect(await screen.findByRole('button', { name: 'Pick favourites' })).toBeOnTheScreen();
  });

  test('offers no empty list when nothing is published', async () => {
    Object.assign(environment.catalogue, { regions: [], crops: [], products: [] });

    await openApp({ regionId: null });

    expect(await screen.findByText('The catalogue is on its way')).toBeOnTheScreen();
    expect(screen.queryByText(/Pick favourites|Pick one|Leaves look wrong/)).toBeNull();
  });

  test('asks for another region when the saved one was deleted', async () => {
    await openApp({ regionId: 'deleted' });

    await press('Change location');

    expect(await screen.findByRole('button', { name: /Madeira/ })).toBeOnTheScreen();
  });

  test("leads a grower to the representative's unread reply", async () => {
    signIn(environment);
    environment.chat.addMessage({ senderId: 'user-rui', text: 'Looks like magnesium' });
    await renderApp(environment);

    await press('Read');

    expect(await screen.findByText('Looks like magnesium')).toBeOnTheScreen();
  });

  test('keeps the favourites under a banner after an offline restart', async () => {
    await openApp({ favouriteCropIds: ['olive'] });
    await screen.findByRole('button', { name: /^Olive/ });
    await setOnline(environment, false);

    await restartApp(environment);

    expect(await screen.findByText('No connection. Showing saved content.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Olive/ })).toBeOnTheScreen();
  });

  test('loads when the connection returns after a first launch without one', async () => {
    await setOnline(environment, false);
    await openApp();
    await screen.findByText('Not saved on this phone yet');

    await setOnline(environment, true);

    expect(await screen.findByRole('button', { name: 'Pick favourites' })).toBeOnTheScreen();
  });
});

describe('More', () => {
  test('names the role of a representative instead of the profession', async () => {
    await openApp({ role: 'rep' }, 'more');

    expect(await screen.findByText('Ana Moreira · Representative')).toBeOnTheScreen();
  });

  test('leads to About, which links to the weather source', async () => {
    await openApp({}, 'more');
    await press(/Privacy and credits/);

    await press(/Open-Meteo/);

    expect(Linking.openURL).toHaveBeenCalledWith('https://open-meteo.com');
  });
});

describe('offline content', () => {
  const getFileCount = () => environment.services.fileCache.storedUrls.size;

  beforeEach(async () => {
    await openApp({}, 'more');
    await press(/Ready for the field/);
    await press('Clear images and documents');
  });

  test('is kept when clearing is cancelled', async () => {
    await press('Cancel');

    expect(getFileCount()).toBeGreaterThan(0);
  });

  test('is cleared after a confirmation', async () => {
    await press('Clear');

    expect(await screen.findByRole('heading', { name: 'Text only' })).toBeOnTheScreen();
    expect(getFileCount()).toBe(0);
  });

  test('is downloaded again on request', async () => {
    await press('Clear');
    await screen.findByRole('heading', { name: 'Text only' });

    await press('Download everything now');

    await waitFor(() => expect(getFileCount()).toBeGreaterThan(0));
  });
});
