import { useStore } from 'zustand';

import { getSessionKey } from '@/src/lib/storage/storageKeys';
import type { Session, SessionValues } from '@/src/types/session';

import { createCollectionStore } from './persistence/createCollectionStore';
import { applyRecordChanges, createRecordFields } from './recordFields';

export const sessionStore = createCollectionStore<Session>({
  name: 'sessions',
  getKey: getSessionKey,
});

/** Returns all sessions, in order of creation rather than of `startedAt`. */
export function useSessions(): Session[] {
  return useStore(sessionStore.state, (state) => state.records);
}

export function rateSession(session: Session, helped: number): void {
  sessionStore.saveRecord(applyRecordChanges(session, { helped }));
}

/** Updates `session` with `values`, or creates a session if `session` is undefined. */
export function saveSession(session: Session | undefined, values: SessionValues): void {
  sessionStore.saveRecord(
    session ? applyRecordChanges(session, values) : { ...createRecordFields(), ...values },
  );
}
