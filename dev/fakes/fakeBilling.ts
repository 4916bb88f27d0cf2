import type { Billing } from '@/src/services/billing';

import type { FakeOptions } from './fakeOptions';

export type FakeBilling = Billing;

export function createFakeBilling(_options: FakeOptions): FakeBilling {
  return {};
}
