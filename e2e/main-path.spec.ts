import { createUniqueEmail, fillField } from './support/accounts';
import { SAMPLE_PASSWORD, type AppDriver } from './support/AppDriver';
import { expectRenderedDocument } from './support/documents';
import { expect, test } from './support/fixtures';

function getVisibleText({ page }: AppDriver, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

async function expectOliveRates(app: AppDriver) {
  await expect(app.page.getByRole('heading', { name: 'Olive' })).toBeVisible();
  await expect(getVisibleText(app, /\d\s*(kg|L)\/ha/)).toBeVisible();
}

/** Six taps from Home, for a user who has not used the identifier before. */
async function openCorrectiveProduct(app: AppDriver) {
  await app.press('Identify', 'tab');
  await app.press(/^Grapevine/);
  await app.press('Old leaf', 'radio');
  await app.press('Yellowing', 'checkbox');
  await app.press(/Magnesium/);
  await app.press(/Corrective product/);
  await expect(app.page.getByRole('heading', { name: 'Folia Magnesium' })).toBeVisible();
}

test('a new user reads a recommendation and goes from a symptom to a safety sheet', async ({
  app,
  page,
}) => {
  await app.open();
  await app.press('Create account');
  await fillField(app, 'Name', 'Inês Figueiredo');
  await fillField(app, 'Email', createUniqueEmail());
  await fillField(app, 'Password', SAMPLE_PASSWORD);
  await app.press('Create account');
  await app.press('Choose a region instead');
  await fillField(app, 'Search a town or region', 'alentejo');
  await app.press(/^Alentejo$/);

  await app.press('Crops', 'tab');
  await app.press(/^Olive(,|$)/);
  await expectOliveRates(app);
  await expect(getVisibleText(app, 'Alentejo')).toBeVisible();
  await app.press('Back');

  await openCorrectiveProduct(app);
  await app.press('Safety');
  await expectRenderedDocument(page);
});

test('without the API, a reloaded page is signed in and reads the catalogue', async ({
  app,
  page,
}) => {
  await app.signIn();
  await app.open('/more');
  await expect(page.getByText(app.t('offline.status.complete.title'))).toBeVisible();
  await app.press('Home', 'tab');

  await app.abortRequests();
  await page.reload();

  await expect(page.getByText(/^Good \w+, Ana$/)).toBeVisible();
  await expect(getVisibleText(app, 'No connection. Showing saved content.')).toBeVisible();
  await app.press(/^Olive(,|$)/);
  await expectOliveRates(app);
  await app.press('Back');
  await openCorrectiveProduct(app);
});

test('the rates of a favourite are one tap from Home', async ({ app }) => {
  await app.signIn();
  await app.open();

  await app.press(/^Olive(,|$)/);

  await expectOliveRates(app);
});

test('a corrective product is six taps from Home', async ({ app }) => {
  await app.signIn();
  await app.open();

  await openCorrectiveProduct(app);
});
