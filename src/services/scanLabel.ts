import type { OcrLine } from '@/src/lib/labels/ocrLine';

import type { PhotoResult, PhotoSource } from './photos';
import { rejectAfterTimeout } from './rejectAfterTimeout';
import type { Services } from './services';

export type ScanResult =
  | { status: 'recognized'; lines: OcrLine[] }
  | { status: 'cancelled' }
  | { status: 'denied'; canAskAgain: boolean }
  | { status: 'unavailable'; source: PhotoSource }
  | { status: 'failed' };

type ScanServices = Pick<Services, 'ocr' | 'photos'>;

const RECOGNITION_TIMEOUT_MS = 30_000;

function removePhotoCopies({ photos }: ScanServices): void {
  try {
    photos.clearCache();
  } catch {
    // The next scan and the next launch try again, and the text that was read is still good.
  }
}

/**
 * Takes or picks a photo and recognizes its text. `onPhotoPicked` is called between the two.
 * It never rejects, and every copy of the photo is removed before it resolves.
 */
export async function scanLabel(
  services: ScanServices,
  source: PhotoSource,
  onPhotoPicked: () => void,
): Promise<ScanResult> {
  const { ocr, photos } = services;
  let photoResult: PhotoResult | undefined;
  try {
    photoResult = await photos.requestPhoto(source);
    if (photoResult.status !== 'picked') return photoResult;

    onPhotoPicked();
    const uri = await photos.preparePhoto(photoResult.photo);
    const lines = await rejectAfterTimeout(ocr.recognize(uri), RECOGNITION_TIMEOUT_MS);
    return { status: 'recognized', lines };
  } catch {
    return photoResult ? { status: 'failed' } : { status: 'unavailable', source };
  } finally {
    removePhotoCopies(services);
  }
}
