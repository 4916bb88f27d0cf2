import { requireNativeModule } from 'expo';
import type { RecognitionResult } from 'expo-mlkit-ocr';

import type { Frame, OcrLine } from '@/src/lib/labels/ocrLine';

export interface Ocr {
  /** Reads the image at the `file://` address `uri` on the device. Line order is unreliable. */
  recognize(uri: string): Promise<OcrLine[]>;
}

type NativeOcrModule = { recognizeText(uri: string): Promise<RecognitionResult> };

/** Android reports an unknown bounding box as `{}`. */
function isFrame(boundingBox: Partial<Frame>): boolean {
  return boundingBox.width !== undefined;
}

export const deviceOcr: Ocr = {
  async recognize(uri) {
    // Importing expo-mlkit-ocr throws where its native module is absent, which would stop launch.
    const { blocks } =
      await requireNativeModule<NativeOcrModule>('ExpoMlkitOcr').recognizeText(uri);
    return blocks
      .flatMap((block) => block.lines)
      .map(({ text, boundingBox }) =>
        isFrame(boundingBox) ? { text, frame: boundingBox } : { text },
      );
  },
};
