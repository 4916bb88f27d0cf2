import { requireNativeModule } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { deviceOcr } from '@/src/services/ocr';
import { devicePhotos } from '@/src/services/photos';
import { scanLabel } from '@/src/services/scanLabel';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireNativeModule: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const FRAME = { x: 1, y: 2, width: 30, height: 4 };
const recognizeText = jest.fn();
const image = { saveAsync: jest.fn(), release: jest.fn() };
const context = { resize: jest.fn(), renderAsync: jest.fn(), release: jest.fn() };

const listCacheEntries = () => new Directory(Paths.cache).list();
const scanFrom = (source) => scanLabel({ ocr: deviceOcr, photos: devicePhotos }, source, () => {});

function writeCacheCopy(directoryName) {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true });
  const file = new File(directory, 'photo.jpg');
  file.create({ overwrite: true });
  return file.uri;
}

function arrangePhoto(width, height) {
  const pickPhoto = async () => ({
    canceled: false,
    assets: [{ uri: writeCacheCopy('ImagePicker'), width, height }],
  });
  ImagePicker.launchCameraAsync.mockImplementation(pickPhoto);
  ImagePicker.launchImageLibraryAsync.mockImplementation(pickPhoto);
}

function arrangeCancellation() {
  ImagePicker.launchCameraAsync.mockImplementation(async () => {
    writeCacheCopy('ImagePicker');
    return { canceled: true, assets: null };
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  arrangePhoto(3024, 4032);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
  ImageManipulator.manipulate.mockReturnValue(context);
  context.renderAsync.mockResolvedValue(image);
  image.saveAsync.mockImplementation(async () => ({ uri: writeCacheCopy('ImageManipulator') }));
  requireNativeModule.mockReturnValue({ recognizeText });
  recognizeText.mockResolvedValue({
    blocks: [
      { lines: [{ text: 'THC', boundingBox: FRAME }] },
      { lines: [{ text: '20%', boundingBox: {} }] },
    ],
  });
});

afterEach(() => {
  jest.useRealTimers();
  listCacheEntries().forEach((entry) => entry.delete());
});

test('returns the lines of every block, with a frame where one is known', async () => {
  expect(await scanFrom('camera')).toEqual({
    status: 'recognized',
    lines: [{ text: 'THC', frame: FRAME }, { text: '20%' }],
  });
});

test('recognizes the upright copy', async () => {
  await scanFrom('camera');

  expect(recognizeText).toHaveBeenCalledWith(expect.stringContaining('/ImageManipulator/'));
});

test.each([
  [3024, 4032, [[{ height: 2000 }]]],
  [4032, 3024, [[{ width: 2000 }]]],
  [1200, 900, []],
])('resizes a %i × %i photo with %j', async (width, height, expected) => {
  arrangePhoto(width, height);

  await scanFrom('camera');

  expect(context.resize.mock.calls).toEqual(expected);
});

test('opens the gallery without asking for a permission', async () => {
  await scanFrom('gallery');

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({ mediaTypes: ['images'] });
  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test.each([true, false])('reports a denial with canAskAgain %s', async (canAskAgain) => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

  expect(await scanFrom('camera')).toEqual({ status: 'denied', canAskAgain });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('reports a camera that does not open', async () => {
  ImagePicker.launchCameraAsync.mockRejectedValue(new Error('Camera not available'));

  expect(await scanFrom('camera')).toEqual({ status: 'unavailable', source: 'camera' });
});

test.each([
  ['success', 'recognized', () => {}],
  ['cancellation', 'cancelled', arrangeCancellation],
  ['a resize failure', 'failed', () => context.renderAsync.mockRejectedValue(new Error('Corrupt'))],
  ['an OCR failure', 'failed', () => recognizeText.mockRejectedValue(new Error('Failed'))],
  [
    'a missing OCR module',
    'failed',
    () =>
      requireNativeModule.mockImplementation(() => {
        throw new Error('Cannot find native module');
      }),
  ],
])('leaves no copy of the photo after %s', async (_path, expectedStatus, arrange) => {
  arrange();

  const { status } = await scanFrom('camera');

  expect(status).toBe(expectedStatus);
  expect(listCacheEntries()).toEqual([]);
});

test('leaves no copy of the photo after an OCR timeout', async () => {
  jest.useFakeTimers();
  recognizeText.mockReturnValue(new Promise(() => {}));

  const scan = scanFrom('camera');
  await jest.advanceTimersByTimeAsync(29_000);
  expect(listCacheEntries()).toHaveLength(2);
  await jest.advanceTimersByTimeAsync(1000);

  expect(await scan).toEqual({ status: 'failed' });
  expect(listCacheEntries()).toEqual([]);
});

test('keeps the other files of the cache', async () => {
  const uri = writeCacheCopy('exports');

  await scanFrom('gallery');

  expect(new File(uri).exists).toBe(true);
});
