import { isInSameColumn, type Row } from '@/src/lib/labels/ocrLine';

import { isName, splitPhrases } from './splitNames';

const STRAIN_KEY =
  /(?:^|\s)(?:stra[il1]n|cult[il1]var|variety|vari[ée]t[ée]|souche)(?: ?\/ ?[a-zé]{5,9})?(?: ?name|\(s\))?(?! ?(?:type|specific|class))(?: ?[:;.-] ?| |$)(.*)/i;
/** The next field on the same line, and all that follows it. */
const NEXT_FIELD =
  /\s(?:(?:net|strain|batch|lot|harvest|total) ?\w{0,8}|\w{2,12}) ?[:#](?!\s?\d{1,2}\b(?![./%])).*|\s(?:thc|batch|lot)\b.*/i;

function readName(text: string | undefined): string | undefined {
  if (!text || text.endsWith(':')) return undefined;
  return splitPhrases(text.replace(NEXT_FIELD, '')).find(isName);
}

/** Returns the name that follows a key such as "Strain:": on its line, beside it or below it. */
export function findKeyedStrain(rows: Row[]): string | null {
  for (const [rowIndex, row] of rows.entries()) {
    for (const [cellIndex, cell] of row.entries()) {
      const match = STRAIN_KEY.exec(cell.text);
      if (!match || (match.index > 0 && !match[0].includes(':'))) continue;

      const nextCell = row[cellIndex + 1];
      const name = match[1]
        ? readName(match[1])
        : (readName(nextCell?.text) ??
          readName(rows[rowIndex + 1]?.find((lowerCell) => isInSameColumn(cell, lowerCell))?.text));
      if (name) return name;
    }
  }
  return null;
}
