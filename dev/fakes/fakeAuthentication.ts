import type { Authentication, AuthenticationResult } from '@/src/services/authentication';

import type { FakeOptions } from './fakeOptions';

export type FakeAuthentication = Authentication & {
  /** The outcome of the next prompt. */
  result: AuthenticationResult;
  promptCount: number;
  isAppSwitcherProtected: boolean;
};

const RESULT_BY_OPTION: Partial<Record<string, AuthenticationResult>> = {
  cancelled: 'cancelled',
  failed: 'failed',
  'not-enrolled': 'notEnrolled',
};

/** Accepts every prompt. Options: `authentication=cancelled|failed|not-enrolled`. */
export function createFakeAuthentication(options: FakeOptions): FakeAuthentication {
  const authentication: FakeAuthentication = {
    result: RESULT_BY_OPTION[options.authentication ?? ''] ?? 'authenticated',
    promptCount: 0,
    isAppSwitcherProtected: false,
    authenticate() {
      authentication.promptCount += 1;
      return Promise.resolve(authentication.result);
    },
    setAppSwitcherProtection(isEnabled) {
      authentication.isAppSwitcherProtected = isEnabled;
      return Promise.resolve();
    },
  };
  return authentication;
}
