import type { CrisisLinks, OpenResult } from '@/src/services/crisisLinks';

import type { FakeOptions } from './fakeOptions';

export type FakeCrisisLinks = CrisisLinks & {
  result: OpenResult;
  /** Each request as a URL: `tel:988`, `sms:838255` or the chat address. */
  requestedUrls: string[];
};

/** Contacts nobody. It acts as a device that cannot call, unless given `crisis=opened`. */
export function createFakeCrisisLinks(options: FakeOptions): FakeCrisisLinks {
  function recordRequest(url: string): Promise<OpenResult> {
    crisisLinks.requestedUrls.push(url);
    return Promise.resolve(crisisLinks.result);
  }

  const crisisLinks: FakeCrisisLinks = {
    result: options.crisis === 'opened' ? 'opened' : 'unavailable',
    requestedUrls: [],
    openDialer: (phoneNumber) => recordRequest(`tel:${phoneNumber}`),
    composeText: (phoneNumber) => recordRequest(`sms:${phoneNumber}`),
    openChat: recordRequest,
  };
  return crisisLinks;
}
