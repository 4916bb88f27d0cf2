import { create } from 'zustand';

import type { ReadStatus } from '@/src/lib/storage/readEntries';

type StorageStatus = {
  loadStatus: 'loading' | ReadStatus;
  /** True from a failed write until a flush stores everything. */
  hasWriteFailure: boolean;
  /** Keys moved to quarantine during this launch, until the user dismisses the notice. */
  quarantinedKeys: string[];
};

export const useStorageStatusStore = create<StorageStatus>(() => ({
  loadStatus: 'loading',
  hasWriteFailure: false,
  quarantinedKeys: [],
}));

export function dismissQuarantineNotice(): void {
  useStorageStatusStore.setState({ quarantinedKeys: [] });
}
