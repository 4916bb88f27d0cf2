import type { Method, Session } from '@/src/types/session';
import type { SessionForm } from '@/src/types/sessionDraft';

const DEFAULT_METHOD: Method = 'flower-smoke';

/** The products of these methods are labelled in mg per serving. */
export const SERVING_METHODS: Method[] = ['edible', 'tincture'];

export function createEmptyForm(startedAt: string, method = DEFAULT_METHOD): SessionForm {
  return {
    productId: null,
    productForm: null,
    method,
    amount: '',
    startedAt,
    conditionIds: [],
    effectIds: [],
    sideEffectIds: [],
    helped: 'unanswered',
    notes: '',
    scanned: false,
  };
}

/** Copies what was taken and why, and nothing of the outcome. */
export function createRepeatForm(session: Session, startedAt: string): SessionForm {
  const { productId, method, amount, conditionIds } = session;
  return { ...createEmptyForm(startedAt, method), productId, amount, conditionIds };
}

export function toSessionForm(session: Session): SessionForm {
  const { effectIds, sideEffectIds, helped, notes, scanned } = session;
  return {
    ...createRepeatForm(session, session.startedAt),
    effectIds,
    sideEffectIds,
    helped,
    notes,
    scanned,
  };
}
