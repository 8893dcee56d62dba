import { screen } from '@testing-library/react-native';

import { findComposer, pickFromGallery, sendText } from '../chatActions';
import { createEnvironment } from '../environment';
import { buildPickedPhoto, buildPickedVideo } from '../fakes/FakeMediaPicker';
import { enterText, renderApp, setOnline, signIn } from '../renderApp';

test('check 8: a photo sent in airplane mode is queued, then sent, then unread in the inbox', async () => {
  const environment = createEnvironment();
  signIn(environment);
  await renderApp(environment, 'conversation');
  await setOnline(environment, false);

  await pickFromGallery(environment, buildPickedPhoto());
  await sendText('What is this?');
  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();

  await setOnline(environment, true);
  expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
  expect(environment.chat.messages).toMatchObject([{ media: [{ type: 'photo' }] }]);

  await screen.unmount();
  await jest.advanceTimersByTimeAsync(1000);
  environment.services.storage.values.clear();
  signIn(environment, { id: 'user-rui', name: 'Rui Carvalho', role: 'rep' });
  await renderApp(environment, 'inbox');
  expect(await screen.findByRole('button', { name: /Ana Moreira.*1 unread/s })).toBeOnTheScreen();
});

test('check 9: a 90 s video is rejected with the limit, and the draft is kept', async () => {
  const environment = createEnvironment();
  signIn(environment);
  await renderApp(environment, 'conversation');
  await enterText('Message', 'The whole row');

  await pickFromGallery(environment, buildPickedVideo({ durationSeconds: 90 }));

  expect(await screen.findByText(/A video can last up to 60 seconds/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove video' })).not.toBeOnTheScreen();
  expect(await findComposer()).toHaveDisplayValue('The whole row');
});

test('a message that cannot be stored on a full phone gets a warning', async () => {
  const environment = createEnvironment();
  signIn(environment);
  await renderApp(environment, 'conversation');
  await setOnline(environment, false);
  environment.services.storage.isFull = true;

  await sendText('What is this?');

  expect(await screen.findByText(/This phone is out of space/)).toBeOnTheScreen();
});
