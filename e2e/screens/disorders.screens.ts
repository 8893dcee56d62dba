import type { Page } from '@playwright/test';

import { buildDisorder } from '@/test/factories/catalogue';

import { expect, test } from '../support/fixtures';

const MAGNESIUM_PATH = '/crops/grapevine/disorders/grapevine-mg-deficiency';
const PHOTO_PATH = 'dev/catalogue/images/disorders/grapevine-mg-deficiency-early.webp';

test.use({
  launchOptions: ({ launchOptions }, provide) =>
    provide({
      ...launchOptions,
      args: [...(launchOptions.args ?? []), '--use-fake-device-for-media-stream'],
    }),
});

async function scrollToText(page: Page, text: string) {
  await page
    .getByText(text)
    .filter({ visible: true })
    .last()
    .evaluate((element) => element.scrollIntoView());
}

test('identifier', async ({ app, page, capture }) => {
  const { t } = app;
  await app.signIn();
  await app.open('/identify');
  await expect(page.getByText(t('disorders.crops.favourites'))).toBeVisible();
  await capture('disorders-first-run');
  await app.press(/Grapevine|Vigne/);
  await app.press(t('disorders.signs.old_leaf'), 'radio');
  await app.press(t('disorders.signs.yellowing'), 'checkbox');
  await capture('disorders-identifier');
  await scrollToText(page, t('disorders.analysis.action'));
  await capture('disorders-identifier-end');
  await app.press(t('disorders.signs.root'), 'radio');
  await capture('disorders-no-matches');
  await app.press(t('disorders.crops.change', { crop: '' }));
  await capture('disorders-crop-sheet');
  await page.getByLabel(t('crops.search')).fill('xyz');
  await capture('disorders-crop-sheet-no-results');
});

test('detail', async ({ app, page, capture }) => {
  const { t } = app;
  await app.browseAsGuest();
  await app.open(MAGNESIUM_PATH);
  await expect(page.getByText(t('disorders.detail.correctiveProduct'))).toBeVisible();
  await capture('disorders-detail');
  await page
    .getByRole('img', { name: /magn/i })
    .dblclick({ position: { x: 110, y: 120 }, delay: 30 });
  await expect(page.getByRole('button', { name: t('media.nextImage') })).toBeHidden();
  await capture('disorders-detail-zoomed');
  await app.press(t('media.fullScreen'));
  await capture('disorders-viewer');
  await app.press(t('common.close'));
  await scrollToText(page, t('disorders.analysis.action'));
  await capture('disorders-detail-end');
  await app.open('/crops/almond/disorders/almond-b-toxicity');
  await expect(page.getByText(t('disorders.detail.managementAdvice'))).toBeVisible();
  await capture('disorders-toxicity');
});

test('compare', async ({ app, page, capture }) => {
  const { t } = app;
  await app.browseAsGuest();
  await app.open(MAGNESIUM_PATH);
  await app.press(t('disorders.compare.title'));
  await capture('disorders-compare');
  await app.press(/^Magn\S+ (Deficiency|Carence)$/);
  await capture('disorders-compare-sheet');
  await app.press(t('common.close'));
  await app.press(t('disorders.compare.myPhoto'), 'tab');
  await capture('disorders-compare-no-photo');

  const fileChooser = page.waitForEvent('filechooser');
  await app.press(t('disorders.compare.gallery'));
  await (await fileChooser).setFiles(PHOTO_PATH);
  await expect(page.getByRole('img', { name: t('disorders.compare.myPhoto') })).toBeVisible();
  await capture('disorders-compare-photo');

  await app.press(t('disorders.compare.retake'));
  await capture('disorders-camera-permission');
  // Headless Chromium refuses a prompt for a permission that was not granted beforehand.
  await app.press(t('media.permission.continue'));
  await expect(page.getByText(t('media.denied.camera'))).toBeVisible();
  await capture('disorders-camera-denied');

  await page.context().grantPermissions(['camera']);
  await app.press(t('disorders.compare.retake'));
  await expect(page.getByRole('button', { name: t('media.camera.takePhoto') })).toBeEnabled();
  await capture('disorders-camera');
  await app.press(t('media.camera.takePhoto'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText(t('media.denied.camera'))).toBeHidden();
});

test('images that cannot load', async ({ app, page, capture }) => {
  await app.browseAsGuest();
  await page.route('**/files/*', (route) => route.abort());
  await app.open(MAGNESIUM_PATH);
  await expect(page.getByText(app.t('disorders.detail.correctiveProduct'))).toBeVisible();
  await expect(page.getByTestId('disorder-image-0').locator('img')).toHaveCount(0);
  await capture('disorders-detail-no-images');
});

test('required fields only', async ({ app, capture }) => {
  await app.browseAsGuest();
  await app.mockResponse('/disorders', [
    buildDisorder(),
    buildDisorder({ id: 'salinity', kind: 'toxicity', nutrient: 'salinity', organs: ['root'] }),
  ]);
  await app.open('/identify?cropId=grapevine');
  await capture('disorders-minimal-identifier');
  await app.press(/magn/i);
  await capture('disorders-minimal-detail');
  await app.press(app.t('disorders.compare.title'));
  await app.press(app.t('disorders.compare.twoCauses'), 'tab');
  await capture('disorders-minimal-compare');
});

test('states', async ({ app, page, capture }) => {
  await app.browseAsGuest();
  await app.failRequests('/disorders');
  await app.open('/identify?cropId=grapevine');
  await expect(page.getByText(app.t('common.failed.title'))).toBeVisible();
  await capture('disorders-error');
  await app.abortRequests('/disorders');
  await app.press(app.t('common.retry'));
  await capture('disorders-offline');
  await app.stallRequests('/disorders');
  await app.press(app.t('common.retry'));
  await capture('disorders-loading');
  await app.mockResponse('/disorders', []);
  await app.open('/identify');
  await capture('disorders-empty');
  await app.mockResponse('/crops', []);
  await app.open('/identify');
  await expect(page.getByText(app.t('crops.empty.title'))).toBeVisible();
  await capture('disorders-empty-catalogue');
});
