import { useState, type ReactElement } from 'react';

import { ErrorBoundary } from '@/src/components/app/ErrorBoundary';
import { Overlay } from '@/src/components/ui/Overlay';
import { ThemeScope } from '@/src/components/ui/ThemeScope';
import { useIsScreenReaderEnabled } from '@/src/hooks/useScreenReader';
import { useTheme } from '@/src/hooks/useTheme';
import { getCopingTool } from '@/src/lib/coping/copingTools';
import { closePlayer, useIsSleepToolOpen, usePlayerStore } from '@/src/stores/playerStore';

import { PlayerContent } from './PlayerContent';
import { PlayerFallback } from './PlayerFallback';
import { TouchShield } from './TouchShield';

/** Depends on neither the navigator nor the journal, so it works in every state of the app. */
export function PlayerOverlay(): ReactElement | null {
  const request = usePlayerStore((state) => state.request);
  const isSleepToolOpen = useIsSleepToolOpen();
  const { scheme } = useTheme();
  // The answer is asynchronous. It is requested here, at launch, to be known for the first cue.
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const [hasBeenOpen, setHasBeenOpen] = useState(false);
  if (request && !hasBeenOpen) setHasBeenOpen(true);
  if (!request) return hasBeenOpen ? <TouchShield /> : null;

  const tool = getCopingTool(request.toolId);
  return (
    <Overlay key={tool.id} label={tool.name} onBack={closePlayer}>
      <ThemeScope scheme={isSleepToolOpen ? 'dark' : scheme} className="flex-1 bg-background">
        <ErrorBoundary renderFallback={() => <PlayerFallback />}>
          <PlayerContent
            tool={tool}
            prompt={request.prompt}
            isScreenReaderEnabled={isScreenReaderEnabled}
          />
        </ErrorBoundary>
      </ThemeScope>
    </Overlay>
  );
}
