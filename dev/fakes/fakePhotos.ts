import type { Photos } from '@/src/services/photos';

import type { FakeOptions } from './fakeOptions';

export type FakePhotos = Photos;

export function createFakePhotos(_options: FakeOptions): FakePhotos {
  return { clearCache: () => {} };
}
