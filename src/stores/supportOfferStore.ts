import { create } from 'zustand';

export const useSupportOfferStore = create<{ isVisible: boolean }>(() => ({ isVisible: false }));

/** Offers grounding and the crisis line above the current screen, until dismissed. */
export function showSupportOffer(): void {
  useSupportOfferStore.setState({ isVisible: true });
}

export function dismissSupportOffer(): void {
  useSupportOfferStore.setState({ isVisible: false });
}
