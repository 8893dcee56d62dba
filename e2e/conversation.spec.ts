import { AppDriver } from './support/AppDriver';
import {
  attachFiles,
  expectLoadedImage,
  getSamplePhotoPath,
  sendText,
  signInAsNewGrower,
} from './support/chat';
import { expect, test } from './support/fixtures';

const GROWER_NAME = 'Beatriz Nogueira';
const TEXTS = [
  'Good morning',
  'Please send a photo',
  'Of the underside too',
  'Here it is',
  'From the south block',
] as const;

function getMessages(app: AppDriver) {
  return app.page.getByText(new RegExp(`^(${TEXTS.join('|')})$`)).filter({ visible: true });
}

/** The list positions its rows absolutely, so their order on screen is not the document's. */
async function readMessages(app: AppDriver) {
  return getMessages(app).evaluateAll((elements) =>
    elements
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map((element) => element.textContent),
  );
}

test('a grower and a representative talk across a period offline', async ({
  app: grower,
  browser,
  context,
}) => {
  test.slow();
  const account = await signInAsNewGrower(grower, GROWER_NAME);
  const representative = new AppDriver(await browser.newPage(), 'en');
  await representative.signIn('rui@example.com');

  await test.step('the first message appears in the open inbox, and the reply arrives live', async () => {
    await Promise.all([grower.open('/conversation'), representative.open('/inbox')]);
    await sendText(grower, TEXTS[0]);
    await representative.press(new RegExp(GROWER_NAME));
    await sendText(representative, TEXTS[1]);
    await expect.poll(() => readMessages(grower)).toEqual(TEXTS.slice(0, 2));
  });

  await test.step('both write while the grower is offline', async () => {
    await context.setOffline(true);
    await expect(grower.page.getByText(grower.t('chat.offline'))).toBeVisible();
    await sendText(representative, TEXTS[2]);
    await attachFiles(grower, [getSamplePhotoPath('grapevine-mg-deficiency-early')]);
    await sendText(grower, TEXTS[3]);
    await sendText(grower, TEXTS[4]);
    await expect(grower.page.getByText('Waiting to send')).toHaveCount(2);
  });

  await test.step('the outbox and its photo survive a reload', async () => {
    await grower.page.route('**/api/v1/media', (route) => route.abort());
    await context.setOffline(false);
    await grower.page.reload();
    await expect(grower.page.getByText(TEXTS[4])).toBeVisible();
    await grower.page.unrouteAll();
  });

  await test.step('both see one copy of each message, in the same order', async () => {
    for (const app of [grower, representative]) {
      await expect.poll(() => readMessages(app)).toEqual(TEXTS);
      await expectLoadedImage(app.page, 'Photo 1 of 1');
    }
    await expect(grower.page.getByText(/· Sent$/)).toHaveCount(3);
  });

  await account.deleteAccount();
  await representative.page.close();
});
