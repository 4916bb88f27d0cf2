import { MAX_TRIGGER_LABEL_LENGTH, triggerSchema, type TriggerOption } from '@/src/types/trigger';

type TriggerLabelResult = { isValid: true; label: string } | { isValid: false; error: string };

/** Collapses the whitespace in `text`, and rejects a label that one of `otherTriggers` has. */
export function parseTriggerLabel(
  text: string,
  otherTriggers: TriggerOption[],
): TriggerLabelResult {
  const label = text.trim().replace(/\s+/g, ' ');
  if (!triggerSchema.shape.label.safeParse(label).success) {
    return {
      isValid: false,
      error: `Enter a name of up to ${MAX_TRIGGER_LABEL_LENGTH} characters.`,
    };
  }

  const duplicate = otherTriggers.find(
    (other) => other.label.toLowerCase() === label.toLowerCase(),
  );
  if (!duplicate) return { isValid: true, label };
  return {
    isValid: false,
    error: duplicate.archived
      ? `“${duplicate.label}” is archived. You can restore it below.`
      : `“${duplicate.label}” is already on your list.`,
  };
}
