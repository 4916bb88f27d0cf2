import type { CheckIn } from '@/src/types/checkIn';
import type { RecordFields } from '@/src/types/common';
import type { Journal } from '@/src/types/journal';
import type { SessionDraft } from '@/src/types/sessionDraft';
import type { ToleranceBreak } from '@/src/types/toleranceBreak';

// Each merge keeps the identity of every unchanged local record, so its storage key is not
// rewritten, and returns `local` itself when `incoming` adds nothing.

function findMissingRecords<Item extends RecordFields>(local: Item[], incoming: Item[]): Item[] {
  const localIds = new Set(local.map(({ id }) => id));
  return incoming.filter(({ id }) => !localIds.has(id));
}

function appendRecords<Item>(local: Item[], additions: Item[]): Item[] {
  return additions.length === 0 ? local : local.concat(additions);
}

export function mergeById<Item extends RecordFields>(local: Item[], incoming: Item[]): Item[] {
  return appendRecords(local, findMissingRecords(local, incoming));
}

/** Adds the dates that `local` lacks. A complete check-in replaces a draft and takes its id. */
export function mergeCheckIns(local: CheckIn[], incoming: CheckIn[]): CheckIn[] {
  const incomingByDate = new Map(incoming.map((checkIn) => [checkIn.date, checkIn]));
  const updated = local.map((checkIn) => {
    const replacement = incomingByDate.get(checkIn.date);
    return checkIn.status === 'draft' && replacement?.status === 'complete'
      ? { ...replacement, id: checkIn.id }
      : checkIn;
  });
  const hasReplacement = updated.some((checkIn, index) => checkIn !== local[index]);

  const localDates = new Set(local.map(({ date }) => date));
  const additions = findMissingRecords(local, incoming).filter(({ date }) => !localDates.has(date));
  return appendRecords(hasReplacement ? updated : local, additions);
}

/** Skips the draft of a session that was saved since: resuming it would undo the later edit. */
export function mergeSessionDrafts(local: Journal, incoming: SessionDraft[]): SessionDraft[] {
  const sessionById = new Map(local.sessions.map((session) => [session.id, session]));
  const currentDrafts = incoming.filter((draft) => {
    const session = sessionById.get(draft.id);
    return !session || Date.parse(session.updatedAt) < Date.parse(draft.updatedAt);
  });
  return mergeById(local.sessionDrafts, currentDrafts);
}

/**
 * At most one break stays active: the local one, or else the last incoming one. Any other is added
 * as ended at its last update, with its checked days.
 */
export function mergeBreaks(local: ToleranceBreak[], incoming: ToleranceBreak[]): ToleranceBreak[] {
  const additions = findMissingRecords(local, incoming);
  const activeBreak = local.find(isActive) ?? additions.filter(isActive).at(-1);
  return appendRecords(
    local,
    additions.map((addition) =>
      isActive(addition) && addition !== activeBreak
        ? { ...addition, status: 'ended', endedAt: addition.updatedAt }
        : addition,
    ),
  );
}

function isActive({ status }: ToleranceBreak): boolean {
  return status === 'active';
}
