import type { FakeOptions } from '@/dev/fakes/fakeOptions';
import { toLocalDate } from '@/src/lib/dates/localDate';
import { EMPTY_JOURNAL, type Journal } from '@/src/types/journal';
import { DEFAULT_SETTINGS } from '@/src/types/settings';

import { generateJournal } from './generateJournal';
import { serializeJournal } from './serializeJournal';

export const SCENARIO_NAMES = ['empty', 'sample', 'large'];

export function createScenarioJournal(scenarioName: string, today: string): Journal {
  switch (scenarioName) {
    case 'empty':
      return { ...EMPTY_JOURNAL, settings: { ...DEFAULT_SETTINGS, onboarded: true } };
    case 'sample':
      return generateJournal({
        today,
        dayCount: 120,
        sessionCount: 130,
        checkInRate: 0.85,
        seed: 7,
      });
    case 'large':
      return generateJournal({
        today,
        dayCount: 3650,
        sessionCount: 20_000,
        checkInRate: 1,
        seed: 7,
      });
    default:
      throw new Error(`Unknown scenario "${scenarioName}"; expected ${SCENARIO_NAMES.join(', ')}`);
  }
}

/** Returns the storage values of a scenario. Options: `lock=on`. */
export function createScenarioValues(
  scenarioName: string,
  options: FakeOptions = {},
): Map<string, string> {
  const journal = createScenarioJournal(scenarioName, toLocalDate(new Date()));
  const settings = { ...journal.settings, appLockEnabled: options.lock === 'on' };
  return serializeJournal({ ...journal, settings });
}
