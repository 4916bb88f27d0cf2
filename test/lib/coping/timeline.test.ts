import { createTimeline, getCueAt, getNextStepStartMs } from '@/src/lib/coping/timeline';

const timeline = createTimeline({
  id: 'test',
  name: 'Test',
  steps: [
    {
      type: 'guidance',
      title: 'Sit',
      cues: [
        { text: 'First.', seconds: 5, level: 0.6 },
        { text: 'Second.', seconds: 5 },
      ],
    },
    { type: 'breathing', pattern: 'slow', cycleCount: 2, text: 'Easy.' },
    {
      type: 'guidance',
      title: 'Rest',
      cues: [{ text: 'Last.', seconds: 5, level: 0, isSilent: true }],
    },
  ],
});

test.each([
  [0, 'First.'],
  [4_999, 'First.'],
  [5_000, 'Second.'],
  [10_000, 'Easy.'],
  [35_000, 'Last.'],
])('the cue at %i ms is "%s"', (elapsedMs, expectedText) => {
  expect(getCueAt(timeline, elapsedMs).text).toBe(expectedText);
});

test('speaks a guidance title and a breathing text once per step', () => {
  expect(timeline.cues.map(({ speech }) => speech)).toEqual([
    'Sit. First.',
    'Second.',
    'Breathe in',
    'Breathe out. Easy.',
    'Breathe in',
    'Breathe out',
    null,
  ]);
});

test('carries the level across a breathing step', () => {
  expect(timeline.cues.at(-1)).toMatchObject({ startLevel: 0.6, endLevel: 0 });
});

test.each([
  [1_000, 10_000],
  [10_000, 30_000],
  [31_000, 35_000],
])('the step after %i ms starts at %i ms', (elapsedMs, expectedMs) => {
  expect(getNextStepStartMs(timeline, elapsedMs)).toBe(expectedMs);
});
