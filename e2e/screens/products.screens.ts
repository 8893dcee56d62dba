import { buildProduct } from '@/test/factories/catalogue';

import { test } from '../support/fixtures';

test('products and a product', async ({ app, page, capture }) => {
  const { t } = app;
  const searchField = page.getByRole('textbox', { name: t('products.search') });
  await app.signIn();
  await app.open('/products');
  await page.getByRole('button', { name: 'Nitro 21' }).waitFor();
  await capture('products');
  await app.press(t('products.methods.foliar'), 'radio');
  await capture('products-foliar');
  await searchField.fill('cactus');
  await capture('products-no-match');
  await app.press(t('products.noMatch.action'));
  await searchField.fill('magnes');
  await capture('products-search');

  await app.press('Folia Magnesium');
  await capture('products-detail');
  for (const section of ['suits', 'documents'] as const) {
    await page
      .getByRole('heading', { name: t(`products.${section}`) })
      .evaluate((node) => node.scrollIntoView({ block: 'center' }));
    await capture(`products-detail-${section}`);
  }
});

test('a long name and only the required fields', async ({ app, capture }) => {
  const name = 'Terra Complete Controlled-Release Orchard and Vineyard Formula with Micronutrients';
  await app.browseAsGuest();
  await app.mockResponse('/products', [
    buildProduct({
      name,
      characteristics: {
        en: 'Coated granules that release over three months.',
      },
    }),
  ]);
  await app.open('/products');
  await capture('products-minimal');
  await app.press(name);
  await capture('products-minimal-detail');
});
