import { useEffect, useRef } from 'react';

import type { SharedFile } from '@/src/services/fileSharing';
import { useIsCrisisFallbackOpen } from '@/src/stores/crisisFallbackStore';
import { useLockStatus } from '@/src/stores/lockStore';
import { useIsPlayerOpen } from '@/src/stores/playerStore';

import { useServices } from './useServices';

function useIsJournalCovered(): boolean {
  const lockStatus = useLockStatus();
  const isPlayerOpen = useIsPlayerOpen();
  const isFallbackOpen = useIsCrisisFallbackOpen();
  return lockStatus !== 'unlocked' || isPlayerOpen || isFallbackOpen;
}

/**
 * Returns the function through which every file is shared. A file can take seconds to prepare, and
 * the system draws the share sheet above the whole app, so the function waits while the lock, an
 * exercise or the crisis fallback is shown. It rejects if `signal` was aborted. Only one call may be
 * pending at a time.
 */
export function useDeferredShare(): (file: SharedFile, signal: AbortSignal) => Promise<void> {
  const { fileSharing } = useServices();
  const isCovered = useIsJournalCovered();
  const isCoveredRef = useRef(isCovered);
  const resumeShareRef = useRef<() => void>(null);

  useEffect(() => {
    isCoveredRef.current = isCovered;
    if (!isCovered) resumeShareRef.current?.();
  }, [isCovered]);

  return async (file, signal) => {
    if (isCoveredRef.current) {
      await new Promise<void>((resolve) => (resumeShareRef.current = resolve));
    }
    if (signal.aborted) throw new Error(`Sharing ${file.fileName} was aborted by signal`);
    await fileSharing.shareFile(file);
  };
}
