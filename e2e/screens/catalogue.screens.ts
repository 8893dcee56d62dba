import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/fixtures';

const STATES: Record<string, (app: AppDriver, path: string) => Promise<void>> = {
  loading: (app, path) => app.stallRequests(path),
  empty: (app, path) => app.mockResponse(path, []),
  error: (app, path) => app.failRequests(path),
  offline: (app, path) => app.abortRequests(path),
};

for (const [state, setUpState] of Object.entries(STATES)) {
  test(`crops and products: ${state}`, async ({ app, capture }) => {
    await app.browseAsGuest();
    await setUpState(app, '/crops');
    await setUpState(app, '/products');
    await app.open('/crops');
    await capture(`catalogue-crops-${state}`);
    await app.open('/products');
    await capture(`catalogue-products-${state}`);
    await app.open('/products/terra-8-15-15');
    await capture(`catalogue-detail-${state}`);
  });
}

test('a saved recommendation without a connection', async ({ app, page, capture }) => {
  await app.browseAsGuest();
  await app.open('/crops/wheat');
  await page.getByText('Nitro 26').first().waitFor();
  await capture('catalogue-recommendation-online');
  await app.abortRequests();
  await app.open('/crops/wheat');
  await capture('catalogue-recommendation-offline');
});
