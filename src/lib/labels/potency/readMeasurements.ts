import type { Row } from '@/src/lib/labels/ocrLine';

import { applyHeadings } from './applyHeadings';
import { pairAcrossRows } from './pairAcrossRows';
import { pairWithinRow } from './pairWithinRow';
import { qualifyRow } from './qualifyRow';
import { tokenizeRow } from './tokenizeRow';
import { createMeasurement, type Measurement } from './tokens';

/** Returns every printed amount with its analyte, and a null amount for an analyte without one. */
export function readMeasurements(rows: Row[]): Measurement[] {
  const tokenRows = rows.map(tokenizeRow).filter((tokens) => tokens.length > 0);
  const qualifiedRows = applyHeadings(tokenRows.map(qualifyRow));
  const pairedRows = qualifiedRows.map(pairWithinRow);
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
