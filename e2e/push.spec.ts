import { registerAccount } from './support/accounts';
import { expect, test } from './support/fixtures';

/** The sample catalogue publishes this item a few hours before it is loaded. */
const NEWS_TITLE = 'Olive: time the soil dressing with the rain';
const PUSH_TIMEOUT_MS = 60_000;

test('the worker pushes an alert, and its banner opens the item', async ({ app, page }) => {
  await app.signIn(await registerAccount(app, { regionId: 'pt-alentejo' }));
  await app.open('/alerts');
  const tokenRegistration = page.waitForResponse((response) =>
    Boolean(response.request().postData()?.includes('pushToken')),
  );
  await app.press('Turn on');
  await tokenRegistration;

  await app.open('/crops/olive');
  await app.press('Add Olive to favourites');
  await page.getByRole('button', { name: NEWS_TITLE }).click({ timeout: PUSH_TIMEOUT_MS });

  await expect(page.getByRole('heading', { name: NEWS_TITLE })).toBeVisible();
});
