import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { getExportDirectory, openShareSheet, prepareExportFile } from './exportDirectory';

export type SharedFile = {
  fileName: string;
  mimeType: string;
  contents: string;
  encoding: 'utf8' | 'base64';
};

export type PickFileResult =
  { status: 'picked'; text: string } | { status: 'cancelled' } | { status: 'tooLarge' };

/** Every method rejects or throws on an I/O error. */
export interface FileSharing {
  /** Opens the share sheet. The result does not tell whether the user shared or cancelled. */
  shareFile(file: SharedFile): Promise<void>;
  pickTextFile(maxByteCount: number): Promise<PickFileResult>;
  /** Removes shared files, PDFs included, that are at least `minAgeMs` old. 0 removes all. */
  removeExports(minAgeMs: number): void;
}

export const deviceFileSharing: FileSharing = {
  async shareFile({ fileName, mimeType, contents, encoding }) {
    const file = prepareExportFile(fileName);
    file.create();
    file.write(contents, { encoding });
    await openShareSheet(file, mimeType);
  },

  async pickTextFile(maxByteCount) {
    const { canceled, result: file } = await File.pickFileAsync();
    if (canceled) return { status: 'cancelled' };
    try {
      if (file.size > maxByteCount) return { status: 'tooLarge' };
      return { status: 'picked', text: await file.text() };
    } finally {
      // iOS returns a copy. Android returns the user's original, which must stay.
      if (Platform.OS === 'ios') file.delete();
    }
  },

  removeExports(minAgeMs) {
    const directory = getExportDirectory();
    if (!directory.exists) return;
    for (const entry of directory.list()) {
      const ageMs = Math.abs(Date.now() - (entry.info().modificationTime ?? 0));
      if (ageMs >= minAgeMs) entry.delete();
    }
  },
};
