import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

import { removeCacheDirectory } from './removeCacheDirectory';

export type PhotoSource = 'camera' | 'gallery';
type Photo = { uri: string; width: number; height: number };
export type PhotoResult =
  | { status: 'picked'; photo: Photo }
  | { status: 'cancelled' }
  | { status: 'denied'; canAskAgain: boolean };

export interface Photos {
  /** Copies a photo into the cache. Rejects if `source` cannot be opened. */
  requestPhoto(source: PhotoSource): Promise<PhotoResult>;
  /** Writes an upright copy of `photo`, sized for OCR, into the cache and returns its URI. */
  preparePhoto(photo: Photo): Promise<string>;
  /** Removes every cached copy of a photo. Throws on an I/O error. */
  clearCache(): void;
  openSystemSettings(): Promise<void>;
}

const MAX_EDGE_PX = 2000;
const JPEG_QUALITY = 0.9;
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'] };

async function requestPhoto(source: PhotoSource): Promise<PhotoResult> {
  if (source === 'camera') {
    const { granted, canAskAgain } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return { status: 'denied', canAskAgain };
  }
  const result = await (source === 'camera'
    ? ImagePicker.launchCameraAsync(PICKER_OPTIONS)
    : ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
  const photo = result.assets?.[0];
  return photo ? { status: 'picked', photo } : { status: 'cancelled' };
}

/** A small photo is rewritten too: that applies its EXIF rotation, which Apple Vision ignores. */
async function preparePhoto({ uri, width, height }: Photo): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    if (Math.max(width, height) > MAX_EDGE_PX) {
      context.resize(width > height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
    }
    const image = await context.renderAsync();
    const savedImage = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    return savedImage.uri;
  } finally {
    context.release();
  }
}

export const devicePhotos: Photos = {
  requestPhoto,
  preparePhoto,
  clearCache() {
    try {
      removeCacheDirectory('ImagePicker');
    } finally {
      removeCacheDirectory('ImageManipulator');
    }
  },
  openSystemSettings: () => Linking.openSettings(),
};
