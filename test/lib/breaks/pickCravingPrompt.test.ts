import cravingPrompts from '@/src/constants/cravingPrompts.json';
import { pickCravingPrompt } from '@/src/lib/breaks/pickCravingPrompt';

const RANDOM_VALUES = Array.from({ length: 100 }, (_, index) => index / 100);

test('picks from at least 20 distinct prompts', () => {
  const prompts = RANDOM_VALUES.map((value) => pickCravingPrompt(undefined, value));

  expect(new Set(prompts).size).toBeGreaterThanOrEqual(20);
});

test('never picks the previous prompt', () => {
  for (const previousPrompt of cravingPrompts) {
    const prompts = RANDOM_VALUES.map((value) => pickCravingPrompt(previousPrompt, value));

    expect(prompts).not.toContain(previousPrompt);
  }
});
