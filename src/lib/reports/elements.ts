import { renderMarkup, type Markup, type MarkupValue } from '@/src/lib/pdf/markup';

export type Column = { heading: string; isNumeric?: boolean; widthPercent?: number };

/** A titled block that stays on one page. */
export function renderCard(title: string, content: MarkupValue): Markup {
  return renderMarkup`<section class="card"><h2>${title}</h2>${content}</section>`;
}

/** A titled block that may continue on the next page, between table rows or lines of text. */
export function renderLongCard(title: string, content: MarkupValue): Markup {
  return renderMarkup`<section><h2>${title}</h2>${content}</section>`;
}

/** Lays the present `cards` side by side. */
export function renderCardRow(cards: (Markup | null)[]): Markup | null {
  return cards.some(Boolean) ? renderMarkup`<div class="card-row">${cards}</div>` : null;
}

export function renderParagraph(text: string): Markup {
  return renderMarkup`<p>${text}</p>`;
}

export function renderNote(text: string): Markup {
  return renderMarkup`<p class="note">${text}</p>`;
}

export function renderTable(columns: Column[], rows: MarkupValue[][]): Markup {
  const classNames = columns.map(({ isNumeric }) => (isNumeric ? 'number' : 'text'));
  const headerCells = columns.map(({ heading, widthPercent }, index) => {
    const width = widthPercent === undefined ? 'auto' : `${widthPercent}%`;
    return renderMarkup`<th class="${classNames[index]}" style="width:${width}">${heading}</th>`;
  });
  const bodyRows = rows.map(
    (cells) =>
      renderMarkup`<tr>${cells.map((cell, index) => renderMarkup`<td class="${classNames[index]}">${cell}</td>`)}</tr>`,
  );
  return renderMarkup`<table><thead><tr>${headerCells}</tr></thead><tbody>${bodyRows}</tbody></table>`;
}

/** Rows of a label and its value. */
export function renderFacts(facts: [label: string, value: string][]): Markup {
  const rows = facts.map(
    ([label, value]) => renderMarkup`<tr><th scope="row">${label}</th><td>${value}</td></tr>`,
  );
  return renderMarkup`<table class="facts"><tbody>${rows}</tbody></table>`;
}

/** A row of large values, each above its label. */
export function renderFigures(figures: [label: string, value: string][]): Markup {
  const cells = figures.map(
    ([label, value]) => renderMarkup`<div><b>${value}</b>${renderNote(label)}</div>`,
  );
  return renderMarkup`<div class="figures">${cells}</div>`;
}
