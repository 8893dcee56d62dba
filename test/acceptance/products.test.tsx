import { fireEvent, screen } from '@testing-library/react-native';

import { splitIntoMessages } from '@/pdf-viewer/protocol';

import { createEnvironment } from '../environment';
import { buildDocument } from '../factories/catalogue';
import { postedMessages } from '../fakes/FakeWebView';
import { press, renderApp, restartApp, setOnline, signIn } from '../renderApp';

const { fileUrl: SAFETY_SHEET_URL } = buildDocument();

async function openProducts() {
  const environment = createEnvironment();
  signIn(environment);
  await renderApp(environment, 'products');
  return environment;
}

/** Returns what the app hands to the PDF viewer once that is ready. */
async function readViewerInput() {
  postedMessages.length = 0;
  await fireEvent(await screen.findByTestId('web-view'), 'message', {
    nativeEvent: { data: 'ready' },
  });
  return postedMessages;
}

describe('acceptance check 4', () => {
  test('products in two methods form two groups', async () => {
    await openProducts();

    const headings = await screen.findAllByRole('heading', { name: /application$/ });

    expect(headings.map(({ children }) => children.join(''))).toEqual([
      'Soil application',
      'Foliar application',
    ]);
  });

  test('tapping a product shows its composition', async () => {
    await openProducts();

    await press(/Folia Magnesium/);

    expect(await screen.findByText('Magnesium (MgO)')).toBeOnTheScreen();
    expect(screen.getByText('16%')).toBeOnTheScreen();
  });

  test('its safety sheet is stored and shown', async () => {
    const { fileCache } = (await openProducts()).services;

    await press(/Folia Magnesium/);
    await press(/Safety sheet.*PDF/);

    const viewerInput = await readViewerInput();
    const storedContent = await fileCache.readBase64(
      String(fileCache.getLocalUri(SAFETY_SHEET_URL)),
    );
    expect(fileCache.storedUrls).toContain(SAFETY_SHEET_URL);
    expect(viewerInput).toEqual(splitIntoMessages(storedContent));
  });

  test('the same path works offline after a restart', async () => {
    const environment = await openProducts();
    await press(/Folia Magnesium/);
    await press(/Safety sheet.*PDF/);
    const onlineInput = [...(await readViewerInput())];

    await setOnline(environment, false);
    await restartApp(environment, 'products');
    await press(/Folia Magnesium/);
    await press(/Safety sheet.*PDF/);

    expect(await readViewerInput()).toEqual(onlineInput);
  });
});
