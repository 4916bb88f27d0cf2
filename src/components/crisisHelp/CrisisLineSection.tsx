import type { ReactElement } from 'react';

import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { Section } from '@/src/components/ui/Section';
import { CRISIS_LINE } from '@/src/constants/crisisLine';
import { UNMONITORED_NOTE } from '@/src/constants/labels';
import { useCrisisAction } from '@/src/hooks/useCrisisAction';
import { useSinglePress } from '@/src/hooks/useSinglePress';

import { CallRow } from './CallRow';

const TEXT_SUBTITLE = 'Any message starts it';

export function CrisisLineSection(): ReactElement {
  const runCrisisAction = useCrisisAction();
  const openText = useSinglePress(() => runCrisisAction({ channel: 'text' }));
  const openChat = useSinglePress(() => runCrisisAction({ channel: 'chat' }));

  return (
    <Section
      title={CRISIS_LINE.name}
      description={`${UNMONITORED_NOTE} To reach a person at any hour, use one of these.`}
    >
      <RowGroup>
        <CallRow
          title={CRISIS_LINE.callLabel}
          subtitle="No VA enrollment needed"
          phoneText={CRISIS_LINE.callNumber}
          leading={<IconTile icon="call" tone="danger" />}
        />
        <ListRow
          title={`Text ${CRISIS_LINE.textNumber}`}
          subtitle={TEXT_SUBTITLE}
          aria-label={`Text ${CRISIS_LINE.spokenTextNumber}, ${TEXT_SUBTITLE}`}
          leading={<IconTile icon="chatbubble" tone="danger" />}
          onPress={openText}
        />
        <ListRow
          title="Chat online"
          subtitle="Opens in your browser"
          leading={<IconTile icon="chatbubbles" tone="danger" />}
          onPress={openChat}
        />
      </RowGroup>
    </Section>
  );
}
