import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createEnvironment, type Environment } from '@/test/environment';
import type { FakeNotifications } from '@/test/fakes/FakeNotifications';
import { browseAsGuest, press, renderApp, restartApp, setOnline, signIn } from '@/test/renderApp';

const PROMPT_TITLE = 'Hear when it is time to act';

let environment: Environment;
let phone: FakeNotifications;

beforeEach(() => {
  environment = createEnvironment();
  phone = environment.services.notifications;
  phone.permission = 'undetermined';
});

test('the reason is shown at the first favourite, and not again after "Not now"', async () => {
  signIn(environment, { favouriteCropIds: [] });
  await renderApp(environment, 'crops/olive');
  await screen.findByRole('heading', { name: 'Olive' });
  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();

  await press(/Olive.*favourites/);
  await press('Not now');
  await restartApp(environment, 'crops/grapevine');
  await press(/Grapevine.*favourites/);

  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  expect(phone.permission).toBe('undetermined');
});

test('after a refusal, Alerts links to the system settings', async () => {
  signIn(environment);
  phone.requestResult = 'denied';
  await renderApp(environment, 'alerts');

  await press('Turn on');
  await press('Open settings');

  expect(phone.hasOpenedSettings).toBe(true);
});

test('a token that could not be registered offline is sent on reconnecting', async () => {
  const user = signIn(environment);
  phone.permission = 'granted';
  environment.services.network.setStatus({ isOnline: false });
  await renderApp(environment, 'alerts');
  await screen.findByText('Not saved on this phone yet');

  await setOnline(environment, true);

  await waitFor(() => expect(user).toMatchObject({ pushToken: phone.token }));
});

test('a guest registers no token', async () => {
  browseAsGuest(environment);
  phone.permission = 'granted';
  await renderApp(environment, 'news');
  await screen.findByText('No news yet');

  expect(phone.isRegistered).toBe(false);
});

test('signing out offline unregisters the phone once it is online', async () => {
  signIn(environment);
  phone.permission = 'granted';
  await renderApp(environment, 'profile');
  await waitFor(() => expect(phone.isRegistered).toBe(true));
  await setOnline(environment, false);

  await press(/Sign out/);
  await userEvent.press(await screen.findByLabelText('Sign out'));
  await setOnline(environment, true);

  await waitFor(() => expect(phone.isRegistered).toBe(false));
});

test('the channels are named in the user’s language', async () => {
  signIn(environment, { language: 'es' });
  await renderApp(environment, 'news');

  await waitFor(() => expect(phone.channelNames?.messages).toBe('Mensajes'));
});

test('a message push opens its conversation, which then shows no further banner', async () => {
  const data = { type: 'message', conversationId: 'conversation-1' };
  signIn(environment);
  await renderApp(environment, 'news');
  await screen.findByText('No news yet');

  phone.receivePush(data);
  await act(async () => phone.tapLatest());
  await waitFor(() =>
    expect(environment.server.requests.map(({ path }) => path).join()).toContain('conversation-1'),
  );
  phone.receivePush(data);

  expect(phone.displayed).toEqual([]);
});
