import type { PhotoResult, Photos } from '@/src/services/photos';

import type { FakeOptions } from './fakeOptions';

export type FakePhotos = Photos & {
  /** The copies of photos that are in the cache. */
  cachedUris: string[];
  systemSettingsOpenCount: number;
};

const PICKED_URI = 'file:///cache/ImagePicker/label.jpg';
const PREPARED_URI = 'file:///cache/ImageManipulator/label.jpg';

const RESULT_BY_OUTCOME: Partial<Record<string, PhotoResult>> = {
  cancelled: { status: 'cancelled' },
  denied: { status: 'denied', canAskAgain: true },
  blocked: { status: 'denied', canAskAgain: false },
};

/**
 * Options: `camera=denied|blocked|cancelled|failed`, where `blocked` is a denial that cannot be
 * asked again, and `gallery=cancelled|failed`. Otherwise both sources return a photo at once.
 */
export function createFakePhotos(options: FakeOptions): FakePhotos {
  const photos: FakePhotos = {
    cachedUris: [],
    systemSettingsOpenCount: 0,
    requestPhoto(source) {
      const outcome = options[source] ?? 'picked';
      if (outcome === 'failed') return Promise.reject(new Error(`The ${source} is unavailable`));
      const result = RESULT_BY_OUTCOME[outcome];
      if (result) return Promise.resolve(result);

      photos.cachedUris.push(PICKED_URI);
      const photo = { uri: PICKED_URI, width: 3024, height: 4032 };
      return Promise.resolve({ status: 'picked', photo });
    },
    preparePhoto() {
      photos.cachedUris.push(PREPARED_URI);
      return Promise.resolve(PREPARED_URI);
    },
    clearCache() {
      photos.cachedUris = [];
    },
    openSystemSettings() {
      photos.systemSettingsOpenCount += 1;
      return Promise.resolve();
    },
  };
  return photos;
}
