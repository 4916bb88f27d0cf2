import { toDialableNumber } from '@/src/lib/emergencyCard/toDialableNumber';

test.each([
  ['(202) 555-0142', '2025550142'],
  [' 202.555.0142 ', '2025550142'],
  ['1 202–555–0142', '12025550142'],
  ['+1 (202) 555-0142', '+12025550142'],
  ['\u202d(202) 555-0142\u202c', '2025550142'],
  ['(202) 555-0142 ext. 3', '2025550142'],
  ['202-555-0142, Ext 31', '2025550142'],
  ['2025550142x3', '2025550142'],
  ['202-555-0142 #3', '2025550142'],
  ['202-555-0142,3#', '2025550142'],
  ['+44 (0)20 7946 0958', '+442079460958'],
  ['020 7946 0958', '02079460958'],
  ['988', '988'],
])('dials %j as %s', (phoneText, expectedNumber) => {
  expect(toDialableNumber(phoneText)).toBe(expectedNumber);
});

test.each([
  ['blank text', '  '],
  ['a lone #', '#'],
  ['a carrier command', '*#06#'],
  ['a forwarding command', '*72 202-555-0142'],
  ['letters for digits', '1-800-FLOWERS'],
  ['a letter O for a zero', '202-555-O142'],
  ['no area code', '555-0142'],
  ['only an area code', '202'],
  ['a missing digit', '+1 202-555-014'],
  ['an unmarked extension', '202-555-0142 3'],
  ['two numbers', '202-555-0142 / 202-555-0199'],
  ['two numbers and a comma', '2025550142, 2025550199'],
  ['URL syntax', '2025550142?body=hi'],
])('does not dial %s', (_case, phoneText) => {
  expect(toDialableNumber(phoneText)).toBeNull();
});
