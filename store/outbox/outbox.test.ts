/** Exactly one copy arrives, in order and with its media, whatever interrupts the delivery. */

import { signIn } from '@/test/accounts';
import { createEnvironment, type Environment } from '@/test/environment';
import { openTestStore, type TestStore } from '@/test/openTestStore';
import { getToken } from '@/test/server/accountRoutes';

import { signedOut } from '../actions';
import { selectHasSliceWriteFailed } from '../cache/cacheStatusSlice';
import { selectIsSessionExpired, sessionStarted } from '../session/sessionSlice';

import { attachMedia, queueDraft } from './drafts';
import { MAX_RETRY_DELAY_MS } from './outboxListeners';
import { draftTextChanged, messageDeleted, messageRetried } from './outboxSlice';
import { selectDraft, selectOutboxMessages, selectUploadFraction } from './selectors';
import { UPLOAD_STALL_TIMEOUT_MS } from './uploads';

const DESTINATION = {
  threadKey: 'region/pt-alentejo',
  conversationId: null,
  regionId: 'pt-alentejo',
};

let environment: Environment;
let services: Environment['services'];
let user: ReturnType<typeof signIn>;
let store: TestStore;

const advanceTime = (durationMs = 100) => jest.advanceTimersByTimeAsync(durationMs);
const getOutbox = () => selectOutboxMessages(store.getState());
const getDelivered = () =>
  environment.chat.messages.map(({ text, media }) => [text, ...media.map(({ id }) => id)]);
const getUploadedUris = () => services.uploader.requests.map(({ uri }) => uri);

async function launchApp() {
  store = await openTestStore(environment);
}

async function writeMessage(text: string, ...photoUris: string[]) {
  const { threadKey } = DESTINATION;
  await store.dispatch(
    attachMedia(
      threadKey,
      photoUris.map((uri) => ({ type: 'photo', uri })),
    ),
  );
  store.dispatch(draftTextChanged({ threadKey, text }));
  store.dispatch(queueDraft(user.id, DESTINATION));
  const messageId = String(getOutbox().at(-1)?.id);
  await advanceTime();
  return messageId;
}

beforeEach(async () => {
  environment = createEnvironment();
  services = environment.services;
  user = signIn(environment);
  await launchApp();
});

test('messages written offline survive a restart and arrive in order', async () => {
  services.network.setStatus({ isOnline: false });
  await writeMessage('first', 'a', 'b');
  await writeMessage('second');
  await launchApp();

  services.network.setStatus({ isOnline: true });
  await advanceTime();

  expect(getDelivered()).toEqual([['first', 'a', 'b'], ['second']]);
  expect(getOutbox()).toEqual([]);
});

test('a connection lost before the acknowledgement leaves one copy', async () => {
  services.socket.scriptedFailures.push('drop');
  await writeMessage('first', 'a');
  expect(getOutbox()).toHaveLength(1);

  services.socket.reconnect();
  await advanceTime();

  expect(getDelivered()).toEqual([['first', 'a']]);
  expect(getOutbox()).toEqual([]);
});

test('an app killed mid-upload uploads only the unfinished file again', async () => {
  services.uploader.scriptedResponses.push(null, 'stall');
  const messageId = await writeMessage('first', 'a', 'b');
  expect(selectUploadFraction(store.getState(), messageId)).toBe(0.75);

  await launchApp();

  expect(getDelivered()).toEqual([['first', 'a', 'b']]);
  expect(getUploadedUris()).toEqual(['a', 'b', 'b']);
});

test('a stalled upload is started again', async () => {
  services.uploader.scriptedResponses.push('stall');
  await writeMessage('first', 'a');

  await advanceTime(UPLOAD_STALL_TIMEOUT_MS + MAX_RETRY_DELAY_MS);

  expect(getDelivered()).toEqual([['first', 'a']]);
});

test.each([429, 503])('status %d keeps the message queued, ahead of later ones', async (status) => {
  services.socket.scriptedFailures.push(...Array(4).fill({ status, code: 'unavailable' }));
  await writeMessage('first');
  await writeMessage('second');
  expect(getOutbox().map(({ failureCode }) => failureCode)).toEqual([null, null]);

  await advanceTime(MAX_RETRY_DELAY_MS);

  expect(getDelivered()).toEqual([['first'], ['second']]);
});

