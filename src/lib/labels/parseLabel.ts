import { cleanLines } from './normalizeText';
import type { OcrLine } from './ocrLine';
import { readMeasurements } from './potency/readMeasurements';
import { resolvePotency, type Potency } from './potency/resolvePotency';
import { readLabelContext } from './readLabelContext';
import { readProductType, type KnownProductType } from './readProductType';
import { groupRows } from './rows/groupRows';
import { selectStrain } from './strain/selectStrain';

export type ParsedLabel = Potency & { strain: string | null; type: KnownProductType | null };

/** Reads a product from the OCR lines of its label. A field that is absent or in doubt is null. */
export function parseLabel(lines: OcrLine[]): ParsedLabel {
  const rows = groupRows(cleanLines(lines));
  const measurements = readMeasurements(rows);
  const context = readLabelContext(rows, measurements);

  return {
    strain: selectStrain(rows, context),
    type: readProductType(rows),
    ...resolvePotency(measurements, context),
  };
}
