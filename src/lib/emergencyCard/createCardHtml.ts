import { PALETTES } from '@/src/constants/theme';
import { createPrintDocument } from '@/src/lib/pdf/createPrintDocument';
import { type Markup, renderMarkup } from '@/src/lib/pdf/markup';

import type { CardContent, CardSection } from './getCardContent';

const colors = PALETTES.light;

const CARD_CSS = `
main { max-width: 6.5in; margin: 0 auto; color: ${colors.foreground}; font-size: 13pt; line-height: 1.35; }
header { padding: 18pt 22pt; border-radius: 14pt 14pt 0 0; background: ${colors.primary}; color: ${colors.onPrimary}; }
h1 { font-size: 24pt; line-height: 1.2; }
h2, header p { font-size: 9.5pt; font-weight: 600; letter-spacing: 0.5pt; text-transform: uppercase; }
h2 { margin-bottom: 2pt; color: ${colors.foregroundMuted}; }
article { padding: 7pt 22pt; border: solid ${colors.border}; border-width: 0 1pt; }
article:empty { display: none; }
section { padding: 7pt 0; break-inside: avoid; }
section p { white-space: pre-wrap; }
footer { padding: 7pt 22pt; border-radius: 0 0 14pt 14pt; background: ${colors.dangerContainer}; color: ${colors.danger}; break-inside: avoid; }
footer h2 { color: inherit; font-size: 13pt; letter-spacing: 0; text-transform: none; }`;

function renderSection({ heading, text }: CardSection): Markup {
  return renderMarkup`<section><h2>${heading}</h2><p dir="auto">${text}</p></section>`;
}

export function createCardHtml({ overline, title, sections, crisisLine }: CardContent): string {
  const overlineMarkup = overline !== null && renderMarkup`<p>${overline}</p>`;
  return createPrintDocument({
    title: 'Emergency card',
    css: CARD_CSS,
    bodyHtml: renderMarkup`<main>
<header>${overlineMarkup}<h1>${title}</h1></header>
<article>${sections.map(renderSection)}</article>
<footer>${renderSection(crisisLine)}</footer>
</main>`.source,
  });
}
