import { useEffect } from 'react';

import { useForeground } from './useAppStateChange';
import { useServices } from './useServices';

/** The app that receives a shared file may read it after the share sheet has closed. */
const EXPORT_RETENTION_MS = 3_600_000;

function runCleanup(cleanup: () => void): void {
  try {
    cleanup();
  } catch {
    // The next launch tries again; a leftover cache file must not stop the app from starting.
  }
}

/** Removes leftover photos and prints at launch, and expired exports at launch and on foreground. */
export function useCacheCleanup(): void {
  const { fileSharing, pdfPrinter, photos } = useServices();

  useEffect(() => {
    runCleanup(() => photos.clearCache());
    runCleanup(() => pdfPrinter.clearCache());
    runCleanup(() => fileSharing.removeExports(EXPORT_RETENTION_MS));
  }, [fileSharing, pdfPrinter, photos]);

  useForeground(() => runCleanup(() => fileSharing.removeExports(EXPORT_RETENTION_MS)));
}
