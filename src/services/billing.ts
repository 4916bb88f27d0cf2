import { getNetworkStateAsync } from 'expo-network';

type Tip = { productId: string; localizedPrice: string };
export type PurchaseResult = 'purchased' | 'cancelled' | 'failed';

/** The app store's billing, for one consumable product. */
export interface Billing {
  isAvailable(): Promise<boolean>;
  isOnline(): Promise<boolean>;
  /** Rejects if the store does not return the product. */
  getTip(): Promise<Tip>;
  buyTip(): Promise<PurchaseResult>;
}

/** No billing library is linked, so the tip is unavailable and no purchase can succeed. */
export const deviceBilling: Billing = {
  isAvailable: () => Promise.resolve(false),
  isOnline: async () => (await getNetworkStateAsync()).isInternetReachable !== false,
  getTip: () => Promise.reject(new Error('getTip requires isAvailable() to be true')),
  buyTip: () => Promise.resolve('failed'),
};
