import { SAMPLE_LABELS } from '@/dev/scenarios/sampleLabels';
import type { OcrLine } from '@/src/lib/labels/ocrLine';
import type { Ocr } from '@/src/services/ocr';

import type { FakeOptions } from './fakeOptions';

export const FAKE_OCR_DURATION_MS = 900;

export type FakeOcr = Ocr & {
  /** What every photo reads as. */
  lines: OcrLine[];
};

/**
 * Options: `label=flower|edible|vape|receipt` selects the text, flower by default. `ocr=empty` finds
 * no text, `ocr=failed` rejects and `ocr=pending` never settles.
 */
export function createFakeOcr(options: FakeOptions): FakeOcr {
  const texts = SAMPLE_LABELS[options.label ?? 'flower'] ?? [];
  const ocr: FakeOcr = {
    lines: options.ocr === 'empty' ? [] : texts.map((text) => ({ text })),
    async recognize(uri) {
      await new Promise((resolve) => {
        if (options.ocr !== 'pending') setTimeout(resolve, FAKE_OCR_DURATION_MS);
      });
      if (options.ocr === 'failed') throw new Error(`RECOGNITION_FAILED for ${uri}`);
      return ocr.lines;
    },
  };
  return ocr;
}
