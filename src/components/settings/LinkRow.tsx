import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';

type Props = ComponentProps<typeof IconTile> & {
  title: string;
  subtitle?: string;
  routeName: 'Triggers' | 'Products' | 'Backup' | 'Restore' | 'DeleteAll' | 'Tip' | 'About';
};

/** A settings row that opens a screen. */
export function LinkRow({ title, subtitle, routeName, icon, tone }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      titleColor={tone === 'danger' ? 'danger' : 'foreground'}
      leading={<IconTile icon={icon} tone={tone} />}
      onPress={() => navigation.navigate(routeName)}
    />
  );
}
