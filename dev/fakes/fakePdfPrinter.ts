import type { PdfDocument, PdfPrinter } from '@/src/services/pdfPrinter';

import type { FakeOptions } from './fakeOptions';

export type FakePdfPrinter = PdfPrinter & { sharedDocuments: PdfDocument[] };

/** Options: `print=failed`. */
export function createFakePdfPrinter(options: FakeOptions): FakePdfPrinter {
  const sharedDocuments: PdfDocument[] = [];
  return {
    sharedDocuments,
    sharePdf(pdfDocument) {
      if (options.print === 'failed') return Promise.reject(new Error('sharePdf failed'));
      sharedDocuments.push(pdfDocument);
      return Promise.resolve();
    },
    clearCache: () => {},
  };
}
