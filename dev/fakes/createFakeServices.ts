import type { PdfPrinter } from '@/src/services/pdfPrinter';

import { createFakeAuthentication, type FakeAuthentication } from './fakeAuthentication';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createFakeCrisisLinks, type FakeCrisisLinks } from './fakeCrisisLinks';
import { createFakeDateTimePicker, type FakeDateTimePicker } from './fakeDateTimePicker';
import { createFakeFileSharing, type FakeFileSharing } from './fakeFileSharing';
import { createFakeNotifications, type FakeNotifications } from './fakeNotifications';
import { createFakeOcr, type FakeOcr } from './fakeOcr';
import type { FakeOptions } from './fakeOptions';
import { createFakePdfPrinter } from './fakePdfPrinter';
import { createFakePhotos, type FakePhotos } from './fakePhotos';
import { createFakeScreenReader, type FakeScreenReader } from './fakeScreenReader';
import { createFakeStorage, type FakeStorage } from './fakeStorage';

export type FakeServices = {
  authentication: FakeAuthentication;
  billing: FakeBilling;
  crisisLinks: FakeCrisisLinks;
  dateTimePicker: FakeDateTimePicker;
  fileSharing: FakeFileSharing;
  notifications: FakeNotifications;
  ocr: FakeOcr;
  pdfPrinter: PdfPrinter;
  photos: FakePhotos;
  screenReader: FakeScreenReader;
  storage: FakeStorage;
};

/** Returns in-memory services that touch neither a device nor the DOM. */
export function createFakeServices(
  options: FakeOptions = {},
  storageValues?: Map<string, string>,
): FakeServices {
  return {
    authentication: createFakeAuthentication(options),
    billing: createFakeBilling(options),
    crisisLinks: createFakeCrisisLinks(options),
    dateTimePicker: createFakeDateTimePicker(),
    fileSharing: createFakeFileSharing(options),
    notifications: createFakeNotifications(options),
    ocr: createFakeOcr(options),
    pdfPrinter: createFakePdfPrinter(options),
    photos: createFakePhotos(options),
    screenReader: createFakeScreenReader(options),
    storage: createFakeStorage(storageValues, options),
  };
}
