import type { ReactElement } from 'react';

import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { RowGroup } from '@/src/components/ui/RowGroup';

import { StepIntro } from './StepIntro';

export function WelcomeStep(): ReactElement {
  return (
    <>
      <StepIntro title="A private journal, at your own pace" />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="lock-closed" />}
          title="Stays on this phone"
          subtitle="No account, no ads, no tracking"
        />
        <ListRow
          leading={<IconTile icon="time" tone="caution" />}
          title="Under two minutes a day"
          subtitle="Log PTSD symptoms and cannabis use. See what helps, and what doesn’t."
        />
        <ListRow
          leading={<IconTile icon="information-circle" tone="info" />}
          title="Not medical care"
          subtitle="No diagnosis or treatment. Not part of the VA or the Department of Defense."
        />
      </RowGroup>
    </>
  );
}
