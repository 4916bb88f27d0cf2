import { groupRows } from './groupRows';
import { cleanLines } from './normalizeText';
import type { OcrLine } from './ocrLine';
import { readLabelContext } from './readLabelContext';
import { readMeasurements } from './readMeasurements';
import { readProductType, type KnownProductType } from './readProductType';
import { resolvePotency, type Potency } from './resolvePotency';
import { selectStrain } from './selectStrain';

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
