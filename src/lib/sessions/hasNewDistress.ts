import { DISTRESS_SIDE_EFFECT_IDS } from '@/src/constants/content';

/** Returns true if `sideEffectIds` has a distress side effect that `previousIds` lacks. */
export function hasNewDistress(sideEffectIds: string[], previousIds: string[] = []): boolean {
  return DISTRESS_SIDE_EFFECT_IDS.some(
    (id) => sideEffectIds.includes(id) && !previousIds.includes(id),
  );
}
