import type { ScreenReader } from '@/src/services/screenReader';

import type { FakeOptions } from './fakeOptions';

export type FakeScreenReader = ScreenReader & { announcements: string[] };

/** Options: `screenReader=on`. */
export function createFakeScreenReader(options: FakeOptions): FakeScreenReader {
  const announcements: string[] = [];
  return {
    announcements,
    isEnabled: () => Promise.resolve(options.screenReader === 'on'),
    subscribe: () => () => {},
    announce: (message) => void announcements.push(message),
  };
}
