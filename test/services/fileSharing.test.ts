import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

import { deviceFileSharing } from '@/src/services/fileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const HOUR_MS = 3_600_000;
const CSV_FILE = { fileName: 'a.csv', mimeType: 'text/csv', contents: 'date', encoding: 'utf8' };

const getExportedFile = () => new File(Paths.cache, 'exports', 'a.csv');

function arrangePickedFile(contents) {
  const file = new File(Paths.cache, 'picked.json');
  file.create({ overwrite: true });
  file.write(contents);
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: false, result: file });
  return file;
}

function arrangeFileAge(ageMs) {
  jest.spyOn(File.prototype, 'info').mockReturnValue({ modificationTime: Date.now() - ageMs });
}

afterEach(() => {
  jest.restoreAllMocks();
  new Directory(Paths.cache).list().forEach((entry) => entry.delete());
});

test('shares a file from the export directory with its MIME type', async () => {
  await deviceFileSharing.shareFile(CSV_FILE);

  expect(Sharing.shareAsync).toHaveBeenLastCalledWith(
    getExportedFile().uri,
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

test('replaces an earlier file of the same name', async () => {
  await deviceFileSharing.shareFile(CSV_FILE);

  await deviceFileSharing.shareFile({ ...CSV_FILE, contents: 'new' });

  expect(await getExportedFile().text()).toBe('new');
});

test.each([
  [HOUR_MS - 60_000, true],
  [HOUR_MS + 60_000, false],
])('an export that is %i ms old exists after cleanup: %s', async (ageMs, expected) => {
  await deviceFileSharing.shareFile(CSV_FILE);
  arrangeFileAge(ageMs);

  deviceFileSharing.removeExports(HOUR_MS);

  expect(getExportedFile().exists).toBe(expected);
});

test('returns the text of a picked file', async () => {
  arrangePickedFile('{}');

  expect(await deviceFileSharing.pickTextFile(10)).toEqual({ status: 'picked', text: '{}' });
});

test('rejects a picked file above the size limit', async () => {
  arrangePickedFile('12345678901');

  expect(await deviceFileSharing.pickTextFile(10)).toEqual({ status: 'tooLarge' });
});

test('removes the iOS copy of a picked file and keeps the Android original', async () => {
  const file = arrangePickedFile('{}');

  await deviceFileSharing.pickTextFile(10);

  expect(file.exists).toBe(Platform.OS === 'android');
});
