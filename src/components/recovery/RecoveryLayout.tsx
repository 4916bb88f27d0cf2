import type { ReactElement } from 'react';

import { IconButton } from '@/src/components/ui/IconButton';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { ScreenLayout, type ScreenLayoutProps } from '@/src/components/ui/ScreenLayout';
import { useAndroidBack } from '@/src/hooks/useAndroidBack';
import { useAnnouncement } from '@/src/hooks/useScreenReader';

type Props = Omit<ScreenLayoutProps, 'header'> & { title: string; onBack: () => void };

/** The counterpart of `StackScreen` for the recovery screen, which has no navigator. */
export function RecoveryLayout({ title, onBack, ...layoutProps }: Props): ReactElement {
  useAndroidBack(onBack);
  useAnnouncement(title);
  const backButton = <IconButton icon="chevron-back" label="Back" onPress={onBack} />;
  return (
    <ScreenLayout {...layoutProps} header={<ScreenHeader title={title} leading={backButton} />} />
  );
}
