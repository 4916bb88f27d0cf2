import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';

export function CrisisHelpRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      title="Crisis help"
      subtitle="Ways to reach a person, at any hour"
      leading={<IconTile icon="help-buoy" tone="danger" />}
      onPress={() => navigation.navigate('CrisisHelp')}
    />
  );
}
