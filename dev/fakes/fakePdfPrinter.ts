import type { PdfPrinter } from '@/src/services/pdfPrinter';

import type { FakeOptions } from './fakeOptions';

/** Returns the HTML in place of a PDF. Options: `print=failed`. */
export function createFakePdfPrinter(options: FakeOptions): PdfPrinter {
  return {
    printPdf: ({ fileName, html }) =>
      options.print === 'failed'
        ? Promise.reject(new Error('printPdf failed'))
        : Promise.resolve({ fileName, mimeType: 'text/html', contents: html, encoding: 'utf8' }),
    clearCache: () => {},
  };
}
