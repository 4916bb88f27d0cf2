import { parseBackup } from '@/src/lib/backup/parseBackup';
import { createBackup, createBackupText, parseValidBackup } from '@/test/support/backups';
import { createCheckIn, createSession } from '@/test/support/factories';

const journal = {
  checkIns: [createCheckIn()],
  sessions: [createSession({ notes: 'Didn’t sleep 😴\nCafé' })],
};

test.each([
  ['a byte order mark', (text) => `\uFEFF${text}`],
  ['indentation', (text) => JSON.stringify(JSON.parse(text), null, 2)],
  ['CRLF', (text) => `${JSON.stringify(JSON.parse(text), null, '\t')}\n`.replace(/\n/g, '\r\n')],
  ['a legacy encoding', (text) => Buffer.from(text, 'latin1').toString('utf8')],
])('reads the same backup after an editor saves it with %s', async (_name, saveText) => {
  const text = saveText(await createBackupText(journal));

  expect(await parseValidBackup(text)).toEqual(createBackup(journal));
});

test.each([
  ['empty', ' \n'],
  ['notBackup', '{"version":1,"entries":[]}'],
  ['notBackup', 'Date,Status\r\n2027-01-10,Complete'],
  ['notBackup', 'null'],
  ['newerFormat', '{"format":"evenkeel-backup","formatVersion":2,"unknown":true}'],
  ['invalidContent', '{"format":"evenkeel-backup","formatVersion":"1"}'],
])('reports %s for %j', async (error, text) => {
  expect(await parseBackup(text)).toEqual({ status: 'failed', error });
});

test.each([30, 500, -1])('reports invalidJson for a file truncated at index %i', async (index) => {
  const text = (await createBackupText(journal)).slice(0, index);

  expect(await parseBackup(text)).toEqual({ status: 'failed', error: 'invalidJson' });
});

test.each([
  ['a rating out of range', (file) => (file.journal.checkIns[0].intrusion = 9)],
  ['an impossible date', (file) => (file.journal.checkIns[0].date = '2027-02-30')],
  ['a repeated id', (file) => file.journal.sessions.push(file.journal.sessions[0])],
  ['a repeated date', (file) => file.journal.checkIns.push(createCheckIn())],
  ['a missing store', (file) => delete file.journal.products],
  ['an invalid setting', (file) => (file.journal.settings.theme = 'sepia')],
  ['a journal key in the quarantine', (file) => (file.quarantine.settings = '{}')],
])('rejects the whole file for %s', async (_name, mutateFile) => {
  const file = JSON.parse(await createBackupText(journal));
  mutateFile(file);

  expect(await parseBackup(JSON.stringify(file))).toEqual({
    status: 'failed',
    error: 'invalidContent',
  });
});

test('uses the default for a setting that the backup predates', async () => {
  const file = JSON.parse(await createBackupText());
  delete file.journal.settings.hapticsEnabled;

  const backup = await parseValidBackup(JSON.stringify(file));

  expect(backup.journal.settings.hapticsEnabled).toBe(true);
});
