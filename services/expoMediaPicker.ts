/** The part of MediaPicker that Expo's modules implement on phones and in browsers alike. */
import type { PermissionResponse } from 'expo';
import { Camera } from 'expo-camera';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

import type {
  CameraPermission,
  MediaPicker,
  MediaResult,
  PickedPhoto,
  PickedVideo,
} from './mediaPicker';

const MAX_EDGE_PX = 2048;
const JPEG_QUALITY = 0.8;
const MAX_PIXEL_COUNT = 100_000_000;

type MeasureVideo = (asset: ImagePickerAsset) => Pick<PickedVideo, 'durationSeconds' | 'sizeBytes'>;

function toCameraPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

/** The decoder applies the EXIF orientation, and downsamples without ever enlarging. */
async function convertPhoto(uri: string): Promise<PickedPhoto> {
  const context = ImageManipulator.manipulate(uri, {
    maxWidth: MAX_EDGE_PX,
    maxHeight: MAX_EDGE_PX,
  });
  const image = await context.renderAsync().finally(() => context.release());
  const file = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
  return {
    type: 'photo',
    uri: file.uri,
    mimeType: 'image/jpeg',
    width: file.width,
    height: file.height,
  };
}

async function readAsset(asset: ImagePickerAsset, measure: MeasureVideo): Promise<MediaResult> {
  if (asset.type === 'video') {
    const { uri, mimeType = 'video/mp4' } = asset;
    const video: PickedVideo = { type: 'video', uri, mimeType, ...measure(asset) };
    return video.durationSeconds > 0 ? { items: [video] } : { items: [], failure: 'unreadable' };
  }
  if (asset.width * asset.height > MAX_PIXEL_COUNT) {
    return { items: [], failure: 'too_many_pixels' };
  }
  try {
    return { items: [await convertPhoto(asset.uri)] };
  } catch {
    return { items: [], failure: 'unreadable' };
  }
}

async function readAssets(assets: ImagePickerAsset[], measure: MeasureVideo): Promise<MediaResult> {
  const result: MediaResult = { items: [] };
  // Sequential, so that only one decoded image is in memory.
  for (const asset of assets) {
    const { items, failure } = await readAsset(asset, measure);
    result.items.push(...items);
    result.failure ??= failure;
  }
  return result;
}

export function createExpoMediaPicker(measureVideo: MeasureVideo): MediaPicker {
  return {
    getCameraPermission: () => Camera.getCameraPermissionsAsync().then(toCameraPermission),
    requestCameraPermission: () => Camera.requestCameraPermissionsAsync().then(toCameraPermission),
    requestMicrophonePermission: async () =>
      (await Camera.requestMicrophonePermissionsAsync()).granted,

    async pickFromGallery({ allowsVideo, selectionLimit }) {
      try {
        // The system picker opens without a permission; iOS asks for one only to read a video.
        const { assets } = await launchImageLibraryAsync({
          mediaTypes: allowsVideo ? ['images', 'videos'] : ['images'],
          allowsMultipleSelection: selectionLimit > 1,
          orderedSelection: true,
          selectionLimit,
        });
        return await readAssets(assets ?? [], measureVideo);
      } catch {
        const { status } = await getMediaLibraryPermissionsAsync();
        return { items: [], failure: status === 'denied' ? 'gallery_denied' : 'unreadable' };
      }
    },

    async takePhoto(camera) {
      try {
        const { uri } = await camera.takePictureAsync();
        return { items: [await convertPhoto(uri)] };
      } catch {
        return { items: [], failure: 'camera_unavailable' };
      }
    },
  };
}
