import { toTimestamp } from '@/src/lib/dates/localDate';
import type { Method, Session } from '@/src/types/session';
import type { SessionForm } from '@/src/types/sessionDraft';

import { moveTimestampToDate } from './sessionTime';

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
function createRepeatForm(session: Session, startedAt: string): SessionForm {
  const { productId, method, amount, conditionIds } = session;
  return { ...createEmptyForm(startedAt, method), productId, amount, conditionIds };
}

function toSessionForm(session: Session): SessionForm {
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

export type SessionSource = { sessionId?: string; repeatSessionId?: string; date?: string };

/** Returns the form that the editor opens with when there is no draft. */
export function createInitialForm(
  { sessionId, repeatSessionId, date }: SessionSource,
  sessions: Session[],
  now: Date,
): SessionForm {
  const sourceId = sessionId ?? repeatSessionId;
  const source = sourceId ? sessions.findLast(({ id }) => id === sourceId) : undefined;
  if (source && sessionId) return toSessionForm(source);

  const startedAt = date ? moveTimestampToDate(toTimestamp(now), date) : toTimestamp(now);
  return source
    ? createRepeatForm(source, startedAt)
    : createEmptyForm(startedAt, sessions.at(-1)?.method);
}

/** Key order is stable, because every form is derived from `createEmptyForm` by spreading. */
export function isSameForm(form: SessionForm, otherForm: SessionForm): boolean {
  return JSON.stringify(form) === JSON.stringify(otherForm);
}
