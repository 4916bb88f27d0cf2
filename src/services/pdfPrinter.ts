import { File } from 'expo-file-system';
import * as Print from 'expo-print';

import { PAGE_MARGIN_POINTS } from '@/src/lib/pdf/createPrintDocument';

import { openShareSheet, prepareExportFile, removeCacheDirectory } from './exportDirectory';

export type PdfDocument = { fileName: string; html: string };

export interface PdfPrinter {
  /** Prints `html` to a US Letter PDF and opens the share sheet. Rejects if either step fails. */
  sharePdf(pdfDocument: PdfDocument): Promise<void>;
  /** Removes the output of prints that were interrupted or timed out. */
  clearCache(): void;
}

/** On Android a layout failure leaves the print pending forever. */
const PRINT_TIMEOUT_MS = 60_000;

function printWithTimeout(html: string): Promise<Print.FilePrintResult> {
  const margin = PAGE_MARGIN_POINTS;
  const margins = { top: margin, right: margin, bottom: margin, left: margin };

  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`printToFileAsync timed out after ${PRINT_TIMEOUT_MS} ms`)),
      PRINT_TIMEOUT_MS,
    );
    void Print.printToFileAsync({ html, margins })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const devicePdfPrinter: PdfPrinter = {
  async sharePdf({ fileName, html }) {
    const { uri } = await printWithTimeout(html);
    const file = prepareExportFile(fileName);
    await new File(uri).move(file);
    await openShareSheet(file, 'application/pdf');
  },
  clearCache: () => removeCacheDirectory('Print'),
};
