import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useHaptics } from '@/src/hooks/useHaptics';
import { useSinglePress } from '@/src/hooks/useSinglePress';

import { ListRow } from './ListRow';

type Props = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the switch, since a native switch alone is a small target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: Props): ReactElement {
  const playHaptic = useHaptics();
  const toggleSwitch = useSinglePress(() => {
    playHaptic('select');
    onChange(!isOn);
  });
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={toggleSwitch}
      trailing={
        <View
          className={`h-8 w-13 justify-center rounded-full border-2 px-0.5 ${isOn ? 'items-end border-primary bg-primary' : 'items-start border-outline bg-surface-muted'}`}
        >
          <View
            className={`rounded-full ${isOn ? 'h-6 w-6 bg-on-primary' : 'ml-0.5 h-5 w-5 bg-outline'}`}
          />
        </View>
      }
    />
  );
}
