import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { CheckboxChips } from '@/src/components/ui/CheckboxChips';

const OPTIONS = [
  { id: 'crowds', label: 'Crowds' },
  { id: 'driving', label: 'Driving' },
];

function TriggerChips() {
  const [ids, setIds] = useState([]);
  return <CheckboxChips label="Triggers" options={OPTIONS} selectedIds={ids} onChange={setIds} />;
}

async function pressChip(name: string) {
  await act(async () => fireEvent.press(screen.getByRole('checkbox', { name })));
}

beforeEach(async () => {
  jest.useFakeTimers();
  render(<TriggerChips />);
  await pressChip('Crowds');
});

test('a double tap leaves a chip checked', async () => {
  await pressChip('Crowds');

  expect(screen.getByRole('checkbox', { name: 'Crowds' })).toBeChecked();
});

test('a later tap clears a chip', async () => {
  jest.advanceTimersByTime(500);

  await pressChip('Crowds');

  expect(screen.getByRole('checkbox', { name: 'Crowds' })).not.toBeChecked();
});

test('a quick tap on another chip checks it too', async () => {
  await pressChip('Driving');

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
});
