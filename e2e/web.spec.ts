import type { Page } from '@playwright/test';

import {
  attachFiles,
  expectLoadedImage,
  getComposer,
  getSamplePhotoPath,
  sendText,
  signInAsNewGrower,
} from './support/chat';
import { expectRenderedDocument } from './support/documents';
import { expect, test } from './support/fixtures';

const TITLE_BY_PATH = {
  '/crops': 'Crops',
  '/crops/olive': 'Olive',
  '/products': 'Products',
  '/products/folia-boron': 'Folia Boron',
  '/crops/grapevine/disorders/grapevine-mg-deficiency': 'Magnesium deficiency',
  '/news/spreader-calibration': 'Check the spreader before the season',
};

test.use({ viewport: { width: 1280, height: 800 } });

async function expectPage(page: Page, path: string, title: string) {
  await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
  await expect(page).toHaveURL(path);
  await expect(page).toHaveTitle(`${title} · Terrafolia`);
}

for (const [path, title] of Object.entries(TITLE_BY_PATH)) {
  test(`${path} opens for a first-time visitor`, async ({ app, page }) => {
    await app.open(path);

    await expectPage(page, path, title);
  });
}

test('back, forward and reload follow the screens', async ({ app, page }) => {
  await app.browseAsGuest();
  await app.open();
  await app.press('Products', 'link');
  await app.press(/^Nitro 21/);
  await expectPage(page, '/products/nitro-21', 'Nitro 21');

  await page.goBack();
  await expectPage(page, '/products', 'Products');
  await page.goForward();
  await expectPage(page, '/products/nitro-21', 'Nitro 21');
  await page.reload();
  await expectPage(page, '/products/nitro-21', 'Nitro 21');
  await page.goBack();
  await expectPage(page, '/products', 'Products');
});

test('the side navigation stays beside a pushed screen and leads away from it', async ({
  app,
  page,
}) => {
  await app.browseAsGuest();
  await app.open('/crops/olive');
  await expect(page.getByRole('link', { name: 'Crops' })).toHaveAttribute('aria-current', 'page');

  await app.press('Library', 'link');
  await expectPage(page, '/library', 'Library');
  await app.press('Products', 'link');
  await expectPage(page, '/products', 'Products');
});

test('an unknown address leads to Home', async ({ app, page }) => {
  await app.browseAsGuest();
  await app.open('/no/such/page');
  await expectPage(page, '/no/such/page', 'Page not found');

  await app.press('Go to Home');

  await expect(page).toHaveURL('/');
});

test('the page language follows the chosen language', async ({ app, page }) => {
  await app.open();
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');

  await app.press(/English/);
  await app.press(/Português/, 'radio');

  await expect(page.locator('html')).toHaveAttribute('lang', 'pt-PT');
});

test('the keyboard opens a section and shows where the focus is', async ({ app, page }) => {
  await app.browseAsGuest();
  await app.open();
  await page.getByRole('link', { name: 'Home' }).focus();

  await page.keyboard.press('Tab');
  await expect(page.locator(':focus')).toHaveCSS('outline-style', 'solid');
  await page.keyboard.press('Enter');

  await expectPage(page, '/crops', 'Crops');
});

test('the Tab key skips inactive tabs and covered screens', async ({ app, page }) => {
  await app.browseAsGuest();
  await app.open();
  await app.press('Crops', 'link');
  await app.press(/^Olive$/);
  await expectPage(page, '/crops/olive', 'Olive');
  await page.getByRole('link', { name: 'More' }).focus();

  await page.keyboard.press('Tab');

  await expect(page.getByRole('button', { name: 'Back' })).toBeFocused();
});

test('the mouse wheel scrolls the content from the margin beside it', async ({ app, page }) => {
  await app.open('/products/folia-boron');
  const heading = page.getByRole('heading', { name: 'Composition' });
  await expect(heading).toBeInViewport();

  await page.mouse.move(1250, 400);
  await page.mouse.wheel(0, 600);

  await expect(heading).not.toBeInViewport();
});

test('a document survives a reload and downloads', async ({ app, page }) => {
  await app.open('/products/folia-boron');
  await app.press('Safety');
  await expectRenderedDocument(page);

  await page.reload();
  await expectRenderedDocument(page);

  const download = page.waitForEvent('download');
  await app.press('Share');
  expect((await download).suggestedFilename()).toMatch(/Folia Boron.*\.pdf$/);
});

test('a library video plays', async ({ app, page }) => {
  await app.open('/library');

  await app.press(/Three checks before you spread/);

  const getPlayedSeconds = () =>
    page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
  await expect.poll(getPlayedSeconds).toBeGreaterThan(0);
});

test('a draft reaches the composer and never the address bar', async ({ app, page }) => {
  const account = await signInAsNewGrower(app, 'Duarte Pires');
  const visitedUrls: string[] = [];
  page.on('framenavigated', (frame) => visitedUrls.push(frame.url()));
  await app.open('/crops/olive');

  await app.press(app.t('recommendations.ask'));

  await expect(getComposer(app)).toHaveValue(/Olive/i);
  await expect(page).toHaveURL('/conversation');
  expect(visitedUrls.filter((url) => url.includes('?'))).toEqual([]);
  await account.deleteAccount();
});

test('a photo uploads', async ({ app, page }) => {
  const account = await signInAsNewGrower(app, 'Duarte Pires');
  await app.open('/conversation');

  await attachFiles(app, [getSamplePhotoPath('grapevine-mg-deficiency-early')]);
  await sendText(app, 'From the north block');

  await expect(page.getByText(/· Sent$/)).toBeVisible();
  await expectLoadedImage(page, 'Photo 1 of 1');
  await account.deleteAccount();
});

test('the demonstration notice shows until it is dismissed', async ({ app, page }) => {
  const notice = page.getByText('Demonstration data, model-labelled');
  await page.goto('/');
  await expect(notice).toBeVisible();

  await app.press('Close');
  await page.reload();

  await expect(page.getByText('Browse without an account')).toBeVisible();
  await expect(notice).toBeHidden();
});
