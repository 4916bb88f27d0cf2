import type { ComponentProps, ReactElement } from 'react';

import { Notice } from '@/src/components/ui/Notice';
import { useAnnouncement } from '@/src/hooks/useScreenReader';
import type { TipStatus } from '@/src/hooks/useTip';

type NoticeProps = ComponentProps<typeof Notice>;

const OFFLINE_NOTICE: NoticeProps = {
  tone: 'caution',
  icon: 'cloud-offline',
  message: 'You’re offline. Connect to leave a tip.',
};

const NOTICE_BY_STATUS: Partial<Record<TipStatus, NoticeProps>> = {
  unavailable: { message: 'Tips aren’t available right now. Thank you for the thought.' },
  offline: OFFLINE_NOTICE,
  purchaseOffline: OFFLINE_NOTICE,
  priceFailed: { tone: 'caution', icon: 'warning', message: 'The app store didn’t answer.' },
  cancelled: { message: 'Canceled. You weren’t charged.' },
  failed: { tone: 'danger', icon: 'alert-circle', message: 'The tip didn’t go through.' },
  purchased: { tone: 'primary', icon: 'checkmark-circle', message: 'Your tip went through.' },
};

export function TipStatusNotice({ status }: { status: TipStatus }): ReactElement | null {
  const notice = NOTICE_BY_STATUS[status];
  useAnnouncement(notice?.message);
  return notice ? <Notice {...notice} /> : null;
}
