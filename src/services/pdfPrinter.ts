import { File } from 'expo-file-system';
import * as Print from 'expo-print';

import { PAGE_MARGIN_POINTS } from '@/src/lib/pdf/createPrintDocument';

import type { SharedFile } from './fileSharing';
import { rejectAfterTimeout } from './rejectAfterTimeout';
import { removeCacheDirectory } from './removeCacheDirectory';

type PdfDocument = { fileName: string; html: string };

export interface PdfPrinter {
  /** Prints `html` to a US Letter PDF, and leaves no file behind. Rejects on failure. */
  printPdf(pdfDocument: PdfDocument): Promise<SharedFile>;
  /** Removes the output of prints that were interrupted or timed out. */
  clearCache(): void;
}

/** On Android a layout failure leaves the print pending forever. */
const PRINT_TIMEOUT_MS = 60_000;

export const devicePdfPrinter: PdfPrinter = {
  async printPdf({ fileName, html }) {
    const margin = PAGE_MARGIN_POINTS;
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const { uri } = await rejectAfterTimeout(
      Print.printToFileAsync({ html, margins }),
      PRINT_TIMEOUT_MS,
    );
    const file = new File(uri);
    const contents = await file.base64();
    file.delete();
    return { fileName, mimeType: 'application/pdf', contents, encoding: 'base64' };
  },
  clearCache: () => removeCacheDirectory('Print'),
};
