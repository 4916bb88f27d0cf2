import type { ReactElement } from 'react';

import { BreakRow } from '@/src/components/breaks/BreakRow';
import { ToolCardGrid } from '@/src/components/coping/ToolCardGrid';
import { ToolRow } from '@/src/components/coping/ToolRow';
import { CrisisHelpRow } from '@/src/components/crisisHelp/CrisisHelpRow';
import { EmergencyCardRow } from '@/src/components/emergencyCard/EmergencyCardRow';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { Section } from '@/src/components/ui/Section';
import { TabScreen } from '@/src/components/ui/TabScreen';
import { listCopingTools } from '@/src/lib/coping/copingTools';
import type { CopingTool } from '@/src/types/copingTool';

const CARD_COUNT = 2;

function renderToolRow(tool: CopingTool): ReactElement {
  return <ToolRow key={tool.id} tool={tool} />;
}

export function CopingTab(): ReactElement {
  const immediateTools = listCopingTools('now');

  return (
    <TabScreen title="Coping tools">
      <Section title="Right now">
        <ToolCardGrid tools={immediateTools.slice(0, CARD_COUNT)} />
        <RowGroup>{immediateTools.slice(CARD_COUNT).map(renderToolRow)}</RowGroup>
      </Section>
      <Section title="Can’t sleep">
        <RowGroup>{listCopingTools('sleep').map(renderToolRow)}</RowGroup>
      </Section>
      <Section title="Cravings">
        <RowGroup>
          {listCopingTools('cravings').map(renderToolRow)}
          <BreakRow />
        </RowGroup>
      </Section>
      <Section title="More support">
        <RowGroup>
          <CrisisHelpRow />
          <EmergencyCardRow />
        </RowGroup>
      </Section>
    </TabScreen>
  );
}
