import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';

import { devicePdfPrinter } from '@/src/services/pdfPrinter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const PDF_DOCUMENT = { fileName: 'Report.pdf', html: '<p>Report</p>' };

function createPrintOutput() {
  const file = new File(Paths.cache, 'Print', '3f2a.pdf');
  file.create({ intermediates: true, overwrite: true });
  file.write('%PDF');
  return file;
}

afterEach(() => jest.useRealTimers());

test('returns the printed file under its readable name', async () => {
  Print.printToFileAsync.mockResolvedValue({ uri: createPrintOutput().uri });

  expect(await devicePdfPrinter.printPdf(PDF_DOCUMENT)).toEqual({
    fileName: 'Report.pdf',
    mimeType: 'application/pdf',
    contents: 'JVBERg==',
    encoding: 'base64',
  });
});

test('leaves no file behind', async () => {
  const file = createPrintOutput();
  Print.printToFileAsync.mockResolvedValue({ uri: file.uri });

  await devicePdfPrinter.printPdf(PDF_DOCUMENT);

  expect(file.exists).toBe(false);
});

test('rejects when printing never finishes', async () => {
  jest.useFakeTimers();
  Print.printToFileAsync.mockReturnValue(new Promise(() => {}));

  const printing = devicePdfPrinter.printPdf(PDF_DOCUMENT);
  jest.runAllTimers();

  await expect(printing).rejects.toThrow('Timed out');
});

test('clears the output of an interrupted print', () => {
  const file = createPrintOutput();

  devicePdfPrinter.clearCache();

  expect(file.exists).toBe(false);
});
