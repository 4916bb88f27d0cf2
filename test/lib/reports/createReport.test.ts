import { createScenarioJournal } from '@/dev/scenarios/createScenarioValues';
import { createReport } from '@/src/lib/reports/createReport';
import { EMPTY_JOURNAL } from '@/src/types/journal';
import { DEFAULT_REPORT_FIELDS, REPORT_SECTION_IDS } from '@/src/types/report';
import {
  createCheckIn,
  createCheckInWithSeverity,
  createCopingRun,
  createProduct,
  createSession,
  createSessionOn,
  NOW,
  TODAY,
} from '@/test/support/factories';

const SAMPLE_JOURNAL = createScenarioJournal('sample', TODAY);

function buildReport(records, fields = {}) {
  const report = { ...DEFAULT_REPORT_FIELDS, ...fields };
  return createReport({ ...EMPTY_JOURNAL, ...records, report }, TODAY);
}

/** Returns the body's text with a space in place of each tag. */
function getText({ html }) {
  return html
    .slice(html.indexOf('<body>'))
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');
}

function buildSampleReportWithout(...excludedIds) {
  const sectionIds = REPORT_SECTION_IDS.filter((id) => !excludedIds.includes(id));
  return buildReport(SAMPLE_JOURNAL, { rangePreset: '90', sectionIds });
}

describe('statistics', () => {
  test('counts complete check-ins against the days of the range', () => {
    const checkIns = [
      createCheckIn({ date: '2026-12-11' }),
      createCheckIn({ date: '2026-12-12' }),
      createCheckIn({ date: '2027-01-09', status: 'draft' }),
      createCheckIn({ date: TODAY }),
    ];

    expect(getText(buildReport({ checkIns }))).toContain('check-ins on 2 of 30 days');
  });

  test('compares the first two weeks with the last two', () => {
    const checkIns = [
      createCheckIn({ date: '2026-12-12', intrusion: 4 }),
      createCheckIn({ date: '2026-12-25', intrusion: 3 }),
      createCheckIn({ date: '2026-12-27', intrusion: 0 }),
      createCheckIn({ date: '2026-12-28', intrusion: 1 }),
    ];

    // All dates 8 / 4; Dec 12 to 25 is 7 / 2; Dec 28 to Jan 10 is 1 / 1.
    expect(getText(buildReport({ checkIns }))).toContain('Intrusion 2.0 3.5 1.0');
  });

  test('makes no comparison of two weeks that would overlap', () => {
    const checkIns = [createCheckIn({ date: '2026-12-15' }), createCheckIn()];

    expect(getText(buildReport({ checkIns }))).not.toContain('First two weeks');
  });

  test('leaves an unanswered night out of the mean sleep', () => {
    const checkIns = [
      createCheckIn({ date: '2027-01-08', sleepHours: 4 }),
      createCheckIn({ date: '2027-01-09', sleepHours: null }),
      createCheckIn({ date: TODAY, sleepHours: 7 }),
    ];

    expect(getText(buildReport({ checkIns }))).toContain('5.5 hours');
  });

  test('counts the nights with nightmares', () => {
    const checkIns = [createCheckIn({ date: '2027-01-09', hadNightmares: true }), createCheckIn()];

    expect(getText(buildReport({ checkIns }))).toContain('1 of 2 nights');
  });

  test('measures days of use per week from the start of the journal', () => {
    const sessions = ['2026-12-28', '2027-01-02', '2027-01-02', '2027-01-05'].map((date) =>
      createSessionOn(date),
    );

    expect(getText(buildReport({ sessions }))).toContain(
      '1.5 days a week · 4 sessions on 3 of 14 days',
    );
  });

  test('gives the potency range of the products used', () => {
    const products = [6.2, 22.4, 80].map((thcPct) => createProduct({ thcPct }));
    const sessions = products.slice(0, 2).map(({ id }) => createSession({ productId: id }));

    expect(getText(buildReport({ products, sessions }))).toContain('THC 6.2% to 22.4%');
  });

  test('reports what helped without the unrated sessions', () => {
    const product = createProduct();
    const sessions = [3, 2, 1, null].map((helped) =>
      createSession({ productId: product.id, helped }),
    );

    expect(getText(buildReport({ products: [product], sessions }))).toContain(
      'Chronic pain (4) Harlequin 2 of 3',
    );
  });

  test('lists the dates of panic', () => {
    const sessions = [
      createSessionOn('2027-01-05', { sideEffectIds: ['panic'], helped: null }),
      createSessionOn('2027-01-03'),
      createSessionOn('2026-12-20', { sideEffectIds: ['panic'] }),
    ];

    expect(getText(buildReport({ sessions }))).toContain('Panic 2 of 3 sessions: Dec 20; Jan 5');
  });

  test('counts coping runs by outcome', () => {
    const copingRuns = [
      createCopingRun({ outcome: 'better' }),
      createCopingRun({ outcome: 'worse' }),
      createCopingRun({ completed: false }),
    ];

    expect(getText(buildReport({ copingRuns }))).toContain('Slow breathing 3 2 1 0 1');
  });

  test('gives the date of the last 7-day average', () => {
    const checkIns = [
      createCheckInWithSeverity('2026-12-19', 4),
      createCheckInWithSeverity('2026-12-20', 8),
    ];

    expect(getText(buildReport({ checkIns }))).toContain('7-day average was 6.0 on Dec 20, 2026');
  });

  test.each([
    [[6], 'One check-in: 6 of 16 on Jan 1, 2027.'],
    [[6, 6], 'Mean 6.0 of 16. The'],
    [[4, 8], 'Mean 6.0 of 16, ranging from 4 to 8. The'],
  ])('describes the severities %j as "%s"', (severities, expectedText) => {
    const checkIns = severities.map((severity, index) =>
      createCheckInWithSeverity(`2027-01-0${index + 1}`, severity),
    );

    expect(getText(buildReport({ checkIns }))).toContain(expectedText);
  });

  test('names the averaging period of a long trend', () => {
    const fields = { rangePreset: 'custom', lastRangeStart: '2026-01-01', lastRangeEnd: TODAY };

    expect(getText(buildReport({ checkIns: [createCheckIn()] }, fields))).toContain(
      'Weekly average.',
    );
  });

  test('gives the first and last day of a break', () => {
    expect(getText(buildSampleReportWithout())).toContain('Nov 9 to Nov 18, 2026 Completed');
  });

  test('lists a day in the day-by-day table', () => {
    const checkIns = [createCheckInWithSeverity(TODAY, 6, { triggerIds: ['crowds'] })];

    expect(getText(buildReport({ checkIns }, { sectionIds: [...REPORT_SECTION_IDS] }))).toContain(
      'Jan 10, 2027 6 2 2 1 1 3 7 3 0 Crowds',
    );
  });
});

