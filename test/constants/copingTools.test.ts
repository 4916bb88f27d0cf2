import { COPING_TOOLS } from '@/src/constants/copingTools';
import { getCopingTool, getCopingToolName, listCopingTools } from '@/src/lib/coping/copingTools';
import { createTimeline } from '@/src/lib/coping/timeline';
import { copingToolSchema } from '@/src/types/copingTool';

/** An estimate for the system voice at the player's rate of 0.85. */
const MAX_WORDS_PER_SECOND = 2.3;

const SCRIPT_CASES = COPING_TOOLS.flatMap((tool) =>
  tool.scripts.map((script) => ({ tool, script, timeline: createTimeline(script) })),
);

function getScriptText(toolId: string, scriptId?: string) {
  return getCopingTool(toolId)
    .scripts.filter(({ id }) => !scriptId || id === scriptId)
    .flatMap((script) => createTimeline(script).cues)
    .map(({ title, text }) => `${title} ${text}`)
    .join(' ');
}

test.each([
  ['now', ['slow-breathing', 'five-senses', 'box-breathing']],
  ['sleep', ['after-nightmare', 'muscle-relaxation', 'sleep-visualization']],
  ['cravings', ['urge-surfing']],
] as const)('section %s lists its tools', (section, expectedIds) => {
  expect(listCopingTools(section).map(({ id }) => id)).toEqual(expectedIds);
});

test.each([
  ['five-senses', 'Five senses'],
  ['tool-of-a-newer-version', 'Coping tool'],
])('names a run of %s "%s"', (toolId, expectedName) => {
  expect(getCopingToolName(toolId)).toBe(expectedName);
});

describe.each(COPING_TOOLS)('$id', (tool) => {
  test('matches the schema', () => {
    expect(copingToolSchema.safeParse(tool).error).toBeUndefined();
  });

  test('has a different bundled tool as its alternative', () => {
    expect(getCopingTool(tool.alternativeToolId).id).not.toBe(tool.id);
  });

  test('never claims that the user is safe, or judges them', () => {
    expect(JSON.stringify(tool)).not.toMatch(/\b(safe|relapse|failed)\b/i);
  });
});

describe.each(SCRIPT_CASES)('$tool.id, $script.id', ({ tool, timeline }) => {
  test('lasts the stated time', () => {
    expect(timeline.durationMs).toBe(tool.durationMinutes * 60_000);
  });

  test('starts by saying that eyes can stay open and that stopping is fine', () => {
    expect(timeline.cues[0].text).toMatch(/eyes.*open.*stop/i);
  });

  test('leaves each cue enough time to be spoken', () => {
    const overlongCues = timeline.cues.filter(
      ({ speech, seconds }) => (speech?.split(' ').length ?? 0) > seconds * MAX_WORDS_PER_SECOND,
    );
    expect(overlongCues).toEqual([]);
  });
});

test.each(SCRIPT_CASES.filter(({ tool }) => tool.section === 'sleep'))(
  '$tool.id, $script.id ends dim and silent',
  ({ timeline }) => {
    expect(timeline.cues.at(-1)).toMatchObject({ speech: null, endLevel: 0 });
  },
);

test.each(SCRIPT_CASES.filter(({ tool }) => tool.animation === 'night'))(
  '$tool.id, $script.id has a scene to draw',
  ({ script }) => {
    expect(script.scene).toBeDefined();
  },
);

test('slow breathing is 4 seconds in and 6 out, with no hold', () => {
  const { cues } = createTimeline(getCopingTool('slow-breathing').scripts[0]);

  expect(new Set(cues.map(({ breathPhase, seconds }) => `${breathPhase} ${seconds}`))).toEqual(
    new Set(['inhale 4', 'exhale 6']),
  );
});

test('five senses has as many prompts for each sense as its title says', () => {
  const { cues } = createTimeline(getCopingTool('five-senses').scripts[0]);
  const firstCues = cues.filter(({ focus, indexInStep }) => focus && indexInStep === 0);

  expect(firstCues.map(({ title, stepCueCount }) => [title, stepCueCount])).toEqual([
    ['5 things you see', 5],
    ['4 things you feel', 4],
    ['3 things you hear', 3],
    ['2 things you smell', 2],
    ['1 thing you taste', 1],
  ]);
});

test('the release-only script never asks for tension', () => {
  expect(getScriptText('muscle-relaxation', 'release-only')).not.toMatch(
    /\b(tense|tighten|squeeze|firm|clench|curl)\b/i,
  );
});

test('the sleep scenes avoid imagery that is a common trigger', () => {
  expect(getScriptText('sleep-visualization')).not.toMatch(
    /\b(sand|desert|heat|hot|jungle|road|smoke|fire|aircraft|plane|helicopter|sink|count)/i,
  );
});
