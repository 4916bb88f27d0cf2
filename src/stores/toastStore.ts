import { create } from 'zustand';

type ToastState = {
  toast: { message: string } | null;
  /** The footers of the mounted screens, which a toast must not cover. */
  footers: { height: number }[];
};

export const useToastStore = create<ToastState>(() => ({ toast: null, footers: [] }));

/** Shows a brief `message` in place of the current one. */
export function showToast(message: string): void {
  useToastStore.setState({ toast: { message } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Keeps toasts above a footer of `height` until the returned function is called. */
export function registerFooter(height: number): () => void {
  const footer = { height };
  useToastStore.setState(({ footers }) => ({ footers: [...footers, footer] }));
  return () =>
    useToastStore.setState(({ footers }) => ({
      footers: footers.filter((other) => other !== footer),
    }));
}
