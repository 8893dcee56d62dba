import { API_URL } from '../support/addresses';
import { test } from '../support/fixtures';

test('document viewer', async ({ app, capture, page }) => {
  const documents = await (await page.request.get(`${API_URL}/api/v1/documents`)).json();
  const [readable, unreadable, missing] = documents
    .filter(({ kind }) => kind === 'safety')
    .map(({ fileUrl, title }) => ({
      url: API_URL + fileUrl,
      path: `/document?${new URLSearchParams({ url: fileUrl, title: title[app.language] })}`,
    }));
  await app.browseAsGuest();

  await app.open(readable.path);
  await page.frameLocator('iframe').locator('canvas').first().waitFor();
  await capture('document');

  await page.route(missing.url, (route) => route.fulfill({ status: 404 }));
  await app.open(missing.path);
  await page.getByText(app.t('documents.downloadFailed.title')).waitFor();
  await capture('document-failed');

  await page.route(unreadable.url, (route) => route.fulfill({ body: 'not a PDF' }));
  await app.open(unreadable.path);
  await page.getByText(app.t('documents.unreadable.title')).waitFor();
  await capture('document-unreadable');

  await app.open('/document?url=/files/withdrawn.pdf');
  await capture('document-withdrawn');
});
