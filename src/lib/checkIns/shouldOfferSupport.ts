import { MIN_MOOD, type CheckIn } from '@/src/types/checkIn';

/**
 * Returns true if, between the two versions of a check-in, the lowest mood was chosen or a draft
 * with the lowest mood was finished. Rereading an old check-in prompts no offer.
 */
export function shouldOfferSupport(
  initialCheckIn: CheckIn | undefined,
  finalCheckIn: CheckIn | undefined,
): boolean {
  if (finalCheckIn?.mood !== MIN_MOOD) return false;
  return initialCheckIn?.mood !== MIN_MOOD || initialCheckIn.status !== finalCheckIn.status;
}
