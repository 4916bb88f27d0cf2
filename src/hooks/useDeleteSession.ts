import { getProductName } from '@/src/lib/products/formatProduct';
import { formatStartTime } from '@/src/lib/sessions/sessionTime';
import { joinDetails } from '@/src/lib/text/joinDetails';
import { useToday } from '@/src/stores/clockStore';
import { confirmDestructiveAction } from '@/src/stores/dialogStore';
import { useProducts } from '@/src/stores/productStore';
import { discardSessionDraft } from '@/src/stores/sessionDraftStore';
import { sessionStore } from '@/src/stores/sessionStore';
import { showToast } from '@/src/stores/toastStore';
import type { Session } from '@/src/types/session';

/** Returns a function that asks, deletes a session with its draft, and resolves to true if it did. */
export function useDeleteSession(): (session: Session) => Promise<boolean> {
  const products = useProducts();
  const today = useToday();

  return async (session) => {
    const product = products.find(({ id }) => id === session.productId);
    const summary = joinDetails([
      product && getProductName(product),
      formatStartTime(session.startedAt, today),
    ]);
    const isConfirmed = await confirmDestructiveAction({
      title: 'Delete this session?',
      message: `${summary}\nIts effects, rating and notes are deleted with it. This can’t be undone.`,
      confirmLabel: 'Delete session',
    });
    if (!isConfirmed) return false;

    sessionStore.removeRecord(session);
    discardSessionDraft(session.id);
    showToast('Session deleted');
    return true;
  };
}
