import type { FileSharing, SharedFile } from '@/src/services/fileSharing';

import type { FakeOptions } from './fakeOptions';

export type FakeFileSharing = FileSharing & {
  /** The files in the export cache. */
  sharedFiles: SharedFile[];
  /** The text of the file that the user picks next; null cancels. */
  nextPickedText: string | null;
};

/** Options: `share=failed`. */
export function createFakeFileSharing(options: FakeOptions): FakeFileSharing {
  const fileSharing: FakeFileSharing = {
    sharedFiles: [],
    nextPickedText: null,
    shareFile(file) {
      if (options.share === 'failed') return Promise.reject(new Error('shareFile failed'));
      fileSharing.sharedFiles.push(file);
      return Promise.resolve();
    },
    pickTextFile(maxByteCount) {
      const text = fileSharing.nextPickedText;
      if (text === null) return Promise.resolve({ status: 'cancelled' });
      if (text.length > maxByteCount) return Promise.resolve({ status: 'tooLarge' });
      return Promise.resolve({ status: 'picked', text });
    },
    removeExports(minAgeMs) {
      if (minAgeMs === 0) fileSharing.sharedFiles = [];
    },
  };
  return fileSharing;
}
