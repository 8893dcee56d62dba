import { buildConversation, buildMessage } from '@/test/factories/chat';

import { attachFiles, getComposer, getSamplePhotoPath, sendText } from '../support/chat';
import { test } from '../support/fixtures';

const PHOTO_PATHS = [
  'mg-deficiency-early',
  'k-deficiency-advanced',
  'fe-deficiency-advanced',
  'n-deficiency-early',
  'b-toxicity-advanced',
  'cl-toxicity-advanced',
].map((name) => getSamplePhotoPath(`grapevine-${name}`));
const EMPTY_PAGE = { items: [], nextCursor: null, totalUnreadCount: 0 };

// No message reaches the server: the sample conversation stays as it is.
test('conversation', async ({ app, capture, context, page }) => {
  await app.signIn();
  await app.open('/conversation');
  await page.getByText('Looks like magnesium').waitFor();
  await capture('chat-thread');

  await app.press(app.t('chat.media.photo', { number: 2, total: 2 }));
  await capture('chat-photo');
  await app.press(app.t('common.close'));

  await attachFiles(app, PHOTO_PATHS.slice(0, 2));
  await getComposer(app).fill(
    'Not yet. These are from the top of the slope, where the soil is thinner.',
  );
  await capture('chat-draft');
  await attachFiles(app, PHOTO_PATHS.slice(2));
  await capture('chat-draft-limit');

  await context.setOffline(true);
  await sendText(app, 'These are from the top of the slope.');
  await capture('chat-offline');
  await app.press(app.t('chat.media.photo', { number: 1, total: 2 }));
  await capture('chat-photo-offline');
  await app.press(app.t('common.close'));

  await app.press(app.t('chat.delete.action'));
  await capture('chat-delete');
  await app.press(app.t('common.cancel'));

  await app.stallRequests('/media');
  await context.setOffline(false);
  await page.getByText(app.t('chat.status.uploading', { percent: 0 })).waitFor();
  await capture('chat-uploading');

  await app.mockResponse('/media', { code: 'unsupported_media', message: '' }, 422);
  await context.setOffline(true);
  await page.getByText(app.t('chat.status.queued')).waitFor();
  await context.setOffline(false);
  await page.getByText(app.t('chat.status.failed')).waitFor();
  await capture('chat-failed');

  await sendText(app, 'Long text. '.repeat(183));
  await capture('chat-text-limit');

  await app.open('/profile');
  await app.press(app.t('profile.signOut.action'));
  await page.getByText(app.t('profile.signOut.discard')).waitFor();
  await capture('profile-sign-out-unsent');
});

test('first message', async ({ app, capture, page }) => {
  await app.signIn();
  await app.stallRequests('/conversations');
  await app.open('/conversation');
  await capture('chat-loading');

  await app.mockResponse('/conversations', EMPTY_PAGE);
  await app.open('/conversation');
  await capture('chat-empty');

  // Headless Chromium refuses a prompt for a permission that was not granted beforehand.
  await app.press(app.t('chat.composer.camera'));
  await app.press(app.t('media.permission.continue'));
  await page.getByText(app.t('media.denied.camera')).waitFor();
  await capture('chat-camera-denied');
});

test('general contact', async ({ app, capture }) => {
  await app.signIn();
  await app.mockResponse('/conversations', EMPTY_PAGE);
  await app.mockResponse('/representative', {
    regionId: 'pt-alentejo',
    regionName: { en: 'Alentejo' },
    representative: null,
  });
  await app.open(
    `/conversation?draftText=${encodeURIComponent('Grapevine, old leaves, yellowing.\nPossible causes: magnesium, nitrogen.')}`,
  );
  await capture('chat-general-contact');
});

test('earlier conversation', async ({ app, capture, page }) => {
  const { user } = await app.signIn();
  const video = {
    id: 'video',
    type: 'video' as const,
    url: '',
    thumbUrl: '/api/v1/media/video',
    durationS: 42,
  };
  const messages = Array.from({ length: 80 }, (_, index) =>
    buildMessage({
      sequence: index + 1,
      senderId: index % 2 ? user.id : null,
      text: `Message ${index + 1}`,
      media: index === 79 ? [video] : [],
    }),
  );
  const conversation = buildConversation({ isOpen: false, lastMessage: messages.at(-1) });
  await page.route('**/media/video', (route) =>
    route.fulfill({ path: 'dev/catalogue/images/scenes/scene-1.webp' }),
  );
  await app.mockResponse('/conversations', { ...EMPTY_PAGE, items: [conversation] });
  await app.mockResponse(`/conversations/${conversation.id}/messages`, {
    items: messages.slice(40),
    nextCursor: 41,
  });
  await app.mockResponse(`/conversations/${conversation.id}/messages?cursor`, {
    items: messages.slice(0, 40),
    nextCursor: null,
  });
  await app.open(`/conversation/${conversation.id}`);
  await capture('chat-closed');

  await page.mouse.move(160, 300);
  while (!(await page.getByText('Message 38').isVisible())) await page.mouse.wheel(0, -100);
  await capture('chat-history');

  await app.failRequests('/conversations');
  await app.open('/conversation/another');
  await capture('chat-error');
});

test('other roles', async ({ app, capture, page }) => {
  await app.signIn('rui@example.com');
  await app.open('/conversation');
  await capture('chat-representative-without-thread');
  await app.press(app.t('representative.ownAccount.action'));
  await app.press(/Manuel Guerreiro/);
  await page.getByText('O adubo para o trigo').waitFor();
  await capture('chat-representative');
});

test('guest', async ({ app, capture }) => {
  await app.browseAsGuest();
  await app.open('/conversation');
  await capture('chat-guest');
});
