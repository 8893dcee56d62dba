import { createEnvironment } from '@/test/environment';
import { buildProduct } from '@/test/factories/catalogue';
import { openTestStore, waitForBackgroundWork } from '@/test/openTestStore';
import { signIn } from '@/test/renderApp';

import { refreshRequested, signedOut } from '../actions';
import { publicApi } from '../api/generated/publicApi';

import { splitIntoChunks } from './CacheStorage';

let environment;
let storage;

beforeEach(() => {
  environment = createEnvironment();
  storage = environment.services.storage;
  // redux-persist logs the failed writes and corrupt values that these tests cause.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(console, 'log').mockImplementation(() => {});
});

function selectProducts(store) {
  return publicApi.endpoints.listProducts.select()(store.getState()).data;
}

function restartOffline(store) {
  store.disconnect();
  environment.services.network.setStatus({ isOnline: false });
  return openTestStore(environment);
}

async function refreshCatalogue(store) {
  store.dispatch(refreshRequested());
  await waitForBackgroundWork();
}

function findChunkKey(text) {
  return [...storage.values].find(
    ([key, value]) => key.includes('chunk') && value.includes(text),
  )[0];
}

test('the catalogue is readable after a restart without a connection', async () => {
  const store = await restartOffline(await openTestStore(environment));

  expect(selectProducts(store)).toEqual(environment.catalogue.products);
});

test('an unchanged list is answered with 304 after a restart', async () => {
  (await openTestStore(environment)).disconnect();
  environment.server.requests = [];

  const store = await openTestStore(environment);

  const requests = environment.server.requests.filter(({ path }) => path === '/products');
  expect(requests.map(({ status }) => status)).toEqual([304]);
  expect(selectProducts(store)).toEqual(environment.catalogue.products);
});

test('a list of several megabytes is stored in values under 1 MB and restored whole', async () => {
  environment.catalogue.products = Array.from({ length: 500 }, (_, index) =>
    buildProduct({ id: `product-${index}`, characteristics: { en: '₂'.repeat(2000) } }),
  );

  const store = await restartOffline(await openTestStore(environment));

  const sizes = [...storage.values.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  expect(selectProducts(store)).toEqual(environment.catalogue.products);
});

test('a chunk boundary never splits a surrogate pair', () => {
  const chunks = splitIntoChunks(`a${'\u{1F33F}'.repeat(200_000)}`);

  expect(chunks.map((chunk) => chunk.isWellFormed())).toEqual([true, true]);
});

test('a full disk leaves the previous copy readable', async () => {
  const previousProducts = environment.catalogue.products;
  const store = await openTestStore(environment);
  environment.catalogue.products = [buildProduct({ id: 'new-product' })];
  storage.isFull = true;
  await refreshCatalogue(store);

  expect(selectProducts(await restartOffline(store))).toEqual(previousProducts);
});

test('a failed write is reported', async () => {
  storage.isFull = true;

  const store = await openTestStore(environment);

  expect(store.getState().cacheStatus.hasWriteFailed).toBe(true);
});

test('a corrupt entry is dropped and the others are kept', async () => {
  const store = await openTestStore(environment);
  storage.values.set(findChunkKey('Folia Magnesium'), '[{"id":');

  const restartedStore = await restartOffline(store);

  expect(selectProducts(restartedStore)).toBeUndefined();
  expect(publicApi.endpoints.listCrops.select()(restartedStore.getState()).data).toHaveLength(2);
});

test('a corrupt slice does not stop the launch', async () => {
  storage.values.set('persist:preferences', '{"language');

  const store = await openTestStore(environment);

  expect(selectProducts(store)).toHaveLength(2);
});

test('the session token is never written to the key-value storage', async () => {
  signIn(environment);

  await openTestStore(environment);

  expect([...storage.values.values()].join()).not.toContain(
    environment.services.tokenStorage.token,
  );
});

test('signing out removes the account from the storage and keeps the catalogue', async () => {
  signIn(environment);
  const store = await openTestStore(environment);

  store.dispatch(signedOut());
  await waitForBackgroundWork();

  const storedText = [...storage.values.values()].join();
  expect(storedText).not.toMatch(/ana@example\.com|accountApi/);
  expect(storedText).toContain('Folia Magnesium');
});
