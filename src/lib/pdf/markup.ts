import { escapeHtml } from '@/src/lib/text/escapeHtml';

/** HTML that is safe to embed. Only `renderMarkup` creates it. */
export type Markup = { readonly source: string };

export type MarkupValue = Markup | string | number | false | null | undefined | MarkupValue[];

function toSource(value: MarkupValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (typeof value === 'string') return escapeHtml(value);
  if (typeof value === 'number') return String(value);
  return Array.isArray(value) ? value.map(toSource).join('') : value.source;
}

/** A template tag that escapes every interpolated string, so that users' text stays text. */
export function renderMarkup(strings: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return { source: strings.map((string, index) => string + toSource(values[index])).join('') };
}
