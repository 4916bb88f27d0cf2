import * as fc from 'fast-check';

import { mergeJournal } from '@/src/lib/backup/mergeJournal';
import { previewRestore } from '@/src/lib/backup/previewRestore';
import { validateJournal } from '@/src/lib/backup/validateJournal';
import { EMPTY_EMERGENCY_CARD } from '@/src/types/emergencyCard';
import { DEFAULT_REPORT_FIELDS } from '@/src/types/report';
import { DEFAULT_SETTINGS } from '@/src/types/settings';
import { createJournal } from '@/test/support/backups';
import { createBreak, createCheckIn, createSession, NOW } from '@/test/support/factories';
import { journalArbitrary } from '@/test/support/journalArbitrary';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 200 };

function mergeOverrides(local, incoming) {
  return mergeJournal(createJournal(local), createJournal(incoming));
}

test('adds missing records and keeps the local version of a shared id', () => {
  const [localSession, missingSession] = [createSession({ notes: 'Edited' }), createSession()];

  const { sessions } = mergeOverrides(
    { sessions: [localSession] },
    { sessions: [{ ...localSession, notes: 'Original' }, missingSession] },
  );

  expect(sessions).toEqual([localSession, missingSession]);
});

test.each([
  ['draft', 'complete', 'incoming'],
  ['draft', 'draft', 'local'],
  ['complete', 'draft', 'local'],
  ['complete', 'complete', 'local'],
])('of a local %s and an incoming %s check-in, keeps the %s one', (local, incoming, expected) => {
  const { checkIns } = mergeOverrides(
    { checkIns: [createCheckIn({ status: local, triggerNote: 'local' })] },
    { checkIns: [createCheckIn({ status: incoming, triggerNote: 'incoming' })] },
  );

  expect(checkIns.map(({ triggerNote }) => triggerNote)).toEqual([expected]);
});

test('adds an active break as ended when the phone has its own', () => {
  const [localBreak, incomingBreak] = [createBreak(), createBreak({ checkedDays: ['2027-01-10'] })];

  const { breaks } = mergeOverrides({ breaks: [localBreak] }, { breaks: [incomingBreak] });

  expect(breaks).toEqual([localBreak, { ...incomingBreak, status: 'ended', endedAt: NOW }]);
});

test('keeps only the last of two incoming breaks active', () => {
  const { breaks } = mergeOverrides({}, { breaks: [createBreak(), createBreak()] });

  expect(breaks.map(({ status }) => status)).toEqual(['ended', 'active']);
});

test('skips the draft of a session that was saved after it', () => {
  const session = createSession({ updatedAt: NOW });
  const draft = { id: session.id, updatedAt: '2027-01-10T09:00:00-08:00' };

  const merged = mergeOverrides({ sessions: [session] }, { sessionDrafts: [draft] });

  expect(merged.sessionDrafts).toEqual([]);
});

test.each([
  [
    { name: 'Sam', meds: ' ' },
    { name: 'S.', meds: 'None' },
    { name: 'Sam', meds: 'None' },
  ],
  [{ contactName: 'Alex' }, { contactName: 'Jo', contactPhone: '555' }, { contactName: 'Alex' }],
  [
    { contactName: 'Jo' },
    { contactName: 'Jo', contactPhone: '555' },
    { contactName: 'Jo', contactPhone: '555' },
  ],
])('merges the card %j and %j to %j', (local, incoming, expected) => {
  const { emergencyCard } = mergeOverrides(
    { emergencyCard: { ...EMPTY_EMERGENCY_CARD, ...local } },
    { emergencyCard: { ...EMPTY_EMERGENCY_CARD, ...incoming } },
  );

  expect(emergencyCard).toEqual({ ...EMPTY_EMERGENCY_CARD, ...expected });
});

test('fills only the empty report fields', () => {
  const { report } = mergeOverrides(
    { report: { ...DEFAULT_REPORT_FIELDS, providerNotes: 'New' } },
    { report: { ...DEFAULT_REPORT_FIELDS, providerNotes: 'Old', providerQuestions: 'Why?' } },
  );

  expect(report).toMatchObject({ providerNotes: 'New', providerQuestions: 'Why?' });
});

describe('settings', () => {
  const preferences = {
    theme: 'dark',
    unitsPct: false,
    hapticsEnabled: false,
    spokenGuidanceEnabled: true,
  };
  const settings = {
    ...preferences,
    onboarded: true,
    appLockEnabled: true,
    reminderEnabled: true,
    reminderTime: '07:00',
    lastBackupAt: NOW,
  };

  test('a fresh install takes the preferences, and not onboarding, lock or reminder', () => {
    expect(mergeOverrides({}, { settings }).settings).toEqual({
      ...DEFAULT_SETTINGS,
      ...preferences,
    });
  });

  test('a fresh install keeps a preference that it has set', () => {
    const local = { settings: { ...DEFAULT_SETTINGS, theme: 'light' } };

    expect(mergeOverrides(local, { settings }).settings.theme).toBe('light');
  });

  test('a journal in use keeps all of its settings', () => {
    const local = { checkIns: [createCheckIn()] };

    expect(mergeOverrides(local, { settings }).settings).toBe(DEFAULT_SETTINGS);
  });
});

test('a second merge keeps the identity of every store', () => {
  fc.assert(
    fc.property(journalArbitrary, journalArbitrary, (local, incoming) => {
      const merged = mergeJournal(local, incoming);
      const mergedAgain = mergeJournal(merged, incoming);
      for (const name of Object.keys(merged)) expect(mergedAgain[name]).toBe(merged[name]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a merge of valid journals is valid', async () => {
  await fc.assert(
    fc.asyncProperty(journalArbitrary, journalArbitrary, async (local, incoming) => {
      expect((await validateJournal(mergeJournal(local, incoming))).invalidValues).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a merge keeps every local record except a draft check-in', () => {
  const listRecords = (journal) => Object.values(journal).filter(Array.isArray).flat();
  fc.assert(
    fc.property(journalArbitrary, journalArbitrary, (local, incoming) => {
      const mergedRecords = new Set(listRecords(mergeJournal(local, incoming)));
      const removedRecords = listRecords(local).filter((record) => !mergedRecords.has(record));
      expect(removedRecords.filter(({ status }) => status !== 'draft')).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the preview has the counts, the additions and the dates of a backup', () => {
  const session = createSession({ startedAt: '2026-03-01T23:30:00-08:00' });
  const local = createJournal({
    sessions: [session],
    checkIns: [createCheckIn({ status: 'draft' })],
  });
  const incoming = createJournal({
    sessions: [session],
    checkIns: [createCheckIn(), createCheckIn({ date: '2026-12-01' })],
    emergencyCard: { ...EMPTY_EMERGENCY_CARD, name: 'Sam' },
  });

  expect(previewRestore(local, incoming)).toEqual({
    collections: [
      { noun: 'check-in', totalCount: 2, newCount: 2 },
      { noun: 'session', totalCount: 1, newCount: 0 },
    ],
    filledLabels: ['Emergency card'],
    dateRange: { startDate: '2026-03-01', endDate: '2027-01-10' },
    hasChanges: true,
  });
});
