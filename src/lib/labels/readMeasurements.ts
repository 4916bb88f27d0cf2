import { applyHeadings } from './applyHeadings';
import type { Row } from './ocrLine';
import { pairAcrossRows } from './pairAcrossRows';
import { pairWithinRow } from './pairWithinRow';
import { qualifyRow } from './qualifyRow';
import { tokenizeRow } from './tokenizeRow';
import { createMeasurement, type Measurement } from './tokens';

/** Returns every printed amount with its analyte, and a null amount for an analyte without one. */
export function readMeasurements(rows: Row[]): Measurement[] {
  const tokenRows = rows.map(tokenizeRow).filter((tokens) => tokens.length > 0);
  const pairedRows = applyHeadings(tokenRows.map(qualifyRow)).map(pairWithinRow);
  const measurements = [
    ...pairedRows.flatMap((row) => row.measurements),
    ...pairAcrossRows(pairedRows),
  ];

  const measuredAnalytes = new Set(measurements.map((measurement) => measurement.analyte));
  const unreadLabels = pairedRows
    .flatMap((row) => row.labels)
    .filter((label) => !measuredAnalytes.has(label.analyte));
  return [...measurements, ...unreadLabels.map((label) => createMeasurement(label))];
}
