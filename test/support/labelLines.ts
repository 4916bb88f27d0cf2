import type { OcrLine, Row } from '@/src/lib/labels/ocrLine';

export function createLines(...texts: string[]): OcrLine[] {
  return texts.map((text) => ({ text }));
}

export function createRows(...texts: string[]): Row[] {
  return texts.map((text) => [{ text }]);
}

/** Returns a line whose characters are half as wide as `height`. */
export function createFramedLine(text: string, x: number, y: number, height = 20): OcrLine {
  return { text, frame: { x, y, width: (text.length * height) / 2, height } };
}
