import type { SessionDraft } from '@/src/types/sessionDraft';

import { createCollectionStore } from './persistence/createCollectionStore';

export const sessionDraftStore = createCollectionStore<SessionDraft>({
  name: 'sessionDrafts',
  // A draft is the only stored copy of an entry until its product and session have been written.
  prerequisites: ['products', 'sessions'],
});
