import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useState, type ComponentType, type ReactElement } from 'react';
import { Platform } from 'react-native';

/** The bounds limit the date only, so the caller validates the time. */
export type PickerRequest = {
  mode: 'date' | 'time' | 'datetime';
  initialValue: Date;
  minimumDate?: Date;
  maximumDate?: Date;
};

export type InlinePickerProps = PickerRequest & { onChange: (value: Date) => void };

/** A platform either opens its own dialog or provides a control for the app's dialog. */
export type DateTimePicker =
  | { presentation: 'dialog'; pickValue(request: PickerRequest): Promise<Date | null> }
  | { presentation: 'inline'; Picker: ComponentType<InlinePickerProps> };

function IosPicker({ initialValue, onChange, ...props }: InlinePickerProps): ReactElement {
  const [value, setValue] = useState(initialValue);
  return (
    <NativeDateTimePicker
      {...props}
      display="spinner"
      value={value}
      onValueChange={(_event, nextValue) => {
        setValue(nextValue);
        onChange(nextValue);
      }}
    />
  );
}

function openAndroidDialog(
  mode: 'date' | 'time',
  { initialValue, minimumDate, maximumDate }: PickerRequest,
): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      minimumDate,
      maximumDate,
      onValueChange: (_event, value) => resolve(value),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

/** Android has no `datetime` mode, so that mode chains a date dialog and a time dialog. */
async function pickAndroidValue(request: PickerRequest): Promise<Date | null> {
  if (request.mode !== 'datetime') return openAndroidDialog(request.mode, request);
  const date = await openAndroidDialog('date', request);
  return date && openAndroidDialog('time', { mode: 'time', initialValue: date });
}

export const deviceDateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', pickValue: pickAndroidValue }
    : { presentation: 'inline', Picker: IosPicker };
