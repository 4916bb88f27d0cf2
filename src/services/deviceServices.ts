import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceAuthentication } from './authentication';
import { deviceBilling } from './billing';
import { deviceCrisisLinks } from './crisisLinks';
import { deviceDateTimePicker } from './dateTimePicker';
import { deviceFileSharing } from './fileSharing';
import { deviceNotifications } from './notifications';
import { deviceOcr } from './ocr';
import { devicePdfPrinter } from './pdfPrinter';
import { devicePhotos } from './photos';
import { deviceScreenReader } from './screenReader';
import type { Services } from './services';

export const deviceServices: Services = {
  authentication: deviceAuthentication,
  billing: deviceBilling,
  crisisLinks: deviceCrisisLinks,
  dateTimePicker: deviceDateTimePicker,
  fileSharing: deviceFileSharing,
  notifications: deviceNotifications,
  ocr: deviceOcr,
  pdfPrinter: devicePdfPrinter,
  photos: devicePhotos,
  screenReader: deviceScreenReader,
  storage: AsyncStorage,
};
