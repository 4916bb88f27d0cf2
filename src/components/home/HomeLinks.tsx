import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BreakRow } from '@/src/components/breaks/BreakRow';
import { CrisisHelpRow } from '@/src/components/crisisHelp/CrisisHelpRow';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { RowGroup } from '@/src/components/ui/RowGroup';

export function HomeLinks(): ReactElement {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <BreakRow />
      <ListRow
        title="Report for your provider"
        subtitle="A PDF of what you choose"
        leading={<IconTile icon="document-text" tone="info" />}
        onPress={() => navigation.navigate('Report')}
      />
      <CrisisHelpRow />
      <ListRow
        title="History"
        subtitle="Look back, or fill in a day"
        leading={<IconTile icon="calendar" />}
        onPress={() => navigation.navigate('History')}
      />
    </RowGroup>
  );
}
