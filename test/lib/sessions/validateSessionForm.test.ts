import { createEmptyForm } from '@/src/lib/sessions/sessionForm';
import { validateSessionForm } from '@/src/lib/sessions/validateSessionForm';
import type { SessionForm } from '@/src/types/sessionDraft';
import { NOW } from '@/test/support/factories';

function validateFields(fields: Partial<SessionForm>) {
  const form = { ...createEmptyForm(NOW), conditionIds: ['anxiety'], helped: 2, ...fields };
  return validateSessionForm(form, new Date(NOW));
}

test('requires a condition and an answer to "Did it help?"', () => {
  expect(validateFields({ conditionIds: [], helped: 'unanswered' })).toEqual({
    isValid: false,
    errors: {
      conditionIds: 'Choose at least one',
      helped: 'Choose an answer. “Too soon to tell” counts.',
    },
  });
});

test.each([0, null])('accepts %s as an answer', (helped) => {
  expect(validateFields({ helped })).toMatchObject({ isValid: true, values: { helped } });
});

test.each([
  ['2027-01-10T09:46:00-08:00', true],
  ['2027-01-10T09:46:01-08:00', false],
  ['2027-01-11T02:41:00+09:00', true],
])('allows a start at most 5 minutes ahead: %s', (startedAt, isValid) => {
  expect(validateFields({ startedAt }).isValid).toBe(isValid);
});

test.each([
  [1000, true],
  [1001, false],
])('limits notes to 1,000 characters: %d', (length, isValid) => {
  expect(validateFields({ notes: 'x'.repeat(length) }).isValid).toBe(isValid);
});

test('drops the effects of a deselected condition', () => {
  expect(validateFields({ effectIds: ['less-pain', 'felt-calmer'] })).toMatchObject({
    values: { effectIds: ['felt-calmer'] },
  });
});
