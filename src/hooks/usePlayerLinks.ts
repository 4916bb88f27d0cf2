import * as Linking from 'expo-linking';
import { useEffect } from 'react';

import { BREATHING_TOOL_ID, GROUNDING_TOOL_ID } from '@/src/lib/coping/copingTools';
import { openPlayer } from '@/src/stores/playerStore';

const TOOL_ID_BY_PATH = new Map([
  ['breathe', BREATHING_TOOL_ID],
  ['ground', GROUNDING_TOOL_ID],
]);

const LAST_PATH_SEGMENT_PATTERN = /\/(\w+)\/?(?:[?#]|$)/;

function openPlayerForUrl(url: string | null): void {
  const toolId = TOOL_ID_BY_PATH.get(url?.match(LAST_PATH_SEGMENT_PATTERN)?.[1] ?? '');
  if (toolId) openPlayer({ toolId });
}

/** Handles `/breathe` and `/ground` outside the navigator, so that they work in every app state. */
export function usePlayerLinks(): void {
  useEffect(() => {
    void Linking.getInitialURL().then(openPlayerForUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => openPlayerForUrl(url));
    return () => subscription.remove();
  }, []);
}
