/** Nothing of one account is shown to, or sent as, the next account on the same phone. */
import { signIn } from '@/test/accounts';
import { createEnvironment, type Environment } from '@/test/environment';
import { buildUser } from '@/test/factories/account';
import { flushPendingWork, openTestStore, type TestStore } from '@/test/openTestStore';
import { PASSWORD } from '@/test/server/accountRoutes';

import { sessionExpired, signedOut } from '../actions';
import { accountApi } from '../api/generated/accountApi';
import { favouriteChanged } from '../favourites/favouritesSlice';
import { fieldChanged, selectField } from '../fields/fieldsSlice';
import { attachMedia, queueDraft } from '../outbox/drafts';
import { draftTextChanged } from '../outbox/outboxSlice';

import { selectActiveUser, selectToken, selectUser } from './sessionSlice';
import * as sessionThunks from './sessionThunks';

const PRIVATE_TEXT = 'Private text';
const DESTINATION = { threadKey: 'region/pt-alentejo', conversationId: null, regionId: null };
const PASSWORD_CHANGE = { currentPassword: PASSWORD, newPassword: 'another-grove-8' };

let environment: Environment;
let services: Environment['services'];
let store: TestStore;

const getStateText = () => JSON.stringify([store.getState(), [...services.storage.values]]);

async function setOnline(isOnline: boolean) {
  services.network.setStatus({ isOnline });
  await flushPendingWork();
}

async function signInAsSecondUser() {
  await store.dispatch(sessionThunks.signIn('ines@example.com', PASSWORD));
  await flushPendingWork();
}

async function queueUnsentMessage() {
  services.socket.disconnect();
  store.dispatch(draftTextChanged({ ...DESTINATION, text: PRIVATE_TEXT }));
  store.dispatch(queueDraft('user-ana', DESTINATION));
  await flushPendingWork();
}

/** Runs `action`, then restarts as if the app had been killed before `sliceName` was written. */
async function restartWithLostWrite(sliceName: string, action: () => Promise<void>) {
  const key = `persist:${sliceName}`;
  const previousValue = String(services.storage.values.get(key));
  await action();
  services.storage.values.set(key, previousValue);
  store = await openTestStore(environment);
}

beforeEach(async () => {
  environment = createEnvironment();
  services = environment.services;
  services.notifications.permission = 'granted';
  signIn(environment);
  environment.accounts.users.push(buildUser({ id: 'user-ines', email: 'ines@example.com' }));
  store = await openTestStore(environment);
});

describe('work that finishes after the sign-out', () => {
  test('a page of messages is discarded', async () => {
    const { conversationId } = environment.chat.addMessage({ text: PRIVATE_TEXT });
    environment.server.delayRoute(`GET /conversations/${conversationId}/messages`, 1000);
    void store.dispatch(accountApi.endpoints.listMessages.initiate({ conversationId }));
    await flushPendingWork();

    await store.dispatchAndFlush(signedOut());
    await jest.advanceTimersByTimeAsync(2000);

    expect(getStateText()).not.toContain(PRIVATE_TEXT);
  });

  test('a password change does not sign the user in again', async () => {
    environment.server.delayRoute('POST /users/me/password', 1000);
    store.dispatch(sessionThunks.changePassword(PASSWORD_CHANGE)).catch(() => undefined);
    await flushPendingWork();

    await store.dispatchAndFlush(signedOut());
    await jest.advanceTimersByTimeAsync(2000);

    expect(selectUser(store.getState())).toBeNull();
  });

  test('a photo that was being attached is deleted', async () => {
    void store.dispatch(attachMedia(DESTINATION.threadKey, [{ type: 'photo', uri: 'leaf' }]));

    await store.dispatchAndFlush(signedOut());

    expect([store.getState().outbox.drafts, services.attachments.files.size]).toEqual([{}, 0]);
  });
});

describe('another account that signs in after the session expired', () => {
  beforeEach(async () => {
    await queueUnsentMessage();
    await store.dispatchAndFlush(sessionExpired());
  });

  test('neither sees nor sends the unsent message', async () => {
    await signInAsSecondUser();

    expect(getStateText()).not.toContain(PRIVATE_TEXT);
    expect(environment.chat.messages).toEqual([]);
  });

  test('does not get the field areas', async () => {
    store.dispatch(fieldChanged({ cropId: 'olive', areaHa: 12 }));

    await signInAsSecondUser();

    expect(selectField(store.getState(), 'olive')).toEqual({});
  });

  test('does not get the unsaved favourites', async () => {
    store.dispatch(favouriteChanged({ kind: 'crop', id: 'olive', isFavourite: true }));

    await signInAsSecondUser();

    expect(environment.accounts.users[1]?.favouriteCropIds).toEqual([]);
  });

  test('does not send the message if the app is killed before the outbox is written', async () => {
    await restartWithLostWrite('outbox', signInAsSecondUser);

    expect(environment.chat.messages).toEqual([]);
  });

  test('lends no token to the first if the app is killed before the session is written', async () => {
    await restartWithLostWrite('session', signInAsSecondUser);

    expect(selectToken(store.getState())).toBeNull();
  });
});

test('a sign-out that was interrupted before the outbox was written ends at launch', async () => {
  await queueUnsentMessage();
  await restartWithLostWrite('outbox', () => store.dispatchAndFlush(signedOut()));

  await signInAsSecondUser();

  expect(environment.chat.messages).toEqual([]);
});

test('a 401 that overtakes the response to a password change leaves the user signed in', async () => {
  environment.server.delayRoute('POST /users/me/password', 1000);
  void store.dispatch(sessionThunks.changePassword(PASSWORD_CHANGE));
  await store.dispatchAndFlush(sessionExpired());

  await jest.advanceTimersByTimeAsync(1000);

  expect(selectActiveUser(store.getState())?.id).toBe('user-ana');
});

test('a late 401 for a replaced token does not expire the new session', async () => {
  environment.server.failRoute('GET /visit-requests', 401);
  environment.server.delayRoute('GET /visit-requests', 1000);
  const user = environment.accounts.users[0];
  environment.server.addRoute('POST /users/me/password', () => ({ access_token: 'new', user }));
  services.socket.open = () => {};
  services.notifications.permission = 'denied';
  void store.dispatch(accountApi.endpoints.listVisitRequests.initiate());
  await flushPendingWork();

  await store.dispatch(sessionThunks.changePassword(PASSWORD_CHANGE));
  await jest.advanceTimersByTimeAsync(1000);

  expect(selectActiveUser(store.getState())).not.toBeNull();
});

test('an unreadable token asks for a sign-in and keeps the outbox', async () => {
  await queueUnsentMessage();
  services.tokenStorage.load = () => Promise.reject(new Error('The keychain is unavailable'));

  store = await openTestStore(environment);

  expect(store.getState()).toMatchObject({
    session: { isExpired: true },
    outbox: { messages: [{ text: PRIVATE_TEXT }] },
  });
});

describe('after a sign-out without a connection', () => {
  beforeEach(async () => {
    await setOnline(false);
    await store.dispatchAndFlush(signedOut());
  });

  test('the phone stops receiving pushes at its next launch online', async () => {
    store = await openTestStore(environment);

    await setOnline(true);

    expect(services.notifications.isRegistered).toBe(false);
  });

  test('the next account stays registered for pushes', async () => {
    services.network.status = { isOnline: true, isUnmetered: false };
    await signInAsSecondUser();

    store = await openTestStore(environment);

    expect(services.notifications.isRegistered).toBe(true);
  });
});
