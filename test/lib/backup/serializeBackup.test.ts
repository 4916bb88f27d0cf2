import { serializeBackup } from '@/src/lib/backup/serializeBackup';
import { EMPTY_EMERGENCY_CARD } from '@/src/types/emergencyCard';
import { createBackup, createBackupText, parseValidBackup } from '@/test/support/backups';
import { createCheckIn, createSession } from '@/test/support/factories';

function getQuarantinedValues(backup) {
  return Object.values<string>(backup.quarantine).map((value) => JSON.parse(value));
}

test('moves an invalid record to the quarantine and keeps the file restorable', async () => {
  const [validSession, invalidSession] = [createSession(), createSession({ helped: 7 })];

  const { text, invalidValueCount } = await serializeBackup(
    createBackup({ sessions: [invalidSession, validSession] }),
  );

  const backup = await parseValidBackup(text);
  expect(backup.journal.sessions).toEqual([validSession]);
  expect(getQuarantinedValues(backup)).toEqual([invalidSession]);
  expect(invalidValueCount).toBe(1);
});

test('moves a second check-in of one date to the quarantine', async () => {
  const checkIns = [createCheckIn(), createCheckIn()];

  const backup = await parseValidBackup(await createBackupText({ checkIns }));

  expect(backup.journal.checkIns).toEqual([checkIns[0]]);
  expect(getQuarantinedValues(backup)).toEqual([checkIns[1]]);
});

test('keeps the valid fields of a card that has an invalid one', async () => {
  const emergencyCard = { ...EMPTY_EMERGENCY_CARD, name: 'x'.repeat(61), safePlace: 'The porch' };

  const backup = await parseValidBackup(await createBackupText({ emergencyCard }));

  expect(backup.journal.emergencyCard).toEqual({ ...EMPTY_EMERGENCY_CARD, safePlace: 'The porch' });
  expect(getQuarantinedValues(backup)).toEqual([emergencyCard]);
});

test('quarantines an invalid record once across repeated backups', async () => {
  const journal = { sessions: [createSession({ helped: 7 })] };
  const { quarantine } = await parseValidBackup(await createBackupText(journal));

  const secondBackup = await parseValidBackup(await createBackupText(journal, { quarantine }));

  expect(Object.keys(secondBackup.quarantine)).toHaveLength(1);
});
