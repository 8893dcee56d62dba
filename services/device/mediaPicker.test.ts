import { Camera } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

import { browserMediaPicker } from '../browser/mediaPicker';

import { deviceMediaPicker } from './mediaPicker';

jest.mock('expo-camera', () => ({ Camera: { getCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 5_000_000 })) }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getMediaLibraryPermissionsAsync: jest.fn(),
}));

const OPTIONS = { allowsVideo: true, selectionLimit: 5 };
const LIMITS = { maxDurationSeconds: 60, maxSizeBytes: 95_000_000 };
const PHOTO: ImagePickerAsset = {
  type: 'image',
  uri: 'file:///leaf.heic',
  width: 4032,
  height: 3024,
};
const VIDEO: ImagePickerAsset = {
  type: 'video',
  uri: 'file:///field.mov',
  width: 1920,
  height: 1080,
};
const CORRUPT_URI = 'file:///corrupt.jpg';
const CONVERTED = { uri: 'file:///converted.jpg', width: 2048, height: 1536 };

const manipulate = ImageManipulator.manipulate as jest.Mock;
const saveAsync = jest.fn(async () => CONVERTED);

function selectAssets(...assets: ImagePickerAsset[]) {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
}

function createCamera(recordingMs = 0) {
  return {
    takePictureAsync: jest.fn().mockResolvedValue({ uri: 'file:///capture.jpg' }),
    recordAsync: jest.fn(async () => {
      jest.advanceTimersByTime(recordingMs);
      return { uri: 'file:///recording.mov' };
    }),
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  manipulate.mockImplementation((uri) => ({
    release: jest.fn(),
    renderAsync: async () => {
      if (uri === CORRUPT_URI) throw new Error('Could not load the image');
      return { saveAsync, release: jest.fn() };
    },
  }));
});

describe('pickFromGallery', () => {
  test('converts a photo to a JPEG of at most 2048 px at 80% quality', async () => {
    selectAssets(PHOTO);
    const { items } = await deviceMediaPicker.pickFromGallery(OPTIONS);

    expect(manipulate).toHaveBeenCalledWith(PHOTO.uri, { maxWidth: 2048, maxHeight: 2048 });
    expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
    expect(items).toEqual([{ type: 'photo', mimeType: 'image/jpeg', ...CONVERTED }]);
  });

  test('refuses a photo over 100 megapixels without decoding it', async () => {
    selectAssets({ ...PHOTO, width: 10_001, height: 10_000 });
    expect(await deviceMediaPicker.pickFromGallery(OPTIONS)).toEqual({
      items: [],
      failure: 'too_many_pixels',
    });
    expect(manipulate).not.toHaveBeenCalled();
  });

  test('reports an unreadable photo and keeps the others', async () => {
    selectAssets({ ...PHOTO, uri: CORRUPT_URI }, PHOTO);
    expect(await deviceMediaPicker.pickFromGallery(OPTIONS)).toMatchObject({
      items: [CONVERTED],
      failure: 'unreadable',
    });
  });

  test('reads the duration of a video as milliseconds on a phone', async () => {
    selectAssets({ ...VIDEO, duration: 90_000 });
    const { items } = await deviceMediaPicker.pickFromGallery(OPTIONS);
    expect(items).toMatchObject([{ durationSeconds: 90, sizeBytes: 5_000_000 }]);
  });

  test('reads the duration of a video as seconds in a browser', async () => {
    selectAssets({ ...VIDEO, duration: 90, fileSize: 1234 });
    const { items } = await browserMediaPicker.pickFromGallery(OPTIONS);
    expect(items).toMatchObject([{ durationSeconds: 90, sizeBytes: 1234 }]);
  });

  test('reports a video without a duration as unreadable', async () => {
    selectAssets({ ...VIDEO, duration: 0 });
    expect(await deviceMediaPicker.pickFromGallery(OPTIONS)).toEqual({
      items: [],
      failure: 'unreadable',
    });
  });

  test('returns no items and no failure when the user cancels', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await deviceMediaPicker.pickFromGallery(OPTIONS)).toEqual({ items: [] });
  });

  test.each([
    ['denied', 'gallery_denied'],
    ['granted', 'unreadable'],
  ])('reports a picker error with permission %s as %s', async (status, failure) => {
    jest.mocked(launchImageLibraryAsync).mockRejectedValue(new Error('Failed to read the asset'));
    (getMediaLibraryPermissionsAsync as jest.Mock).mockResolvedValue({ status });
    expect(await deviceMediaPicker.pickFromGallery(OPTIONS)).toEqual({ items: [], failure });
  });
});

describe('camera', () => {
  test.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'requestable'],
    [{ granted: false, canAskAgain: false }, 'blocked'],
  ])('the permission response %j is %s', async (response, expected) => {
    (Camera.getCameraPermissionsAsync as jest.Mock).mockResolvedValue(response);
    expect(await deviceMediaPicker.getCameraPermission()).toBe(expected);
  });

  test('takePhoto returns the converted photo', async () => {
    expect(await deviceMediaPicker.takePhoto(createCamera())).toMatchObject({ items: [CONVERTED] });
  });

  test('takePhoto reports a capture error', async () => {
    const camera = createCamera();
    camera.takePictureAsync.mockRejectedValue(new Error('Camera is not running'));
    expect(await deviceMediaPicker.takePhoto(camera)).toEqual({
      items: [],
      failure: 'camera_unavailable',
    });
  });

  test('recordVideo requests H.264 within its limits', async () => {
    const camera = createCamera();
    await deviceMediaPicker.recordVideo?.(camera, LIMITS);
    expect(camera.recordAsync).toHaveBeenCalledWith({
      maxDuration: 60,
      maxFileSize: 95_000_000,
      codec: 'avc1',
    });
  });

  test.each([
    [12_000, 12],
    [60_400, 60],
  ])('a recording that resolves after %d ms lasts %d s', async (recordingMs, durationSeconds) => {
    const result = await deviceMediaPicker.recordVideo?.(createCamera(recordingMs), LIMITS);
    expect(result?.items).toMatchObject([{ durationSeconds, mimeType: 'video/quicktime' }]);
  });
});
