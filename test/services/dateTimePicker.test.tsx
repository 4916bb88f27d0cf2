import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { deviceDateTimePicker } from '@/src/services/dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_VALUE = new Date(2027, 0, 10, 9, 41);
const REQUEST = { mode: 'datetime', initialValue: INITIAL_VALUE };

if (Platform.OS === 'android') {
  beforeEach(() => DateTimePickerAndroid.open.mockReset());

  test('combines a date dialog and a time dialog', async () => {
    DateTimePickerAndroid.open.mockImplementation(({ mode, value, onValueChange }) => {
      const pickedValue = new Date(value);
      if (mode === 'date') pickedValue.setDate(8);
      else pickedValue.setHours(23, 30);
      onValueChange({}, pickedValue);
    });

    expect(await deviceDateTimePicker.pickValue(REQUEST)).toEqual(new Date(2027, 0, 8, 23, 30));
  });

  test.each(['date', 'time'])('returns null when the %s dialog is dismissed', async (mode) => {
    DateTimePickerAndroid.open.mockImplementation((options) =>
      options.mode === mode ? options.onDismiss() : options.onValueChange({}, options.value),
    );

    expect(await deviceDateTimePicker.pickValue(REQUEST)).toBeNull();
  });
} else {
  test('reports each value of the spinner', () => {
    const onChange = jest.fn();
    render(<deviceDateTimePicker.Picker {...REQUEST} onChange={onChange} />);

    fireEvent(screen.root, 'valueChange', {}, new Date(2027, 0, 8, 23, 30));

    expect(onChange).toHaveBeenCalledWith(new Date(2027, 0, 8, 23, 30));
  });
}
