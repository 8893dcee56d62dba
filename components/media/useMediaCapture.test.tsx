import { act, render, screen, userEvent } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/i18n/createI18n';
import { ServicesContext } from '@/services/ServicesContext';
import { createEnvironment } from '@/test/environment';
import { buildPickedPhoto, buildPickedVideo } from '@/test/fakes/FakeMediaPicker';

import { Button } from '../common/Button';

import { MediaFailureNotice } from './MediaFailureNotice';
import { useMediaCapture } from './useMediaCapture';

type Options = Parameters<typeof useMediaCapture>[0];

function Host(options: Options) {
  const capture = useMediaCapture(options);
  return (
    <>
      <Button label="Open camera" onPress={capture.openCamera} />
      <Button label="Open gallery" onPress={capture.openGallery} />
      <MediaFailureNotice failure={capture.failure} />
      {capture.cameraModal}
    </>
  );
}

async function renderHost(options: Partial<Options> = {}) {
  const { services } = createEnvironment();
  const onPicked = jest.fn();
  await render(
    <ServicesContext value={services}>
      <I18nextProvider i18n={createI18n('en')}>
        <Host onPicked={onPicked} {...options} />
      </I18nextProvider>
    </ServicesContext>,
  );
  return { picker: services.mediaPicker, onPicked };
}

async function pressControl(name: string, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

async function startRecording() {
  await pressControl('Open camera');
  await pressControl('Video', 'tab');
  await pressControl('Start recording');
}

test('the camera explains itself before the system prompt, and then takes a photo', async () => {
  const { picker, onPicked } = await renderHost();
  picker.cameraPermission = 'requestable';
  picker.queueMedia(buildPickedPhoto());

  await pressControl('Open camera');
  await pressControl('Continue');
  await pressControl('Take photo');

  expect(onPicked).toHaveBeenCalledWith([buildPickedPhoto()]);
  expect(screen.queryByLabelText('Take photo')).toBeNull();
});

test('a refused prompt closes the camera and says why', async () => {
  const { picker } = await renderHost();
  picker.cameraPermission = 'requestable';
  picker.promptAnswer = 'blocked';

  await pressControl('Open camera');
  await pressControl('Continue');

  expect(screen.getByText('Terrafolia cannot use the camera.')).toBeOnTheScreen();
});

test('a blocked camera links to the settings', async () => {
  const { picker } = await renderHost();
  picker.cameraPermission = 'blocked';

  await pressControl('Open camera');
  await pressControl('Allow access in settings');

  expect(picker.openSettingsCount).toBe(1);
});

test('a recording shows its timer and is returned when it stops', async () => {
  const { picker, onPicked } = await renderHost({ allowsVideo: true });
  picker.queueMedia(buildPickedVideo());

  await startRecording();
  await act(() => jest.advanceTimersByTimeAsync(12_000));
  expect(screen.getByText('0:12 / 1:00')).toBeOnTheScreen();
  await pressControl('Stop recording');

  expect(onPicked).toHaveBeenCalledWith([buildPickedVideo()]);
});

test('a denied microphone still records, and says that there is no sound', async () => {
  const { picker } = await renderHost({ allowsVideo: true });
  picker.isMicrophoneGranted = false;

  await startRecording();

  expect(screen.getByText(/without sound/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Stop recording')).toBeEnabled();
});

test.each([
  ['the caller does not allow video', false, true],
  ['the platform cannot record', true, false],
])('there is no video mode when %s', async (_reason, allowsVideo, canRecord) => {
  const { picker } = await renderHost({ allowsVideo });
  if (!canRecord) picker.recordVideo = undefined;

  await pressControl('Open camera');

  expect(await screen.findByLabelText('Take photo')).toBeEnabled();
  expect(screen.queryByText('Video')).toBeNull();
});

test('cancelling the gallery does not call onPicked', async () => {
  const { picker, onPicked } = await renderHost({ selectionLimit: 5 });

  await pressControl('Open gallery');

  expect(picker.galleryRequests).toEqual([{ allowsVideo: false, selectionLimit: 5 }]);
  expect(onPicked).not.toHaveBeenCalled();
});

test('an oversized photo gets a message that names the limit', async () => {
  const { picker } = await renderHost();
  picker.queueFailure('too_many_pixels');

  await pressControl('Open gallery');

  expect(screen.getByRole('alert')).toHaveTextContent(/100 megapixels/);
});
