import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import { formatMonth } from '@/src/lib/dates/formatDates';
import type { StoreName } from '@/src/types/journal';

const MAX_LISTED_KEY_COUNT = 3;

const STORE_LABELS: Record<StoreName, string> = {
  settings: 'settings',
  triggers: 'your trigger list',
  checkIns: 'check-ins',
  products: 'products',
  sessions: 'sessions',
  sessionDrafts: 'unsaved sessions',
  copingRuns: 'coping tool history',
  breaks: 'tolerance breaks',
  emergencyCard: 'your emergency card',
  report: 'report notes',
};

function describeKey(key: string): string {
  const [storeName, month = ''] = key.split('/');
  const label = STORE_LABELS[storeName as StoreName] ?? 'other data';

  return isValid(parseISO(month)) ? `${label} from ${formatMonth(month)}` : label;
}

/** Returns the user-facing message for the storage `keys` that were moved to quarantine. */
export function describeQuarantine(keys: string[]): string {
  const descriptions = keys.slice(0, MAX_LISTED_KEY_COUNT).map(describeKey);
  if (keys.length > MAX_LISTED_KEY_COUNT) descriptions.push('and more');
  return `Affected: ${descriptions.join(', ')}. The damaged data was set aside, not deleted. Everything else is here.`;
}
