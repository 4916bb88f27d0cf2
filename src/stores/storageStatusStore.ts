import { create } from 'zustand';

import type { ReadStatus } from '@/src/lib/storage/readEntries';
import type { Quarantine } from '@/src/types/backup';

type StorageStatus = {
  loadStatus: 'loading' | ReadStatus;
  /** True from a failed write until a flush stores everything. */
  hasWriteFailure: boolean;
  /** Keys moved to quarantine during this launch, until the user dismisses the notice. */
  quarantinedKeys: string[];
  /** After a failed load, the raw values that could not be decoded. A backup includes them. */
  unstoredQuarantine: Quarantine;
};

export const useStorageStatusStore = create<StorageStatus>(() => ({
  loadStatus: 'loading',
  hasWriteFailure: false,
  quarantinedKeys: [],
  unstoredQuarantine: {},
}));

export function dismissQuarantineNotice(): void {
  useStorageStatusStore.setState({ quarantinedKeys: [] });
}
