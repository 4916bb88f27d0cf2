import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/src/components/ui/Icon';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { SegmentedControl } from '@/src/components/ui/SegmentedControl';

type Props<Value> = ComponentProps<typeof SegmentedControl<Value>> & {
  icon: IconName;
  subtitle?: string;
};

/** A settings row with its options beneath it. */
export function ChoiceRow<Value>({ icon, subtitle, ...controlProps }: Props<Value>): ReactElement {
  return (
    <View className="pb-3">
      <ListRow
        title={controlProps.label}
        subtitle={subtitle}
        leading={<IconTile icon={icon} tone="info" />}
      />
      <SegmentedControl {...controlProps} />
    </View>
  );
}
