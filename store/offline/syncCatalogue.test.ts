import { signIn } from '@/test/accounts';
import { createEnvironment } from '@/test/environment';
import { buildDisorder, buildDisorderImage } from '@/test/factories/catalogue';
import { flushPendingWork, openTestStore } from '@/test/openTestStore';

import { appForegrounded, refreshRequested } from '../actions';
import { getErrorCode } from '../api/errors';
import { publicApi } from '../api/generated/publicApi';

import { downloadDocument } from './downloadDocument';
import { clearRequested, downloadRequested } from './offlineSlice';

const THUMBNAIL = '/files/grapevine-mg.thumb.webp';
const FULL_IMAGE = '/files/grapevine-mg.webp';
const SAFETY_SHEET = '/files/folia-magnesium-safety.pdf';

let environment;
let fileCache;

beforeEach(() => {
  environment = createEnvironment();
  fileCache = environment.services.fileCache;
});

async function setNetworkStatus(changes) {
  environment.services.network.setStatus(changes);
  await flushPendingWork();
}

function selectDisorders(store, cropId) {
  return publicApi.endpoints.listDisorders.select({ cropId })(store.getState()).data;
}

test('a metered connection downloads thumbnails and no full image', async () => {
  await openTestStore(environment);

  expect(fileCache.storedUrls).toContain(THUMBNAIL);
  expect(fileCache.storedUrls).not.toContain(FULL_IMAGE);
});

test('an unmetered connection downloads every thumbnail before any full image', async () => {
  await setNetworkStatus({ isUnmetered: true });

  await openTestStore(environment);

  const disorderUrls = [...fileCache.storedUrls].filter((url) => url.includes('grapevine-'));
  const areThumbnails = disorderUrls.map((url) => url.includes('.thumb.'));
  expect(areThumbnails).toEqual([true, true, true, false, false, false]);
});

test('full images are downloaded when the connection becomes unmetered', async () => {
  await openTestStore(environment);

  await setNetworkStatus({ isUnmetered: true });

  expect(fileCache.storedUrls).toContain(FULL_IMAGE);
});

test('a request downloads full images on a metered connection', async () => {
  const store = await openTestStore(environment);

  await store.dispatchAndFlush(downloadRequested());

  expect(fileCache.storedUrls).toContain(FULL_IMAGE);
  expect(store.getState().offline.outcome).toBe('complete');
});

test('the safety sheet of a favourite product is downloaded', async () => {
  signIn(environment, { favouriteProductIds: ['folia-magnesium'] });

  await openTestStore(environment);

  expect(fileCache.storedUrls).toContain(SAFETY_SHEET);
});

test('the safety sheet of another product is not downloaded', async () => {
  signIn(environment);

  await openTestStore(environment);

  expect(fileCache.storedUrls).not.toContain(SAFETY_SHEET);
});

test('a replaced sheet that was opened is downloaded again and the old file deleted', async () => {
  const store = await openTestStore(environment);
  await store.dispatch(downloadDocument(SAFETY_SHEET));
  environment.catalogue.documents[0].fileUrl = '/files/revision-2.pdf';

  await store.dispatchAndFlush(refreshRequested());

  const storedSheets = [...fileCache.storedUrls].filter((url) => url.endsWith('.pdf'));
  expect(storedSheets).toEqual(['/files/revision-2.pdf']);
});

test('a withdrawn crop loses its disorders and their images', async () => {
  const store = await openTestStore(environment);
  environment.catalogue.crops = environment.catalogue.crops.filter(({ id }) => id !== 'grapevine');
  environment.catalogue.disorders = [];

  await store.dispatchAndFlush(refreshRequested());

  expect(selectDisorders(store, 'grapevine')).toEqual([]);
  expect(fileCache.storedUrls).not.toContain(THUMBNAIL);
});

