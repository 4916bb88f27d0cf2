import type { SharedFile } from '@/src/services/fileSharing';
import { usePlayerStore } from '@/src/stores/playerStore';

import { useServices } from './useServices';

function waitUntilPlayerCloses(): Promise<void> {
  if (usePlayerStore.getState().request === null) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = usePlayerStore.subscribe(({ request }) => {
      if (request !== null) return;
      unsubscribe();
      resolve();
    });
  });
}

/**
 * Returns a function that shares a file which took seconds to prepare. The share sheet never covers
 * an exercise that was started meanwhile, and the function rejects if `signal` was aborted.
 */
export function useDeferredShare(): (file: SharedFile, signal: AbortSignal) => Promise<void> {
  const { fileSharing } = useServices();
  return async (file, signal) => {
    await waitUntilPlayerCloses();
    if (signal.aborted) throw new Error(`Sharing ${file.fileName} was aborted by signal`);
    await fileSharing.shareFile(file);
  };
}
