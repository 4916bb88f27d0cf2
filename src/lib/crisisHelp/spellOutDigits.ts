/** Spaces the digits in `text`, so that a screen reader says "9 8 8" and not a quantity. */
export function spellOutDigits(text: string): string {
  return text.replace(/\d(?=\d)/g, '$& ');
}
