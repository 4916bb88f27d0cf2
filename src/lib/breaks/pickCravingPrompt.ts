import cravingPrompts from '@/src/constants/cravingPrompts.json';

/** Returns a prompt other than `previousPrompt`. `randomValue` is in [0, 1). */
export function pickCravingPrompt(
  previousPrompt: string | undefined,
  randomValue: number,
): string | undefined {
  const candidates = cravingPrompts.filter((prompt) => prompt !== previousPrompt);
  return candidates[Math.floor(randomValue * candidates.length)];
}
