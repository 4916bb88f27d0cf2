import type { ReactElement } from 'react';

import { IconButton } from '@/src/components/ui/IconButton';
import { useSinglePress } from '@/src/hooks/useSinglePress';
import { updateSettings, useSetting } from '@/src/stores/settingsStore';

export function SpokenGuidanceButton(): ReactElement {
  const isEnabled = useSetting('spokenGuidanceEnabled');
  const toggleGuidance = useSinglePress(() =>
    updateSettings({ spokenGuidanceEnabled: !isEnabled }),
  );

  return (
    <IconButton
      icon={isEnabled ? 'volume-high' : 'volume-mute-outline'}
      variant={isEnabled ? 'tile' : 'plain'}
      label={`Turn spoken guidance ${isEnabled ? 'off' : 'on'}`}
      onPress={toggleGuidance}
    />
  );
}
