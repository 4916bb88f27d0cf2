import type { IconName } from '@/src/components/ui/Icon';
import type { ScanPromptState } from '@/src/hooks/useLabelScan';

export type ScanProblem = { icon: IconName; title: string; message: string };

const CAMERA_REASON =
  'Evenkeel needs the camera only to photograph a label. The photo is read on this phone and then deleted.';

/** Returns what went wrong and what to do next, or null if nothing did. */
export function describeScanProblem(state: ScanPromptState): ScanProblem | null {
  switch (state.status) {
    case 'idle':
    case 'cancelled':
      return null;
    case 'unreadable':
      return {
        icon: 'search',
        title: 'No product details found',
        message: 'Move closer to the part that lists THC and CBD, and tilt it away from glare.',
      };
    case 'failed':
      return {
        icon: 'alert',
        title: 'That photo couldn’t be read',
        message: 'Nothing in your session has changed. Try another photo, or type it in.',
      };
    case 'denied':
      return {
        icon: 'camera',
        title: 'Camera access is off',
        message: state.canAskAgain
          ? CAMERA_REASON
          : `${CAMERA_REASON} Allow the camera in system settings.`,
      };
    case 'unavailable':
      return {
        icon: state.source === 'camera' ? 'camera' : 'images',
        title: state.source === 'camera' ? 'The camera didn’t open' : 'Your photos didn’t open',
        message: 'Try again, or use one of the other ways below.',
      };
  }
}
