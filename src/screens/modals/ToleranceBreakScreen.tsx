import { useState, type ReactElement } from 'react';

import { ActiveBreakView } from '@/src/components/breaks/ActiveBreakView';
import { BreakFinishedView } from '@/src/components/breaks/BreakFinishedView';
import { BreakHistoryView } from '@/src/components/breaks/BreakHistoryView';
import { BreakIntroView } from '@/src/components/breaks/BreakIntroView';
import { BreakOptionsView } from '@/src/components/breaks/BreakOptionsView';
import { BreakSetupView } from '@/src/components/breaks/BreakSetupView';
import { PastBreakView } from '@/src/components/breaks/PastBreakView';
import { listPastBreaks } from '@/src/lib/breaks/breakHistory';
import { useActiveBreak, useBreaks } from '@/src/stores/breakStore';

type BreakView = {
  name: 'overview' | 'setup' | 'options' | 'finished' | 'history' | 'pastBreak';
  /** The subject of `finished` and `pastBreak`. */
  breakId?: string;
  lastCheckedDate?: string;
};

/** A view whose break no longer exists falls through to the overview. */
export function ToleranceBreakScreen(): ReactElement {
  const activeBreak = useActiveBreak();
  const pastBreaks = listPastBreaks(useBreaks());
  const [view, setView] = useState<BreakView>({ name: 'overview' });
  const selectedBreak = pastBreaks.find(({ id }) => id === view.breakId);

  const showOverview = (): void => setView({ name: 'overview' });
  const showHistory = (): void => setView({ name: 'history' });

  if (view.name === 'setup' && !activeBreak) return <BreakSetupView onClose={showOverview} />;

  if (view.name === 'options' && activeBreak) {
    return (
      <BreakOptionsView
        activeBreak={activeBreak}
        onEnd={() => setView({ name: 'finished', breakId: activeBreak.id })}
        onClose={showOverview}
      />
    );
  }

  if (view.name === 'finished' && selectedBreak) {
    return (
      <BreakFinishedView
        finishedBreak={selectedBreak}
        lastCheckedDate={view.lastCheckedDate}
        onClose={showOverview}
      />
    );
  }

  if (view.name === 'history' && pastBreaks.length > 0) {
    return (
      <BreakHistoryView
        pastBreaks={pastBreaks}
        onSelect={(breakId) => setView({ name: 'pastBreak', breakId })}
        onClose={showOverview}
      />
    );
  }

  if (view.name === 'pastBreak' && selectedBreak) {
    return <PastBreakView pastBreak={selectedBreak} onClose={showHistory} />;
  }

  if (!activeBreak) {
    return <BreakIntroView onPlan={() => setView({ name: 'setup' })} onOpenHistory={showHistory} />;
  }

  return (
    <ActiveBreakView
      activeBreak={activeBreak}
      onComplete={(lastCheckedDate) =>
        setView({ name: 'finished', breakId: activeBreak.id, lastCheckedDate })
      }
      onOpenOptions={() => setView({ name: 'options' })}
      onOpenHistory={showHistory}
    />
  );
}
