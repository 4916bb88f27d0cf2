import { formatStepNumber, getInitialStepIndex } from '@/src/lib/checkIns/checkInSteps';
import { formatMoodAndSleep, formatSeverity } from '@/src/lib/checkIns/formatAnswers';
import { sumClusterRatings } from '@/src/lib/checkIns/severity';
import type { CheckIn } from '@/src/types/checkIn';

type StatusText = { title: string; message: string; actionLabel: string };

/** Returns Home's text for today's `checkIn`, which is undefined until it is started. */
export function describeCheckInStatus(
  checkIn: CheckIn | undefined,
  hasWriteFailure: boolean,
): StatusText {
  if (!checkIn) {
    return {
      title: 'No check-in today',
      message: 'Eight short steps. Under two minutes.',
      actionLabel: 'Start check-in',
    };
  }
  if (checkIn.status === 'draft') {
    const storageStatus = hasWriteFailure ? 'Not saved yet.' : 'Your answers are saved.';
    return {
      title: 'Check-in in progress',
      message: `${formatStepNumber(getInitialStepIndex(checkIn))}. ${storageStatus}`,
      actionLabel: 'Resume check-in',
    };
  }
  return {
    title: 'Check-in done',
    message: `${formatSeverity(sumClusterRatings(checkIn))}\n${formatMoodAndSleep(checkIn)}`.trim(),
    actionLabel: 'Edit check-in',
  };
}
