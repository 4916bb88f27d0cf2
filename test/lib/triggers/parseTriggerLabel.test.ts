import { parseTriggerLabel } from '@/src/lib/triggers/parseTriggerLabel';

const TRIGGERS = [
  { id: 'loud-noises', label: 'Loud noises', custom: false, archived: false },
  { id: 'work', label: 'Work', custom: false, archived: true },
];

test('removes stray whitespace', () => {
  expect(parseTriggerLabel('  Night \n shifts ', TRIGGERS)).toEqual({
    isValid: true,
    label: 'Night shifts',
  });
});

test.each([
  ['   ', 'Enter a name of up to 40 characters.'],
  ['x'.repeat(41), 'Enter a name of up to 40 characters.'],
  ['loud  NOISES ', '“Loud noises” is already on your list.'],
  ['work', '“Work” is archived. You can restore it below.'],
])('rejects "%s"', (text, error) => {
  expect(parseTriggerLabel(text, TRIGGERS)).toEqual({ isValid: false, error });
});
