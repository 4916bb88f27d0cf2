import type { ReactElement } from 'react';

import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { SeverityTile } from '@/src/components/ui/SeverityTile';
import { formatStepNumber, getInitialStepIndex } from '@/src/lib/checkIns/checkInSteps';
import {
  formatMoodAndSleep,
  formatSeverity,
  formatTriggers,
} from '@/src/lib/checkIns/formatAnswers';
import { getSeverity, getSeverityColorIndex } from '@/src/lib/checkIns/severity';
import { joinDetails } from '@/src/lib/text/joinDetails';
import { useTriggers } from '@/src/stores/triggerStore';
import type { CheckIn } from '@/src/types/checkIn';

type Props = { checkIn: CheckIn | undefined; onPress: () => void };

/** A day's check-in, or the offer to add or finish it. */
export function CheckInRow({ checkIn, onPress }: Props): ReactElement {
  const triggers = useTriggers();

  if (!checkIn) {
    return (
      <ListRow
        title="Add a check-in"
        subtitle="None for this day yet"
        leading={<IconTile icon="add" />}
        onPress={onPress}
      />
    );
  }

  const severity = getSeverity(checkIn);
  if (severity === null) {
    return (
      <ListRow
        title="Finish this check-in"
        subtitle={`${formatStepNumber(getInitialStepIndex(checkIn))}. Not in Insights until finished.`}
        leading={<IconTile icon="create" tone="caution" />}
        onPress={onPress}
      />
    );
  }

  return (
    <ListRow
      title={joinDetails(['Check-in', formatSeverity(severity)])}
      subtitle={`${formatMoodAndSleep(checkIn)}\n${formatTriggers(checkIn, triggers)}`.trim()}
      leading={<SeverityTile value={severity} colorIndex={getSeverityColorIndex(severity)} />}
      onPress={onPress}
    />
  );
}
