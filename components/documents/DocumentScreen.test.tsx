import { fireEvent, screen } from '@testing-library/react-native';

import { END_OF_FILE } from '@/pdf-viewer/protocol';
import { createEnvironment } from '@/test/environment';
import { postedMessages } from '@/test/fakes/FakeWebView';
import { browseAsGuest, press, renderApp, restartApp, setOnline } from '@/test/renderApp';

const SHEET_URL = '/files/folia-magnesium-safety.pdf';
const LOCAL_URI = `file:///catalogue${SHEET_URL}`;
const SHEET_PATH = `document?url=${SHEET_URL}&title=Safety`;

let environment;

beforeEach(() => {
  environment = createEnvironment();
  browseAsGuest(environment);
  postedMessages.length = 0;
});

async function emitViewerEvent(data) {
  await fireEvent(await screen.findByTestId('web-view'), 'message', { nativeEvent: { data } });
}

test('the stored file is sent to the viewer page when it is ready', async () => {
  await renderApp(environment, SHEET_PATH);

  await emitViewerEvent('ready');

  expect(postedMessages).toEqual([btoa(LOCAL_URI), END_OF_FILE]);
});

test('a document that was opened once opens after a restart without a connection', async () => {
  await renderApp(environment, SHEET_PATH);
  await emitViewerEvent('displayed');
  await setOnline(environment, false);

  await restartApp(environment, SHEET_PATH);

  expect(await screen.findByTestId('web-view')).toBeOnTheScreen();
});

test('a failed download can be retried', async () => {
  environment.services.fileCache.failingUrls.add(SHEET_URL);
  await renderApp(environment, SHEET_PATH);
  await screen.findByText('The download failed');
  environment.services.fileCache.failingUrls.clear();

  await press('Try again');

  expect(await screen.findByTestId('web-view')).toBeOnTheScreen();
});

test('a file that the viewer cannot read opens in the system viewer', async () => {
  await renderApp(environment, SHEET_PATH);
  await emitViewerEvent('failed');

  await press('Open in another app');

  expect(environment.services.sharing.previewedUris).toEqual([LOCAL_URI]);
});

test('sharing hands over the stored file with its title', async () => {
  await renderApp(environment, SHEET_PATH);

  await press('Share');

  expect(environment.services.sharing.sharedFiles).toEqual([
    { localUri: LOCAL_URI, title: 'Safety' },
  ]);
});

test('a link to a file outside the catalogue is not opened', async () => {
  await renderApp(environment, 'document?url=/files/other.pdf&title=Safety');

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  expect(environment.services.fileCache.storedUrls).not.toContain('/files/other.pdf');
});
