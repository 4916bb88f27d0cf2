import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CrisisBar } from '@/src/components/crisis/CrisisBar';
import { CrisisFallbackDialog } from '@/src/components/crisis/CrisisFallbackDialog';
import { LockGate } from '@/src/components/lock/LockGate';
import { PlayerOverlay } from '@/src/components/player/PlayerOverlay';
import { ErrorBoundary } from '@/src/components/ui/ErrorBoundary';
import { Layer } from '@/src/components/ui/Layer';
import { useAppLock } from '@/src/hooks/useAppLock';
import { useCacheCleanup } from '@/src/hooks/useCacheCleanup';
import { useClockRefresh } from '@/src/hooks/useClockRefresh';
import { useJournalPersistence } from '@/src/hooks/useJournalPersistence';
import { usePlayerLinks } from '@/src/hooks/usePlayerLinks';
import { useReminderSync } from '@/src/hooks/useReminderSync';
import { LayerErrorScreen } from '@/src/screens/LayerErrorScreen';
import { useCrisisFallbackStore } from '@/src/stores/crisisFallbackStore';
import { useIsPlayerOpen } from '@/src/stores/playerStore';

import { JournalLayer } from './JournalLayer';

/** The crisis bar, and below it from back to front: journal, lock, player, crisis fallback. */
export function AppLayers(): ReactElement {
  useJournalPersistence();
  useClockRefresh();
  usePlayerLinks();
  useCacheCleanup();
  useAppLock();
  useReminderSync();
  const isPlayerOpen = useIsPlayerOpen();
  const failedCrisisAction = useCrisisFallbackStore((state) => state.failedAction);

  return (
    <>
      <CrisisBar />
      <View className="flex-1 overflow-hidden">
        <Layer isCovered={failedCrisisAction !== null}>
          <Layer isCovered={isPlayerOpen}>
            <ErrorBoundary renderFallback={(retry) => <LayerErrorScreen onRetry={retry} />}>
              <LockGate>
                <JournalLayer />
              </LockGate>
            </ErrorBoundary>
          </Layer>
          <PlayerOverlay />
        </Layer>
        {failedCrisisAction && <CrisisFallbackDialog action={failedCrisisAction} />}
      </View>
    </>
  );
}
