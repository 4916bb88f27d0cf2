import { EMPTY_EMERGENCY_CARD, type EmergencyCard } from '@/src/types/emergencyCard';
import type { ReportFields } from '@/src/types/report';

const CONTACT_FIELD_NAMES: (keyof EmergencyCard)[] = ['contactName', 'contactPhone'];
const CARD_FIELD_NAMES = Object.keys(EMPTY_EMERGENCY_CARD) as (keyof EmergencyCard)[];

function isBlank(text: string): boolean {
  return text.trim() === '';
}

/** Compares by content, since a field can be an array. */
function areEqual(value: unknown, otherValue: unknown): boolean {
  return JSON.stringify(value) === JSON.stringify(otherValue);
}

/** Copies `fieldNames` from `incoming`. Returns `local` itself if no value changes. */
function copyFields<Value>(local: Value, incoming: Value, fieldNames: (keyof Value)[]): Value {
  const changes = fieldNames
    .filter((name) => !areEqual(local[name], incoming[name]))
    .map((name) => [name, incoming[name]] as const);
  return changes.length === 0 ? local : { ...local, ...Object.fromEntries(changes) };
}

/** Copies those of `fieldNames` that still have their value from `defaults` in `local`. */
export function replaceDefaults<Value>(
  local: Value,
  incoming: Value,
  defaults: Value,
  fieldNames: (keyof Value)[],
): Value {
  const defaultFieldNames = fieldNames.filter((name) => areEqual(local[name], defaults[name]));
  return copyFields(local, incoming, defaultFieldNames);
}

/** Fills blank fields, but never pairs one contact's name with another contact's phone number. */
export function mergeEmergencyCard(local: EmergencyCard, incoming: EmergencyCard): EmergencyCard {
  const isSameContact = CONTACT_FIELD_NAMES.every(
    (name) => isBlank(local[name]) || local[name].trim() === incoming[name].trim(),
  );
  const fieldNames = CARD_FIELD_NAMES.filter(
    (name) => isBlank(local[name]) && (isSameContact || !CONTACT_FIELD_NAMES.includes(name)),
  );
  return copyFields(local, incoming, fieldNames);
}

/** Fills blank text fields, and the custom range if `local` has neither of its bounds. */
export function mergeReportFields(local: ReportFields, incoming: ReportFields): ReportFields {
  const fieldNames: (keyof ReportFields)[] = [];
  if (isBlank(local.providerNotes)) fieldNames.push('providerNotes');
  if (isBlank(local.providerQuestions)) fieldNames.push('providerQuestions');
  if (local.lastRangeStart === null && local.lastRangeEnd === null) {
    fieldNames.push('lastRangeStart', 'lastRangeEnd');
  }
  return copyFields(local, incoming, fieldNames);
}
