import { getProductName } from '@/src/lib/products/formatProduct';
import { formatStartTime } from '@/src/lib/sessions/sessionTime';
import { joinDetails } from '@/src/lib/text/joinDetails';
import { useToday } from '@/src/stores/clockStore';
import { confirmDestructiveAction } from '@/src/stores/dialogStore';
import { useProducts } from '@/src/stores/productStore';
import { discardSessionDraft } from '@/src/stores/sessionDraftStore';
import { sessionStore } from '@/src/stores/sessionStore';
import { showSavedToast } from '@/src/stores/showSavedToast';
import type { Session } from '@/src/types/session';

/** Returns a function that asks, deletes a session with its draft, and resolves to true if it did. */
export function useDeleteSession(): (session: Session) => Promise<boolean> {
  const products = useProducts();
  const today = useToday();

  return async (session) => {
    const product = products.find(({ id }) => id === session.productId);
    const summary = joinDetails([
      formatStartTime(session.startedAt, today),
      product && getProductName(product),
    ]);
    const isConfirmed = await confirmDestructiveAction({
      title: 'Delete this session?',
      message: `${summary}\nIts effects, rating and notes will be gone for good.`,
      confirmLabel: 'Delete session',
    });
    if (!isConfirmed) return false;

    sessionStore.removeRecord(session);
    discardSessionDraft(session.id);
    showSavedToast('Session deleted');
    return true;
  };
}
