import { shouldOfferSupport } from '@/src/lib/checkIns/shouldOfferSupport';
import { createCheckIn } from '@/test/support/factories';

const lowestMood = createCheckIn({ mood: 1 });
const lowestMoodDraft = createCheckIn({ mood: 1, status: 'draft' });
const lowMood = createCheckIn({ mood: 2 });

test.each([
  ['a new check-in has the lowest mood', undefined, lowestMood],
  ['a draft with the lowest mood is finished', lowestMoodDraft, lowestMood],
  ['the mood is edited to the lowest', lowMood, lowestMood],
])('offers support when %s', (_, initialCheckIn, finalCheckIn) => {
  expect(shouldOfferSupport(initialCheckIn, finalCheckIn)).toBe(true);
});

test.each([
  ['nothing is answered', undefined, undefined],
  ['the mood is edited upward', lowestMood, lowMood],
  ['a check-in with the lowest mood is only reread', lowestMood, lowestMood],
])('offers no support when %s', (_, initialCheckIn, finalCheckIn) => {
  expect(shouldOfferSupport(initialCheckIn, finalCheckIn)).toBe(false);
});
