import type { Authentication } from '@/src/services/authentication';

import type { FakeOptions } from './fakeOptions';

export type FakeAuthentication = Authentication;

export function createFakeAuthentication(_options: FakeOptions): FakeAuthentication {
  return {};
}
