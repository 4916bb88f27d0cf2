import { validateBackupForm } from '@/src/lib/backup/validateBackupForm';

test.each([
  ['protection', { protection: null, password: '', confirmation: '' }],
  ['password', { protection: 'password', password: '1234567 ', confirmation: '1234567 ' }],
  ['confirmation', { protection: 'password', password: '12345678', confirmation: '12345679' }],
])('reports the field %s for %j', (fieldName, values) => {
  expect(validateBackupForm(values)?.fieldName).toBe(fieldName);
});

test.each([
  { protection: 'none', password: 'x', confirmation: '' },
  { protection: 'password', password: '12345678', confirmation: '12345678 ' },
])('accepts %j', (values) => {
  expect(validateBackupForm(values)).toBeNull();
});
