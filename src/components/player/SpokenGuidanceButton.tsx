import type { ReactElement } from 'react';

import { IconButton } from '@/src/components/ui/IconButton';
import { useIsScreenReaderEnabled } from '@/src/hooks/useScreenReader';
import { useSinglePress } from '@/src/hooks/useSinglePress';
import { updateSettings, useSetting } from '@/src/stores/settingsStore';

/** Absent while a screen reader is on, since that speaks every cue. */
export function SpokenGuidanceButton(): ReactElement | null {
  const isEnabled = useSetting('spokenGuidanceEnabled');
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const toggleGuidance = useSinglePress(() =>
    updateSettings({ spokenGuidanceEnabled: !isEnabled }),
  );
  if (isScreenReaderEnabled) return null;

  return (
    <IconButton
      icon={isEnabled ? 'volume-high' : 'volume-mute-outline'}
      variant={isEnabled ? 'tile' : 'plain'}
      label={`Turn spoken guidance ${isEnabled ? 'off' : 'on'}`}
      onPress={toggleGuidance}
    />
  );
}
