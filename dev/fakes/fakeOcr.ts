import type { Ocr } from '@/src/services/ocr';

import type { FakeOptions } from './fakeOptions';

export type FakeOcr = Ocr;

export function createFakeOcr(_options: FakeOptions): FakeOcr {
  return {};
}
