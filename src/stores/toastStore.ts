import { create } from 'zustand';

type ToastState = { toast: { message: string } | null };

export const useToastStore = create<ToastState>(() => ({ toast: null }));

/** Shows a brief `message` in place of the current one. */
export function showToast(message: string): void {
  useToastStore.setState({ toast: { message } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
