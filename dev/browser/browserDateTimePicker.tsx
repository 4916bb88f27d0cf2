import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';

import { FONT_FAMILIES } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';
import type { DateTimePicker, InlinePickerProps } from '@/src/services/dateTimePicker';

const INPUT_BY_MODE = {
  date: { type: 'date', pattern: 'yyyy-MM-dd', label: 'Date' },
  time: { type: 'time', pattern: 'HH:mm', label: 'Time' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm", label: 'Date and time' },
};

function HtmlPicker(props: InlinePickerProps): ReactElement {
  const { mode, initialValue, minimumDate, maximumDate, onChange } = props;
  const { type, pattern, label } = INPUT_BY_MODE[mode];
  const { scheme, colors } = useTheme();

  return (
    <input
      type={type}
      aria-label={label}
      defaultValue={format(initialValue, pattern)}
      min={minimumDate && format(minimumDate, pattern)}
      max={maximumDate && format(maximumDate, pattern)}
      onChange={(event) => {
        const value = parse(event.target.value, pattern, initialValue);
        if (isValid(value)) onChange(value);
      }}
      style={{
        colorScheme: scheme,
        color: colors.foreground,
        background: colors.surface,
        border: `1px solid ${colors.outline}`,
        borderRadius: 14,
        fontFamily: FONT_FAMILIES.regular,
        padding: 14,
        marginBottom: 8,
      }}
    />
  );
}

export const browserDateTimePicker: DateTimePicker = { presentation: 'inline', Picker: HtmlPicker };
