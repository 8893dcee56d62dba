import { signIn } from '@/test/accounts';
import { createEnvironment } from '@/test/environment';
import { buildProduct } from '@/test/factories/catalogue';
import { buildNewsItem } from '@/test/factories/news';
import { flushPendingWork, openTestStore } from '@/test/openTestStore';
import { PAGE_SIZE } from '@/test/server/newsRoutes';

import { refreshRequested, signedOut } from '../actions';
import { publicApi } from '../api/generated/publicApi';
import { newsApi } from '../news/newsApi';
import { selectNewsItems } from '../news/selectors';

import { splitIntoChunks } from './CacheStorage';

let environment;
let storage;

beforeEach(() => {
  environment = createEnvironment();
  storage = environment.services.storage;
});

function selectProducts(store) {
  return publicApi.endpoints.listProducts.select()(store.getState()).data;
}

function restartOffline() {
  environment.services.network.setStatus({ isOnline: false });
  return openTestStore(environment);
}

function findChunkKey(text) {
  return [...storage.values].find(
    ([key, value]) => key.includes('chunk') && value.includes(text),
  )[0];
}

test('the catalogue is readable after a restart without a connection', async () => {
  await openTestStore(environment);

  const store = await restartOffline();

  expect(selectProducts(store)).toEqual(environment.catalogue.products);
});

test('an unchanged list is answered with 304 after a restart', async () => {
  await openTestStore(environment);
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

  await openTestStore(environment);

  const store = await restartOffline();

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
  await store.dispatchAndFlush(refreshRequested());

  expect(selectProducts(await restartOffline())).toEqual(previousProducts);
});

test('a failed write is reported', async () => {
  storage.isFull = true;

  const store = await openTestStore(environment);

  expect(store.getState().cacheStatus.hasWriteFailed).toBe(true);
});

test('a corrupt entry is dropped and the others are kept', async () => {
  await openTestStore(environment);
  storage.values.set(findChunkKey('Folia Magnesium'), '[{"id":');

  const restartedStore = await restartOffline();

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

  await store.dispatchAndFlush(signedOut());

  const storedText = [...storage.values.values()].join();
  expect(storedText).not.toMatch(/ana@example\.com|accountApi/);
  expect(storedText).toContain('Folia Magnesium');
});

test('an unchanged catalogue is synchronised without any response body', async () => {
  await openTestStore(environment);
  environment.server.requests = [];

  await openTestStore(environment);

  expect(new Set(environment.server.requests.map(({ status }) => status))).toEqual(new Set([304]));
});

test('the weather of a cell that was last read over 30 days ago is deleted', async () => {
  const store = await openTestStore(environment);
  await store.dispatch(publicApi.endpoints.getWeather.initiate({ cell: '380_-79' }));
  await flushPendingWork();
  expect([...storage.values.keys()].join()).toContain('getWeather');
  jest.setSystemTime(Date.now() + 31 * 24 * 60 * 60 * 1000);

  await openTestStore(environment);

  expect([...storage.values.keys()].join()).not.toContain('getWeather');
});

describe('a paged list', () => {
  const { initiate } = newsApi.endpoints.listNewsPages;
  let store;

  beforeEach(async () => {
    environment.news.items = Array.from({ length: PAGE_SIZE + 1 }, (_, index) =>
      buildNewsItem({ id: `news-${index}` }),
    );
    store = await openTestStore(environment);
    await store.dispatch(initiate());
    await store.dispatch(initiate(undefined, { direction: 'forward' }));
    await flushPendingWork();
  });

  test('gets each page from the server', () => {
    expect(selectNewsItems(store.getState())).toEqual(environment.news.items);
  });

  test('is revalidated by the ETag of its first page', async () => {
    await store.dispatch(initiate(undefined, { forceRefetch: true }));

    expect(environment.server.requests.at(-1)).toMatchObject({ path: '/news', status: 304 });
    expect(selectNewsItems(store.getState())).toEqual(environment.news.items.slice(0, PAGE_SIZE));
  });

  test('keeps only its first page after a restart', async () => {
    expect(selectNewsItems((await restartOffline()).getState())).toHaveLength(PAGE_SIZE);
  });
});
