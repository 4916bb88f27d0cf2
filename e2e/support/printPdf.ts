import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';

/** Prints `html` with Chromium, and returns the text of each page and each word's right edge in points. */
export async function printPdf(page: Page, html: string) {
  await page.setContent(html);
  const pdf = await page.pdf({ preferCSSPageSize: true });
  const extractText = (option: string) =>
    execFileSync('pdftotext', [option, '-', '-'], { input: pdf, encoding: 'utf8' });

  return {
    pageTexts: extractText('-raw').split('\f').slice(0, -1),
    rightEdges: [...extractText('-bbox').matchAll(/xMax="([\d.]+)"/g)].map(([, x]) => Number(x)),
  };
}
