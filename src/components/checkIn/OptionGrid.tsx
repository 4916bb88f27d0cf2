import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OptionTouchable } from '@/src/components/ui/OptionTouchable';
import { Text } from '@/src/components/ui/Text';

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
  return (
    <View role="radiogroup" aria-label={label} className="-m-0.5 flex-row flex-wrap">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <View key={option.value} className={`p-0.5 ${cellClass}`}>
            <OptionTouchable
              aria-label={option.label}
              isSelected={isSelected}
              onPress={() => onChange(option.value)}
              className={`min-h-12 grow justify-center rounded-tile border px-1 py-1.5 ${isSelected ? 'border-primary bg-primary' : 'border-border bg-surface'}`}
            >
              <Text
                variant="bodyMedium"
                color={isSelected ? 'onPrimary' : 'foreground'}
                className="text-center"
              >
                {option.text}
              </Text>
            </OptionTouchable>
          </View>
        );
      })}
    </View>
  );
}
