import { act, screen } from '@testing-library/react-native';

import { createEnvironment, type Environment } from '@/test/environment';
import { buildLibraryItem } from '@/test/factories/news';
import { videoPlayers } from '@/test/fakes/fakeVideo';
import { browseAsGuest, press, renderApp, setOnline } from '@/test/renderApp';

let environment: Environment;

async function failVideo() {
  await screen.findByTestId('video-view');
  await act(async () => videoPlayers.at(-1)?.setStatus('error'));
}

beforeEach(async () => {
  environment = createEnvironment();
  environment.news.libraryItems = [
    buildLibraryItem(),
    buildLibraryItem({
      id: 'leaf',
      type: 'infographic',
      title: { en: 'Maize leaf' },
      url: '/files/leaf.webp',
    }),
    buildLibraryItem({
      id: 'wheat',
      type: 'trial',
      title: { en: 'Wheat yields' },
      url: '/files/wheat.pdf',
    }),
  ];
  browseAsGuest(environment);
  await renderApp(environment, 'library');
});

test('a filter leaves the items of its type', async () => {
  await press('Field trials', 'radio');

  expect(await screen.findByText('Wheat yields')).toBeOnTheScreen();
  expect(screen.queryByText('Factory tour')).toBeNull();
});

test('a filter without items offers the whole library', async () => {
  await press('Testimonials', 'radio');
  await press('Show everything');

  expect(await screen.findByText('Factory tour')).toBeOnTheScreen();
});

test('an image opens in the image viewer', async () => {
  await press(/Maize leaf/);

  expect(await screen.findByRole('button', { name: 'Close' })).toBeOnTheScreen();
});

test('a PDF opens in the document viewer', async () => {
  await press(/Wheat yields/);

  expect(await screen.findByRole('heading', { name: 'Wheat yields' })).toBeOnTheScreen();
});

test('a video plays once it is ready', async () => {
  await press(/Factory tour/);
  await screen.findByTestId('video-view');
  await act(async () => videoPlayers.at(-1)?.setStatus('readyToPlay'));

  expect(videoPlayers.at(-1)).toMatchObject({
    uri: 'https://api.test/files/tour.mp4',
    playing: true,
  });
});

test('an unplayable video can be retried', async () => {
  await press(/Factory tour/);
  await failVideo();
  expect(screen.getByText('This video cannot be played')).toBeOnTheScreen();

  await press('Try again');

  expect(await screen.findByTestId('video-view')).toBeOnTheScreen();
});

test('a video that failed offline starts when the connection returns', async () => {
  await press(/Factory tour/);
  await setOnline(environment, false);
  await failVideo();
  expect(screen.getByText('Videos need a connection')).toBeOnTheScreen();

  await setOnline(environment, true);

  expect(await screen.findByTestId('video-view')).toBeOnTheScreen();
});
