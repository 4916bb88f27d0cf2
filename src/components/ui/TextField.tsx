import type { ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '@/src/hooks/useTheme';
import { formatInteger } from '@/src/lib/text/formatNumbers';

import { FieldFrame, getFieldBoxClass, type FieldProps } from './FieldFrame';
import { Text } from './Text';

/** The share of `maxLength` from which the character count is shown. */
const COUNT_VISIBILITY_RATIO = 0.8;

type Props = FieldProps &
  Omit<TextInputProps, 'className' | 'style'> & {
    value: string;
    /** A unit shown after the input, such as `%`. */
    suffix?: string;
  };

export function TextField({ label, hint, error, suffix, ...inputProps }: Props): ReactElement {
  const { colors } = useTheme();
  const { value, maxLength, multiline } = inputProps;
  const lengthHint =
    maxLength !== undefined && value.length >= maxLength * COUNT_VISIBILITY_RATIO
      ? `${formatInteger(value.length)} of ${formatInteger(maxLength)} characters`
      : undefined;

  return (
    <FieldFrame label={label} hint={lengthHint ?? hint} error={error}>
      <View className={`flex-row items-center ${getFieldBoxClass(error)}`}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          textAlignVertical={multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 rounded-tile px-3.5 py-3 font-regular text-[1rem] placeholder:text-foreground-muted ${multiline ? 'min-h-28' : 'min-h-12.5'}`}
          style={{ color: colors.foreground }}
          {...inputProps}
        />
        {suffix ? (
          <Text color="foregroundMuted" className="pl-1 pr-3.5">
            {suffix}
          </Text>
        ) : null}
      </View>
    </FieldFrame>
  );
}
