import { escapeHtml } from '@/src/lib/text/escapeHtml';

/** 0.6 in. Android takes the page margin from `@page`, and iOS from the printer's options. */
export const PAGE_MARGIN_POINTS = 43;

type PrintDocument = { title: string; css: string; bodyHtml: string };

/**
 * Returns a complete US Letter HTML document. `bodyHtml` must already be escaped; the content
 * security policy is a second barrier, since the iOS print view would run scripts.
 */
export function createPrintDocument({ title, css, bodyHtml }: PrintDocument): string {
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>
@page { size: letter; margin: ${PAGE_MARGIN_POINTS}pt; }
* { box-sizing: border-box; margin: 0; }
body {
  font-family: -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
${css}
</style>
</head>
<body>${bodyHtml}</body>
</html>`;
}
