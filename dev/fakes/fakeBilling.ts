import type { Billing } from '@/src/services/billing';

import type { FakeOptions } from './fakeOptions';

export const FAKE_PURCHASE_DURATION_MS = 600;

export type FakeBilling = Billing & {
  /** The value of the `billing` option. It can be reassigned between calls. */
  outcome: string;
  purchaseAttemptCount: number;
};

/**
 * Charges nobody, and reports a purchase by default.
 * Options: `billing=cancelled|failed|offline|unavailable|price-error`.
 */
export function createFakeBilling(options: FakeOptions): FakeBilling {
  const billing: FakeBilling = {
    outcome: options.billing ?? 'purchased',
    purchaseAttemptCount: 0,
    isAvailable: () => Promise.resolve(billing.outcome !== 'unavailable'),
    isOnline: () => Promise.resolve(billing.outcome !== 'offline'),
    getTip: () =>
      billing.outcome === 'price-error'
        ? Promise.reject(new Error('The store returned no product'))
        : Promise.resolve({ productId: 'tip', localizedPrice: '$2.99' }),
    async buyTip() {
      billing.purchaseAttemptCount += 1;
      await new Promise((resolve) => setTimeout(resolve, FAKE_PURCHASE_DURATION_MS));
      const { outcome } = billing;
      return outcome === 'purchased' || outcome === 'cancelled' ? outcome : 'failed';
    },
  };
  return billing;
}
