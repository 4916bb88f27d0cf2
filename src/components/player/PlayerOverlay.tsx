import { useState, type ReactElement } from 'react';

import { ErrorBoundary } from '@/src/components/app/ErrorBoundary';
import { Overlay } from '@/src/components/ui/Overlay';
import { ThemeScope } from '@/src/components/ui/ThemeScope';
import { useTheme } from '@/src/hooks/useTheme';
import { getCopingTool, isSleepTool } from '@/src/lib/coping/copingTools';
import { closePlayer, usePlayerStore } from '@/src/stores/playerStore';

import { PlayerContent } from './PlayerContent';
import { PlayerFallback } from './PlayerFallback';
import { TouchShield } from './TouchShield';

/** Depends on neither the navigator nor the journal, so it works in every state of the app. */
export function PlayerOverlay(): ReactElement | null {
  const request = usePlayerStore((state) => state.request);
  const { scheme } = useTheme();
  const [hasBeenOpen, setHasBeenOpen] = useState(false);
  if (request && !hasBeenOpen) setHasBeenOpen(true);
  if (!request) return hasBeenOpen ? <TouchShield /> : null;

  const tool = getCopingTool(request.toolId);
  return (
    <Overlay key={tool.id} label={tool.name} onBack={closePlayer}>
      <ThemeScope scheme={isSleepTool(tool) ? 'dark' : scheme} className="flex-1 bg-background">
        <ErrorBoundary renderFallback={() => <PlayerFallback />}>
          <PlayerContent tool={tool} prompt={request.prompt} />
        </ErrorBoundary>
      </ThemeScope>
    </Overlay>
  );
}
