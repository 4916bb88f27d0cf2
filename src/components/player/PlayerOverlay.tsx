import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ErrorBoundary } from '@/src/components/ui/ErrorBoundary';
import { Overlay } from '@/src/components/ui/Overlay';
import { useIsScreenReaderEnabled } from '@/src/hooks/useScreenReader';
import { getCopingTool } from '@/src/lib/coping/copingTools';
import { closePlayer, usePlayerStore } from '@/src/stores/playerStore';

import { PlayerContent } from './PlayerContent';
import { PlayerFallback } from './PlayerFallback';

/** Depends on neither the navigator nor the journal, so it works in every state of the app. */
export function PlayerOverlay(): ReactElement | null {
  const request = usePlayerStore((state) => state.request);
  // The answer is asynchronous. It is requested here, at launch, to be known for the first cue.
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  if (!request) return null;

  const tool = getCopingTool(request.toolId);
  return (
    <Overlay key={tool.id} label={tool.name} onBack={closePlayer}>
      <View className="flex-1 bg-background">
        <ErrorBoundary renderFallback={() => <PlayerFallback />}>
          <PlayerContent tool={tool} isScreenReaderEnabled={isScreenReaderEnabled} />
        </ErrorBoundary>
      </View>
    </Overlay>
  );
}
