import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';
import { useHaptics } from '@/src/hooks/useHaptics';

type Props = {
  label: string;
  /** `text` is shown, and `label` is spoken. */
  options: { value: number; label: string; text: string }[];
  value: number | null;
  onChange: (value: number) => void;
  /** Sets the width of each option. */
  cellClass: string;
};

/** Single-choice chips that keep their size, so that a selection moves none under the finger. */
export function OptionGrid({ label, options, value, onChange, cellClass }: Props): ReactElement {
  const playHaptic = useHaptics();
  return (
    <View role="radiogroup" aria-label={label} className="-m-0.5 flex-row flex-wrap">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <View key={option.value} className={`p-0.5 ${cellClass}`}>
            <Touchable
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => {
                playHaptic('select');
                onChange(option.value);
              }}
              className={`min-h-12 grow justify-center rounded-tile border px-1 py-1.5 ${isSelected ? 'border-primary bg-primary' : 'border-border bg-surface'}`}
            >
              <Text
                variant="bodyMedium"
                color={isSelected ? 'onPrimary' : 'foreground'}
                className="text-center"
              >
                {option.text}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}
