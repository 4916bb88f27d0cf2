import { useEffect, useState } from 'react';

import type { Billing, PurchaseResult } from '@/src/services/billing';

import { useServices } from './useServices';

type TipOffer =
  | { status: 'loading' | 'unavailable' | 'offline' | 'priceFailed' }
  | { status: 'ready' | 'purchasing' | PurchaseResult | 'purchaseOffline'; price: string };

export type TipStatus = TipOffer['status'];

type TipFlow = { offer: TipOffer; reloadOffer: () => void; buyTip: (price: string) => void };

async function loadOffer(billing: Billing): Promise<TipOffer> {
  try {
    if (!(await billing.isAvailable())) return { status: 'unavailable' };
    if (!(await billing.isOnline())) return { status: 'offline' };
    return { status: 'ready', price: (await billing.getTip()).localizedPrice };
  } catch {
    return { status: 'priceFailed' };
  }
}

async function attemptPurchase(billing: Billing): Promise<PurchaseResult | 'purchaseOffline'> {
  try {
    return (await billing.isOnline()) ? await billing.buyTip() : 'purchaseOffline';
  } catch {
    return 'failed';
  }
}

/** Loads the tip's price and runs its purchase. Nothing is stored, whatever the result. */
export function useTip(): TipFlow {
  const { billing } = useServices();
  const [offer, setOffer] = useState<TipOffer>({ status: 'loading' });
  const isLoading = offer.status === 'loading';

  useEffect(() => {
    if (isLoading) void loadOffer(billing).then(setOffer);
  }, [billing, isLoading]);

  return {
    offer,
    reloadOffer: () => setOffer({ status: 'loading' }),
    buyTip(price) {
      setOffer({ status: 'purchasing', price });
      void attemptPurchase(billing).then((status) => setOffer({ status, price }));
    },
  };
}
