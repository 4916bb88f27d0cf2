import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Dimensions } from 'react-native';

const EXPORT_DIRECTORY_NAME = 'exports';

export function getExportDirectory(): Directory {
  return new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
}

/** Returns a handle to `fileName` in the export directory, with any earlier file removed. */
export function prepareExportFile(fileName: string): File {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  if (file.exists) file.delete();
  return file;
}

/** Resolves the same for a share and a cancel, and on Android possibly before `file` is read. */
export async function openShareSheet(file: File, mimeType: string): Promise<void> {
  // iPad presents the sheet as a popover. Every share button is at the bottom center.
  const { width, height } = Dimensions.get('window');
  await Sharing.shareAsync(file.uri, {
    mimeType,
    anchor: { x: width / 2, y: height - 100, width: 1, height: 1 },
  });
}

/** Removes `<cache>/<directoryName>` with its contents. */
export function removeCacheDirectory(directoryName: string): void {
  const directory = new Directory(Paths.cache, directoryName);
  if (directory.exists) directory.delete();
}
