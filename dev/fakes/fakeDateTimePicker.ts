import type { DateTimePicker } from '@/src/services/dateTimePicker';

export type FakeDateTimePicker = DateTimePicker & {
  /** What the user picks next; null cancels. */
  nextValue: Date | null;
};

export function createFakeDateTimePicker(): FakeDateTimePicker {
  const picker: FakeDateTimePicker = {
    presentation: 'dialog',
    nextValue: null,
    pickValue: () => Promise.resolve(picker.nextValue),
  };
  return picker;
}
