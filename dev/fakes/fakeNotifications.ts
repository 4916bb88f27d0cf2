import type { Notifications } from '@/src/services/notifications';

import type { FakeOptions } from './fakeOptions';

export type FakeNotifications = Notifications;

export function createFakeNotifications(_options: FakeOptions): FakeNotifications {
  return { clearAll: () => Promise.resolve() };
}
