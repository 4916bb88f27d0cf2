import { create, useStore } from 'zustand';

import { toTimestamp } from '@/src/lib/dates/localDate';
import { mergeScannedProduct } from '@/src/lib/sessions/mergeScannedProduct';
import { createEmptyForm } from '@/src/lib/sessions/sessionForm';
import type { ProductValues } from '@/src/types/product';
import {
  NEW_SESSION_DRAFT_ID,
  type SessionDraft,
  type SessionForm,
} from '@/src/types/sessionDraft';

import { createCollectionStore } from './persistence/createCollectionStore';
import { productStore } from './productStore';
import { applyRecordChanges, createRecordFields } from './recordFields';
import { sessionStore } from './sessionStore';
import { settingsStore } from './settingsStore';

export const sessionDraftStore = createCollectionStore<SessionDraft>({
  name: 'sessionDrafts',
  // A draft is the only stored copy of an entry until its product and session have been written.
  prerequisites: ['products', 'sessions'],
});

/** True from a scan that began outside the editor until the editor has opened on its result. */
export const useScanHandoffStore = create<{ isPending: boolean }>(() => ({ isPending: false }));

/** `sessionId` is undefined for a new session. */
export function getDraftId(sessionId: string | undefined): string {
  return sessionId ?? NEW_SESSION_DRAFT_ID;
}

export function useSessionDraft(draftId: string): SessionDraft | undefined {
  return useStore(sessionDraftStore.state, ({ records }) =>
    records.find(({ id }) => id === draftId),
  );
}

export function findSessionDraft(draftId: string): SessionDraft | undefined {
  return sessionDraftStore.getData().find(({ id }) => id === draftId);
}

export function saveSessionDraft(draftId: string, form: SessionForm): void {
  const draft = findSessionDraft(draftId);
  sessionDraftStore.saveRecord(
    draft ? applyRecordChanges(draft, { form }) : { ...createRecordFields(), id: draftId, form },
  );
}

/** Copies into `draft` a rating that `rateSession` gave its session after `draft` was stored. */
export function syncDraftRating(draft: SessionDraft): void {
  const session = sessionStore.getData().findLast(({ id }) => id === draft.id);
  if (session && Date.parse(session.updatedAt) > Date.parse(draft.updatedAt)) {
    saveSessionDraft(draft.id, { ...draft.form, helped: session.helped });
  }
}

export function discardSessionDraft(draftId: string): void {
  const draft = findSessionDraft(draftId);
  if (draft) sessionDraftStore.removeRecord(draft);
}

/** Fills the product of the draft `draftId`, or of the new session if `draftId` is undefined. */
export function applyScannedProduct(draftId: string | undefined, values: ProductValues): void {
  const targetDraftId = draftId ?? NEW_SESSION_DRAFT_ID;
  const form = findSessionDraft(targetDraftId)?.form ?? createEmptyForm(toTimestamp(new Date()));
  saveSessionDraft(
    targetDraftId,
    mergeScannedProduct(form, values, {
      products: productStore.getData(),
      sessions: sessionStore.getData(),
      unitsPct: settingsStore.getData().unitsPct,
    }),
  );
  useScanHandoffStore.setState({ isPending: draftId === undefined });
}
