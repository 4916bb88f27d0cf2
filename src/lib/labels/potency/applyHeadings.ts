import { splitIntoRuns } from '@/src/lib/labels/splitIntoRuns';

import { addQualifiers } from './qualifyRow';
import { isAnalyte, isValue, type Qualifiers, type Token } from './tokens';

/** The rows after a heading in which its first amount may appear. */
const HEADING_REACH_ROW_COUNT = 2;

const MAX_WORDS_PER_HEADING = 1.5;

function hasData(tokens: Token[]): boolean {
  return tokens.some(
    (token) => isValue(token) || (isAnalyte(token) && token.analyte !== 'cannabinoids'),
  );
}

/** Returns the qualifiers of a row such as "Per serving | Per package" or "Analyte | % | mg/g". */
function readHeadings(tokens: Token[]): Qualifiers[] {
  const qualifiers = tokens.filter((token) => token.kind === 'qualifier');
  const wordCount = tokens.filter((token) => token.kind === 'word').length;
  if (hasData(tokens) || wordCount > qualifiers.length * MAX_WORDS_PER_HEADING) return [];

  // In "mg/serving" the unit and the basis head one column.
  return qualifiers.flatMap((token, index) => {
    if (token.unit === 'mg' && qualifiers[index + 1]?.basis) return [];
    const hasUnit = token.basis && qualifiers[index - 1]?.unit === 'mg';
    return { unit: hasUnit ? 'mg' : token.unit, basis: token.basis };
  });
}

/** Without frames, each cell of a table row arrives as a row of its own. */
function isSameTableRow(previous: Token[], tokens: Token[]): boolean {
  if (readHeadings(previous).length > 0) return readHeadings(tokens).length > 0;
  return hasData(previous) && tokens.every(isValue);
}

/** One heading covers every value. Several cover one value each, if the counts agree. */
function qualifyTableRow(tableRow: Token[][], headings: Qualifiers[]): Token[][] {
  const valueCount = tableRow.flat().filter(isValue).length;
  if (headings.length !== 1 && headings.length !== valueCount) return tableRow;
  let valueIndex = 0;
  return tableRow.map((tokens) =>
    tokens.map((token) =>
      isValue(token) ? addQualifiers(token, headings[valueIndex++ % headings.length] ?? {}) : token,
    ),
  );
}

/** Headings cover the rows after them, up to the first row that has no analyte or value. */
function applyToFollowingRows(rows: Token[][]): Token[][] {
  let headings: Qualifiers[] = [];
  return splitIntoRuns(rows, isSameTableRow).flatMap((tableRow) => {
    if (tableRow.some(hasData)) return qualifyTableRow(tableRow, headings);
    headings = tableRow.flatMap(readHeadings);
    return tableRow;
  });
}

/** True where each basis is a caption: "10 mg THC" above "per serving". */
function hasCaptions(rows: Token[][]): boolean {
  const lastIndex = rows.findLastIndex((tokens) => readHeadings(tokens).some(({ basis }) => basis));
  if (lastIndex < 1 || !hasData(rows[lastIndex - 1] ?? [])) return false;
  return !rows
    .slice(lastIndex + 1, lastIndex + 1 + HEADING_REACH_ROW_COUNT)
    .flat()
    .some((token) => isValue(token) && token.amount && token.unit === 'mg' && !token.basis);
}

/** Copies each unit and basis that has a row to itself onto the values of the neighboring rows. */
export function applyHeadings(rows: Token[][]): Token[][] {
  return hasCaptions(rows)
    ? applyToFollowingRows([...rows].reverse()).reverse()
    : applyToFollowingRows(rows);
}
