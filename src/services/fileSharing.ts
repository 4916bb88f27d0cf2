import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Dimensions, Platform } from 'react-native';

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

const EXPORT_DIRECTORY_NAME = 'exports';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
}

/** Returns a handle to `fileName` in the export directory, with any earlier file removed. */
function prepareExportFile(fileName: string): File {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  if (file.exists) file.delete();
  return file;
}

/** Resolves the same for a share and a cancel, and on Android possibly before `file` is read. */
async function openShareSheet(file: File, mimeType: string): Promise<void> {
  // iPad presents the sheet as a popover. Every share button is at the bottom center.
  const { width, height } = Dimensions.get('window');
  await Sharing.shareAsync(file.uri, {
    mimeType,
    anchor: { x: width / 2, y: height - 100, width: 1, height: 1 },
  });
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