test('a failed refresh deletes no file', async () => {
  const store = await openTestStore(environment);
  environment.server.failRoute('GET /disorders');

  await store.dispatchAndFlush(refreshRequested());

  expect(fileCache.storedUrls).toContain(THUMBNAIL);
});

test('a file that cannot be stored does not stop the others', async () => {
  fileCache.failingUrls.add(THUMBNAIL);

  const store = await openTestStore(environment);

  expect(fileCache.storedUrls).toContain('/files/grapevine-fe.thumb.webp');
  expect(store.getState().offline.outcome).toBe('interrupted');
});

test('an interrupted sync resumes with only the missing file', async () => {
  fileCache.failingUrls.add(THUMBNAIL);
  await openTestStore(environment);
  await setNetworkStatus({ isOnline: false });
  fileCache.failingUrls.clear();
  const download = jest.spyOn(fileCache, 'download');

  await setNetworkStatus({ isOnline: true });

  expect(download.mock.calls).toEqual([[THUMBNAIL]]);
});

test('cleared files are not downloaded again unprompted', async () => {
  const store = await openTestStore(environment);
  await store.dispatchAndFlush(clearRequested());

  await store.dispatchAndFlush(refreshRequested());

  expect(fileCache.storedUrls.size).toBe(0);
});

describe('a refresh that did not finish', () => {
  const NEW_THUMBNAIL = '/files/new.thumb.webp';
  let store;

  beforeEach(async () => {
    store = await openTestStore(environment);
    environment.catalogue.disorders.push(
      buildDisorder({ id: 'new', images: [buildDisorderImage('new')] }),
    );
  });

  test('is completed by the sync that cancels it', async () => {
    environment.server.delayRoute('GET /library-items', 1000);
    await store.dispatchAndFlush(refreshRequested());
    const refreshedAt = store.getState().offline.refreshedAt;

    await setNetworkStatus({ isUnmetered: true });
    await jest.advanceTimersByTimeAsync(3000);

    expect(fileCache.storedUrls).toContain(NEW_THUMBNAIL);
    expect(store.getState().offline.refreshedAt).toBeGreaterThan(refreshedAt);
  });

  test('is repeated when the app returns to the foreground', async () => {
    environment.server.failRoute('GET /crops');
    await store.dispatchAndFlush(refreshRequested());
    environment.server.addRoute('GET /crops', () => environment.catalogue.crops);

    await store.dispatchAndFlush(appForegrounded());

    expect(fileCache.storedUrls).toContain(NEW_THUMBNAIL);
  });
});

test('returning to the foreground soon after a refresh requests no list', async () => {
  const store = await openTestStore(environment);
  environment.server.requests = [];

  await store.dispatchAndFlush(appForegrounded());

  expect(environment.server.requests).toEqual([]);
});

test('a large list that takes 40 seconds on a weak signal is stored', async () => {
  environment.server.delayRoute('GET /disorders', 40_000);

  const store = await openTestStore(environment);
  await jest.advanceTimersByTimeAsync(40_000);

  expect(selectDisorders(store, 'grapevine')).toHaveLength(3);
});

test("a captive portal's page is a connection failure, and the cached list stays", async () => {
  const store = await openTestStore(environment);
  environment.server.addRoute('GET /crops', () => new Response('<html>Log in</html>'));

  await store.dispatchAndFlush(refreshRequested());

  const { data, error } = publicApi.endpoints.listCrops.select()(store.getState());
  expect([data, getErrorCode(error)]).toEqual([environment.catalogue.crops, 'network_error']);
});

test('the rates of a region that was visited earlier are refreshed', async () => {
  const { initiate, select } = publicApi.endpoints.listRecommendations;
  const args = { regionId: 'pt-alentejo' };
  const store = await openTestStore(environment);
  await store.dispatch(initiate(args, { subscribe: false }));
  environment.catalogue.recommendations = [];

  await store.dispatchAndFlush(refreshRequested());

  expect(select(args)(store.getState()).data).toEqual([]);
});
