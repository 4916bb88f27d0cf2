import type { Session } from '@/src/types/session';
import type { SessionForm } from '@/src/types/sessionDraft';

import { findLatestSession } from './findLatestSession';

/** Selects the saved product `productId`, with the method of its latest session. */
export function pickProduct(
  form: SessionForm,
  productId: string,
  sessions: Session[],
): SessionForm {
  const isAlreadyPicked = form.productId === productId;
  const latestSession = isAlreadyPicked
    ? undefined
    : findLatestSession(sessions.filter((session) => session.productId === productId));
  return {
    ...form,
    productId,
    productForm: null,
    method: latestSession?.method ?? form.method,
    scanned: isAlreadyPicked && form.scanned,
  };
}
