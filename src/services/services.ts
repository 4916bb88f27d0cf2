import type { KeyValueStorage } from '@/src/lib/storage/keyValueStorage';

import type { Authentication } from './authentication';
import type { Billing } from './billing';
import type { CrisisLinks } from './crisisLinks';
import type { DateTimePicker } from './dateTimePicker';
import type { FileSharing } from './fileSharing';
import type { Notifications } from './notifications';
import type { Ocr } from './ocr';
import type { PdfPrinter } from './pdfPrinter';
import type { Photos } from './photos';
import type { ScreenReader } from './screenReader';

/** Every device capability that the app uses. The entry point passes one implementation of each. */
export type Services = {
  authentication: Authentication;
  billing: Billing;
  crisisLinks: CrisisLinks;
  dateTimePicker: DateTimePicker;
  fileSharing: FileSharing;
  notifications: Notifications;
  ocr: Ocr;
  pdfPrinter: PdfPrinter;
  photos: Photos;
  screenReader: ScreenReader;
  storage: KeyValueStorage;
};
