import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseBackup } from '@/src/lib/backup/parseBackup';
import { serializeBackup } from '@/src/lib/backup/serializeBackup';
import type { Backup } from '@/src/types/backup';
import { EMPTY_JOURNAL, type Journal } from '@/src/types/journal';

import { NOW } from './factories';

export const FIXTURE_PASSWORD = 'quiet harbor café';
export const FAST_KDF_PARAMETERS = { memoryKib: 32, iterationCount: 1, parallelism: 1 };

export function readBackupFixture(name: 'plain' | 'encrypted') {
  return readFileSync(path.join(__dirname, `../fixtures/backup-v1-${name}.json`), 'utf8');
}

export function createJournal(overrides: Partial<Journal> = {}): Journal {
  return { ...EMPTY_JOURNAL, ...overrides };
}

export function createBackup(journal: Partial<Journal> = {}, overrides: Partial<Backup> = {}) {
  return {
    createdAt: NOW,
    isPartial: false,
    journal: createJournal(journal),
    quarantine: {},
    ...overrides,
  };
}

export async function createBackupText(journal?: Partial<Journal>, overrides?: Partial<Backup>) {
  return (await serializeBackup(createBackup(journal, overrides))).text;
}

export async function parseValidBackup(text: string) {
  const result = await parseBackup(text);
  if (result.status !== 'valid') throw new Error(`Expected status valid, got ${result.status}`);
  return result.backup;
}

export async function parseEncryptedBackup(text: string) {
  const result = await parseBackup(text);
  if (result.status !== 'encrypted') {
    throw new Error(`Expected status encrypted, got ${result.status}`);
  }
  return result.encryptedBackup;
}
