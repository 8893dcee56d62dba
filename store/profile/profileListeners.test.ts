import { browseAsGuest, signIn } from '@/test/accounts';
import { createEnvironment, type Environment } from '@/test/environment';
import { buildUser } from '@/test/factories/account';
import { flushPendingWork, openTestStore, type TestStore } from '@/test/openTestStore';
import { PASSWORD } from '@/test/server/accountRoutes';
import { BEJA, FUNCHAL, PARIS } from '@/test/server/locationRoutes';

import { favouriteChanged } from '../favourites/favouritesSlice';
import { selectFavouriteCropIds } from '../favourites/selectors';
import { locationSaved, selectLocation } from '../location/locationSlice';
import { languageChosen } from '../preferences/preferencesSlice';
import { selectIsSessionExpired, sessionStarted } from '../session/sessionSlice';
import * as sessionThunks from '../session/sessionThunks';

const addFavouriteCrop = (id: string) => favouriteChanged({ kind: 'crop', id, isFavourite: true });

const MADEIRA = {
  lat: 32.7,
  lon: -17,
  regionId: 'pt-madeira',
  weatherCellId: '327_-170',
  placeName: null,
  isManual: true,
};

let environment: Environment;
let store: TestStore;

async function launchApp() {
  await flushPendingWork();
  store = await openTestStore(environment);
}

async function setOnline(isOnline: boolean) {
  environment.services.network.setStatus({ isOnline });
  await flushPendingWork();
}

beforeEach(() => {
  environment = createEnvironment();
});

describe('session', () => {
  test('the token is renewed at launch', async () => {
    const user = signIn(environment);
    environment.server.addRoute('POST /auth/renew', () => ({ access_token: 'renewed', user }));

    await launchApp();

    expect(environment.services.tokenStorage.token).toBe('renewed');
  });

  test.each([
    [401, true],
    [503, false],
  ])('status %d at renewal expires the session: %s', async (status, expected) => {
    signIn(environment);
    environment.server.failRoute('POST /auth/renew', status);

    await launchApp();

    expect(selectIsSessionExpired(store.getState())).toBe(expected);
  });

  test('a renewal that is answered after a password change does not restore its token', async () => {
    const user = signIn(environment);
    environment.server.addRoute('POST /auth/renew', () => ({ access_token: 'revoked', user }));
    environment.server.delayRoute('POST /auth/renew', 1000);
    await launchApp();

    store.dispatch(sessionStarted({ user, token: 'issued-with-the-new-password' }));
    await jest.advanceTimersByTimeAsync(1000);

    expect(environment.services.tokenStorage.token).toBe('issued-with-the-new-password');
  });

  test('signing out clears the push token on the server', async () => {
    const user = signIn(environment);
    await launchApp();

    await store.dispatch(sessionThunks.signOut());

    expect(user).toHaveProperty('pushToken', null);
  });

  test('signing out offline leaves nothing of the user on the phone', async () => {
    signIn(environment);
    await launchApp();
    await setOnline(false);

    await store.dispatch(sessionThunks.signOut());
    await flushPendingWork();

    const { storage, tokenStorage } = environment.services;
    expect([...storage.values.values()].join()).not.toMatch(/ana@|Moreira|Beja/);
    expect(tokenStorage.token).toBeNull();
  });
});

describe('pending changes', () => {
  test('changes made offline survive a restart and are saved on reconnection', async () => {
    const user = signIn(environment);
    await setOnline(false);
    await launchApp();
    [addFavouriteCrop('olive'), languageChosen('pt'), locationSaved(MADEIRA)].forEach((action) =>
      store.dispatch(action),
    );
    await launchApp();

    await setOnline(true);

    expect(user).toMatchObject({ favouriteCropIds: ['olive'], language: 'pt', lat: MADEIRA.lat });
  });

  test('favourites added on another device are kept', async () => {
    const user = signIn(environment);
    await launchApp();
    user.favouriteCropIds = ['grapevine'];

    store.dispatch(addFavouriteCrop('olive'));
    await flushPendingWork();

    expect(user.favouriteCropIds).toEqual(['grapevine', 'olive']);
  });

  test('a change made during a save is not lost', async () => {
    const user = signIn(environment);
    await launchApp();
    environment.server.addRoute('PATCH /users/me', ({ body }) => {
      if (user.favouriteCropIds.length === 0) {
        store.dispatch(favouriteChanged({ kind: 'crop', id: 'olive', isFavourite: false }));
      }
      return Object.assign(user, body);
    });

    store.dispatch(addFavouriteCrop('olive'));
    await flushPendingWork();

    expect([user.favouriteCropIds, selectFavouriteCropIds(store.getState())]).toEqual([[], []]);
  });

  test('a region deleted before the save does not block other changes', async () => {
    const user = signIn(environment);
    await launchApp();
    environment.server.addRoute('PATCH /users/me', ({ body }) =>
      body.regionId
        ? Response.json({ code: 'region_not_found' }, { status: 404 })
        : Object.assign(user, body),
    );

    store.dispatch(locationSaved(MADEIRA));
    store.dispatch(addFavouriteCrop('olive'));
    await flushPendingWork();

    expect(user).toMatchObject({ regionId: null, favouriteCropIds: ['olive'] });
  });

  test('a guest who signs in gets the account’s location', async () => {
    browseAsGuest(environment);
    environment.accounts.users.push(buildUser());
    await launchApp();
    store.dispatch(locationSaved(MADEIRA));

    await store.dispatch(sessionThunks.signIn('ana@example.com', PASSWORD));

    expect(selectLocation(store.getState())?.placeName).toBe('Beja');
  });
});

describe('location refresh', () => {
  test.each([
    { name: 'follows a move of over 10 km', position: FUNCHAL, expectedLat: FUNCHAL.lat },
    { name: 'ignores a shorter move', position: { ...BEJA, lat: 38.1 }, expectedLat: BEJA.lat },
    { name: 'never switches to a nearest match', position: PARIS, expectedLat: BEJA.lat },
  ])('$name', async ({ position, expectedLat }) => {
    const user = signIn(environment, { isLocationManual: false });
    environment.services.geolocation.moveTo(position);

    await launchApp();

    expect([selectLocation(store.getState())?.lat, user.lat]).toEqual([expectedLat, expectedLat]);
  });

  test('leaves a manual location', async () => {
    signIn(environment, { isLocationManual: true });
    environment.services.geolocation.moveTo(FUNCHAL);

    await launchApp();

    expect(selectLocation(store.getState())?.placeName).toBe('Beja');
  });

  test('leaves a location that the user picked while the position was being resolved', async () => {
    signIn(environment, { isLocationManual: false });
    environment.services.geolocation.moveTo(FUNCHAL);
    environment.server.delayRoute('POST /regions/resolve', 1000);
    await launchApp();

    store.dispatch(locationSaved(MADEIRA));
    await jest.advanceTimersByTimeAsync(2000);

    expect(selectLocation(store.getState())).toEqual(MADEIRA);
  });

  test('finds a region that was published later', async () => {
    browseAsGuest(environment, { regionId: null });

    await launchApp();

    expect(selectLocation(store.getState())?.regionId).toBe('pt-alentejo');
  });
});
