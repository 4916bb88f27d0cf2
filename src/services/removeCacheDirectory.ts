import { Directory, Paths } from 'expo-file-system';

/** Removes `<cache>/<directoryName>` with its contents. */
export function removeCacheDirectory(directoryName: string): void {
  const directory = new Directory(Paths.cache, directoryName);
  if (directory.exists) directory.delete();
}
