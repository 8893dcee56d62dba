import { expect, test } from '../support/fixtures';

test('main screens', async ({ app, capture, page }) => {
  await app.signIn();
  await app.open();
  await page.getByText('Today').first().waitFor();
  await capture('home');

  await app.press('Crops', 'link');
  await capture('crops');
  await app.press(/^Olive(,|$)/);
  await capture('crop');

  await app.press('Identify', 'link');
  await capture('identify-crops');
  await app.press(/^Grapevine/);
  await capture('identify');
  await app.press(/Magnesium/);
  await capture('disorder');
  await app.press(/Corrective product/);
  await capture('product');
  await app.press('Safety');
  await page.frameLocator('iframe').locator('canvas').first().waitFor();
  await capture('document');

  for (const section of ['Products', 'Weather', 'News', 'Library', 'More', 'My representative']) {
    await app.press(section, 'link');
    await capture(section.toLowerCase().replace(' ', '-'));
  }
  await app.press(/^Message/);
  await capture('conversation');

  await app.press('Profile', 'link');
  await app.press(/^Language/);
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('sheet');
});

test('first visit', async ({ app, capture, page }) => {
  await page.goto('/');
  await page.getByText('Demonstration data').waitFor();
  await capture('welcome');
  await app.press('Sign in');
  await capture('sign-in');
  await app.open('/crops/olive');
  await capture('crop-first-visit');
  await app.open('/no-such-page');
  await capture('not-found');
});