test('an expired session keeps the message until the user signs in again', async () => {
  services.uploader.scriptedResponses.push({ status: 401, body: '{"code":"unauthorized"}' });
  await writeMessage('first', 'a');
  await advanceTime(MAX_RETRY_DELAY_MS);
  expect([selectIsSessionExpired(store.getState()), getDelivered()]).toEqual([true, []]);

  store.dispatch(sessionStarted({ user, token: getToken(user) }));
  await advanceTime();

  expect(getDelivered()).toEqual([['first', 'a']]);
});

test('a refused message fails with its reason and does not block the next', async () => {
  services.uploader.scriptedResponses.push({ status: 413, body: '<html>Too large</html>' });
  await writeMessage('first', 'a');
  await writeMessage('second');

  expect(getOutbox()).toMatchObject([{ text: 'first', failureCode: 'file_too_large' }]);
  expect(getDelivered()).toEqual([['second']]);
});

test('retrying twice uploads and sends once', async () => {
  services.uploader.scriptedResponses.push({ status: 422, body: '{"code":"unsupported_media"}' });
  const messageId = await writeMessage('first', 'a');

  store.dispatch(messageRetried(messageId));
  store.dispatch(messageRetried(messageId));
  await advanceTime();

  expect(getDelivered()).toEqual([['first', 'a']]);
  expect(getUploadedUris()).toEqual(['a', 'a']);
});

test('an upload that the server purged is uploaded again', async () => {
  services.socket.scriptedFailures.push({ status: 503, code: 'service_unavailable' });
  await writeMessage('first', 'a');
  environment.chat.uploads = [];

  await advanceTime(MAX_RETRY_DELAY_MS);

  expect(getDelivered()).toEqual([['first', 'a']]);
});

test('a message whose file is gone fails instead of arriving without it', async () => {
  services.network.setStatus({ isOnline: false });
  await writeMessage('first', 'a');
  services.attachments.files.clear();

  services.network.setStatus({ isOnline: true });
  await advanceTime();

  expect(getOutbox()).toMatchObject([{ failureCode: 'file_missing' }]);
});

test('deleting an uploading message cancels it and sends the next', async () => {
  services.uploader.scriptedResponses.push('stall');
  const messageId = await writeMessage('first', 'a');
  await writeMessage('second');

  store.dispatch(messageDeleted(messageId));
  await advanceTime(MAX_RETRY_DELAY_MS);

  expect(getDelivered()).toEqual([['second']]);
});

test('files are deleted once their message is sent', async () => {
  await writeMessage('first', 'a');

  expect(services.attachments.files.size).toBe(0);
});

test("a launch deletes unreferenced files and keeps a draft's", async () => {
  await services.attachments.save('orphan');
  await store.dispatch(attachMedia(DESTINATION.threadKey, [{ type: 'photo', uri: 'draft' }]));
  await advanceTime();

  await launchApp();

  expect([...services.attachments.files.values()]).toEqual(['draft']);
});

test('signing out removes unsent messages, their files and cached images', async () => {
  services.network.setStatus({ isOnline: false });
  await writeMessage('first', 'a');

  store.dispatch(signedOut());
  await advanceTime();

  expect(getOutbox()).toEqual([]);
  expect(services.attachments).toMatchObject({ files: new Map(), isImageCacheCleared: true });
});

test('a message queued on a full disk is stored once there is space', async () => {
  services.network.setStatus({ isOnline: false });
  services.storage.isFull = true;
  await writeMessage('first');

  services.storage.isFull = false;
  await advanceTime(60_000);
  await launchApp();

  expect(getOutbox()).toMatchObject([{ text: 'first' }]);
});

test('pasting megabytes into a draft keeps the stored outbox under 1 MB', async () => {
  await store.dispatchAndFlush(draftTextChanged({ ...DESTINATION, text: '"'.repeat(3_000_000) }));

  expect(services.storage.values.get('persist:outbox')?.length).toBeLessThan(1_000_000);
});

test('a failed write of the outbox is reported until it succeeds', async () => {
  services.storage.isFull = true;
  await writeMessage('first');
  expect(selectHasSliceWriteFailed(store.getState())).toBe(true);

  services.storage.isFull = false;
  await advanceTime(60_000);

  expect(selectHasSliceWriteFailed(store.getState())).toBe(false);
});

test('a message over the text limit is not queued, and stays in the draft', async () => {
  const text = 'a'.repeat(2001);

  await writeMessage(text);

  expect(getDelivered()).toEqual([]);
  expect(selectDraft(store.getState(), DESTINATION.threadKey).text).toBe(text);
});
