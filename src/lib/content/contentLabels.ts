import { CONDITIONS, EFFECTS } from '@/src/constants/content';

const conditionNameById = new Map(CONDITIONS.map(({ id, name }) => [id, name]));
const effectLabelById = new Map(EFFECTS.map(({ id, label }) => [id, label]));

export function getConditionName(conditionId: string): string {
  return conditionNameById.get(conditionId) ?? conditionId;
}

export function getEffectLabel(effectId: string): string {
  return effectLabelById.get(effectId) ?? effectId;
}
