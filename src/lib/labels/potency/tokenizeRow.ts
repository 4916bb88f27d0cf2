import { normalizePotencyText } from '@/src/lib/labels/normalizeText';
import type { OcrLine, Row } from '@/src/lib/labels/ocrLine';

import { TOKEN_RULES } from './tokenRules';
import type { Token, TokenContent } from './tokens';

const RULES = Object.values(TOKEN_RULES);

function matchRule(text: string, index: number): { content: TokenContent | null; length: number } {
  if (text[index] === ' ') return { content: null, length: 1 };
  for (const { pattern, read } of RULES) {
    pattern.lastIndex = index;
    const match = pattern.exec(text);
    if (match) return { content: read(match), length: match[0].length };
  }
  return { content: null, length: 1 };
}

function tokenizeCell(cell: OcrLine): Token[] {
  const text = normalizePotencyText(cell.text);
  const tokens: Token[] = [];
  for (let index = 0; index < text.length;) {
    const { content, length } = matchRule(text, index);
    if (content) tokens.push({ ...content, cell });
    index += length;
  }
  return tokens;
}

/** A bilingual label prints each analyte twice in a row: "Total THC / THC total". */
function removeTranslations(tokens: Token[]): Token[] {
  let pendingAnalyte: string | null = null;
  return tokens.filter((token) => {
    if (token.kind === 'qualifier') return true;
    const isRepeated = token.kind === 'analyte' && token.analyte === pendingAnalyte;
    pendingAnalyte = token.kind === 'analyte' ? token.analyte : null;
    return !isRepeated;
  });
}

/** Returns the analytes, values, qualifiers and other words of `row`. Punctuation is dropped. */
export function tokenizeRow(row: Row): Token[] {
  return row.flatMap((cell) => removeTranslations(tokenizeCell(cell)));
}
