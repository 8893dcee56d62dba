import { act, screen, waitFor } from '@testing-library/react-native';

import { findComposer, pickFromGallery, sendText } from '@/test/chatActions';
import { createEnvironment, type Environment } from '@/test/environment';
import { buildPickedPhoto, buildPickedVideo } from '@/test/fakes/FakeMediaPicker';
import { enterText, press, renderApp, restartApp, setOnline, signIn } from '@/test/renderApp';
import { MESSAGE_PAGE_SIZE } from '@/test/server/chatRoutes';

let environment: Environment;

const addReply = (text: string) => environment.chat.addMessage({ senderId: 'user-rui', text });
const getUnreadCount = () => environment.chat.listConversations('user-ana')[0]?.unreadCount;
const getSentTexts = () => environment.chat.messages.map(({ text }) => text);

beforeEach(() => {
  environment = createEnvironment();
  signIn(environment);
});

describe('the thread', () => {
  beforeEach(async () => {
    addReply('Good morning');
    await renderApp(environment, 'conversation');
    await screen.findByText('Good morning');
  });

  test('shows a reply as it arrives and marks it as read', async () => {
    await act(async () => addReply('Looks like magnesium'));

    expect(await screen.findByText('Looks like magnesium')).toBeOnTheScreen();
    await waitFor(() => expect(getUnreadCount()).toBe(0));
  });

  test('fetches what it missed while the socket was disconnected', async () => {
    await act(async () => environment.services.socket.disconnect());
    addReply('Sent during the outage');

    await act(async () => environment.services.socket.reconnect());

    expect(await screen.findByText('Sent during the outage')).toBeOnTheScreen();
  });

  test('fetches a message whose broadcast was lost when the next one arrives', async () => {
    const { subscribers } = environment.chat;
    environment.chat.subscribers = new Map();
    addReply('Lost broadcast');
    environment.chat.subscribers = subscribers;

    await act(async () => addReply('Next'));

    expect(await screen.findByText('Lost broadcast')).toBeOnTheScreen();
  });

  test('is readable offline after a restart, with its draft', async () => {
    await enterText('Message', 'Half a thought');
    await setOnline(environment, false);

    await restartApp(environment, 'conversation');

    expect(await screen.findByText('Good morning')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Rui Carvalho' })).toBeOnTheScreen();
    expect(await findComposer()).toHaveDisplayValue('Half a thought');
  });

  test('opens a sent photo offline', async () => {
    await pickFromGallery(environment, buildPickedPhoto());
    await press('Send');
    await screen.findByText(/· Sent/);
    await setOnline(environment, false);

    await press('Photo 1 of 1');

    expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
  });

  test('follows a queued message to the new representative', async () => {
    await setOnline(environment, false);
    await sendText('Queued');
    environment.chat.conversations.forEach((conversation) => (conversation.isOpen = false));

    await setOnline(environment, true);

    await waitFor(() => expect(screen.queryByText('Good morning')).not.toBeOnTheScreen());
    expect(await screen.findByText('Queued')).toBeOnTheScreen();
  });
});

test('earlier messages are fetched by page', async () => {
  for (let index = 0; index < MESSAGE_PAGE_SIZE + 5; index++) addReply(`Reply ${index}`);
  environment.server.requests = [];
  await renderApp(environment, 'conversation');

  await press('Show earlier messages');

  await waitFor(() => expect(screen.queryByText('Show earlier messages')).not.toBeOnTheScreen());
  expect(environment.server.requests.filter(({ params }) => params.cursor === '6')).toHaveLength(1);
});

test('an earlier thread is readable but has no composer', async () => {
  addReply('Good morning');
  environment.chat.conversations.forEach((conversation) => (conversation.isOpen = false));

  await renderApp(environment, 'conversation/conversation-1');

  expect(await screen.findByText('Good morning')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send' })).not.toBeOnTheScreen();
});

test("another user's conversation is not available", async () => {
  await renderApp(environment, 'conversation/unknown');

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

test('"Ask my representative" opens a draft with its photo, offline', async () => {
  await setOnline(environment, false);

  await renderApp(environment, 'conversation?draftText=Olive&draftPhotoUri=leaf.jpg');

  expect(await screen.findAllByRole('button', { name: /Remove photo/ })).toHaveLength(1);
  expect(await findComposer()).toHaveDisplayValue('Olive');
});

describe('the composer', () => {
  beforeEach(() => renderApp(environment, 'conversation'));

  test('keeps the first five of six photos and names the limit', async () => {
    await pickFromGallery(environment, ...Array(6).fill(buildPickedPhoto()));

    expect(await screen.findByText('A message can have up to 5 photos.')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /Remove photo/ })).toHaveLength(5);
  });

  test('refuses a video of 101 MB', async () => {
    await pickFromGallery(environment, buildPickedVideo({ sizeBytes: 101_000_000 }));

    expect(await screen.findByText(/up to 100 MB/)).toBeOnTheScreen();
  });

  test('keeps a text of 2,001 characters and names the limit', async () => {
    await sendText('a'.repeat(2001));

    expect(await screen.findByText(/up to 2\s?000 characters/)).toBeOnTheScreen();
    expect(await findComposer()).toHaveDisplayValue('a'.repeat(2001));
  });

  test('refuses a message that is empty once its photo is removed', async () => {
    await pickFromGallery(environment, buildPickedPhoto());
    await press('Remove photo 1');

    await press('Send');

    expect(await screen.findByText(/Write a message, or add a photo/)).toBeOnTheScreen();
  });

  test('says when the phone has no space for a photo', async () => {
    environment.services.attachments.isFull = true;

    await pickFromGallery(environment, buildPickedPhoto());

    expect(await screen.findByText(/free space/)).toBeOnTheScreen();
  });

  test('links to the settings when access is denied, and still sends text', async () => {
    environment.services.mediaPicker.queueFailure('gallery_denied');
    await press('Choose from gallery');
    await press('Allow access in settings');

    await sendText('No photo');

    await waitFor(() => expect(getSentTexts()).toEqual(['No photo']));
    expect(environment.services.mediaPicker.openSettingsCount).toBe(1);
  });

  test('shows upload progress', async () => {
    environment.services.uploader.scriptedResponses.push('stall');
    await pickFromGallery(environment, buildPickedVideo());

    await press('Send');

    expect(await screen.findByText('Uploading 50%')).toBeOnTheScreen();
  });
});

describe('a refused message', () => {
  beforeEach(async () => {
    environment.services.socket.scriptedFailures.push({ status: 422, code: 'video_too_long' });
    await renderApp(environment, 'conversation');
    await sendText('Refused');
    await screen.findByText(/up to 60 seconds/);
  });

  test('is sent by a tap', async () => {
    await press(/Tap to retry/);

    await waitFor(() => expect(getSentTexts()).toEqual(['Refused']));
  });

  test('returns to the composer for editing', async () => {
    await press('Edit message');

    expect(await findComposer()).toHaveDisplayValue('Refused');
  });

  test('is deleted after a confirmation', async () => {
    await press('Delete message');
    await press('Delete');

    expect(screen.queryByText('Refused')).not.toBeOnTheScreen();
  });
});