describe('a section that is off', () => {
  test.each([
    [['symptoms'], /severity|intrusion|cluster/i],
    [['sleep'], /sleep quality|of sleep|mean sleep|nights|mean mood/i],
    [['triggers'], /trigger|crowds/i],
    [['use'], /days a week|potency|next-day/i],
    [['outcomes'], /helped|panic|side effect/i],
    [['breaks'], /break|withdrawal/i],
    [['coping'], /coping|breathing/i],
    [['dailyTable'], /day by day/i],
  ])('%s leaves no trace', (excludedIds, pattern) => {
    expect(getText(buildSampleReportWithout())).toMatch(pattern);
    expect(getText(buildSampleReportWithout(...excludedIds))).not.toMatch(pattern);
  });

  test('without the cannabis sections, neither the source nor the file name reveals use', () => {
    const { html, fileName } = buildSampleReportWithout('use', 'outcomes', 'breaks');

    expect(html + fileName).not.toMatch(
      /cannabis|session|thc|cbd|tolerance|withdrawal|urge|craving|product|vape|harlequin|<rect/i,
    );
  });
});

test.each([/not a medical device/, /self-rating, not a validated scale/])(
  'a report of one section still says %s',
  (pattern) => {
    expect(getText(buildReport(SAMPLE_JOURNAL, { sectionIds: ['coping'] }))).toMatch(pattern);
  },
);

test('questions of only whitespace get no section', () => {
  const report = buildReport(SAMPLE_JOURNAL, { providerQuestions: ' \n ' });

  expect(getText(report)).not.toContain('Questions');
});

test('markup in a product name, trigger, question or note is escaped', () => {
  const text = '<img src=x>';
  const product = createProduct({ strain: text });
  const records = {
    products: [product],
    sessions: [createSession({ productId: product.id })],
    triggers: [{ id: 'a', label: text, custom: true, archived: false, createdAt: NOW }],
    checkIns: [createCheckIn({ triggerIds: ['a'] })],
  };

  const { html } = buildReport(records, { providerQuestions: text, providerNotes: text });

  expect(html.match(/(<|&lt;)img/g)).toEqual(Array(4).fill('&lt;img'));
});

test.each([
  ['a reversed range', ['2027-01-05', '2027-01-01'], /start date is after the end date/],
  ['a range that ends in the future', ['2027-01-05', '2027-01-11'], /in the future/],
  ['a range without records', ['2020-01-01', '2020-02-01'], /Nothing was logged/],
])('%s is rejected', (_description, [lastRangeStart, lastRangeEnd], pattern) => {
  const fields = { rangePreset: 'custom', lastRangeStart, lastRangeEnd };

  expect(buildReport(SAMPLE_JOURNAL, fields).message).toMatch(pattern);
});
