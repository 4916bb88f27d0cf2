import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsNarrowWindow } from '@/src/hooks/useIsNarrowWindow';

import { OptionTouchable } from './OptionTouchable';
import { Text } from './Text';

/** At a font scale of 1. In a narrower window four options form a 2 × 2 grid, not rows of 3 and 1. */
const MIN_ROW_WINDOW_WIDTH = 280;

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  /** A value that is not among `options` selects nothing. */
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const isNarrowWindow = useIsNarrowWindow(MIN_ROW_WINDOW_WIDTH);
  const isGrid = isNarrowWindow && options.length === 4;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-tile bg-surface-muted p-0.5"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <OptionTouchable
            key={option.label}
            aria-label={option.label}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-12 ${isGrid ? 'min-w-[49%]' : 'min-w-14'} max-w-full grow items-center justify-center rounded-[12px] border px-1.5 ${isSelected ? 'border-outline bg-surface' : 'border-transparent bg-transparent'}`}
          >
            <Text
              variant="captionStrong"
              color={isSelected ? 'foreground' : 'foregroundSecondary'}
              className="text-center"
            >
              {option.label}
            </Text>
          </OptionTouchable>
        );
      })}
    </View>
  );
}
