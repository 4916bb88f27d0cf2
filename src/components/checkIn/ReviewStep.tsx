import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { Section } from '@/src/components/ui/Section';
import { SeverityTile } from '@/src/components/ui/SeverityTile';
import { CLUSTER_RATING_LABELS, STEP_TEXTS } from '@/src/constants/checkInSteps';
import { MOOD_LABELS } from '@/src/constants/labels';
import { formatSeverity, formatSleep, formatTriggers } from '@/src/lib/checkIns/formatAnswers';
import { sumClusterRatings } from '@/src/lib/checkIns/severity';
import { useTriggers } from '@/src/stores/triggerStore';
import {
  CHECK_IN_STEP_IDS,
  CLUSTER_IDS,
  type CheckInAnswers,
  type CheckInStepId,
} from '@/src/types/checkIn';

import { MoodTile } from './MoodTile';

type Props = { answers: CheckInAnswers; onOpenStep: (stepIndex: number) => void };

export function ReviewStep({ answers, onOpenStep }: Props): ReactElement {
  const triggerSummary = formatTriggers(answers, useTriggers()) || 'None noted';
  const moodLabel = answers.mood === null ? undefined : MOOD_LABELS[answers.mood];

  function renderRow(stepId: CheckInStepId, tile: ReactElement, answer?: string): ReactElement {
    return (
      <ListRow
        key={stepId}
        title={STEP_TEXTS[stepId].label}
        subtitle={answer || 'Not answered'}
        leading={tile}
        onPress={() => onOpenStep(CHECK_IN_STEP_IDS.indexOf(stepId))}
      />
    );
  }

  return (
    <View className="gap-3">
      <Section variant="overline" title={formatSeverity(sumClusterRatings(answers))}>
        <RowGroup>
          {CLUSTER_IDS.map((clusterId) => {
            const rating = answers[clusterId] ?? 0;
            const tile = <SeverityTile value={rating} colorIndex={rating} />;
            return renderRow(clusterId, tile, CLUSTER_RATING_LABELS[rating]);
          })}
        </RowGroup>
      </Section>
      <RowGroup>
        {renderRow('mood', <MoodTile mood={answers.mood} />, moodLabel)}
        {renderRow('sleep', <IconTile icon="moon" tone="info" />, formatSleep(answers))}
        {renderRow('triggers', <IconTile icon="flash" tone="caution" />, triggerSummary)}
      </RowGroup>
    </View>
  );
}
