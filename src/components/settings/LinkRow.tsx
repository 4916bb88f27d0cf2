import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { ListRow } from '@/src/components/ui/ListRow';

import { RowIcon } from './RowIcon';

type Props = ComponentProps<typeof RowIcon> & {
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
      leading={<RowIcon icon={icon} tone={tone} />}
      onPress={() => navigation.navigate(routeName)}
    />
  );
}
