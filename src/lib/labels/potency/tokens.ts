import type { OcrLine } from '@/src/lib/labels/ocrLine';

/** `thc` and `cbd` are printed without a qualifier. `other` is measured but never reported. */
export type Analyte =
  | 'thc'
  | 'thcTotal'
  | 'thcAcid'
  | 'thcDelta9'
  | 'cbd'
  | 'cbdTotal'
  | 'cbdAcid'
  | 'terpenes'
  | 'cannabinoids'
  | 'other';

export type Unit = 'percent' | 'mgPerGram' | 'mgPerMl' | 'mg';

/** What an amount in mg refers to. */
export type Basis = 'serving' | 'package';

export type Qualifiers = { unit?: Unit; basis?: Basis };

export type TokenContent = Qualifiers &
  (
    | { kind: 'analyte'; analyte: Analyte }
    /** `amount` is null for a range, "Not Tested" and a damaged number. */
    | { kind: 'value'; amount: number | null }
    | { kind: 'qualifier' }
    | { kind: 'word' }
  );

export type Token = TokenContent & { cell: OcrLine };
export type AnalyteToken = Extract<Token, { kind: 'analyte' }>;
export type ValueToken = Extract<Token, { kind: 'value' }>;

/** `amount` is null where the analyte is printed and has no usable value. */
export type Measurement = Qualifiers & { analyte: Analyte; amount: number | null };

export function isAnalyte(token: Token): token is AnalyteToken {
  return token.kind === 'analyte';
}

export function isValue(token: Token): token is ValueToken {
  return token.kind === 'value';
}

export function createMeasurement(label: AnalyteToken, value?: ValueToken): Measurement {
  return {
    analyte: label.analyte,
    amount: value?.amount ?? null,
    unit: value?.unit ?? label.unit,
    basis: value?.basis ?? label.basis,
  };
}
