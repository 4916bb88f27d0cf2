import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import { devicePdfPrinter } from '@/src/services/pdfPrinter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF_DOCUMENT = { fileName: 'Report.pdf', html: '<p>Report</p>' };

function createPrintOutput() {
  const file = new File(Paths.cache, 'Print', '3f2a.pdf');
  file.create({ intermediates: true, overwrite: true });
  return file;
}

afterEach(() => jest.useRealTimers());

test('shares the printed file under its readable name', async () => {
  Print.printToFileAsync.mockResolvedValue({ uri: createPrintOutput().uri });

  await devicePdfPrinter.sharePdf(PDF_DOCUMENT);

  expect(Sharing.shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/\/exports\/Report\.pdf$/),
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

test('rejects when printing never finishes', async () => {
  jest.useFakeTimers();
  Print.printToFileAsync.mockReturnValue(new Promise(() => {}));

  const sharing = devicePdfPrinter.sharePdf(PDF_DOCUMENT);
  jest.runAllTimers();

  await expect(sharing).rejects.toThrow('timed out');
});

test('clears the output of an interrupted print', () => {
  const file = createPrintOutput();

  devicePdfPrinter.clearCache();

  expect(file.exists).toBe(false);
});
