export interface Ocr {}

export const deviceOcr: Ocr = {};
