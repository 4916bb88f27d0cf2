import { expect, test } from '@playwright/test';

import { createScenarioJournal } from '@/dev/scenarios/createScenarioValues';
import { CONDITIONS, SIDE_EFFECTS } from '@/src/constants/content';
import { listCopingTools } from '@/src/lib/coping/copingTools';
import { addDaysToDate } from '@/src/lib/dates/dayIndex';
import { createReport } from '@/src/lib/reports/createReport';
import { MAX_REPORT_TEXT_LENGTH } from '@/src/types/report';

import { openApp } from './support/openApp';
import { printPdf } from './support/printPdf';

const TODAY = '2027-01-10';
const SAMPLE_JOURNAL = createScenarioJournal('sample', TODAY);
const RIGHT_MARGIN_X = 612 - 43;
const SENTENCE = 'I wake up at three on most nights. ';
const LONGEST_PARAGRAPH = ''.padEnd(MAX_REPORT_TEXT_LENGTH, SENTENCE);
const LONGEST_LIST = ''.padEnd(MAX_REPORT_TEXT_LENGTH, `${''.padEnd(99, SENTENCE)}\n`);
const COPING_TOOLS = ['now', 'sleep', 'cravings'].flatMap(listCopingTools);

function renderReport(fields, records = {}) {
  const report = { ...SAMPLE_JOURNAL.report, rangePreset: '90', ...fields };
  return createReport({ ...SAMPLE_JOURNAL, ...records, report }, TODAY).html;
}

/** Every condition, side effect and coping tool, 41 products with long names, and four breaks. */
function createHeaviestRecords() {
  const { checkIns, products, sessions, copingRuns, breaks } = createScenarioJournal(
    'large',
    TODAY,
  );
  return {
    checkIns,
    products: products.map((product, index) => ({
      ...product,
      strain: `Granddaddy Purple Live Rosin ${index}`,
    })),
    sessions: sessions.map((session, index) => ({
      ...session,
      productId: products[index % 41].id,
      conditionIds: [CONDITIONS[index % CONDITIONS.length].id],
      effectIds: CONDITIONS[index % CONDITIONS.length].effectIds,
      sideEffectIds: SIDE_EFFECTS.map(({ id }) => id),
    })),
    copingRuns: copingRuns.map((run, index) => ({
      ...run,
      toolId: COPING_TOOLS[index % COPING_TOOLS.length].id,
    })),
    breaks: ['2026-10-15', '2026-11-05', '2026-11-26', '2026-12-17'].map((startDate) => ({
      ...breaks[0],
      startDate,
      status: 'ended',
      checkedDays: [startDate],
      endedAt: `${addDaysToDate(startDate, 9)}T21:00:00-08:00`,
    })),
  };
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
  const html = renderReport({
    providerQuestions: LONGEST_PARAGRAPH,
    providerNotes: LONGEST_PARAGRAPH,
  });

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

test('90 days of the sample journal print on two pages', async ({ page }) => {
  const { pageTexts } = await printPdf(page, renderReport({}));

  expect(pageTexts).toHaveLength(2);
});

for (const [textName, text] of [
  ['paragraphs', LONGEST_PARAGRAPH],
  ['20-line lists', LONGEST_LIST],
]) {
  test(`the heaviest journal with the longest ${textName} prints on three pages`, async ({
    page,
  }) => {
    const fields = { providerQuestions: text, providerNotes: text };

    const { pageTexts } = await printPdf(page, renderReport(fields, createHeaviestRecords()));

    expect(pageTexts).toHaveLength(3);
  });
}

test('a table of breaks that is taller than a page leaves no page blank', async ({ page }) => {
  const records = createHeaviestRecords();
  const breaks = Array(40).fill(records.breaks[0]);

  const { pageTexts } = await printPdf(page, renderReport({}, { ...records, breaks }));

  expect(pageTexts.filter((text) => /^\s*Page \d+ of \d+\s*$/.test(text))).toEqual([]);
});

test('the disclaimer is never alone on the last page', async ({ page }) => {
  const html = renderReport({ providerQuestions: 'Why?', providerNotes: 'A new job.' });

  const { pageTexts } = await printPdf(page, html);

  expect(pageTexts.at(-1)).toContain('A new job.');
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
