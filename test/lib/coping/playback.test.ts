import {
  advancePlayback,
  createPlayback,
  endPlayback,
  pausePlayback,
  resumePlayback,
  skipPlaybackStep,
} from '@/src/lib/coping/playback';
import { createTimeline } from '@/src/lib/coping/timeline';

const START_MS = 1_000_000;
const TEN_SECOND_STEP = { type: 'breathing', pattern: 'slow', cycleCount: 1, text: '' } as const;
const playback = createPlayback(
  createTimeline({ id: 'test', name: 'Test', steps: [TEN_SECOND_STEP, TEN_SECOND_STEP] }),
  START_MS,
);

test('one late update yields the true position', () => {
  expect(advancePlayback(playback, START_MS + 12_345).elapsedMs).toBe(12_345);
});

test('finishes at the duration, and no later position is reported', () => {
  expect(advancePlayback(playback, START_MS + 99_000)).toMatchObject({
    status: 'finished',
    elapsedMs: 20_000,
  });
});

test('continues from its position when the system clock is set back', () => {
  const rewound = advancePlayback(advancePlayback(playback, START_MS + 5_000), 0);

  expect(advancePlayback(rewound, 1_000).elapsedMs).toBe(6_000);
});

test.each([
  ['paused', pausePlayback],
  ['ended', endPlayback],
])('time spent %s does not count', (_status, stopPlayback) => {
  const resumed = resumePlayback(stopPlayback(playback, START_MS + 2_500), START_MS + 60_000);

  expect(advancePlayback(resumed, START_MS + 61_000).elapsedMs).toBe(3_500);
});

test.each([
  ['pausing', pausePlayback],
  ['ending', endPlayback],
])('%s after the last moment finishes', (_action, stopPlayback) => {
  expect(stopPlayback(playback, START_MS + 20_000).status).toBe('finished');
});

test('skipping while paused moves to the next step and stays paused', () => {
  const paused = pausePlayback(playback, START_MS + 2_000);

  expect(skipPlaybackStep(paused, START_MS + 9_000)).toMatchObject({
    status: 'paused',
    elapsedMs: 10_000,
  });
});

test('skipping the last step finishes', () => {
  const inLastStep = advancePlayback(playback, START_MS + 11_000);

  expect(skipPlaybackStep(inLastStep, START_MS + 11_000).status).toBe('finished');
});

test('resuming a finished playback restarts it', () => {
  const finished = advancePlayback(playback, START_MS + 20_000);

  expect(resumePlayback(finished, START_MS + 30_000)).toMatchObject({
    status: 'playing',
    elapsedMs: 0,
  });
});
