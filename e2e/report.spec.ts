import { expect, test } from '@playwright/test';

import { createScenarioJournal } from '@/dev/scenarios/createScenarioValues';
import { CONDITIONS } from '@/src/constants/content';
import { createReport } from '@/src/lib/reports/createReport';
import { MAX_REPORT_TEXT_LENGTH } from '@/src/types/report';

import { openApp } from './support/openApp';
import { printPdf } from './support/printPdf';

const TODAY = '2027-01-10';
const SAMPLE_JOURNAL = createScenarioJournal('sample', TODAY);
const RIGHT_MARGIN_X = 612 - 43;

function renderReport(fields, records = {}) {
  const report = { ...SAMPLE_JOURNAL.report, rangePreset: '90', ...fields };
  return createReport({ ...SAMPLE_JOURNAL, ...records, report }, TODAY).html;
}

test('Generate PDF opens the report', async ({ page }) => {
  await openApp(page, '/report?scenario=sample');
  const popup = page.waitForEvent('popup');

  await page.getByRole('button', { name: 'Generate PDF' }).click();

  await expect((await popup).getByText(/check-ins on \d+ of 30 days/)).toBeVisible();
});

test('page one of the sample report holds the summary', async ({ page }) => {
  const providerQuestions = 'Why the nightmares?\nIs it the new medication?\nWhat else can I try?';

  const { pageTexts } = await printPdf(page, renderReport({ providerQuestions }));

  expect(pageTexts[0]).toMatch(
    /check-ins on 75 of 90 days.*Why the nightmares\?.*Symptom severity.*Symptom clusters.*Top triggers.*Sleep and mood/s,
  );
});

test('the longest questions and notes leave the summary on page one of three', async ({ page }) => {
  const text = 'I wake up at three on most nights. '.repeat(60).slice(0, MAX_REPORT_TEXT_LENGTH);

  const html = renderReport({ providerQuestions: text, providerNotes: text });
  const { pageTexts } = await printPdf(page, html);

  expect(pageTexts.map((pageText) => pageText.includes('Sleep and mood'))).toEqual([
    true,
    false,
    false,
  ]);
});

test('questions that are taller than a page start on page one', async ({ page }) => {
  const html = renderReport({ providerQuestions: 'Why?\n'.repeat(70) });

  expect((await printPdf(page, html)).pageTexts[0]).toContain('Why?');
});

test('90 days of the sample journal print on three pages', async ({ page }) => {
  const { pageTexts } = await printPdf(page, renderReport({ providerNotes: 'A new job.' }));

  expect(pageTexts).toHaveLength(3);
});

test('90 days with every condition, many products and daily panic fit three pages', async ({
  page,
}) => {
  const { products, sessions } = createScenarioJournal('large', TODAY);
  const records = {
    products: products.map((product, index) => ({
      ...product,
      strain: `Granddaddy Purple Live Rosin ${index}`,
    })),
    sessions: sessions.map((session, index) => ({
      ...session,
      productId: products[index % 41].id,
      conditionIds: [CONDITIONS[index % CONDITIONS.length].id],
      sideEffectIds: ['panic', 'anger', 'felt-unsafe'],
    })),
  };

  const { pageTexts } = await printPdf(
    page,
    renderReport({ providerNotes: 'A new job.' }, records),
  );

  expect(pageTexts.length).toBeLessThanOrEqual(3);
});

test('markup and emoji print as typed', async ({ page }) => {
  const providerNotes = '<script>alert(1)</script> & <b>bold</b> 🙂';

  const { pageTexts } = await printPdf(page, renderReport({ providerNotes }));

  expect(pageTexts.join('').replace(/\s+/g, ' ')).toContain(providerNotes);
});

test('a 500-character word stays inside the margins', async ({ page }) => {
  const word = 'W'.repeat(500);
  const records = {
    products: SAMPLE_JOURNAL.products.map((product) => ({ ...product, strain: word })),
    triggers: [{ id: 'crowds', label: word, custom: false, archived: false }],
  };
  const sectionIds = [...SAMPLE_JOURNAL.report.sectionIds, 'dailyTable'];
  const fields = { providerNotes: word, providerQuestions: word, sectionIds };

  const { rightEdges } = await printPdf(page, renderReport(fields, records));

  expect(Math.max(...rightEdges)).toBeLessThanOrEqual(RIGHT_MARGIN_X + 1);
});
