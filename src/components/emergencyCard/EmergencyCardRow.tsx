import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';

export function EmergencyCardRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      title="Emergency card"
      subtitle="Show someone how to help you"
      leading={<IconTile icon="id-card" tone="info" />}
      onPress={() => navigation.navigate('EmergencyCard')}
    />
  );
}
